import type { Spec } from 'modules/pollex-native/specs/NativePollexPageEngine';
import { getZoomScale } from 'src/domain/pages/getZoomScale';
import { createEmitter } from 'src/services/createEmitter';
import type { ViewRegistry } from 'src/services/ios/page/createViewRegistry';
import { forwardPageEvents } from 'src/services/ios/page/forwardPageEvents';
import { DESKTOP_USER_AGENT } from 'src/services/ios/page/userAgent';
import type { PageEngine, PageEvent } from 'src/services/pageEngine';

export function createPageEngine(nativeEngine: Spec, views: ViewRegistry): PageEngine {
  const emitter = createEmitter<PageEvent>();
  const { runWhenMounted } = views;
  // Zooming moves the scroll position, so a scroll waits for the zoom that was requested before it.
  let lastZoom = Promise.resolve();

  nativeEngine.setDesktopUserAgent(DESKTOP_USER_AGENT);
  nativeEngine.onViewMounted(({ tabId }) => views.setNativeViewMounted(tabId, true));
  nativeEngine.onViewUnmounted(({ tabId }) => views.setNativeViewMounted(tabId, false));
  forwardPageEvents(nativeEngine, event => {
    if (views.hasView(event.tabId)) {
      emitter.emit(event);
    }
  });

  function scrollPage(tabId: string, scrollY: number, isAnimated: boolean): void {
    if (isAnimated) {
      nativeEngine.animateScroll(tabId, scrollY);
    } else {
      // Just after a load, the document knows its height before the native scroll view does.
      const options = JSON.stringify({ top: scrollY, behavior: 'instant' });
      nativeEngine.runScript(tabId, `window.scrollTo(${options});`);
    }
  }

  return {
    subscribe: emitter.subscribe,
    loadUrl: (tabId, url) => runWhenMounted(tabId, () => nativeEngine.loadUrl(tabId, url)),
    reload: tabId => runWhenMounted(tabId, () => nativeEngine.reload(tabId)),
    stopLoading: tabId => runWhenMounted(tabId, () => nativeEngine.stopLoading(tabId)),
    goBack: tabId => runWhenMounted(tabId, () => nativeEngine.goBack(tabId)),
    goForward: tabId => runWhenMounted(tabId, () => nativeEngine.goForward(tabId)),
    runScript: (tabId, source) =>
      runWhenMounted(tabId, () => nativeEngine.runScript(tabId, source)),
    setZoomLevel: (tabId, zoomLevel, isAnimated) =>
      runWhenMounted(tabId, () => {
        lastZoom = nativeEngine.getFitScale(tabId).then(fitScale => {
          nativeEngine.setZoomScale(tabId, getZoomScale(zoomLevel, fitScale), isAnimated);
        });
      }),
    scrollToOffset: (tabId, scrollY, isAnimated) =>
      runWhenMounted(tabId, () => lastZoom.then(() => scrollPage(tabId, scrollY, isAnimated))),
    setActiveTabId: tabId => nativeEngine.setActiveTabId(tabId),
    setSiteExceptions({ normal, private: privateExceptions }) {
      nativeEngine.setSiteExceptions(false, normal.adBlockOffSites, normal.desktopSites);
      nativeEngine.setSiteExceptions(
        true,
        privateExceptions.adBlockOffSites,
        privateExceptions.desktopSites,
      );
    },
    discardTabState: tabId => nativeEngine.discardTabState(tabId),
    resetPrivateDataStore: () => nativeEngine.resetPrivateDataStore(),
    clearWebsiteData: () => nativeEngine.clearWebsiteData(),
  };
}
