import type { ClosedTab, Tab } from 'src/domain/tabs/tab';
import { v4 as createUuid } from 'uuid';

export interface TabSet {
  /** Normal tabs in order, then private tabs in order. There is always a normal tab. */
  tabs: Tab[];
  activeTabId: string;
  /** The tabs selected in this launch, most recent first. */
  recentTabIds: string[];
  /** Newest first. */
  closedTabs: ClosedTab[];
}

export function createTab(currentTime: number, fields: Partial<Omit<Tab, 'id'>> = {}): Tab {
  return {
    id: createUuid(),
    url: '',
    host: '',
    title: '',
    isPrivate: false,
    position: 0,
    scrollY: 0,
    zoomLevel: 'fit',
    createdAt: currentTime,
    updatedAt: currentTime,
    ...fields,
  };
}

export function findTab({ tabs }: Pick<TabSet, 'tabs'>, tabId: string): Tab | undefined {
  return tabs.find(tab => tab.id === tabId);
}

export function getActiveTab(tabSet: TabSet): Tab {
  const activeTab = findTab(tabSet, tabSet.activeTabId);
  if (!activeTab) {
    throw new Error(`activeTabId=${tabSet.activeTabId} is not an open tab`);
  }
  return activeTab;
}

export function getModeTabs({ tabs }: Pick<TabSet, 'tabs'>, isPrivate: boolean): Tab[] {
  return tabs.filter(tab => tab.isPrivate === isPrivate);
}

/** The most recently selected tab of the mode, if one was selected in this launch. */
export function findRecentTab(tabSet: TabSet, isPrivate: boolean): Tab | undefined {
  for (const tabId of tabSet.recentTabIds) {
    const tab = findTab(tabSet, tabId);
    if (tab?.isPrivate === isPrivate) {
      return tab;
    }
  }
  return undefined;
}

/** Groups the tabs by mode and renumbers them. A tab that keeps its position keeps its identity. */
export function arrangeTabs(tabs: Tab[]): Tab[] {
  return [false, true].flatMap(isPrivate =>
    getModeTabs({ tabs }, isPrivate).map((tab, position) =>
      tab.position === position ? tab : { ...tab, position },
    ),
  );
}

export function selectTab(tabSet: TabSet, tabId: string): TabSet {
  if (!findTab(tabSet, tabId)) {
    return tabSet;
  }
  const recentTabIds = [tabId, ...tabSet.recentTabIds.filter(id => id !== tabId)];
  return { ...tabSet, activeTabId: tabId, recentTabIds };
}

/** Inserts `tab` at `position` within its mode, or last when `position` is past the end. */
export function insertTab(tabSet: TabSet, tab: Tab, position = Infinity): TabSet {
  const modeTabs = getModeTabs(tabSet, tab.isPrivate);
  modeTabs.splice(position, 0, tab);
  return { ...tabSet, tabs: arrangeTabs([...modeTabs, ...getModeTabs(tabSet, !tab.isPrivate)]) };
}

export function openTab(tabSet: TabSet, tab: Tab, position?: number): TabSet {
  return selectTab(insertTab(tabSet, tab, position), tab.id);
}

/** Cycles within the active tab's mode and wraps at the ends. */
export function selectAdjacentTab(tabSet: TabSet, step: 1 | -1): TabSet {
  const { isPrivate, position } = getActiveTab(tabSet);
  const modeTabs = getModeTabs(tabSet, isPrivate);
  const adjacentTab = modeTabs.at((position + step) % modeTabs.length);
  return adjacentTab ? selectTab(tabSet, adjacentTab.id) : tabSet;
}

/** Selects the mode's latest tab, or opens a blank one. */
export function selectMode(tabSet: TabSet, isPrivate: boolean, currentTime: number): TabSet {
  const tab = findRecentTab(tabSet, isPrivate) ?? getModeTabs(tabSet, isPrivate).at(-1);
  return tab ? selectTab(tabSet, tab.id) : openTab(tabSet, createTab(currentTime, { isPrivate }));
}
