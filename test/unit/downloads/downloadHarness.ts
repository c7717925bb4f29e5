import type { TransferEvent } from 'src/services/downloader';
import { createStoreContext } from 'src/store/createStoreContext';
import { createDownloadStore } from 'src/store/downloads/createDownloadStore';
import { createTabStore } from 'src/store/tabs/createTabStore';
import { createFakeServices } from 'test/fakes/createFakeServices';

export const FILE_URL = 'https://files.example/report.pdf';

type Response = Extract<TransferEvent, { type: 'responseReceived' }>;

export function flushPromises() {
  return new Promise(resolve => jest.requireActual('node:timers').setImmediate(resolve));
}

export function createDownloadHarness(services = createFakeServices()) {
  const { downloader, fileSystem } = services;
  const context = createStoreContext(services);
  const tabs = createTabStore(context);
  const store = createDownloadStore(context, tabs);
  const getNewestDownload = () => store.getState().downloadsById[store.getState().downloadIds[0]];
  const getLastTransferId = () => downloader.requests.at(-1).transferId;

  function startDownload(url = FILE_URL) {
    store.getState().startDownload({ url, tabId: tabs.getState().activeTabId });
    return getNewestDownload().id;
  }

  async function emitResponse(transferId: string, overrides: Partial<Response> = {}) {
    downloader.emit({
      type: 'responseReceived',
      transferId,
      initiatingTabId: null,
      url: FILE_URL,
      suggestedFileName: 'report.pdf',
      mimeType: 'application/pdf',
      bytesTotal: 1000,
      statusCode: 200,
      ...overrides,
    });
    await flushPromises();
  }

  function writeBytes(transferId: string, text: string) {
    fileSystem.files.set(downloader.destinations.get(transferId), new TextEncoder().encode(text));
  }

  async function finishTransfer(transferId: string, text = 'content') {
    writeBytes(transferId, text);
    downloader.emit({ type: 'finished', transferId, bytesDone: text.length });
    await flushPromises();
  }

  return {
    services,
    tabs,
    store,
    toasts: context.toasts,
    getNewestDownload,
    getLastTransferId,
    startDownload,
    emitResponse,
    writeBytes,
    finishTransfer,
    getFilePaths: () => [...fileSystem.files.keys()],
    getToastMessage: () => context.toasts.getState().toast?.message,
    /** Leaves a download in progress with a partial file. */
    async startPartialDownload(url = FILE_URL) {
      const id = startDownload(url);
      const transferId = getLastTransferId();
      await emitResponse(transferId, { url });
      writeBytes(transferId, 'part');
      return { id, transferId };
    },
    async completeDownload(overrides: Partial<Response> = {}, text = 'content') {
      const id = startDownload(overrides.url);
      await emitResponse(getLastTransferId(), overrides);
      await finishTransfer(getLastTransferId(), text);
      return id;
    },
    emitPageDownload: (transferId: string, overrides: Partial<Response> = {}) =>
      emitResponse(transferId, { initiatingTabId: tabs.getState().activeTabId, ...overrides }),
  };
}

export type DownloadHarness = ReturnType<typeof createDownloadHarness>;

export async function relaunchApp(
  { services }: DownloadHarness,
  fileSystem = services.fileSystem,
): Promise<DownloadHarness> {
  const app = createDownloadHarness({ ...createFakeServices(services.storage), fileSystem });
  await app.store.getState().loadDownloads();
  return app;
}
