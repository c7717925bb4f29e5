import {
  createDownloadHarness,
  FILE_URL,
  flushPromises,
} from 'test/unit/downloads/downloadHarness';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startDownloads(count: number) {
  const app = createDownloadHarness();
  const ids = Array.from({ length: count }, () => app.startDownload());
  const getStates = () => ids.map(id => app.store.getState().downloadsById[id]?.state);
  const transferIds = app.services.downloader.requests.map(request => request.transferId);
  return { app, ids, transferIds, getStates };
}

test('saves a finished download in the documents directory', async () => {
  const app = createDownloadHarness();

  await app.completeDownload({ suggestedFileName: 'photo\u202Egpj.zip' });

  expect(app.getFilePaths()).toEqual(['/container/Documents/photogpj.zip']);
  expect(app.getNewestDownload()).toMatchObject({
    state: 'done',
    fileName: 'photogpj.zip',
    localPath: 'photogpj.zip',
    host: 'files.example',
    bytesDone: 7,
    bytesTotal: 7,
  });
});

test('requests a link through the tab that holds its cookies', () => {
  const { app } = startDownloads(1);

  expect(app.services.downloader.requests).toMatchObject([
    { url: FILE_URL, tabId: app.tabs.getState().activeTabId, isPrivate: false },
  ]);
});

test.each(['file:///etc/hosts', 'javascript:void 0', ''])('refuses to request %j', url => {
  const app = createDownloadHarness();

  app.store.getState().startDownload({ url, tabId: app.tabs.getState().activeTabId });

  expect(app.services.downloader.requests).toEqual([]);
  expect(app.getToastMessage()).toBe('Couldn’t start the download');
});

test('lists the newest download first', () => {
  const { app, ids } = startDownloads(3);

  expect(app.store.getState().downloadIds).toEqual(ids.reverse());
});

test('runs at most three transfers at once', () => {
  const { transferIds, getStates } = startDownloads(4);

  expect(transferIds).toHaveLength(3);
  expect(getStates()).toEqual(['downloading', 'downloading', 'downloading', 'queued']);
});

test('starts the oldest queued download when a transfer ends', () => {
  const { app, ids, getStates } = startDownloads(5);

  app.store.getState().cancelDownload(ids[1]);

  expect(getStates()).toEqual(['downloading', 'failed', 'downloading', 'downloading', 'queued']);
});

test('never requests a download that was cancelled in the queue', () => {
  const { app, ids } = startDownloads(4);

  ids.reverse().forEach(app.store.getState().cancelDownload);

  expect(app.services.downloader.requests).toHaveLength(3);
});

test('gives two downloads that finish at once different names', async () => {
  const { app, transferIds } = startDownloads(2);
  await Promise.all(transferIds.map(transferId => app.emitResponse(transferId)));

  await Promise.all(transferIds.map(transferId => app.finishTransfer(transferId)));

  expect(app.getFilePaths()).toEqual([
    '/container/Documents/report.pdf',
    '/container/Documents/report (2).pdf',
  ]);
});

describe('progress', () => {
  async function startWithProgress(bytesTotal: number | null = 1000) {
    const { app, ids, transferIds } = startDownloads(2);
    const transferId = transferIds[1];
    await app.emitResponse(transferId, { bytesTotal });
    const emitProgress = (bytesDone: number) =>
      app.services.downloader.emit({ type: 'progressChanged', transferId, bytesDone });
    return { app, otherId: ids[0], transferId, emitProgress };
  }

  test('updates at most ten times a second and ends on the latest value', async () => {
    const { app, emitProgress } = await startWithProgress();
    const listener = jest.fn();
    app.store.subscribe(listener);

    for (let bytesDone = 1; bytesDone <= 999; bytesDone += 1) {
      emitProgress(bytesDone);
      jest.advanceTimersByTime(1);
    }
    const updateCount = listener.mock.calls.length;
    jest.runAllTimers();

    expect([updateCount, app.getNewestDownload().bytesDone]).toEqual([10, 999]);
  });

  test('keeps the identity of the list and of other rows', async () => {
    const { app, otherId, emitProgress } = await startWithProgress();
    const { downloadIds, downloadsById } = app.store.getState();

    emitProgress(10);

    expect(app.store.getState().downloadIds).toBe(downloadIds);
    expect(app.store.getState().downloadsById[otherId]).toBe(downloadsById[otherId]);
  });

  test('is not persisted', async () => {
    const { app, emitProgress } = await startWithProgress();
    const { writeCount } = app.services.storage;

    emitProgress(10);

    expect(app.services.storage.writeCount).toBe(writeCount);
  });

  test.each([null, 5])('has no total when the declared size is %s', async bytesTotal => {
    const { app, emitProgress } = await startWithProgress(bytesTotal);

    emitProgress(10);

    expect(app.getNewestDownload()).toMatchObject({ bytesDone: 10, bytesTotal: null });
  });

  test('does not overwrite the size of a finished download', async () => {
    const { app, transferId, emitProgress } = await startWithProgress();
    emitProgress(1);
    emitProgress(2);

    await app.finishTransfer(transferId, 'content');
    jest.runAllTimers();

    expect(app.getNewestDownload().bytesDone).toBe(7);
  });
});

