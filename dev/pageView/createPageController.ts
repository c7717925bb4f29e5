import { buildFrameDocument, isDisplayable } from 'dev/pageView/buildFrameDocument';
import type { BackForwardList } from 'dev/pageView/createBackForwardList';
import { createFrameHost, type FrameHost } from 'dev/pageView/createFrameHost';
import type { FrameMessage } from 'dev/pageView/frameMessages';
import type { RelayClient } from 'dev/services/createRelayClient';
import type { RelayDownloader } from 'dev/services/createRelayDownloader';
import { parseWebUrl } from 'src/domain/address/parseUrl';
import type { PageEvent } from 'src/services/pageEngine';

interface PageControllerOptions {
  tabId: string;
  container: HTMLElement;
  backForwardList: BackForwardList;
  relay: RelayClient;
  downloader: RelayDownloader;
  emit(event: PageEvent): void;
  isActive(): boolean;
  isDesktopSite(url: string): boolean;
}

/** Loads the pages of one mounted tab and reports them as WKWebView does. */
export interface PageController {
  frameHost: FrameHost;
  loadUrl(url: string): void;
  /** An `offset` of 0 reloads. */
  loadEntry(offset: number): void;
  stopLoading(): void;
  dispose(): void;
}

export function createPageController(options: PageControllerOptions): PageController {
  const { tabId, backForwardList, relay, downloader, emit } = options;
  const frameHost = createFrameHost(options.container, handleMessage);
  /** Set from the request until the commit. */
  let provisionalLoad: AbortController | null = null;
  let isLoading = false;

  function finishLoading(): void {
    provisionalLoad = null;
    if (isLoading) {
      isLoading = false;
      emit({ tabId, type: 'progressChanged', progress: 1 });
      emit({ tabId, type: 'finished' });
    }
  }

  /** A null `offset` adds an entry. */
  function recordEntry(url: string, offset: number | null): void {
    if (offset === null) {
      backForwardList.pushEntry(url);
    } else {
      backForwardList.moveToEntry(offset, url);
    }
    const canGoBack = backForwardList.getEntry(-1) !== undefined;
    const canGoForward = backForwardList.getEntry(1) !== undefined;
    emit({ tabId, type: 'backForwardChanged', canGoBack, canGoForward });
  }

  async function navigate(url: string, offset: number | null): Promise<void> {
    provisionalLoad?.abort();
    provisionalLoad = new AbortController();
    const { signal } = provisionalLoad;
    const isDesktop = options.isDesktopSite(url);
    isLoading = true;
    emit({ tabId, type: 'started' });
    emit({ tabId, type: 'progressChanged', progress: 0.1 });

    const result = await relay.fetchResource(url, { isDesktop, signal });
    if (result.type === 'response' && !isDisplayable(result)) {
      finishLoading();
      downloader.adoptResource(tabId, result);
      return;
    }
    const frameDocument =
      result.type === 'response' ? await buildFrameDocument(result).catch(() => null) : null;
    if (signal.aborted) {
      return;
    }
    provisionalLoad = null;
    if (result.type === 'failure' || !frameDocument) {
      isLoading = false;
      const reason = result.type === 'failure' ? result.reason : 'unreachable';
      emit({ tabId, type: 'failed', url: result.url, reason });
      return;
    }

    frameHost.showDocument(frameDocument.html, isDesktop || !frameDocument.isResponsive);
    frameHost.sendCommand({ type: 'setActive', isActive: options.isActive() });
    recordEntry(result.url, offset);
    const scrollY = backForwardList.getEntry(0)?.scrollY ?? 0;
    if (scrollY > 0) {
      frameHost.sendCommand({ type: 'scrollToOffset', scrollY, isAnimated: false });
    }
    emit({ tabId, type: 'committed', url: result.url, mimeType: result.mimeType });
    emit({ tabId, type: 'progressChanged', progress: 0.6 });
  }

  function loadUrl(url: string): void {
    void navigate(url, url === backForwardList.getEntry(0)?.url ? 0 : null);
  }

  async function startDownload(url: string, fileName: string, blob?: Blob): Promise<void> {
    const pageOrigin = parseWebUrl(backForwardList.getEntry(0)?.url ?? '')?.origin;
    const result = blob
      ? {
          type: 'response' as const,
          url: url.replace('blob:null', `blob:${pageOrigin}`),
          statusCode: 200,
          mimeType: blob.type,
          contentDisposition: '',
          bytesTotal: blob.size,
          response: new Response(blob),
        }
      : await relay.fetchResource(url);
    if (result.type === 'response') {
      downloader.adoptResource(tabId, result, fileName);
    }
  }

  function handleMessage(message: FrameMessage): void {
    const entry = backForwardList.getEntry(0);
    switch (message.type) {
      case 'parsed':
        break;
      case 'loaded':
        if (!provisionalLoad) {
          finishLoading();
        }
        break;
      case 'historyChanged':
        if (entry && parseWebUrl(message.url)?.origin === parseWebUrl(entry.url)?.origin) {
          recordEntry(message.url, message.isReplacement ? 0 : null);
          emit({ tabId, type: 'urlChanged', url: message.url });
        }
        break;
      case 'navigationRequested':
        if (message.isNewWindow) {
          emit({ tabId, type: 'newWindowRequested', url: message.url });
        } else if (parseWebUrl(message.url)) {
          loadUrl(message.url);
        } else {
          emit({ tabId, type: 'externalUrlRequested', url: message.url, isTopFrame: true });
        }
        break;
      case 'downloadRequested':
        void startDownload(message.url, message.fileName, message.blob);
        break;
      default:
        if (entry && message.type === 'scrolled') {
          entry.scrollY = message.scrollY;
        }
        emit({ ...message, tabId });
    }
  }

  return {
    frameHost,
    loadUrl,
    loadEntry(offset) {
      const entry = backForwardList.getEntry(offset);
      if (entry) {
        void navigate(entry.url, offset);
      }
    },
    stopLoading() {
      provisionalLoad?.abort();
      finishLoading();
    },
    dispose() {
      provisionalLoad?.abort();
      frameHost.dispose();
    },
  };
}
