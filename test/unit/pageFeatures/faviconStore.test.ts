import { createFaviconStore } from 'src/store/pageFeatures/createFaviconStore';
import { createFakeServices } from 'test/fakes/createFakeServices';
import { flushPromises } from 'test/unit/downloads/downloadHarness';
import { createPageHarness } from 'test/unit/pageFeatures/pageHarness';

const PAGE_URL = 'https://news.example/story';
const ICON_URL = 'https://cdn.example/icon.png';
const DEFAULT_ICON_URL = 'https://news.example/favicon.ico';
const ALL_TIME = { startTime: 0, endTime: Infinity };

function createFaviconHarness(services = createFakeServices()) {
  const app = createPageHarness(services);
  const favicons = createFaviconStore(app.context, app.channel, app.tabs);
  favicons.getState().openCache();
  return {
    ...app,
    favicons,
    requestedUrls: services.callLog.faviconUrls,
    hasFavicon: (host: string) => favicons.getState().getFavicon(host) !== undefined,
    async visitPage(pageUrl = PAGE_URL, iconUrl: string | null = ICON_URL) {
      app.loadPage(pageUrl);
      await app.postAnswer({ type: 'faviconUrlFound', url: iconUrl });
    },
  };
}

test('caches the icon under the committed host, not the host of its address', async () => {
  const app = createFaviconHarness();

  await app.visitPage();

  expect([app.hasFavicon('news.example'), app.hasFavicon('cdn.example')]).toEqual([true, false]);
});

test('records the address of the icon in the tab', async () => {
  const app = createFaviconHarness();

  await app.visitPage();

  expect(app.tabs.getState().tabs[0]?.faviconUrl).toBe(ICON_URL);
});

test('notifies a selector that had read no icon', async () => {
  const app = createFaviconHarness();
  const values = [app.hasFavicon('news.example')];
  app.favicons.subscribe(() => values.push(app.hasFavicon('news.example')));

  await app.visitPage();

  expect(values).toEqual([false, true]);
});

test.each([null, 'file:///icon.png'])('requests /favicon.ico for the address %s', async url => {
  const app = createFaviconHarness();

  await app.visitPage('https://isla:secret@news.example/a/b?c', url);

  expect(app.requestedUrls).toEqual([DEFAULT_ICON_URL]);
});

test('tries each address once for a host without a usable icon', async () => {
  const app = createFaviconHarness();
  const fetchFavicon = jest.fn(async () => null);
  app.services.faviconClient.fetchFavicon = fetchFavicon;

  await app.visitPage();
  await app.visitPage();

  expect(fetchFavicon.mock.calls).toEqual([[ICON_URL], [DEFAULT_ICON_URL]]);
});

test('makes no request for a cached host after a relaunch', async () => {
  const firstApp = createFaviconHarness();
  await firstApp.visitPage();
  const app = createFaviconHarness(createFakeServices(firstApp.services.storage));

  await app.visitPage();

  expect([app.hasFavicon('news.example'), app.requestedUrls]).toEqual([true, []]);
});

test('makes no request when a list reads an unknown host', () => {
  const app = createFaviconHarness();

  expect([app.hasFavicon('news.example'), app.requestedUrls]).toEqual([false, []]);
});

test('neither requests nor stores anything for a private tab', async () => {
  const app = createFaviconHarness();
  app.tabs.getState().setPrivateMode(true);

  await app.visitPage('https://marker.example/');

  expect([app.getCommands(), app.requestedUrls]).toEqual([[], []]);
  expect(app.services.storage.serializeContents()).not.toContain('marker');
});

test('makes no request for a tab that closed before its page answered', async () => {
  const app = createFaviconHarness();
  const tabId = app.getActiveTabId();
  app.loadPage(PAGE_URL);
  app.tabs.getState().closeTab(tabId);

  await app.postAnswer({ type: 'faviconUrlFound', url: ICON_URL }, tabId);

  expect(app.requestedUrls).toEqual([]);
});

test('removes only the icons fetched in the range', async () => {
  const app = createFaviconHarness();
  await app.visitPage('https://earlier.example/');
  app.services.clock.time += 1000;
  await app.visitPage();

  await app.favicons.getState().removeFavicons({ ...ALL_TIME, startTime: app.services.clock.time });

  expect(['earlier.example', 'news.example'].map(app.hasFavicon)).toEqual([true, false]);
  expect(app.services.storage.erasedAreas).toEqual(['favicons']);
});

test('discards an icon that was being fetched during a removal', async () => {
  const app = createFaviconHarness();
  let respond = (dataUri: string) => void dataUri;
  app.services.faviconClient.fetchFavicon = () => new Promise(resolve => (respond = resolve));
  await app.visitPage();

  await app.favicons.getState().removeFavicons(ALL_TIME);
  respond('data:image/png;base64,AA==');
  await flushPromises();

  expect(app.hasFavicon('news.example')).toBe(false);
});

test('the next launch removes an icon whose host is in no list', async () => {
  const firstApp = createFaviconHarness();
  await firstApp.visitPage('https://news.example/');
  await firstApp.visitPage('https://shop.example/');
  const app = createFaviconHarness(createFakeServices(firstApp.context.services.storage));

  await app.favicons.getState().removeUnusedFavicons([[], [{ host: 'shop.example' }]]);

  expect([app.hasFavicon('news.example'), app.hasFavicon('shop.example')]).toEqual([false, true]);
});
