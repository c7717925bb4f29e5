import { INITIAL_PAGE_STATE, type PageState } from 'src/domain/pages/pageState';
import { isBlankTab } from 'src/domain/tabs/tab';
import { getActiveTab } from 'src/domain/tabs/tabSet';
import type { PageViewProps } from 'src/services/pageEngine';
import type { TabStore } from 'src/store/tabs/createTabStore';
import { createStore, type StoreApi } from 'zustand/vanilla';

export const MAX_MOUNTED_VIEW_COUNT = 5;

interface PageViewState {
  /** In mount order, because moving a native view within its parent is not free. */
  mountedViews: PageViewProps[];
  pagesByTabId: Record<string, PageState>;
  getPage(tabId: string): PageState;
  isMounted(tabId: string): boolean;
  updatePage(tabId: string, changes: Partial<PageState>): void;
  /** Evicts the least recently used view beyond MAX_MOUNTED_VIEW_COUNT. */
  mountActiveView(): void;
  /** Keeps only an uncommitted request, which the next mount loads. */
  unmountViews(tabIds: string[]): void;
  removePage(tabId: string): void;
  /** Resolves once the tab is not loading, which includes its being closed or unloaded. */
  waitUntilIdle(tabId: string): Promise<void>;
}

export type PageViewStore = StoreApi<PageViewState>;

/** Which tabs have a page view, and the load state of each. */
export function createPageViewStore(tabs: TabStore): PageViewStore {
  return createStore<PageViewState>((set, get, store) => ({
    mountedViews: [],
    pagesByTabId: {},

    getPage: tabId => get().pagesByTabId[tabId] ?? INITIAL_PAGE_STATE,
    isMounted: tabId => get().mountedViews.some(view => view.tabId === tabId),
    updatePage(tabId, changes) {
      const page = { ...get().getPage(tabId), ...changes };
      set({ pagesByTabId: { ...get().pagesByTabId, [tabId]: page } });
    },
    mountActiveView() {
      const tab = getActiveTab(tabs.getState());
      const { request } = get().getPage(tab.id);
      if (get().isMounted(tab.id) || isBlankTab(tab)) {
        return;
      }
      const evictedTabIds = tabs
        .getState()
        .recentTabIds.filter(get().isMounted)
        .slice(MAX_MOUNTED_VIEW_COUNT - 1);
      get().unmountViews(evictedTabIds);
      get().updatePage(tab.id, { phase: 'provisional', isRestoring: !request });
      const view = { tabId: tab.id, initialUrl: request?.url ?? tab.url, isPrivate: tab.isPrivate };
      set({ mountedViews: [...get().mountedViews, view] });
    },
    unmountViews(tabIds) {
      for (const tabId of tabIds) {
        const { request, committedUrl } = get().getPage(tabId);
        get().removePage(tabId);
        if (request && committedUrl === null) {
          get().updatePage(tabId, { request });
        }
      }
    },
    removePage(tabId) {
      const { [tabId]: removedPage, ...pagesByTabId } = get().pagesByTabId;
      set({ pagesByTabId, mountedViews: get().mountedViews.filter(view => view.tabId !== tabId) });
    },
    waitUntilIdle: tabId =>
      new Promise(resolve => {
        const unsubscribe = store.subscribe(resolveIfIdle);
        function resolveIfIdle(): void {
          if (get().getPage(tabId).phase === 'idle') {
            unsubscribe();
            resolve();
          }
        }
        resolveIfIdle();
      }),
  }));
}