describe('failure', () => {
  test.each([
    ['offline', 'No internet connection'],
    ['interrupted', 'Download interrupted'],
    ['noSpace', 'Not enough space'],
  ] as const)('%s gives a reason and leaves no partial file', async (reason, error) => {
    const app = createDownloadHarness();
    const { transferId } = await app.startPartialDownload();

    app.services.downloader.emit({ type: 'failed', transferId, reason });

    expect(app.getNewestDownload()).toMatchObject({ state: 'failed', error });
    expect(app.getFilePaths()).toEqual([]);
  });

  test.each([
    [{ statusCode: 404 }, 'File not found on the site (404)'],
    [{ statusCode: 403 }, 'The site refused access (403)'],
    [{ statusCode: 304 }, 'The site couldn’t send the file (304)'],
    [{ bytesTotal: 65e9 }, 'Not enough space'],
  ])('the response %j is cancelled before a byte is written', async (response, error) => {
    const { app, transferIds } = startDownloads(1);

    await app.emitResponse(transferIds[0], response);

    expect(app.getNewestDownload()).toMatchObject({ state: 'failed', error });
    expect(app.services.downloader.cancelledTransferIds).toEqual(transferIds);
    expect(app.services.downloader.destinations.size).toBe(0);
  });

  test('a full disk is also announced in a toast', async () => {
    const { app, transferIds } = startDownloads(1);

    await app.emitResponse(transferIds[0], { bytesTotal: 65e9 });

    expect(app.getToastMessage()).toBe('Not enough space');
  });

  test('a cancel stops the transfer and deletes the partial file', async () => {
    const app = createDownloadHarness();
    const { id, transferId } = await app.startPartialDownload();

    app.store.getState().cancelDownload(id);

    expect(app.services.downloader.cancelledTransferIds).toEqual([transferId]);
    expect(app.getFilePaths()).toEqual([]);
  });

  test('a cancel during the free space check sets no destination', async () => {
    const { app, ids, transferIds } = startDownloads(1);

    void app.emitResponse(transferIds[0]);
    app.store.getState().cancelDownload(ids[0]);
    await flushPromises();

    expect(app.services.downloader.destinations.size).toBe(0);
  });

  test('a failed move leaves no file', async () => {
    const app = createDownloadHarness();
    app.services.fileSystem.moveFile = () => Promise.reject(new Error('move failed'));

    await app.completeDownload();

    expect(app.getNewestDownload()).toMatchObject({ error: 'Couldn’t save the file' });
    expect(app.getFilePaths()).toEqual([]);
  });

  test('a retry completes the same row', async () => {
    const { app, ids } = startDownloads(1);
    await app.emitResponse(app.getLastTransferId(), { statusCode: 503 });

    app.store.getState().retryDownload(ids[0]);
    await app.emitResponse(app.getLastTransferId());
    await app.finishTransfer(app.getLastTransferId());

    expect(app.getNewestDownload()).toMatchObject({ id: ids[0], state: 'done', error: null });
  });

  test('a second press on Retry starts no second transfer', () => {
    const { app, ids } = startDownloads(1);
    app.store.getState().cancelDownload(ids[0]);

    app.store.getState().retryDownload(ids[0]);
    app.store.getState().retryDownload(ids[0]);

    expect(app.services.downloader.requests).toHaveLength(2);
  });
});
