import type { LoadFailureReason } from 'src/domain/pages/loadFailure';
import type { ZoomLevel } from 'src/domain/tabs/tab';

export interface PageViewProps {
  tabId: string;
  /** An http(s) URL, read once at mount. Later navigation goes through `PageEngine`. */
  initialUrl: string;
  isPrivate: boolean;
}

export interface ReaderViewProps {
  /** A complete document, displayed with JavaScript off and a non-persistent data store. */
  html: string;
  /** Receives each activated http(s) link. The view itself never navigates. */
  onLinkPress: (url: string) => void;
}

/** Navigation events describe the top frame only. */
export type PageEvent = { tabId: string } & (
  | { type: 'started' }
  | { type: 'committed'; url: string; mimeType: string }
  /** The committed document changed its URL (pushState, replaceState or a fragment). */
  | { type: 'urlChanged'; url: string }
  /** The load ended without a failure: complete, stopped, or converted to a download. */
  | { type: 'finished' }
  /** The load ended before it committed. `url` is the URL that failed. */
  | { type: 'failed'; url: string; reason: LoadFailureReason }
  | { type: 'progressChanged'; progress: number }
  | { type: 'titleChanged'; title: string }
  | { type: 'backForwardChanged'; canGoBack: boolean; canGoForward: boolean }
  | { type: 'scrolled'; scrollY: number }
  /** Untrusted: any frame of the page can post one. */
  | { type: 'messagePosted'; data: string }
  /** Sent only after a user gesture. `url` may have any scheme. */
  | { type: 'newWindowRequested'; url: string }
  /** A navigation to a scheme that the engine does not load. The engine has cancelled it. */
  | { type: 'externalUrlRequested'; url: string; isTopFrame: boolean }
  | { type: 'processTerminated' }
);

/** A site matches its own host and every subdomain. */
export interface SiteExceptions {
  adBlockOffSites: string[];
  desktopSites: string[];
}

/** Commands for a tab without a mounted page view are ignored. */
export interface PageEngine {
  subscribe(listener: (event: PageEvent) => void): () => void;
  loadUrl(tabId: string, url: string): void;
  reload(tabId: string): void;
  stopLoading(tabId: string): void;
  goBack(tabId: string): void;
  goForward(tabId: string): void;
  /** Applies `getZoomScale` to the current document. */
  setZoomLevel(tabId: string, zoomLevel: ZoomLevel, isAnimated: boolean): void;
  scrollToOffset(tabId: string, scrollY: number, isAnimated: boolean): void;
  /** Evaluates `source` in the top frame. */
  runScript(tabId: string, source: string): void;
  /** Only the active tab may present a dialog. */
  setActiveTabId(tabId: string): void;
  /** Applies from each tab's next top-frame navigation. */
  setSiteExceptions(exceptions: { normal: SiteExceptions; private: SiteExceptions }): void;
  /** Pauses the media of a closed tab and drops its saved back history. */
  discardTabState(tabId: string): void;
  /** Private page views that mount afterwards share a new, empty data store. */
  resetPrivateDataStore(): void;
  /** Removes cookies, storage, caches and service workers. */
  clearWebsiteData(): Promise<void>;
}
