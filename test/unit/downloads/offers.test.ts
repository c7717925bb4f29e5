import {
  createDownloadHarness,
  flushPromises,
  type DownloadHarness,
} from 'test/unit/downloads/downloadHarness';

const BLOB_RESPONSE = {
  url: 'blob:https://sheets.example/5f0c',
  suggestedFileName: 'table.csv',
  statusCode: null,
};

async function declineOffers(app: DownloadHarness, count: number) {
  for (let index = 0; index < count; index += 1) {
    await app.emitPageDownload(`declined-${index}`);
    app.store.getState().declineOffer();
  }
}

test('a download that a page starts waits for a confirmation with its name and host', async () => {
  const app = createDownloadHarness();

  await app.emitPageDownload('first', { suggestedFileName: 'photo\u202Egpj.zip' });

  expect(app.store.getState()).toMatchObject({
    downloadIds: [],
    offer: { fileName: 'photogpj.zip', host: 'files.example', bytesTotal: 1000 },
  });
  expect(app.services.downloader.destinations.size).toBe(0);
});

test('an accepted blob: download is saved without another request or a navigation', async () => {
  const app = createDownloadHarness();
  await app.emitPageDownload('first', BLOB_RESPONSE);

  app.store.getState().acceptOffer();
  await flushPromises();
  await app.finishTransfer('first');

  expect(app.getNewestDownload()).toMatchObject({ state: 'done', localPath: 'table.csv' });
  expect(app.services.downloader.requests).toEqual([]);
  expect(app.services.pageEngine.getCalls('loadUrl')).toEqual([]);
});

test('a failed blob: download offers no retry', async () => {
  const app = createDownloadHarness();
  await app.emitPageDownload('first', BLOB_RESPONSE);
  app.store.getState().acceptOffer();

  app.services.downloader.emit({ type: 'failed', transferId: 'first', reason: 'interrupted' });

  expect(app.store.getState().canRetry(app.getNewestDownload().id)).toBe(false);
});

test('a data: download shows the host of its tab', async () => {
  const app = createDownloadHarness();
  app.tabs.getState().updateTab(app.tabs.getState().activeTabId, { url: 'https://draw.example/' });

  await app.emitPageDownload('first', { url: 'data:text/csv,a', statusCode: null });

  expect(app.store.getState().offer?.host).toBe('draw.example');
});

test('an accepted download waits for a free transfer slot', async () => {
  const app = createDownloadHarness();
  const [firstId] = [1, 2, 3].map(() => app.startDownload());
  await app.emitPageDownload('fourth');
  app.store.getState().acceptOffer();
  await flushPromises();
  const hadDestination = app.services.downloader.destinations.has('fourth');

  app.store.getState().cancelDownload(firstId);
  await flushPromises();

  expect([hadDestination, app.services.downloader.destinations.has('fourth')]).toEqual([
    false,
    true,
  ]);
});

test('declining cancels the transfer and adds no row', async () => {
  const app = createDownloadHarness();

  await declineOffers(app, 1);

  expect(app.store.getState()).toMatchObject({ offer: null, downloadIds: [] });
  expect(app.services.downloader.cancelledTransferIds).toEqual(['declined-0']);
});

test('declining after an accept, as a closing sheet does, cancels nothing', async () => {
  const app = createDownloadHarness();
  await app.emitPageDownload('first');

  app.store.getState().acceptOffer();
  app.store.getState().declineOffer();

  expect(app.services.downloader.cancelledTransferIds).toEqual([]);
});

test('a background tab raises no confirmation', async () => {
  const app = createDownloadHarness();
  const initiatingTabId = app.tabs.getState().activeTabId;
  app.tabs.getState().openBlankTab();

  await app.emitPageDownload('first', { initiatingTabId });

  expect(app.store.getState().offer).toBeNull();
  expect(app.services.downloader.cancelledTransferIds).toEqual(['first']);
});

test('a page can neither replace nor queue behind an open confirmation', async () => {
  const app = createDownloadHarness();
  await app.emitPageDownload('first');

  await app.emitPageDownload('second');

  expect(app.store.getState().offer?.transferId).toBe('first');
  expect(app.services.downloader.cancelledTransferIds).toEqual(['second']);
});

test('a tab stops asking after three refusals in a minute', async () => {
  const app = createDownloadHarness();
  await declineOffers(app, 3);

  await app.emitPageDownload('fourth');

  expect(app.store.getState().offer).toBeNull();
});

test('a tab may ask again a minute after its refusals', async () => {
  const app = createDownloadHarness();
  await declineOffers(app, 3);
  app.services.clock.time += 60_000;

  await app.emitPageDownload('fourth');

  expect(app.store.getState().offer?.transferId).toBe('fourth');
});

test('an error response is reported and not offered', async () => {
  const app = createDownloadHarness();

  await app.emitPageDownload('first', { statusCode: 404 });

  expect(app.store.getState().offer).toBeNull();
  expect(app.getToastMessage()).toBe('File not found on the site (404)');
});

test('the confirmation closes when its transfer fails', async () => {
  const app = createDownloadHarness();
  await app.emitPageDownload('first');

  app.services.downloader.emit({ type: 'failed', transferId: 'first', reason: 'offline' });

  expect(app.store.getState().offer).toBeNull();
  expect(app.getToastMessage()).toBe('No internet connection');
});
