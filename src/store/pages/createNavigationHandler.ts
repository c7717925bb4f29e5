import { getHost, removeFragment } from 'src/domain/address/parseUrl';
import { getUrlFileName } from 'src/domain/downloads/fileNames';
import { isFileMimeType } from 'src/domain/downloads/isFileMimeType';
import { getTabUrl } from 'src/domain/pages/getTabUrl';
import type { LoadFailureReason } from 'src/domain/pages/loadFailure';
import { addTermination, isCrashLoop } from 'src/domain/pages/pageState';
import { normalizeTitle } from 'src/domain/pages/recordLimits';
import type { Tab } from 'src/domain/tabs/tab';
import { findTab } from 'src/domain/tabs/tabSet';
import type { PageEvent } from 'src/services/pageEngine';
import type { DeviceServices } from 'src/services/services';
import type { PageViewStore } from 'src/store/pages/createPageViewStore';
import type { ScrollRecorder } from 'src/store/pages/createScrollRecorder';
import type { VisitRecorder } from 'src/store/pages/createVisitRecorder';
import type { TabStore } from 'src/store/tabs/createTabStore';

interface Dependencies {
  services: DeviceServices;
  tabs: TabStore;
  pageViews: PageViewStore;
  scrollRecorder: ScrollRecorder;
  visitRecorder: VisitRecorder;
}

/** Returns the function that applies a mounted view's events to its page state and its tab. */
export function createNavigationHandler(dependencies: Dependencies): (event: PageEvent) => void {
  const { services, tabs, pageViews, scrollRecorder, visitRecorder } = dependencies;
  const { pageEngine, clock } = services;
  const { getPage, updatePage, isMounted, unmountViews, removePage } = pageViews.getState();
  const { updateTab } = tabs.getState();

  function applyTitle(tab: Tab): void {
    const { title, committedUrl } = getPage(tab.id);
    if (title !== '' && title !== tab.title && committedUrl !== null) {
      updateTab(tab.id, { title });
      visitRecorder.recordTitle(tab.id, tab.title);
    }
  }

  function handleCommit(tab: Tab, committedUrl: string, mimeType: string): void {
    const { isRestoring, committedUrl: previousUrl } = getPage(tab.id);
    updatePage(tab.id, {
      phase: 'committed',
      request: null,
      committedUrl,
      mimeType,
      failure: null,
      isBannerDismissed: false,
    });
    const url = getTabUrl(committedUrl);
    if (url !== null && url !== tab.url) {
      scrollRecorder.flushScrollPositions();
      updateTab(tab.id, { url, title: '', faviconUrl: undefined, scrollY: 0 });
    }
    if (url === committedUrl && isFileMimeType(mimeType)) {
      // A file usually has no title of its own.
      updateTab(tab.id, { title: getUrlFileName(url) });
    }
    if (!isRestoring || previousUrl !== null) {
      updatePage(tab.id, { isRestoring: false });
      visitRecorder.recordVisit(tab.id, committedUrl);
    }
  }

  function handleUrlChange(tab: Tab, committedUrl: string): void {
    const page = getPage(tab.id);
    const url = getTabUrl(committedUrl);
    if (page.committedUrl === null || url === null) {
      return;
    }
    const isRequested = page.request?.url === committedUrl;
    updatePage(tab.id, { committedUrl, ...(isRequested && { request: null, failure: null }) });
    updateTab(tab.id, { url });
    if (!page.isRestoring && removeFragment(committedUrl) !== removeFragment(page.committedUrl)) {
      visitRecorder.scheduleVisit(tab.id, committedUrl);
    }
  }

  function handleFailure(tab: Tab, url: string, reason: LoadFailureReason): void {
    const { request } = getPage(tab.id);
    const httpUrl = request && getHost(request.url) === getHost(url) ? request.httpUrl : null;
    updatePage(tab.id, {
      phase: 'idle',
      request: null,
      failure: { url, reason, httpUrl },
      ...(reason === 'crashed' && { committedUrl: null, terminationTimes: [] }),
    });
  }

  function handleFinish(tab: Tab): void {
    const { request, committedUrl, failure, isRestoring, phase } = getPage(tab.id);
    if (request && !request.hasStarted) {
      // This ends the load that `request` replaced.
      return;
    }
    updatePage(tab.id, { phase: 'idle', request: null });
    if (phase === 'committed') {
      updatePage(tab.id, { isRestoring: false });
      applyTitle(tab);
      if (tab.zoomLevel === 'normal') {
        pageEngine.setZoomLevel(tab.id, 'normal', false);
      }
      if (isRestoring && tab.scrollY > 0) {
        pageEngine.scrollToOffset(tab.id, tab.scrollY, false);
      }
    } else if (committedUrl === null && request?.isFirstLoad) {
      updateTab(tab.id, { url: '' });
      pageEngine.discardTabState(tab.id);
      removePage(tab.id);
    } else if (committedUrl === null && !failure) {
      handleFailure(tab, request?.url ?? tab.url, 'stopped');
    }
  }

  function handleScroll(tab: Tab, scrollY: number): void {
    const { isRestoring, committedUrl } = getPage(tab.id);
    if (committedUrl === null || (isRestoring && scrollY <= 0)) {
      return;
    }
    if (isRestoring) {
      // The page or the user has scrolled first; jumping to the stored position would undo that.
      updatePage(tab.id, { isRestoring: false });
    }
    scrollRecorder.recordScroll(tab.id, scrollY);
  }

  function handleTermination(tab: Tab): void {
    scrollRecorder.flushScrollPositions();
    if (tab.id !== tabs.getState().activeTabId) {
      unmountViews([tab.id]);
      return;
    }
    const page = getPage(tab.id);
    const url = page.request?.url ?? page.committedUrl ?? tab.url;
    const terminationTimes = addTermination(page.terminationTimes, clock.getTime());
    if (isCrashLoop(terminationTimes)) {
      handleFailure(tab, url, 'crashed');
      return;
    }
    const isRestoring = page.request === null;
    updatePage(tab.id, { phase: 'provisional', committedUrl: null, isRestoring, terminationTimes });
    if (url === page.committedUrl) {
      pageEngine.reload(tab.id);
    } else {
      pageEngine.loadUrl(tab.id, url);
    }
  }

  return event => {
    const tab = isMounted(event.tabId) ? findTab(tabs.getState(), event.tabId) : undefined;
    if (!tab) {
      return;
    }
    const { request, phase } = getPage(tab.id);
    switch (event.type) {
      case 'started':
        return updatePage(tab.id, {
          phase: 'provisional',
          progress: 0,
          request: request && { ...request, hasStarted: true },
        });
      case 'committed':
        return handleCommit(tab, event.url, event.mimeType);
      case 'urlChanged':
        return handleUrlChange(tab, event.url);
      case 'finished':
        return handleFinish(tab);
      case 'failed':
        return handleFailure(tab, event.url, event.reason);
      case 'progressChanged':
        return updatePage(tab.id, { progress: event.progress });
      case 'titleChanged':
        updatePage(tab.id, { title: normalizeTitle(event.title) });
        return phase === 'provisional' ? undefined : applyTitle(tab);
      case 'backForwardChanged':
        return updatePage(tab.id, { canGoBack: event.canGoBack, canGoForward: event.canGoForward });
      case 'scrolled':
        return handleScroll(tab, event.scrollY);
      case 'processTerminated':
        return handleTermination(tab);
    }
  };
}
