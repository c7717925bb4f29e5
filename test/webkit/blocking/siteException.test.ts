import { createSiteControlStore } from 'src/store/createSiteControlStore';
import { createTabStore } from 'src/store/tabs/createTabStore';
import { getHiddenClassNames, startBlockingApp } from 'test/webkit/blocking/startBlockingApp';
import { startWebKit } from 'test/webkit/support/startWebKit';
import { waitUntil } from 'test/webkit/support/waitUntil';

const EXCEPTED_URL = 'https://www.news.test/';
const OTHER_URL = 'https://example.org/';
const AD_URL = 'https://ads.example.com/a.png';
const BLOCKED = { isAdRequested: false, hiddenClassNames: ['advert'] };
const UNBLOCKED = { isAdRequested: true, hiddenClassNames: [] };

let webKit;
let app;
let siteControls;
let compileRuleList;

beforeAll(async () => {
  webKit = await startWebKit();
  app = await startBlockingApp(webKit);
  siteControls = createSiteControlStore(app, createTabStore(app));
  compileRuleList = jest.spyOn(webKit.contentBlocker, 'compileRuleList');
});
afterAll(() => webKit.stop());

beforeEach(async () => {
  await webKit.openView({
    userScripts: [`addEventListener('load', () => ReactNativeWebView.postMessage(location.href))`],
  });
  await setAdBlockOff(true);
});

/** Gives WebKit what the store last gave the page engine. */
async function setAdBlockOff(isAdBlockOff) {
  siteControls.getState().updateSiteControls('www.news.test', false, { isAdBlockOff });
  const [exceptions] = app.services.pageEngine.getCalls('setSiteExceptions').at(-1);
  await webKit.setExceptedSites(exceptions.normal.adBlockOffSites);
}

/** Serves a page with an advert at `url`, and reports how it loads after `navigate`. */
async function observePage(url, navigate = () => webKit.loadUrl(url)) {
  webKit.responses.set(url, {
    body: `<!doctype html><p class="advert">a</p><img src="${AD_URL}">`,
  });
  webKit.requestedUrls.length = 0;
  webKit.messages.length = 0;
  await navigate();
  await waitUntil(() => webKit.messages.includes(url));
  return {
    isAdRequested: webKit.requestedUrls.includes(AD_URL),
    hiddenClassNames: await getHiddenClassNames(webKit),
  };
}

function followLink(href) {
  return webKit.runScript(
    `Object.assign(document.createElement('a'), { href: ${JSON.stringify(href)} }).click()`,
  );
}

test.each([
  ['the site', EXCEPTED_URL, UNBLOCKED],
  ['another subdomain of the site', 'https://sport.news.test/', UNBLOCKED],
  ['no other site', OTHER_URL, BLOCKED],
  ['no lookalike site', 'https://fakenews.test/', BLOCKED],
])('an exception unblocks %s', async (_, url, expected) => {
  expect(await observePage(url)).toEqual(expected);
});

test.each([
  ['adding', true, UNBLOCKED],
  ['removing', false, BLOCKED],
])('%s an exception takes one reload and no compile', async (_, isAdBlockOff, expected) => {
  await setAdBlockOff(!isAdBlockOff);
  expect(await observePage(EXCEPTED_URL)).not.toEqual(expected);

  await setAdBlockOff(isAdBlockOff);
  const result = await observePage(EXCEPTED_URL, () => webKit.runScript('location.reload()'));

  expect(result).toEqual(expected);
  expect(compileRuleList).not.toHaveBeenCalled();
});

test('a link from the excepted site to another site is blocked again', async () => {
  await observePage(EXCEPTED_URL);

  expect(await observePage(OTHER_URL, () => followLink(OTHER_URL))).toEqual(BLOCKED);
});

test('a link from another site to the excepted site is unblocked', async () => {
  await observePage(OTHER_URL);

  expect(await observePage(EXCEPTED_URL, () => followLink(EXCEPTED_URL))).toEqual(UNBLOCKED);
});

test('a link that the excepted site redirects to another site is blocked again', async () => {
  const redirectUrl = `${EXCEPTED_URL}out`;
  webKit.responses.set(redirectUrl, { status: 302, headers: { location: OTHER_URL } });
  await observePage(EXCEPTED_URL);

  expect(await observePage(OTHER_URL, () => followLink(redirectUrl))).toEqual(BLOCKED);
});
