import { createMemoryFileSystem } from 'test/fakes/createMemoryFileSystem';
import {
  createDownloadHarness,
  FILE_URL,
  flushPromises,
  relaunchApp,
  type DownloadHarness,
} from 'test/unit/downloads/downloadHarness';

const REPORT_PATH = '/container/Documents/report.pdf';

describe('relaunch', () => {
  test('shares a finished download from another documents directory path', async () => {
    const firstApp = createDownloadHarness();
    const id = await firstApp.completeDownload();
    const fileSystem = createMemoryFileSystem('/updated');
    await fileSystem.writeTextFile('/updated/Documents/report.pdf', 'content');
    const app = await relaunchApp(firstApp, fileSystem);

    await app.store.getState().shareDownload(id);

    expect(app.services.callLog.sharedPaths).toEqual(['/updated/Documents/report.pdf']);
  });

  test('fails an interrupted download and deletes only its partial file', async () => {
    const firstApp = createDownloadHarness();
    await firstApp.services.fileSystem.writeTextFile('/container/tmp/bookmarks.html', '');
    await firstApp.startPartialDownload();

    const app = await relaunchApp(firstApp);

    expect(app.getNewestDownload()).toMatchObject({
      state: 'failed',
      error: 'Download interrupted',
    });
    expect(app.getFilePaths()).toEqual(['/container/tmp/bookmarks.html']);
  });

  test('retries an interrupted download in the normal data store', async () => {
    const firstApp = createDownloadHarness();
    const id = firstApp.startDownload();
    const app = await relaunchApp(firstApp);

    app.store.getState().retryDownload(id);

    expect(app.services.downloader.requests).toMatchObject([
      { url: FILE_URL, tabId: null, isPrivate: false },
    ]);
  });

  test('keeps a download that started before the load', async () => {
    const app = createDownloadHarness();
    await app.startPartialDownload();

    await app.store.getState().loadDownloads();

    expect([app.getNewestDownload().state, app.getFilePaths().length]).toEqual(['downloading', 1]);
  });
});

describe('stored source', () => {
  const MARKER_URL = 'https://marker.example/marker.pdf';

  test.each([
    ['credentials', 'https://isla:marker@files.example/a.pdf'],
    ['a URL above 16 KB', `https://files.example/a.pdf?marker=${'a'.repeat(16 * 1024)}`],
  ])('excludes %s, which the request keeps', (_title, url) => {
    const app = createDownloadHarness();

    app.startDownload(url);

    expect(app.services.storage.serializeContents()).not.toContain('marker');
    expect(app.services.downloader.requests[0]?.url).toBe(url);
  });

  test('is absent at every step of a private download and its undone delete', async () => {
    const app = createDownloadHarness();
    const storage = app.services.openStorage('browser');
    const setValue = jest.spyOn(storage, 'set');
    app.tabs.getState().setPrivateMode(true);

    const id = await app.completeDownload({ url: MARKER_URL });
    await deleteDownload(app, id);
    await pressUndo(app);

    expect(JSON.stringify(setValue.mock.calls)).not.toContain('marker');
  });

  test('is absent from a private file that is listed after a relaunch', async () => {
    const firstApp = createDownloadHarness();
    firstApp.tabs.getState().setPrivateMode(true);
    await firstApp.emitPageDownload('first', { url: MARKER_URL });
    firstApp.store.getState().acceptOffer();
    await flushPromises();
    await firstApp.finishTransfer('first');

    const app = await relaunchApp(firstApp);

    expect(app.getNewestDownload()).toMatchObject({ state: 'done', sourceUrl: '', host: '' });
  });

  test('an unfinished private download leaves no row or file after a relaunch', async () => {
    const firstApp = createDownloadHarness();
    firstApp.tabs.getState().setPrivateMode(true);
    await firstApp.startPartialDownload(MARKER_URL);

    const app = await relaunchApp(firstApp);

    expect([app.store.getState().downloadIds, app.getFilePaths()]).toEqual([[], []]);
  });

  test('a private download is retried in the private data store from normal mode', () => {
    const app = createDownloadHarness();
    app.tabs.getState().setPrivateMode(true);
    const id = app.startDownload(MARKER_URL);
    app.store.getState().cancelDownload(id);
    app.tabs.getState().setPrivateMode(false);

    app.store.getState().retryDownload(id);

    expect(app.services.downloader.requests[1]).toMatchObject({ url: MARKER_URL, isPrivate: true });
  });
});

