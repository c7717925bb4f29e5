import { DOWNLOAD_ERRORS, getHttpError } from 'src/domain/downloads/downloadErrors';
import { sanitizeFileName } from 'src/domain/downloads/fileNames';
import type { TransferEvent } from 'src/services/downloader';
import type { StoreContext } from 'src/store/createStoreContext';
import type { DownloadFiles } from 'src/store/downloads/createDownloadFiles';
import type { DownloadRecords } from 'src/store/downloads/createDownloadRecords';
import {
  createProgressThrottle,
  type ProgressThrottle,
} from 'src/store/downloads/createProgressThrottle';
import { v4 as createUuid } from 'uuid';

const MAX_ACTIVE_TRANSFER_COUNT = 3;

export type TransferResponse = Extract<TransferEvent, { type: 'responseReceived' }>;

/** A URL to request, or the response to a request that a page has already made. */
type TransferSource = { url: string } | { response: TransferResponse };

interface Transfer {
  transferId: string;
  downloadId: string;
  source: TransferSource;
  isActive: boolean;
  temporaryPath: string;
  progress: ProgressThrottle;
}

export interface TransferQueue {
  enqueueTransfer(downloadId: string, source: TransferSource): void;
  /** Fails the download with `error`. Does nothing when its last byte has arrived. */
  abortTransfer(downloadId: string, error: string): void;
}

export function createTransferQueue(
  { services: { downloader, fileSystem }, toasts }: StoreContext,
  records: DownloadRecords,
  files: DownloadFiles,
): TransferQueue {
  /** By `transferId`, in the order of their start. */
  const transfers = new Map<string, Transfer>();

  function startQueuedTransfers(): void {
    for (const transfer of [...transfers.values()].slice(0, MAX_ACTIVE_TRANSFER_COUNT)) {
      if (!transfer.isActive && transfers.has(transfer.transferId)) {
        startTransfer(transfer);
      }
    }
  }

  function startTransfer(transfer: Transfer): void {
    const { transferId, downloadId, source } = transfer;
    transfer.isActive = true;
    records.updateRecord(downloadId, { state: 'downloading' });
    if ('url' in source) {
      downloader.startTransfer({ transferId, url: source.url, ...records.getOrigin(downloadId) });
    } else {
      void acceptResponse(transfer, source.response);
    }
  }

  function endTransfer(transfer: Transfer): void {
    transfer.progress.stop();
    transfers.delete(transfer.transferId);
    startQueuedTransfers();
  }

  function failTransfer(transfer: Transfer, error: string): void {
    records.failRecord(transfer.downloadId, error);
    void files.deleteTemporaryFile(transfer.temporaryPath);
    endTransfer(transfer);
    if (error === DOWNLOAD_ERRORS.noSpace) {
      toasts.getState().showError(error);
    }
  }

  function cancelTransfer(transfer: Transfer, error: string): void {
    if (transfer.isActive || 'response' in transfer.source) {
      downloader.cancelTransfer(transfer.transferId);
    }
    failTransfer(transfer, error);
  }

  async function acceptResponse(transfer: Transfer, response: TransferResponse): Promise<void> {
    const { mimeType, bytesTotal } = response;
    const httpError = getHttpError(response.statusCode);
    if (httpError) {
      cancelTransfer(transfer, httpError);
      return;
    }
    const fileName = sanitizeFileName(response.suggestedFileName);
    records.updateRecord(transfer.downloadId, { fileName, mimeType, bytesTotal });
    // When the free space cannot be read, the transfer itself reports a full disk.
    const freeByteCount = await fileSystem.getFreeByteCount().catch(() => Infinity);
    if (!transfers.has(transfer.transferId)) {
      return;
    }
    if ((bytesTotal ?? 0) > freeByteCount) {
      cancelTransfer(transfer, DOWNLOAD_ERRORS.noSpace);
    } else {
      downloader.setDestination(transfer.transferId, transfer.temporaryPath);
    }
  }

  async function saveFile({ downloadId, temporaryPath }: Transfer, bytesDone: number) {
    try {
      const suggestedName = records.getRecord(downloadId)?.fileName ?? '';
      const fileName = await files.moveToDocuments(temporaryPath, suggestedName);
      if (!records.getRecord(downloadId)) {
        // The user deleted the download during the move.
        await fileSystem.deleteFile(files.getDocumentPath(fileName));
      }
      const size = { bytesDone, bytesTotal: bytesDone };
      records.updateRecord(downloadId, { state: 'done', fileName, localPath: fileName, ...size });
    } catch {
      records.failRecord(downloadId, DOWNLOAD_ERRORS.notSaved);
      await files.deleteTemporaryFile(temporaryPath);
    }
  }

  downloader.subscribe(event => {
    const transfer = transfers.get(event.transferId);
    if (!transfer) {
      return;
    }
    switch (event.type) {
      case 'responseReceived':
        return void acceptResponse(transfer, event);
      case 'progressChanged':
        return transfer.progress.reportProgress(event.bytesDone);
      case 'failed':
        return failTransfer(transfer, DOWNLOAD_ERRORS[event.reason]);
      case 'finished':
        void saveFile(transfer, event.bytesDone);
        return endTransfer(transfer);
    }
  });

  return {
    enqueueTransfer(downloadId, source) {
      const transferId = 'response' in source ? source.response.transferId : createUuid();
      transfers.set(transferId, {
        transferId,
        downloadId,
        source,
        isActive: false,
        temporaryPath: files.createTemporaryPath(),
        progress: createProgressThrottle(bytesDone =>
          records.updateProgress(downloadId, bytesDone),
        ),
      });
      startQueuedTransfers();
    },
    abortTransfer(downloadId, error) {
      const transfer = [...transfers.values()].find(item => item.downloadId === downloadId);
      if (transfer) {
        cancelTransfer(transfer, error);
      }
    },
  };
}
