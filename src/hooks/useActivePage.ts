import { useMemo } from 'react';
import { getHost, removeCredentials } from 'src/domain/address/parseUrl';
import type { PageState } from 'src/domain/pages/pageState';
import { getActiveTab } from 'src/domain/tabs/tabSet';
import { useStores } from 'src/hooks/appContext';
import { useStore } from 'zustand';

function useActiveTabId(): string {
  return useStore(useStores().tabs, state => state.activeTabId);
}

/** `selectValue` must return a primitive or a stored object, or every page event re-renders. */
export function useActivePageState<Value>(selectValue: (page: PageState) => Value): Value {
  const tabId = useActiveTabId();
  return useStore(useStores().pageViews, state => selectValue(state.getPage(tabId)));
}

export interface ActivePage {
  tabId: string;
  /** The failed URL on an error page, otherwise the committed URL; empty when there is neither. */
  url: string;
  host: string;
  title: string;
  isPrivate: boolean;
  /** True when a committed document is on screen. */
  isLoaded: boolean;
}

export function useActivePage(): ActivePage {
  const { tabs } = useStores();
  const tabId = useActiveTabId();
  const tabTitle = useStore(tabs, state => getActiveTab(state).title);
  const isPrivate = useStore(tabs, state => getActiveTab(state).isPrivate);
  const pageUrl = useActivePageState(page => page.failure?.url ?? page.committedUrl ?? '');
  const isLoaded = useActivePageState(page => page.committedUrl !== null && !page.failure);
  return useMemo(() => {
    const title = isLoaded ? tabTitle : '';
    return {
      tabId,
      url: removeCredentials(pageUrl),
      host: getHost(pageUrl),
      title,
      isPrivate,
      isLoaded,
    };
  }, [tabId, pageUrl, tabTitle, isPrivate, isLoaded]);
}
