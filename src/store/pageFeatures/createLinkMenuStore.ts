import { parseWebUrl } from 'src/domain/address/parseUrl';
import { normalizeTitle } from 'src/domain/pages/recordLimits';
import type { PageChannel } from 'src/store/pageFeatures/createPageChannel';
import type { TabStore } from 'src/store/tabs/createTabStore';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface LinkMenuState {
  /** An http(s) link of the active tab. */
  link: { tabId: string; url: string; text: string } | null;
  dismissLinkMenu(): void;
}

export type LinkMenuStore = StoreApi<LinkMenuState>;

export function createLinkMenuStore(channel: PageChannel, tabs: TabStore): LinkMenuStore {
  const store = createStore<LinkMenuState>(set => ({
    link: null,
    dismissLinkMenu: () => set({ link: null }),
  }));

  channel.subscribeToMessages(({ tabId, message }) => {
    // A page must not replace the link while its menu is open.
    const canOpenMenu = tabId === tabs.getState().activeTabId && !store.getState().link;
    if (message.type !== 'linkLongPressed' || !canOpenMenu) {
      return;
    }
    const url = parseWebUrl(message.url);
    if (url) {
      store.setState({ link: { tabId, url: url.href, text: normalizeTitle(message.text) } });
    }
  });

  tabs.subscribe(({ activeTabId }) => {
    const { link, dismissLinkMenu } = store.getState();
    if (link && link.tabId !== activeTabId) {
      dismissLinkMenu();
    }
  });
  return store;
}
