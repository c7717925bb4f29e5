import type { Spec } from 'modules/pollex-native/specs/NativePollexDownloader';
import { createEmitter } from 'src/services/createEmitter';
import type { Downloader, TransferEvent } from 'src/services/downloader';
import { getTransferFailureReason } from 'src/services/ios/nativeErrors';

export function createDownloader(nativeDownloader: Spec): Downloader {
  const emitter = createEmitter<TransferEvent>();
  // An event can already be queued for the JavaScript thread when its transfer is cancelled.
  const cancelledTransferIds = new Set<string>();

  function emitUnlessCancelled(event: TransferEvent): void {
    if (!cancelledTransferIds.has(event.transferId)) {
      emitter.emit(event);
    }
  }

  nativeDownloader.onResponseReceived(({ expectedByteCount, ...response }) => {
    const bytesTotal = expectedByteCount > 0 ? expectedByteCount : null;
    emitUnlessCancelled({ type: 'responseReceived', ...response, bytesTotal });
  });
  nativeDownloader.onBytesWritten(event => {
    emitUnlessCancelled({ type: 'progressChanged', ...event });
  });
  nativeDownloader.onTransferFinished(event => emitUnlessCancelled({ type: 'finished', ...event }));
  nativeDownloader.onTransferFailed(event => {
    const reason = getTransferFailureReason([
      { domain: event.errorDomain, code: event.errorCode },
      { domain: event.underlyingErrorDomain, code: event.underlyingErrorCode },
    ]);
    emitUnlessCancelled({ type: 'failed', transferId: event.transferId, reason });
  });

  return {
    subscribe: emitter.subscribe,
    startTransfer({ transferId, url, tabId, isPrivate }) {
      cancelledTransferIds.delete(transferId);
      nativeDownloader.startTransfer(transferId, url, tabId, isPrivate);
    },
    setDestination: (transferId, path) => nativeDownloader.setDestination(transferId, path),
    cancelTransfer(transferId) {
      cancelledTransferIds.add(transferId);
      nativeDownloader.cancelTransfer(transferId);
    },
  };
}
