import { isRecordableUrl } from 'src/domain/pages/recordLimits';
import { findTab } from 'src/domain/tabs/tabSet';
import type { HistoryStore } from 'src/store/history/createHistoryStore';
import type { TabStore } from 'src/store/tabs/createTabStore';

/** Maps and feeds rewrite their URL continuously; only one that stays this long is a visit. */
const SAME_DOCUMENT_VISIT_DELAY_MS = 1500;

export interface VisitRecorder {
  recordVisit(tabId: string, documentUrl: string): void;
  scheduleVisit(tabId: string, documentUrl: string): void;
  recordTitle(tabId: string): void;
}

/** The only path from a page to history. It ignores private and closed tabs. */
export function createVisitRecorder(tabs: TabStore, history: HistoryStore): VisitRecorder {
  const timersByTabId = new Map<string, ReturnType<typeof setTimeout>>();

  function cancelScheduledVisit(tabId: string): void {
    clearTimeout(timersByTabId.get(tabId));
    timersByTabId.delete(tabId);
  }

  function recordVisit(tabId: string, documentUrl: string): void {
    cancelScheduledVisit(tabId);
    const tab = findTab(tabs.getState(), tabId);
    if (tab && !tab.isPrivate && isRecordableUrl(documentUrl)) {
      history.getState().recordVisit({ url: tab.url, title: tab.title });
    }
  }

  return {
    recordVisit,
    scheduleVisit(tabId, documentUrl) {
      cancelScheduledVisit(tabId);
      const timer = setTimeout(() => recordVisit(tabId, documentUrl), SAME_DOCUMENT_VISIT_DELAY_MS);
      timersByTabId.set(tabId, timer);
    },
    recordTitle(tabId) {
      const tab = findTab(tabs.getState(), tabId);
      if (tab && !tab.isPrivate && !timersByTabId.has(tabId)) {
        history.getState().updateVisitTitle(tab.url, tab.title);
      }
    },
  };
}
