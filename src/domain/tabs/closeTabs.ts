import { isBlankTab, type ClosedTab, type Tab } from 'src/domain/tabs/tab';
import {
  arrangeTabs,
  createTab,
  findRecentTab,
  findTab,
  getActiveTab,
  getModeTabs,
  insertTab,
  openTab,
  selectTab,
  type TabSet,
} from 'src/domain/tabs/tabSet';

export const MAX_CLOSED_TAB_COUNT = 20;

function createClosedTab({ id, url, host, title, position }: Tab, closedAt: number): ClosedTab {
  return { id, url, host, title, isPrivate: false, closedAt, formerPosition: position };
}

/** Keeps a normal tab open and a tab of the active mode selected. */
export function removeTabs(tabSet: TabSet, tabIds: Set<string>, currentTime: number): TabSet {
  const { id: activeTabId, isPrivate, position } = getActiveTab(tabSet);
  let remainingSet: TabSet = {
    ...tabSet,
    tabs: arrangeTabs(tabSet.tabs.filter(tab => !tabIds.has(tab.id))),
    recentTabIds: tabSet.recentTabIds.filter(id => !tabIds.has(id)),
  };
  if (getModeTabs(remainingSet, false).length === 0) {
    remainingSet = insertTab(remainingSet, createTab(currentTime));
  }
  if (!tabIds.has(activeTabId)) {
    return remainingSet;
  }
  const modeTabs = getModeTabs(remainingSet, isPrivate);
  const nextTab = findRecentTab(remainingSet, isPrivate) ?? modeTabs[position] ?? modeTabs.at(-1);
  return nextTab
    ? selectTab(remainingSet, nextTab.id)
    : openTab(remainingSet, createTab(currentTime, { isPrivate }));
}

/** Stacks the first closed tab on top, so that reopening them in turn restores every position. */
export function closeTabs(tabSet: TabSet, tabIds: Set<string>, currentTime: number): TabSet {
  const normalTabs = getModeTabs(tabSet, false);
  const stackedTabs = normalTabs
    .filter(tab => tabIds.has(tab.id) && !(isBlankTab(tab) && normalTabs.length === 1))
    .slice(-MAX_CLOSED_TAB_COUNT)
    .map(tab => createClosedTab(tab, currentTime));
  const closedTabs =
    stackedTabs.length === 0
      ? tabSet.closedTabs
      : [...stackedTabs, ...tabSet.closedTabs].slice(0, MAX_CLOSED_TAB_COUNT);
  return { ...removeTabs(tabSet, tabIds, currentTime), closedTabs };
}

/** Returns null when there is nothing to reopen, which is always so in private mode. */
export function reopenClosedTab(tabSet: TabSet, currentTime: number): TabSet | null {
  const [closedTab, ...closedTabs] = tabSet.closedTabs;
  if (!closedTab || getActiveTab(tabSet).isPrivate) {
    return null;
  }
  const { url, host, title, formerPosition } = closedTab;
  const tab = createTab(currentTime, { url, host, title });
  return openTab({ ...tabSet, closedTabs }, tab, formerPosition);
}

/**
 * Reverses the close that turned `beforeClose` into `afterClose`, beyond the limit of the stack too,
 * and keeps any tab opened since. Restored tabs get new ids, because sync has seen the old ones deleted.
 */
export function undoClose(
  tabSet: TabSet,
  { beforeClose, afterClose }: { beforeClose: TabSet; afterClose: TabSet },
  currentTime: number,
): TabSet {
  const retainedTabIds = new Set(afterClose.tabs.map(tab => tab.id));
  const tabs = [...tabSet.tabs];
  let activeTabId = tabSet.activeTabId;
  for (const { id, ...fields } of beforeClose.tabs.filter(tab => !retainedTabIds.has(tab.id))) {
    const tab = createTab(currentTime, { ...fields, updatedAt: currentTime });
    tabs.splice(fields.position, 0, tab);
    activeTabId = id === beforeClose.activeTabId ? tab.id : activeTabId;
  }
  const restoredSet = { ...tabSet, tabs: arrangeTabs(tabs), closedTabs: beforeClose.closedTabs };
  const unusedReplacementIds = getModeTabs(tabSet, false)
    .filter(tab => isBlankTab(tab) && retainedTabIds.has(tab.id) && !findTab(beforeClose, tab.id))
    .map(tab => tab.id);
  return removeTabs(
    selectTab(restoredSet, activeTabId),
    new Set(unusedReplacementIds),
    currentTime,
  );
}

/** True when a private tab was closed and only blank private tabs remain, if any. */
export function hasPrivateSessionEnded(previousTabSet: TabSet, tabSet: TabSet): boolean {
  return (
    getModeTabs(tabSet, true).every(isBlankTab) &&
    getModeTabs(previousTabSet, true).some(({ id }) => !findTab(tabSet, id))
  );
}
