import { isAppUrl } from 'src/domain/address/isAppUrl';
import type { StoreContext } from 'src/store/createStoreContext';
import type { TabStore } from 'src/store/tabs/createTabStore';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Leaves time to close a page that asks again as soon as it is refused. */
const REPEAT_REQUEST_DELAY_MS = 2000;

interface AppLinkState {
  /** A URL for another app that awaits the user's confirmation. */
  requestedUrl: string | null;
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
    requestedUrl: null,
    async acceptRequest() {
      const { requestedUrl } = get();
      set({ requestedUrl: null });
      if (requestedUrl !== null) {
        await services.appLauncher
          .openUrl(requestedUrl)
          .catch(() => toasts.getState().showError('No app on this iPhone can open that link'));
      }
    },
    declineRequest() {
      if (get().requestedUrl !== null) {
        declinedAt = services.clock.getTime();
        set({ requestedUrl: null });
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
      store.getState().requestedUrl === null &&
      Math.abs(services.clock.getTime() - declinedAt) >= REPEAT_REQUEST_DELAY_MS
    ) {
      store.setState({ requestedUrl: event.url });
    }
  });
  tabs.subscribe((tabSet, previousTabSet) => {
    if (tabSet.activeTabId !== previousTabSet.activeTabId) {
      store.setState({ requestedUrl: null });
    }
  });
  return store;
}
