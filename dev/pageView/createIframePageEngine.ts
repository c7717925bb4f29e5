import { createBackForwardList, type BackForwardList } from 'dev/pageView/createBackForwardList';
import { createPageController, type PageController } from 'dev/pageView/createPageController';
import type { RelayClient } from 'dev/services/createRelayClient';
import type { RelayDownloader } from 'dev/services/createRelayDownloader';
import { getHost } from 'src/domain/address/parseUrl';
import { createEmitter } from 'src/services/createEmitter';
import type { PageEngine, PageEvent, PageViewProps } from 'src/services/pageEngine';

export interface IframePageEngine extends PageEngine {
  /** Starts loading `initialUrl` into `container`, and returns the function that unmounts it. */
  mountPage(container: HTMLElement, props: PageViewProps): () => void;
}

export function createIframePageEngine(
  relay: RelayClient,
  downloader: RelayDownloader,
): IframePageEngine {
  const emitter = createEmitter<PageEvent>();
  const controllers = new Map<string, PageController>();
  const backForwardLists = new Map<string, BackForwardList>();
  let activeTabId: string | null = null;
  let desktopSites: Record<'normal' | 'private', string[]> = { normal: [], private: [] };

  const getFrameHost = (tabId: string) => controllers.get(tabId)?.frameHost;

  return {
    mountPage(container, { tabId, initialUrl, isPrivate }) {
      const backForwardList = backForwardLists.get(tabId) ?? createBackForwardList();
      const controller = createPageController({
        tabId,
        container,
        backForwardList,
        relay,
        downloader,
        emit: emitter.emit,
        isActive: () => tabId === activeTabId,
        isDesktopSite: url =>
          desktopSites[isPrivate ? 'private' : 'normal'].some(site =>
            `.${getHost(url)}`.endsWith(`.${site}`),
          ),
      });
      backForwardLists.set(tabId, backForwardList);
      controllers.set(tabId, controller);
      controller.loadUrl(initialUrl);
      return () => {
        controller.dispose();
        controllers.delete(tabId);
      };
    },
    subscribe: emitter.subscribe,
    loadUrl: (tabId, url) => controllers.get(tabId)?.loadUrl(url),
    reload: tabId => controllers.get(tabId)?.loadEntry(0),
    stopLoading: tabId => controllers.get(tabId)?.stopLoading(),
    goBack: tabId => controllers.get(tabId)?.loadEntry(-1),
    goForward: tabId => controllers.get(tabId)?.loadEntry(1),
    setZoomLevel: (tabId, zoomLevel, isAnimated) =>
      getFrameHost(tabId)?.setZoomLevel(zoomLevel, isAnimated),
    scrollToOffset: (tabId, scrollY, isAnimated) =>
      getFrameHost(tabId)?.sendCommand({ type: 'scrollToOffset', scrollY, isAnimated }),
    runScript: (tabId, source) => getFrameHost(tabId)?.sendCommand({ type: 'runScript', source }),
    setActiveTabId(tabId) {
      activeTabId = tabId;
      controllers.forEach(({ frameHost }, mountedTabId) =>
        frameHost.sendCommand({ type: 'setActive', isActive: mountedTabId === tabId }),
      );
    },
    setSiteExceptions(exceptions) {
      desktopSites = {
        normal: exceptions.normal.desktopSites,
        private: exceptions.private.desktopSites,
      };
    },
    discardTabState: tabId => void backForwardLists.delete(tabId),
    // A sandboxed iframe has no cookies or storage, so there is no website data to remove.
    resetPrivateDataStore: () => undefined,
    clearWebsiteData: () => Promise.resolve(),
  };
}
