import {
  getHiddenClassNames,
  setAdBlockOn,
  startBlockingApp,
} from 'test/webkit/blocking/startBlockingApp';
import { loadResources } from 'test/webkit/support/loadResources';
import { startWebKit } from 'test/webkit/support/startWebKit';

const NEWS = 'https://news.test/';
const FORUM = 'https://forum.test/';
const PAGE = `<!doctype html><p class="story">a<p class="advert">b<p class="promotion">c
  <p class="sponsored">d`;

let webKit;
let app;

beforeAll(async () => {
  webKit = await startWebKit();
  app = await startBlockingApp(webKit);
  await webKit.openView();
});
afterAll(() => webKit.stop());

async function openPage(url, body = PAGE) {
  webKit.responses.set(url, { body });
  await webKit.loadUrl(url);
}

/** Runs `observe` with blocking off, as the control, and then with blocking on. */
async function compareWithControl(observe) {
  await setAdBlockOn(app, false);
  const control = await observe();
  await setAdBlockOn(app, true);
  return { control, blocking: await observe() };
}

function countArrivals(type, url, pageUrl) {
  return compareWithControl(async () => {
    await openPage(pageUrl);
    webKit.requestedUrls.length = 0;
    await loadResources(webKit, type, [url]);
    return webKit.requestedUrls.length;
  });
}

test.each([
  ['a listed host', 'image', 'https://ads.example.com/a.png', NEWS],
  ['a subdomain', 'stylesheet', 'https://eu.ads.example.com/a.css', NEWS],
  ['another port', 'xhr', 'https://ads.example.com:8443/a', NEWS],
  ['an upper-case host', 'font', 'https://ADS.Example.com/a.woff', NEWS],
  ['the trailing-dot host', 'script', 'https://ads.example.com./a.js', NEWS],
  ['a host after credentials', 'image', 'https://user@ads.example.com/a.png', NEWS],
  ['an international host', 'image', 'https://реклама.example/a.png', NEWS],
  ['a child frame', 'document', 'https://ads.example.com/frame', NEWS],
  ['a listed path in any case', 'image', 'https://media.example.net/BANNER/a.png', NEWS],
  ['a pattern before a separator', 'image', 'https://example.org/pixel.gif?id=1', NEWS],
  ['a pattern at the end of the URL', 'image', 'https://example.org/pixel.gif', NEWS],
  ['a third-party request', 'fetch', 'https://tracker.example.net/a', NEWS],
  ['a listed type', 'script', 'https://scripts.example.net/a.js', NEWS],
  ['a WebSocket', 'websocket', 'wss://sockets.example.net/a', NEWS],
  ["a type outside an exception's", 'image', 'https://consent.ads.example.com/a.png', NEWS],
  [
    'a request from a listed page',
    'image',
    'https://widgets.example.net/a',
    'https://m.news.test/',
  ],
  ['a request from an unexcluded page', 'image', 'https://comments.example.net/a', NEWS],
])('blocks %s', async (_, type, url, pageUrl) => {
  expect(await countArrivals(type, url, pageUrl)).toEqual({ control: 1, blocking: 0 });
});

test.each([
  ['a host that ends alike', 'image', 'https://downloads.example.com/a.png', NEWS],
  ['a host that starts alike', 'image', 'https://ads.example.com.example.org/a.png', NEWS],
  ['a listed host in the query', 'image', 'https://example.org/?ref=.ads.example.com/a', NEWS],
  ['an unlisted path', 'image', 'https://media.example.net/photos/banner/a.png', NEWS],
  ['a pattern that continues', 'image', 'https://example.org/pixel.gifts', NEWS],
  ['an excepted path', 'image', 'https://ads.example.com/allowed/a.png', NEWS],
  ['an excepted subdomain', 'script', 'https://consent.ads.example.com/a.js', NEWS],
  ['a first-party request', 'fetch', 'https://tracker.example.net/a', 'https://www.example.net/'],
  ['a first-party trailing-dot host', 'image', 'https://news.test./a.png', 'https://news.test./'],
  ['an unlisted type', 'image', 'https://scripts.example.net/a.png', NEWS],
  ['a request from an unlisted page', 'image', 'https://widgets.example.net/a', FORUM],
  ['a request from an excluded page', 'image', 'https://comments.example.net/a', FORUM],
  [
    'any request of an excepted page',
    'image',
    'https://ads.example.com/a',
    'https://trusted.test/',
  ],
])('allows %s', async (_, type, url, pageUrl) => {
  expect(await countArrivals(type, url, pageUrl)).toEqual({ control: 1, blocking: 1 });
});

test.each(['https://ads.example.com/', 'https://ads.example.com./'])(
  'allows a typed visit to %s',
  async url => {
    await setAdBlockOn(app, true);

    await openPage(url, '<!doctype html><title>Advertise with us</title>');

    expect(await webKit.evaluateExpression('document.title')).toBe('Advertise with us');
  },
);

test.each([
  ['generic selectors on any site', 'https://example.org/', ['advert', 'promotion']],
  [
    "a site's selectors on its subdomain",
    'https://m.news.test/',
    ['advert', 'promotion', 'sponsored'],
  ],
  ['no site selector on a lookalike', 'https://fakenews.test/', ['advert', 'promotion']],
  ['no selector that the site is excepted from', 'https://shop.test/', ['advert']],
  ['only site selectors under $generichide', FORUM, ['sponsored']],
  ['nothing under $document', 'https://trusted.test/', []],
])('hides %s', async (_, pageUrl, expectedClassNames) => {
  const hiddenClassNames = await compareWithControl(async () => {
    // A request to a site with selectors of its own must not change what the page hides.
    await openPage(pageUrl, `${PAGE}<img src="https://news.test/logo.png">`);
    return getHiddenClassNames(webKit);
  });

  expect(hiddenClassNames).toEqual({ control: [], blocking: expectedClassNames });
});

test('hides elements in a child frame', async () => {
  await setAdBlockOn(app, true);
  webKit.responses.set(`${NEWS}frame`, { body: PAGE });

  await openPage(NEWS, '<!doctype html><iframe src="/frame"></iframe>');

  expect(await getHiddenClassNames(webKit, 'frames[0]')).toEqual([
    'advert',
    'promotion',
    'sponsored',
  ]);
});

function countNewWindows(url) {
  return compareWithControl(async () => {
    await openPage(NEWS);
    webKit.messages.length = 0;
    await webKit.runScript(`window.open(${JSON.stringify(url)});`);
    return webKit.messages.length;
  });
}

test('opens a new window on a listed host', async () => {
  expect(await countNewWindows('https://ads.example.com/')).toEqual({ control: 1, blocking: 1 });
});

test('blocks a new window that a $popup filter names', async () => {
  expect(await countNewWindows('https://popups.example.net/')).toEqual({ control: 1, blocking: 0 });
});
