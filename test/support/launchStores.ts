import { getActiveTab } from 'src/domain/tabs/tabSet';
import { createStores } from 'src/store/createStores';
import { createFakeServices } from 'test/fakes/createFakeServices';
import type { MemoryStorage } from 'test/fakes/createMemoryStorage';

/** The app without its screens. Pass the `storage` of an earlier launch to relaunch. */
export async function launchStores(storage?: MemoryStorage) {
  const services = createFakeServices(storage);
  const stores = createStores(services);
  await stores.startBackgroundWork();
  const { tabs, pageViews, pageController, toasts, history } = stores;
  const getActiveTabId = () => tabs.getState().activeTabId;

  function visitUrl(url: string, title = '') {
    pageController.openUrl(url);
    services.pageEngine.emitLoad(getActiveTabId(), url, { title });
  }

  return {
    ...stores,
    services,
    storage: services.storage,
    engine: services.pageEngine,
    getActiveTabId,
    visitUrl,
    /** Loads the first URL in the active tab and each other one in a new tab. Returns their ids. */
    openTabs: (...urls: string[]) =>
      urls.map((url, index) => {
        if (index > 0) {
          tabs.getState().openBlankTab();
        }
        visitUrl(url, `Title of ${url}`);
        return getActiveTabId();
      }),
    emitEvent: (event: object) => services.pageEngine.emit({ tabId: getActiveTabId(), ...event }),
    getActiveTab: () => getActiveTab(tabs.getState()),
    getActivePage: () => pageViews.getState().getPage(getActiveTabId()),
    getTabUrls: () => tabs.getState().tabs.map(tab => tab.url),
    getMountedTabIds: () => pageViews.getState().mountedViews.map(view => view.tabId),
    getHistoryUrls: () => history.getState().entries.map(entry => entry.url),
    getToast: () => toasts.getState().toast,
  };
}

export function createUrls(urlCount: number) {
  return Array.from({ length: urlCount }, (_, index) => `https://site${index}.example/`);
}
