import { getHost } from 'src/domain/address/parseUrl';
import { DOWNLOAD_ERRORS, getHttpError } from 'src/domain/downloads/downloadErrors';
import { sanitizeFileName } from 'src/domain/downloads/fileNames';
import { getActiveTab } from 'src/domain/tabs/tabSet';
import type { StoreContext } from 'src/store/createStoreContext';
import type { DownloadOrigin } from 'src/store/downloads/createDownloadRecords';
import type { TransferResponse } from 'src/store/downloads/createTransferQueue';
import type { TabStore } from 'src/store/tabs/createTabStore';

/** A page that asks again after every refusal must not keep the user from closing its tab. */
const MAX_RECENT_DECLINE_COUNT = 3;
const DECLINE_WINDOW_MS = 60_000;

/** A download that a page started, and that waits for the user's confirmation. */
export interface DownloadOffer {
  transferId: string;
  fileName: string;
  host: string;
  bytesTotal: number | null;
}

interface PendingOffer {
  offer: DownloadOffer;
  response: TransferResponse;
  origin: DownloadOrigin;
}

interface DownloadOffers {
  /** Removes the current offer and leaves its transfer waiting for a destination. */
  takeOffer(): PendingOffer | null;
  declineOffer(): void;
}

export function createDownloadOffers(
  { services: { clock, downloader }, toasts }: StoreContext,
  tabs: TabStore,
  onOfferChange: (offer: DownloadOffer | null) => void,
): DownloadOffers {
  let pendingOffer: PendingOffer | null = null;
  let declines: { tabId: string | null; declinedAt: number }[] = [];

  function takeOffer(): PendingOffer | null {
    const takenOffer = pendingOffer;
    pendingOffer = null;
    onOfferChange(null);
    return takenOffer;
  }

  function declineOffer(): void {
    const declinedOffer = takeOffer();
    if (declinedOffer) {
      declines.push({ tabId: declinedOffer.origin.tabId, declinedAt: clock.getTime() });
      downloader.cancelTransfer(declinedOffer.offer.transferId);
    }
  }

  function hasReachedDeclineLimit(tabId: string): boolean {
    declines = declines.filter(
      ({ declinedAt }) => clock.getTime() - declinedAt < DECLINE_WINDOW_MS,
    );
    return declines.filter(decline => decline.tabId === tabId).length >= MAX_RECENT_DECLINE_COUNT;
  }

  function offerDownload(response: TransferResponse): void {
    const { transferId, bytesTotal } = response;
    const tab = getActiveTab(tabs.getState());
    if (response.initiatingTabId !== tab.id || pendingOffer) {
      downloader.cancelTransfer(transferId);
      return;
    }
    const error = hasReachedDeclineLimit(tab.id)
      ? 'Downloads from this tab are paused for a minute'
      : getHttpError(response.statusCode);
    if (error) {
      downloader.cancelTransfer(transferId);
      toasts.getState().showError(error);
      return;
    }
    const fileName = sanitizeFileName(response.suggestedFileName);
    const offer = { transferId, fileName, host: getHost(response.url) || tab.host, bytesTotal };
    pendingOffer = { offer, response, origin: { tabId: tab.id, isPrivate: tab.isPrivate } };
    onOfferChange(offer);
  }

  downloader.subscribe(event => {
    if (event.type === 'responseReceived' && event.initiatingTabId !== null) {
      offerDownload(event);
    } else if (event.type === 'failed' && event.transferId === pendingOffer?.offer.transferId) {
      takeOffer();
      toasts.getState().showError(DOWNLOAD_ERRORS[event.reason]);
    }
  });

  tabs.subscribe(({ activeTabId }) => {
    if (pendingOffer && pendingOffer.origin.tabId !== activeTabId) {
      declineOffer();
    }
  });

  return { takeOffer, declineOffer };
}
