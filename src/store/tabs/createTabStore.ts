import { getHost } from 'src/domain/address/parseUrl';
import { getNextUpdatedAt } from 'src/domain/getNextUpdatedAt';
import { isInTimeRange, type TimeRange } from 'src/domain/history/historyClear';
import {
  closeTabs,
  hasPrivateSessionEnded,
  removeTabs,
  reopenClosedTab,
  undoClose,
} from 'src/domain/tabs/closeTabs';
import type { Tab } from 'src/domain/tabs/tab';
import {
  arrangeTabs,
  createTab,
  getActiveTab,
  getModeTabs,
  openTab,
  selectAdjacentTab,
  selectMode,
  selectTab,
  type TabSet,
} from 'src/domain/tabs/tabSet';
import { createEmitter } from 'src/services/createEmitter';
import type { StoreContext } from 'src/store/createStoreContext';
import { createTabPersistence } from 'src/store/tabs/createTabPersistence';
import { createStore, type StoreApi } from 'zustand/vanilla';

type TabChanges = Partial<Pick<Tab, 'url' | 'title' | 'faviconUrl' | 'scrollY' | 'zoomLevel'>>;
type RemoteTab = Pick<Tab, 'id' | 'url' | 'host' | 'title' | 'createdAt' | 'updatedAt'>;

interface TabState extends TabSet {
  /** Opens and selects a blank tab, by default last in the current mode, and returns its id. */
  openBlankTab(options?: { isPrivate?: boolean; position?: number }): string;
  selectTab(tabId: string): void;
  selectAdjacentTab(step: 1 | -1): void;
  setPrivateMode(isPrivate: boolean): void;
  updateTab(tabId: string, changes: TabChanges): void;
  closeTab(tabId: string): void;
  /** Closes a tab that never showed a page, with no stack entry or Undo. */
  removeTab(tabId: string): void;
  /** Closes the tabs of the current mode. */
  closeAllTabs(): void;
  reopenClosedTab(): void;
  removeClosedTabs(range: TimeRange): void;
  /** Adds new tabs last. Ignores a change to the active tab. */
  applyRemoteTabs(changes: { savedTabs: RemoteTab[]; deletedTabIds: string[] }): void;
  /** Reports each open tab that `applyRemoteTabs` moves to another URL. */
  subscribeToRemoteNavigations(listener: (tabId: string) => void): () => void;
}

export type TabStore = StoreApi<TabState>;

function applyTabChanges(tab: Tab, changes: TabChanges, currentTime: number): Tab {
  const changedTab = { ...tab, ...changes };
  if (changedTab.url === tab.url) {
    // A page renames itself without the user, which must not outrank an edit on another device.
    return changedTab.title === tab.title
      ? changedTab
      : { ...changedTab, updatedAt: tab.updatedAt + 1 };
  }
  const updatedAt = getNextUpdatedAt(currentTime, tab.updatedAt);
  return { ...changedTab, host: getHost(changedTab.url), updatedAt };
}

export function createTabStore({ services, database, settings, toasts }: StoreContext): TabStore {
  const { getTime } = services.clock;
  const persistence = createTabPersistence(database);
  const remoteNavigations = createEmitter<string>();
  const storedTabSet = persistence.readTabSet(getTime());

  function closeWithUndo(tabIds: string[], message: string): void {
    const beforeClose = store.getState();
    const previousToast = toasts.getState().toast;
    store.setState(closeTabs(beforeClose, new Set(tabIds), getTime()));
    const afterClose = store.getState();
    const hasReportedWriteError = toasts.getState().toast !== previousToast;
    if (afterClose.closedTabs === beforeClose.closedTabs || hasReportedWriteError) {
      return;
    }
    const restoreTabs = (): void =>
      store.setState(state =>
        // A reopen or a history clear has changed the stack that this undo would restore.
        state.closedTabs === afterClose.closedTabs
          ? undoClose(state, { beforeClose, afterClose }, getTime())
          : state,
      );
    toasts.getState().showToast({ message, action: { label: 'Undo', onPress: restoreTabs } });
  }

  const store = createStore<TabState>((set, get) => ({
    ...selectMode(storedTabSet, settings.getState().privateMode, getTime()),

    openBlankTab({ isPrivate = getActiveTab(get()).isPrivate, position } = {}) {
      const tab = createTab(getTime(), { isPrivate });
      set(openTab(get(), tab, position));
      return tab.id;
    },
    selectTab: tabId => set(selectTab(get(), tabId)),
    selectAdjacentTab: step => set(selectAdjacentTab(get(), step)),
    setPrivateMode: isPrivate => set(selectMode(get(), isPrivate, getTime())),
    updateTab(tabId, changes) {
      const tabs = get().tabs.map(tab =>
        tab.id === tabId ? applyTabChanges(tab, changes, getTime()) : tab,
      );
      set({ tabs });
    },
    closeTab: tabId => closeWithUndo([tabId], 'Tab closed'),
    removeTab: tabId => set(removeTabs(get(), new Set([tabId]), getTime())),
    closeAllTabs() {
      const tabIds = getModeTabs(get(), getActiveTab(get()).isPrivate).map(tab => tab.id);
      closeWithUndo(tabIds, tabIds.length === 1 ? 'Tab closed' : `${tabIds.length} tabs closed`);
    },
    reopenClosedTab() {
      const tabSet = reopenClosedTab(get(), getTime());
      if (tabSet) {
        set(tabSet);
        toasts.getState().dismissToast();
      } else {
        toasts.getState().showToast({ message: 'No closed tabs' });
      }
    },
    removeClosedTabs(range) {
      set({ closedTabs: get().closedTabs.filter(tab => !isInTimeRange(tab.closedAt, range)) });
    },
    applyRemoteTabs({ savedTabs, deletedTabIds }) {
      const { activeTabId } = get();
      const tabsById = new Map(get().tabs.map(tab => [tab.id, tab]));
      for (const remoteTab of savedTabs.filter(({ id }) => id !== activeTabId)) {
        const localTab = tabsById.get(remoteTab.id);
        const hasMoved = localTab !== undefined && localTab.url !== remoteTab.url;
        const tab = { ...(localTab ?? createTab(getTime())), ...remoteTab };
        tabsById.set(tab.id, hasMoved ? { ...tab, scrollY: 0 } : tab);
        if (hasMoved) {
          remoteNavigations.emit(tab.id);
        }
      }
      const tabSet = { ...get(), tabs: arrangeTabs([...tabsById.values()]) };
      set(removeTabs(tabSet, new Set(deletedTabIds.filter(id => id !== activeTabId)), getTime()));
    },
    subscribeToRemoteNavigations: remoteNavigations.subscribe,
  }));

  persistence.writeTabSet(store.getState());
  store.subscribe((state, previousState) => {
    persistence.writeTabSet(state);
    const { isPrivate } = getActiveTab(state);
    if (isPrivate !== settings.getState().privateMode) {
      settings.getState().updateSettings({ privateMode: isPrivate });
    }
    if (hasPrivateSessionEnded(previousState, state)) {
      services.pageEngine.resetPrivateDataStore();
    }
  });
  return store;
}
