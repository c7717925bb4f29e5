import { getHost, parseWebUrl, removeCredentials } from 'src/domain/address/parseUrl';
import { isInTimeRange, type TimeRange } from 'src/domain/history/historyClear';
import { isRecordableUrl } from 'src/domain/pages/recordLimits';
import type { Tab } from 'src/domain/tabs/tab';
import { findTab } from 'src/domain/tabs/tabSet';
import type { StoreContext } from 'src/store/createStoreContext';
import { forEachInSlices } from 'src/store/forEachInSlices';
import type { PageChannel } from 'src/store/pageFeatures/createPageChannel';
import type { TabStore } from 'src/store/tabs/createTabStore';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

const faviconSchema = z.object({
  url: z.string(),
  dataUri: z.string().startsWith('data:image/'),
  fetchedAt: z.number(),
});

type Favicon = z.infer<typeof faviconSchema>;

interface FaviconState {
  /** Advances with each change to the cache, so that selectors run again. */
  revision: number;
  /** Until this is called `getFavicon` reads nothing, so the first frame does not open the file. */
  openCache(): void;
  /** Returns a cached `data:` URI, and never makes a request. */
  getFavicon(host: string): string | undefined;
  /** Removes the favicons that were fetched in the inclusive range. */
  removeFavicons(range: TimeRange): Promise<void>;
  /** Removes each favicon from an earlier launch whose host is in none of `lists`. */
  removeUnusedFavicons(lists: { host: string }[][]): Promise<void>;
}

export type FaviconStore = StoreApi<FaviconState>;

/** The icon that the page declares, then the conventional one. */
function getCandidateUrls(declaredUrl: string | null, pageUrl: string): Set<string> {
  const urls = [declaredUrl ?? '/favicon.ico', '/favicon.ico'].map(url =>
    removeCredentials(parseWebUrl(url, pageUrl)?.href ?? ''),
  );
  return new Set(urls.filter(isRecordableUrl));
}

export function createFaviconStore(
  { services, database, toasts }: StoreContext,
  channel: PageChannel,
  tabs: TabStore,
): FaviconStore {
  const table = database.openTable('favicons', 'favicon', faviconSchema);
  const faviconsByHost = new Map<string, Favicon | undefined>();
  const committedUrlsByTabId = new Map<string, string>();
  /** Each host is requested once per launch. Removing a host discards its pending response. */
  const requestedHosts = new Set<string>();

  function readFavicon(host: string): Favicon | undefined {
    if (!faviconsByHost.has(host)) {
      faviconsByHost.set(host, table.read(host));
    }
    return faviconsByHost.get(host);
  }

  function findNormalTab(tabId: string): Tab | undefined {
    const tab = findTab(tabs.getState(), tabId);
    return tab?.isPrivate ? undefined : tab;
  }

  function advanceRevision(): void {
    store.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  async function eraseRemovedFavicons(): Promise<void> {
    faviconsByHost.clear();
    advanceRevision();
    await database
      .eraseDeletedValues('favicons')
      .catch(() => toasts.getState().showError('Couldn’t erase the site icons. Try again.'));
  }

  async function fetchFavicon(tabId: string, pageUrl: string, host: string): Promise<void> {
    const answer = await channel.requestAnswer(tabId, 'getFaviconUrl');
    if (answer?.type !== 'faviconUrlFound' || requestedHosts.has(host) || !findNormalTab(tabId)) {
      return;
    }
    requestedHosts.add(host);
    for (const url of getCandidateUrls(answer.url, pageUrl)) {
      const dataUri = await services.faviconClient.fetchFavicon(url);
      if (!requestedHosts.has(host)) {
        return;
      }
      if (dataUri) {
        const favicon = { url, dataUri, fetchedAt: services.clock.getTime() };
        table.write(host, favicon);
        faviconsByHost.set(host, favicon);
        advanceRevision();
        return;
      }
    }
  }

  async function updateTabFavicon(tabId: string, pageUrl: string): Promise<void> {
    const host = getHost(pageUrl);
    if (host !== '' && !readFavicon(host) && !requestedHosts.has(host)) {
      await fetchFavicon(tabId, pageUrl, host);
    }
    const tab = findNormalTab(tabId);
    const faviconUrl = readFavicon(host)?.url;
    if (tab?.host === host && tab.faviconUrl !== faviconUrl) {
      tabs.getState().updateTab(tabId, { faviconUrl });
    }
  }

  const store = createStore<FaviconState>((_set, get) => ({
    revision: 0,
    openCache: advanceRevision,
    getFavicon: host => (get().revision === 0 ? undefined : readFavicon(host)?.dataUri),
    async removeFavicons(range) {
      requestedHosts.clear();
      await forEachInSlices(table.readIds(), host => {
        const favicon = table.read(host);
        if (favicon && isInTimeRange(favicon.fetchedAt, range)) {
          table.remove(host);
        }
      });
      table.removeQuarantinedRecords();
      await eraseRemovedFavicons();
    },
    async removeUnusedFavicons(lists) {
      const unusedHosts = new Set(table.readIds());
      for (const list of lists) {
        await forEachInSlices(list, ({ host }) => unusedHosts.delete(host));
      }
      requestedHosts.forEach(host => unusedHosts.delete(host));
      if (unusedHosts.size > 0) {
        await forEachInSlices(unusedHosts, table.remove);
        await eraseRemovedFavicons();
      }
    },
  }));

  channel.subscribeToPageEvents(event => {
    const committedUrl = committedUrlsByTabId.get(event.tabId);
    if (event.type === 'committed' && findNormalTab(event.tabId)) {
      committedUrlsByTabId.set(event.tabId, event.url);
    } else if (event.type === 'finished' && committedUrl !== undefined) {
      committedUrlsByTabId.delete(event.tabId);
      void updateTabFavicon(event.tabId, committedUrl);
    }
  });
  return store;
}
