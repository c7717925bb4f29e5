import fixture from 'test/fixtures/storageFormat1.json';
import { createMemoryStorage } from 'test/fakes/createMemoryStorage';
import { launchStores } from 'test/support/launchStores';

const ARTICLE_URL = 'https://news.example/ferries';
const ARTICLE_TITLE = 'Night ferries ⛴️';

jest.useFakeTimers({ advanceTimers: true });

function launchFromFixture() {
  const storage = createMemoryStorage();
  for (const [area, values] of Object.entries(fixture)) {
    storage.valuesByArea.set(area, new Map(Object.entries(values)));
  }
  return launchStores(storage);
}

test('no record is quarantined', async () => {
  const { storage } = await launchFromFixture();

  expect(storage.serializeContents()).not.toContain('quarantine:');
});

test('the settings open', async () => {
  const { settings } = await launchFromFixture();

  expect(settings.getState()).toMatchObject({
    searchEngine: 'bing',
    handedness: 'left',
    barHidden: true,
    syncOn: true,
    gestureGuideDismissed: true,
  });
});

test('the tabs open with their scroll position and zoom', async () => {
  const app = await launchFromFixture();

  expect(app.tabs.getState().tabs).toMatchObject([
    {
      id: app.getActiveTabId(),
      url: ARTICLE_URL,
      title: ARTICLE_TITLE,
      scrollY: 640,
      zoomLevel: 'normal',
    },
    { url: 'https://wiki.example/', title: 'ويكي' },
  ]);
});

test('the closed tab opens', async () => {
  const { tabs } = await launchFromFixture();

  expect(tabs.getState().closedTabs).toMatchObject([
    { url: 'https://closed.example/', formerPosition: 2 },
  ]);
});

test('both saved lists open, without the deleted favourite', async () => {
  const { bookmarks } = await launchFromFixture();

  expect(bookmarks.getState()).toMatchObject({
    favorites: [{ url: 'https://wiki.example/' }],
    readLaterItems: [
      { url: 'https://recipes.example/bread', isRead: true },
      { url: ARTICLE_URL, isRead: false },
    ],
  });
});

test('history opens, without the deleted and cleared entries', async () => {
  const { history } = await launchFromFixture();

  expect(history.getState().entries).toMatchObject([
    { url: 'https://wiki.example/', visitCount: 1 },
    { url: ARTICLE_URL, title: ARTICLE_TITLE, visitCount: 2 },
  ]);
});

test('the offline copy opens', async () => {
  const { articles } = await launchFromFixture();

  expect(articles.getState().readOfflineCopy(ARTICLE_URL).html).toBe(
    '<p>The boat sails at eleven.</p>',
  );
});

test('the favicon opens', async () => {
  const { favicons } = await launchFromFixture();

  expect(favicons.getState().getFavicon('news.example')).toMatch(/^data:image\/png/);
});

test('the downloads open', async () => {
  const { downloadIds, downloadsById } = (await launchFromFixture()).downloads.getState();

  expect(downloadIds.map(id => downloadsById[id])).toMatchObject([
    { fileName: 'missing.pdf', state: 'failed' },
    { localPath: 'timetable.pdf', state: 'done' },
  ]);
});

test('the site controls open', async () => {
  const { siteControls } = await launchFromFixture();

  expect(siteControls.getState().storedControls).toEqual([
    { site: 'wiki.example', isAdBlockOff: true, isDesktop: true },
  ]);
});

test('the rule lists are rebuilt from the stored JSON', async () => {
  const { contentBlocker } = (await launchFromFixture()).services;

  expect(contentBlocker.activeIdentifiers).toEqual(Object.keys(fixture.rules));
});

test('the sync state opens', async () => {
  const { sync } = await launchFromFixture();

  expect(sync.getState()).toMatchObject({ status: 'ok', accountId: 'account-1' });
});
