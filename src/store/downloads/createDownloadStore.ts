import { getHost, parseWebUrl, removeCredentials } from 'src/domain/address/parseUrl';
import type { Download } from 'src/domain/downloads/download';
import { DOWNLOAD_ERRORS } from 'src/domain/downloads/downloadErrors';
import { getUrlFileName } from 'src/domain/downloads/fileNames';
import { isRecordableUrl } from 'src/domain/pages/recordLimits';
import { hasPrivateSessionEnded } from 'src/domain/tabs/closeTabs';
import { findTab } from 'src/domain/tabs/tabSet';
import type { StoreContext } from 'src/store/createStoreContext';
import { createDownloadDeleter } from 'src/store/downloads/createDownloadDeleter';
import { createDownloadFiles } from 'src/store/downloads/createDownloadFiles';
import { createDownloadOffers, type DownloadOffer } from 'src/store/downloads/createDownloadOffers';
import {
  createDownloadRecords,
  type DownloadList,
  type DownloadOrigin,
} from 'src/store/downloads/createDownloadRecords';
import { createTransferQueue } from 'src/store/downloads/createTransferQueue';
import type { TabStore } from 'src/store/tabs/createTabStore';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface DownloadState extends DownloadList {
  offer: DownloadOffer | null;
  /** Fails the downloads that the last launch left unfinished, and deletes their partial files. */
  loadDownloads(): Promise<void>;
  /** Requests the http(s) or `blob:` `url` with the cookies of the tab. */
  startDownload(request: { url: string; tabId: string }): void;
  acceptOffer(): void;
  declineOffer(): void;
  cancelDownload(id: string): void;
  canRetry(id: string): boolean;
  retryDownload(id: string): void;
  deleteDownload(id: string): void;
  shareDownload(id: string): Promise<void>;
}

export type DownloadStore = StoreApi<DownloadState>;

export function createDownloadStore(context: StoreContext, tabs: TabStore): DownloadStore {
  const { services, database, toasts } = context;

  return createStore<DownloadState>((set, get, api) => {
    const records = createDownloadRecords(database, api);
    const files = createDownloadFiles(services.fileSystem, records.getLocalPaths);
    const queue = createTransferQueue(context, records, files);
    const offers = createDownloadOffers(context, tabs, offer => set({ offer }));
    const deleteWithUndo = createDownloadDeleter(context, records, files);
    tabs.subscribe((tabSet, previousTabSet) => {
      if (hasPrivateSessionEnded(previousTabSet, tabSet)) {
        records.forgetPrivateSources();
      }
    });

    function addDownload(
      url: string,
      details: Pick<Download, 'fileName' | 'host' | 'bytesTotal'>,
      origin: DownloadOrigin,
    ): string {
      const download: Download = {
        id: createUuid(),
        sourceUrl: isRecordableUrl(url) ? removeCredentials(url) : '',
        ...details,
        mimeType: '',
        bytesDone: 0,
        state: 'queued',
        localPath: null,
        error: null,
        createdAt: services.clock.getTime(),
      };
      records.addRecord(download, origin);
      return download.id;
    }

    async function shareFile(id: string, path: string): Promise<void> {
      if (await services.fileSystem.hasFile(path)) {
        await services.shareSheet.shareFile(path);
      } else {
        records.failRecord(id, DOWNLOAD_ERRORS.fileMissing);
        toasts.getState().showError(DOWNLOAD_ERRORS.fileMissing);
      }
    }

    return {
      downloadIds: [],
      downloadsById: {},
      offer: null,
      loadDownloads() {
        records.loadRecords();
        return files.deleteStaleFiles();
      },
      startDownload({ url: requestedUrl, tabId }) {
        const url = requestedUrl.startsWith('blob:')
          ? requestedUrl
          : parseWebUrl(requestedUrl)?.href;
        const tab = findTab(tabs.getState(), tabId);
        if (!url || !tab) {
          toasts.getState().showError('Couldn’t start the download');
          return;
        }
        const details = { fileName: getUrlFileName(url), host: getHost(url), bytesTotal: null };
        const id = addDownload(url, details, { tabId, isPrivate: tab.isPrivate });
        queue.enqueueTransfer(id, { url });
      },
      acceptOffer() {
        const acceptedOffer = offers.takeOffer();
        if (acceptedOffer) {
          const { offer, response, origin } = acceptedOffer;
          const { fileName, host, bytesTotal } = offer;
          const id = addDownload(response.url, { fileName, host, bytesTotal }, origin);
          queue.enqueueTransfer(id, { response });
        }
      },
      declineOffer: offers.declineOffer,
      cancelDownload: id => queue.abortTransfer(id, DOWNLOAD_ERRORS.cancelled),
      canRetry(id) {
        const download = records.getRecord(id);
        return download?.state === 'failed' && download.sourceUrl !== '';
      },
      retryDownload(id) {
        const download = records.getRecord(id);
        if (download && get().canRetry(id)) {
          records.updateRecord(id, { state: 'queued', error: null, bytesTotal: null });
          queue.enqueueTransfer(id, { url: download.sourceUrl });
        }
      },
      deleteDownload(id) {
        get().cancelDownload(id);
        void deleteWithUndo(id);
      },
      async shareDownload(id) {
        const localPath = records.getRecord(id)?.localPath;
        if (localPath) {
          await shareFile(id, files.getDocumentPath(localPath)).catch(() =>
            toasts.getState().showError('Couldn’t share the file'),
          );
        }
      },
    };
  });
}
