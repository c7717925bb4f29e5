import { parseWebUrl } from 'src/domain/address/parseUrl';
import { getTabUrl } from 'src/domain/pages/getTabUrl';
import { isFailureDismissible } from 'src/domain/pages/pageState';
import { getActiveTab, type TabSet } from 'src/domain/tabs/tabSet';
import type { BlockingStore } from 'src/store/blocking/createBlockingStore';
import type { StoreContext } from 'src/store/createStoreContext';
import type { HistoryStore } from 'src/store/history/createHistoryStore';
import { createNavigationHandler } from 'src/store/pages/createNavigationHandler';
import type { PageViewStore } from 'src/store/pages/createPageViewStore';
import { createScrollRecorder } from 'src/store/pages/createScrollRecorder';
import { createVisitRecorder } from 'src/store/pages/createVisitRecorder';
import type { TabStore } from 'src/store/tabs/createTabStore';

/** Commands for the active tab's page. */
export interface PageController {
  /** `httpUrl` is offered on the error page if the load fails. */
  openUrl(url: string, httpUrl?: string | null): void;
  /** A tab opened from a private tab is private, whatever `isPrivate` says. */
  openUrlInNewTab(url: string, options?: { isPrivate: boolean }): void;
  /** On an error page, loads the URL that failed. */
  reload(): void;
  stopLoading(): void;
  goBack(): void;
  goForward(): void;
  toggleZoom(): void;
  scrollToTop(): void;
  dismissBanner(): void;
  evictBackgroundViews(): void;
  flushScrollPositions(): void;
}

interface Dependencies {
  tabs: TabStore;
  pageViews: PageViewStore;
  history: HistoryStore;
  blocking: BlockingStore;
}

export function createPageController(
  { services }: StoreContext,
  { tabs, pageViews, history, blocking }: Dependencies,
): PageController {
  const { pageEngine, haptics } = services;
  const { getPage, updatePage, isMounted, unmountViews, removePage } = pageViews.getState();
  const scrollRecorder = createScrollRecorder(tabs);
  const visitRecorder = createVisitRecorder(tabs, history);
  const handleNavigationEvent = createNavigationHandler({
    services,
    tabs,
    pageViews,
    scrollRecorder,
    visitRecorder,
  });
  const getActiveTabId = (): string => tabs.getState().activeTabId;

  /** No page loads before the rule lists are attached. */
  function mountActiveView(): void {
    if (blocking.getState().isReady) {
      scrollRecorder.flushScrollPositions();
      pageViews.getState().mountActiveView();
    }
  }

  /** Discards the page of each tab that was closed, or that sync moved to another URL. */
  function discardStalePages(tabSet: TabSet, previousTabSet: TabSet): void {
    const tabsById = new Map(tabSet.tabs.map(tab => [tab.id, tab]));
    for (const { id, url: previousUrl } of previousTabSet.tabs) {
      const url = tabsById.get(id)?.url;
      const { committedUrl, failure } = getPage(id);
      if (url !== previousUrl && url !== getTabUrl(failure?.url ?? committedUrl ?? '')) {
        pageEngine.discardTabState(id);
        removePage(id);
      }
    }
  }

  const controller: PageController = {
    openUrl(url, httpUrl = null) {
      const tabId = getActiveTabId();
      updatePage(tabId, { request: { url, httpUrl, hasStarted: false }, isRestoring: false });
      if (isMounted(tabId)) {
        pageEngine.loadUrl(tabId, url);
      } else {
        mountActiveView();
      }
    },
    openUrlInNewTab(url, options) {
      const opener = getActiveTab(tabs.getState());
      const isPrivate = opener.isPrivate || options?.isPrivate === true;
      const position = isPrivate === opener.isPrivate ? opener.position + 1 : undefined;
      tabs.getState().openBlankTab({ isPrivate, position });
      controller.openUrl(url);
    },
    reload() {
      const tabId = getActiveTabId();
      const { failure, committedUrl, isRestoring } = getPage(tabId);
      if (failure) {
        controller.openUrl(failure.url, failure.httpUrl);
        updatePage(tabId, { isRestoring });
      } else if (committedUrl !== null) {
        pageEngine.reload(tabId);
      }
    },
    stopLoading: () => pageEngine.stopLoading(getActiveTabId()),
    goBack() {
      const tabId = getActiveTabId();
      const page = getPage(tabId);
      if (isFailureDismissible(page)) {
        updatePage(tabId, { failure: null });
      } else if (page.canGoBack) {
        pageEngine.goBack(tabId);
      } else {
        haptics.playImpact('light');
      }
    },
    goForward() {
      const tabId = getActiveTabId();
      const { canGoForward } = getPage(tabId);
      haptics.playImpact(canGoForward ? 'medium' : 'light');
      if (canGoForward) {
        pageEngine.goForward(tabId);
      }
    },
    toggleZoom() {
      const tab = getActiveTab(tabs.getState());
      const { committedUrl, failure } = getPage(tab.id);
      if (committedUrl === null || failure) {
        haptics.playImpact('light');
        return;
      }
      const zoomLevel = tab.zoomLevel === 'fit' ? 'normal' : 'fit';
      tabs.getState().updateTab(tab.id, { zoomLevel });
      pageEngine.setZoomLevel(tab.id, zoomLevel, true);
    },
    scrollToTop: () => pageEngine.scrollToOffset(getActiveTabId(), 0, true),
    dismissBanner: () => updatePage(getActiveTabId(), { isBannerDismissed: true }),
    evictBackgroundViews() {
      const tabIds = pageViews.getState().mountedViews.map(view => view.tabId);
      unmountViews(tabIds.filter(tabId => tabId !== getActiveTabId()));
    },
    flushScrollPositions: scrollRecorder.flushScrollPositions,
  };

  pageEngine.setActiveTabId(getActiveTabId());
  pageEngine.subscribe(event => {
    if (event.type !== 'newWindowRequested') {
      handleNavigationEvent(event);
      return;
    }
    const url = parseWebUrl(event.url);
    if (url && event.tabId === getActiveTabId()) {
      controller.openUrlInNewTab(url.href);
    }
  });
  blocking.subscribe((state, previousState) => {
    if (state.isReady && !previousState.isReady) {
      mountActiveView();
    }
  });
  tabs.subscribe((tabSet, previousTabSet) => {
    if (tabSet.tabs !== previousTabSet.tabs) {
      discardStalePages(tabSet, previousTabSet);
    }
    if (tabSet.activeTabId !== previousTabSet.activeTabId) {
      pageEngine.setActiveTabId(tabSet.activeTabId);
      mountActiveView();
    }
  });
  return controller;
}
