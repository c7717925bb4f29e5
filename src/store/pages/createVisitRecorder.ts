import { isRecordableUrl } from 'src/domain/pages/recordLimits';
import { findTab } from 'src/domain/tabs/tabSet';
import type { Clock } from 'src/services/system';
import type { HistoryStore } from 'src/store/history/createHistoryStore';
import type { TabStore } from 'src/store/tabs/createTabStore';

/** Maps and feeds rewrite their URL continuously; only one that stays this long is a visit. */
const SAME_DOCUMENT_VISIT_DELAY_MS = 1500;

/** A title that changes this shortly before the URL does belongs to the new URL. */
const TITLE_LEAD_TIME_MS = 100;

export interface VisitRecorder {
  recordVisit(tabId: string, documentUrl: string): void;
  scheduleVisit(tabId: string, documentUrl: string): void;
  /** `previousTitle` returns to the entry if the URL changes at once. */
  recordTitle(tabId: string, previousTitle: string): void;
}

/** The only path from a page to history. It ignores private and closed tabs. */
export function createVisitRecorder(
  clock: Clock,
  tabs: TabStore,
  history: HistoryStore,
): VisitRecorder {
  const timersByTabId = new Map<string, ReturnType<typeof setTimeout>>();
  let replacedTitle = { tabId: '', url: '', title: '', replacedAt: 0 };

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
      const { url, title, replacedAt } = replacedTitle;
      if (
        replacedTitle.tabId === tabId &&
        title !== '' &&
        clock.getTime() - replacedAt < TITLE_LEAD_TIME_MS
      ) {
        history.getState().updateVisitTitle(url, title);
      }
      cancelScheduledVisit(tabId);
      const timer = setTimeout(() => recordVisit(tabId, documentUrl), SAME_DOCUMENT_VISIT_DELAY_MS);
      timersByTabId.set(tabId, timer);
    },
    recordTitle(tabId, previousTitle) {
      const tab = findTab(tabs.getState(), tabId);
      if (tab && !tab.isPrivate && !timersByTabId.has(tabId)) {
        replacedTitle = { tabId, url: tab.url, title: previousTitle, replacedAt: clock.getTime() };
        history.getState().updateVisitTitle(tab.url, tab.title);
      }
    },
  };
}
