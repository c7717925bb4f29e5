import { createEmitter } from 'src/services/createEmitter';
import type { Downloader, TransferEvent, TransferRequest } from 'src/services/downloader';

export interface FakeDownloader extends Downloader {
  emit(event: TransferEvent): void;
  requests: TransferRequest[];
  destinations: Map<string, string>;
  cancelledTransferIds: string[];
}

export function createFakeDownloader(): FakeDownloader {
  const downloader: FakeDownloader = {
    ...createEmitter<TransferEvent>(),
    requests: [],
    destinations: new Map(),
    cancelledTransferIds: [],
    startTransfer: request => void downloader.requests.push(request),
    setDestination: (transferId, path) => void downloader.destinations.set(transferId, path),
    cancelTransfer: transferId => void downloader.cancelledTransferIds.push(transferId),
  };
  return downloader;
}
