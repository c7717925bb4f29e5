import { isAppUrl } from 'src/domain/address/isAppUrl';
import { getActiveTab } from 'src/domain/tabs/tabSet';
import type { StoreContext } from 'src/store/createStoreContext';
import type { TabStore } from 'src/store/tabs/createTabStore';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Leaves time to close a page that asks again as soon as it is refused. */
const REPEAT_REQUEST_DELAY_MS = 2000;

interface AppLinkState {
  /** A URL for another app that awaits confirmation, with the host that asked for it. */
  request: { url: string; host: string } | null;
  acceptRequest(): Promise<void>;
  declineRequest(): void;
}

export type AppLinkStore = StoreApi<AppLinkState>;

export function createAppLinkStore(
  { services, toasts }: StoreContext,
  tabs: TabStore,
): AppLinkStore {
  let declinedAt = -Infinity;

  const store = createStore<AppLinkState>((set, get) => ({
    request: null,
    async acceptRequest() {
      const { request } = get();
      set({ request: null });
      if (request) {
        await services.appLauncher
          .openUrl(request.url)
          .catch(() => toasts.getState().showError('No app on this iPhone can open that link'));
      }
    },
    declineRequest() {
      if (get().request) {
        declinedAt = services.clock.getTime();
        set({ request: null });
      }
    },
  }));

  services.pageEngine.subscribe(event => {
    const isRequest =
      event.type === 'newWindowRequested' ||
      (event.type === 'externalUrlRequested' && event.isTopFrame);
    if (
      isRequest &&
      isAppUrl(event.url) &&
      event.tabId === tabs.getState().activeTabId &&
      store.getState().request === null &&
      Math.abs(services.clock.getTime() - declinedAt) >= REPEAT_REQUEST_DELAY_MS
    ) {
      store.setState({ request: { url: event.url, host: getActiveTab(tabs.getState()).host } });
    }
  });
  tabs.subscribe((tabSet, previousTabSet) => {
    if (tabSet.activeTabId !== previousTabSet.activeTabId) {
      store.setState({ request: null });
    }
  });
  return store;
}
