import type { Tab } from 'src/domain/tabs/tab';
import { getModeTabs } from 'src/domain/tabs/tabSet';

export type TabMenuItem = { key: string; isPrivate: boolean } & (
  | { type: 'header'; tabCount: number }
  | { type: 'tab'; tab: Tab; isFirst: boolean; isLast: boolean }
);

function getSectionItems(tabs: Tab[], isPrivate: boolean): TabMenuItem[] {
  const modeTabs = getModeTabs({ tabs }, isPrivate);
  const tabItems = modeTabs.map((tab, index): TabMenuItem => {
    const isLast = index === modeTabs.length - 1;
    return { key: tab.id, isPrivate, type: 'tab', tab, isFirst: index === 0, isLast };
  });
  const header: TabMenuItem = {
    key: `header-${isPrivate}`,
    isPrivate,
    type: 'header',
    tabCount: modeTabs.length,
  };
  return modeTabs.length === 0 ? [] : [header, ...tabItems];
}

/** The current mode's section comes last, nearest the thumb. */
export function getTabMenuItems(tabs: Tab[], isPrivateMode: boolean): TabMenuItem[] {
  return [...getSectionItems(tabs, !isPrivateMode), ...getSectionItems(tabs, isPrivateMode)];
}
