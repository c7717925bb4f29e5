import { isAppUrl } from 'src/domain/address/isAppUrl';
import { parseWebUrl } from 'src/domain/address/parseUrl';
import { getTabUrl } from 'src/domain/pages/getTabUrl';
import { isFailureDismissible } from 'src/domain/pages/pageState';
import { isBlankTab } from 'src/domain/tabs/tab';
import { findTab, getActiveTab } from 'src/domain/tabs/tabSet';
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
  /** Removes the tab that a link opened last, if that link turned out to be a download. */
  removeUnusedLinkTab(): void;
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
  { services, toasts }: StoreContext,
  { tabs, pageViews, history, blocking }: Dependencies,
): PageController {
  const { pageEngine, haptics } = services;
  const { getPage, updatePage, isMounted, unmountViews, removePage } = pageViews.getState();
  const scrollRecorder = createScrollRecorder(tabs);
  const visitRecorder = createVisitRecorder(services.clock, tabs, history);
  const handleNavigationEvent = createNavigationHandler({
    services,
    tabs,
    pageViews,
    scrollRecorder,
    visitRecorder,
  });
  let linkTabId = '';
  const getActiveTabId = (): string => tabs.getState().activeTabId;

  /** No page loads before the rule lists are attached. */
  function mountActiveView(): void {
    if (blocking.getState().isReady) {
      scrollRecorder.flushScrollPositions();
      pageViews.getState().mountActiveView();
    }
  }

  function discardPage(tabId: string): void {
    pageEngine.discardTabState(tabId);
    removePage(tabId);
  }

  const controller: PageController = {
    openUrl(url, httpUrl = null) {
      const tab = getActiveTab(tabs.getState());
      const tabId = tab.id;
      const isFirstLoad = isBlankTab(tab) || getPage(tabId).request?.isFirstLoad === true;
      updatePage(tabId, {
        request: { url, httpUrl, isFirstLoad, hasStarted: false },
        isRestoring: false,
      });
      if (getPage(tabId).committedUrl === null && getTabUrl(url) !== tab.url) {
        // With no document to keep, the request is the address that a relaunch or Undo restores.
        tabs.getState().updateTab(tabId, { url: getTabUrl(url) ?? '', title: '', scrollY: 0 });
      }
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
      linkTabId = tabs.getState().openBlankTab({ isPrivate, position });
      controller.openUrl(url);
    },
    removeUnusedLinkTab() {
      const tab = findTab(tabs.getState(), linkTabId);
      if (tab && isBlankTab(tab)) {
        tabs.getState().removeTab(tab.id);
      }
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
    if (event.tabId !== getActiveTabId() || isAppUrl(event.url)) {
      return;
    }
    const url = parseWebUrl(event.url);
    if (url) {
      controller.openUrlInNewTab(url.href);
    } else {
      toasts
        .getState()
        .showError('This page tried to open a kind of window that Pollex can’t show');
    }
  });
  blocking.subscribe((state, previousState) => {
    if (state.isReady && !previousState.isReady) {
      mountActiveView();
    }
  });
  tabs.getState().subscribeToRemoteNavigations(discardPage);
  tabs.subscribe((tabSet, previousTabSet) => {
    if (tabSet.tabs !== previousTabSet.tabs) {
      const openTabIds = new Set(tabSet.tabs.map(tab => tab.id));
      previousTabSet.tabs
        .filter(({ id }) => !openTabIds.has(id))
        .forEach(({ id }) => discardPage(id));
    }
    if (tabSet.activeTabId !== previousTabSet.activeTabId) {
      pageEngine.setActiveTabId(tabSet.activeTabId);
      mountActiveView();
    }
  });
  return controller;
}
