import type { TabStore } from 'src/store/tabs/createTabStore';

const FLUSH_DELAY_MS = 1000;

export interface ScrollRecorder {
  recordScroll(tabId: string, scrollY: number): void;
  flushScrollPositions(): void;
}

/** Scroll events arrive every frame; the tab store sees at most one a second. */
export function createScrollRecorder(tabs: TabStore): ScrollRecorder {
  const pendingScrollYByTabId = new Map<string, number>();
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  function flushScrollPositions(): void {
    clearTimeout(flushTimer);
    flushTimer = undefined;
    const pendingPositions = [...pendingScrollYByTabId];
    pendingScrollYByTabId.clear();
    pendingPositions.forEach(([tabId, scrollY]) => tabs.getState().updateTab(tabId, { scrollY }));
  }

  return {
    recordScroll(tabId, scrollY) {
      pendingScrollYByTabId.set(tabId, Math.max(0, Math.round(scrollY)));
      flushTimer ??= setTimeout(flushScrollPositions, FLUSH_DELAY_MS);
    },
    flushScrollPositions,
  };
}