describe('share', () => {
  test('reports a file that was removed in the Files app', async () => {
    const app = createDownloadHarness();
    const id = await app.completeDownload();
    app.services.fileSystem.files.clear();

    await app.store.getState().shareDownload(id);

    expect(app.services.callLog.sharedPaths).toEqual([]);
    expect(app.getNewestDownload()).toMatchObject({
      state: 'failed',
      error: 'File was moved or deleted',
    });
  });

  test('reports a share sheet that fails', async () => {
    const app = createDownloadHarness();
    const id = await app.completeDownload();
    app.services.shareSheet.shareFile = () => Promise.reject(new Error('share failed'));

    await app.store.getState().shareDownload(id);

    expect(app.getToastMessage()).toBe('Couldn’t share the file');
  });
});

async function deleteDownload(app: DownloadHarness, id: string) {
  app.store.getState().deleteDownload(id);
  await flushPromises();
}

async function pressUndo({ toasts }: DownloadHarness) {
  const { toast, dismissToast } = toasts.getState();
  dismissToast();
  toast?.action?.onPress();
  await flushPromises();
}

describe('delete', () => {
  test('removes the row and the file when its toast ends', async () => {
    const app = createDownloadHarness();
    await deleteDownload(app, await app.completeDownload());

    app.toasts.getState().dismissToast();
    await flushPromises();

    expect([app.store.getState().downloadIds, app.getFilePaths()]).toEqual([[], []]);
  });

  test('leaves no row or file when the app is killed during the toast', async () => {
    const firstApp = createDownloadHarness();
    await deleteDownload(firstApp, await firstApp.completeDownload());

    const app = await relaunchApp(firstApp);

    expect([app.store.getState().downloadIds, app.getFilePaths()]).toEqual([[], []]);
  });

  test('is undone with the file and the row', async () => {
    const app = createDownloadHarness();
    const id = await app.completeDownload();
    await deleteDownload(app, id);

    await pressUndo(app);

    expect((await relaunchApp(app)).getNewestDownload()).toMatchObject({ id, state: 'done' });
    expect(app.getFilePaths()).toEqual([REPORT_PATH]);
  });

  test('is undone under another name when the name has been taken', async () => {
    const app = createDownloadHarness();
    await deleteDownload(app, await app.completeDownload());
    await app.services.fileSystem.writeTextFile(REPORT_PATH, 'other content');

    await pressUndo(app);

    expect(app.getNewestDownload().localPath).toBe('report (2).pdf');
  });

  test('stops a download in progress', async () => {
    const app = createDownloadHarness();
    const { id, transferId } = await app.startPartialDownload();

    await deleteDownload(app, id);

    expect(app.services.downloader.cancelledTransferIds).toEqual([transferId]);
    expect([app.store.getState().downloadIds, app.getFilePaths()]).toEqual([[], []]);
  });

  test('of a row whose file is gone spares a newer download of the same name', async () => {
    const app = createDownloadHarness();
    const staleId = await app.completeDownload();
    app.services.fileSystem.files.clear();
    await app.completeDownload();

    await deleteDownload(app, staleId);

    expect(app.getFilePaths()).toEqual(['/container/Documents/report (2).pdf']);
  });

  test('keeps the row when the file cannot be removed', async () => {
    const app = createDownloadHarness();
    const id = await app.completeDownload();
    app.services.fileSystem.moveFile = () => Promise.reject(new Error('move failed'));

    await deleteDownload(app, id);

    expect(app.store.getState().downloadIds).toEqual([id]);
    expect(app.getToastMessage()).toBe('Couldn’t delete the file');
  });
});
