import { parseWebUrl } from 'src/domain/address/parseUrl';
import { normalizeTitle } from 'src/domain/pages/recordLimits';
import type { StoreContext } from 'src/store/createStoreContext';
import type { PageChannel } from 'src/store/pageFeatures/createPageChannel';
import type { TabStore } from 'src/store/tabs/createTabStore';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Leaves time to close a page that forges long presses to keep the menu over the bar. */
const MUTE_DURATION_MS = 30_000;

interface LinkMenuState {
  /** An http(s) link of the active tab, set for as long as its menu is open. */
  link: { tabId: string; url: string; text: string } | null;
  dismissLinkMenu(): void;
}

export type LinkMenuStore = StoreApi<LinkMenuState>;

export function createLinkMenuStore(
  { services: { clock } }: StoreContext,
  channel: PageChannel,
  tabs: TabStore,
): LinkMenuStore {
  let mute = { tabId: '', endTime: 0 };
  const store = createStore<LinkMenuState>(set => ({
    link: null,
    dismissLinkMenu: () => set({ link: null }),
  }));

  channel.subscribeToMessages(({ tabId, message }) => {
    const isMuted = mute.tabId === tabId && clock.getTime() < mute.endTime;
    if (message.type !== 'linkLongPressed' || tabId !== tabs.getState().activeTabId || isMuted) {
      return;
    }
    if (store.getState().link) {
      // The open menu covers the page, so no finger sent this message.
      mute = { tabId, endTime: clock.getTime() + MUTE_DURATION_MS };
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
