import { findSuggestions } from 'src/domain/suggestions/findSuggestions';
import { DAY_MS } from 'src/domain/syncedRecord';
import { createBookmarkStore } from 'src/store/bookmarks/createBookmarkStore';
import { createStoreContext } from 'src/store/createStoreContext';
import { createHistoryStore } from 'src/store/history/createHistoryStore';
import { loadCandidates } from 'src/store/loadCandidates';
import { createTabStore } from 'src/store/tabs/createTabStore';
import { createFakeServices } from 'test/fakes/createFakeServices';

const FIRST_URL = 'https://example.com/a';
const SECOND_URL = 'https://example.com/b';

function launchApp() {
  const services = createFakeServices();
  const context = createStoreContext(services);
  const stores = {
    bookmarks: createBookmarkStore(context),
    history: createHistoryStore(context),
    tabs: createTabStore(context),
  };

  function visitUrl(url: string, { title = 'Page', visitCount = 1 } = {}) {
    for (let index = 0; index < visitCount; index += 1) {
      stores.history.getState().recordVisit({ url, title });
    }
  }

  function openTab(url: string, isPrivate = false) {
    const tabId = stores.tabs.getState().openBlankTab({ isPrivate });
    stores.tabs.getState().updateTab(tabId, { url, title: 'Tab' });
    return tabId;
  }

  async function getSuggestions(query: string, limit = 5) {
    return findSuggestions(await loadCandidates(stores, services.clock.time), query, limit);
  }

  return {
    clock: services.clock,
    saveBookmark: stores.bookmarks.getState().saveBookmark,
    visitUrl,
    openTab,
    getSuggestions,
    getUrls: async (query: string, limit?: number) =>
      (await getSuggestions(query, limit)).map(suggestion => suggestion.url),
  };
}

test('orders by host prefix, subdomain prefix, word prefix and substring before frequency', async () => {
  const app = launchApp();
  app.visitUrl('https://a.example/', { title: 'Email', visitCount: 30 });
  app.visitUrl('https://b.example/', { title: 'Email or mail', visitCount: 20 });
  app.visitUrl('https://my.mailbox.example/', { visitCount: 10 });
  app.visitUrl('https://www.mailbox.example/');

  expect(await app.getUrls('mail')).toEqual([
    'https://www.mailbox.example/',
    'https://my.mailbox.example/',
    'https://b.example/',
    'https://a.example/',
  ]);
});

test('does not treat a top-level domain as a host prefix', async () => {
  const app = launchApp();
  app.visitUrl(FIRST_URL);
  app.visitUrl('https://example.org/', { title: 'Comics', visitCount: 2 });

  expect(await app.getUrls('com')).toEqual(['https://example.org/', FIRST_URL]);
});

test('puts the more frequent page first', async () => {
  const app = launchApp();
  app.visitUrl(FIRST_URL, { visitCount: 3 });
  app.clock.time += DAY_MS;
  app.visitUrl(SECOND_URL);

  expect(await app.getUrls('exa')).toEqual([FIRST_URL, SECOND_URL]);
});

test('puts a recent page before one that was frequent months ago', async () => {
  const app = launchApp();
  app.visitUrl(FIRST_URL, { visitCount: 3 });
  app.clock.time += 60 * DAY_MS;
  app.visitUrl(SECOND_URL);

  expect(await app.getUrls('exa')).toEqual([SECOND_URL, FIRST_URL]);
});

test('gives one row that switches to the tab when every source has the URL', async () => {
  const app = launchApp();
  app.visitUrl(`${FIRST_URL}#top`);
  await app.saveBookmark('favorite', { url: FIRST_URL, title: 'Saved' });
  await app.saveBookmark('readLater', { url: FIRST_URL, title: 'Saved' });
  const tabId = app.openTab(`${FIRST_URL}?utm_source=mail`);
  app.openTab('');

  expect(await app.getSuggestions('exa')).toMatchObject([{ source: 'tab', tabId }]);
});

test.each(['favorite', 'readLater'] as const)('suggests an unvisited %s item', async kind => {
  const app = launchApp();
  await app.saveBookmark(kind, { url: FIRST_URL, title: 'Crème brûlée' });

  expect(await app.getSuggestions('BRULEE cre')).toMatchObject([{ source: kind, tabId: null }]);
});

test('does not offer to switch to the active tab', async () => {
  const app = launchApp();
  app.openTab(FIRST_URL);

  expect(await app.getUrls('exa')).toEqual([]);
});

test.each([false, true])('never suggests a private tab when isPrivate=%s', async isPrivate => {
  const app = launchApp();
  app.openTab(FIRST_URL, true);
  app.openTab('', isPrivate);

  expect(await app.getUrls('exa')).toEqual([]);
});

test('does not offer to switch from a private tab to a normal one', async () => {
  const app = launchApp();
  app.visitUrl(FIRST_URL);
  app.openTab(FIRST_URL);
  app.openTab('', true);

  expect(await app.getSuggestions('exa')).toMatchObject([{ source: 'history', tabId: null }]);
});

test('matches an address typed with its scheme', async () => {
  const app = launchApp();
  app.visitUrl(FIRST_URL);

  expect(await app.getUrls('https://www.Example.com/')).toEqual([FIRST_URL]);
});

test('keeps only the best rows within the limit', async () => {
  const app = launchApp();
  app.visitUrl(FIRST_URL, { visitCount: 2 });
  app.visitUrl(SECOND_URL);

  expect(await app.getUrls('exa', 1)).toEqual([FIRST_URL]);
});

test('suggests nothing for a blank query', async () => {
  const app = launchApp();
  app.visitUrl(FIRST_URL);

  expect(await app.getUrls('  ')).toEqual([]);
});
