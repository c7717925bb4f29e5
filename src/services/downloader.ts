export type TransferFailureReason = 'offline' | 'noSpace' | 'interrupted';

export interface TransferRequest {
  transferId: string;
  url: string;
  /** The tab whose page view starts the transfer, if it is still mounted. */
  tabId: string | null;
  /** Selects the data store, and therefore the cookies, when that page view is not mounted. */
  isPrivate: boolean;
}

export type TransferEvent = { transferId: string } & (
  | {
      /** The transfer waits for `setDestination` or `cancelTransfer`. */
      type: 'responseReceived';
      /** Set when a page started the transfer; the engine then chooses `transferId`. */
      initiatingTabId: string | null;
      url: string;
      suggestedFileName: string;
      mimeType: string;
      bytesTotal: number | null;
      /** Null for a response that is not HTTP, such as `blob:`. */
      statusCode: number | null;
    }
  | { type: 'progressChanged'; bytesDone: number }
  | { type: 'finished'; bytesDone: number }
  | { type: 'failed'; reason: TransferFailureReason }
);

export interface Downloader {
  subscribe(listener: (event: TransferEvent) => void): () => void;
  startTransfer(request: TransferRequest): void;
  /** `path` is absolute and must not exist. */
  setDestination(transferId: string, path: string): void;
  /** No further event follows. The caller deletes any partial file. */
  cancelTransfer(transferId: string): void;
}
