import {
  getSite,
  hasCustomControls,
  siteControlsSchema,
  type SiteControls,
} from 'src/domain/siteControls/siteControls';
import { hasPrivateSessionEnded } from 'src/domain/tabs/closeTabs';
import type { SiteExceptions } from 'src/services/pageEngine';
import type { StoreContext } from 'src/store/createStoreContext';
import type { TabStore } from 'src/store/tabs/createTabStore';
import { createStore, type StoreApi } from 'zustand/vanilla';

type ControlChanges = Partial<Omit<SiteControls, 'site'>>;

interface SiteControlState {
  /** The stored sites that differ from the defaults. */
  storedControls: SiteControls[];
  /** Overrides made in private tabs, kept in memory until the last private tab closes. */
  privateControls: SiteControls[];
  getSiteControls(host: string, isPrivate: boolean): SiteControls;
  updateSiteControls(host: string, isPrivate: boolean, changes: ControlChanges): void;
  resetSites(sites: string[]): void;
}

export type SiteControlStore = StoreApi<SiteControlState>;

function mergeControls(baseControls: SiteControls[], overrides: SiteControls[]): SiteControls[] {
  return [...new Map([...baseControls, ...overrides].map(item => [item.site, item])).values()];
}

function getSiteExceptions(controls: SiteControls[]): SiteExceptions {
  return {
    adBlockOffSites: controls.filter(item => item.isAdBlockOff).map(item => item.site),
    desktopSites: controls.filter(item => item.isDesktop).map(item => item.site),
  };
}

export function createSiteControlStore(
  { services, database, toasts }: StoreContext,
  tabs: TabStore,
): SiteControlStore {
  const table = database.openTable('browser', 'site', siteControlsSchema);

  function storeControls(controls: SiteControls): void {
    if (!hasCustomControls(controls)) {
      table.remove(controls.site);
    } else if (!table.write(controls.site, controls)) {
      return;
    }
    store.setState(({ storedControls }) => ({
      storedControls: mergeControls(storedControls, [controls]).filter(hasCustomControls),
    }));
  }

  const store = createStore<SiteControlState>((set, get) => ({
    storedControls: table.readAll(),
    privateControls: [],

    getSiteControls(host, isPrivate) {
      const site = getSite(host);
      const candidates = [...(isPrivate ? get().privateControls : []), ...get().storedControls];
      const defaultControls = { site, isAdBlockOff: false, isDesktop: false };
      return candidates.find(controls => controls.site === site) ?? defaultControls;
    },
    updateSiteControls(host, isPrivate, changes) {
      const controls = { ...get().getSiteControls(host, isPrivate), ...changes };
      if (isPrivate) {
        set({ privateControls: mergeControls(get().privateControls, [controls]) });
      } else {
        storeControls(controls);
      }
    },
    resetSites(sites) {
      const removedControls = get().storedControls.filter(({ site }) => sites.includes(site));
      sites.forEach(table.remove);
      set({ storedControls: get().storedControls.filter(item => !removedControls.includes(item)) });
      toasts.getState().showToast({
        message: sites.length === 1 ? 'Site reset' : `${sites.length} sites reset`,
        action: { label: 'Undo', onPress: () => removedControls.forEach(storeControls) },
      });
    },
  }));

  function pushSiteExceptions({ storedControls, privateControls }: SiteControlState): void {
    services.pageEngine.setSiteExceptions({
      normal: getSiteExceptions(storedControls),
      private: getSiteExceptions(mergeControls(storedControls, privateControls)),
    });
  }

  pushSiteExceptions(store.getState());
  store.subscribe(pushSiteExceptions);
  tabs.subscribe((tabSet, previousTabSet) => {
    if (hasPrivateSessionEnded(previousTabSet, tabSet)) {
      store.setState({ privateControls: [] });
    }
  });
  return store;
}
