import { createLinkMenuStore } from 'src/store/pageFeatures/createLinkMenuStore';
import { createPageHarness } from 'test/unit/pageFeatures/pageHarness';

const LINK_URL = 'https://files.example/report.pdf';

function createLinkMenuHarness() {
  const app = createPageHarness();
  const linkMenu = createLinkMenuStore(app.context, app.channel, app.tabs);
  return {
    ...app,
    getLink: () => linkMenu.getState().link,
    dismissLinkMenu: linkMenu.getState().dismissLinkMenu,
    pressLink: (url: string, tabId?: string) =>
      app.postMessage({ type: 'linkLongPressed', url, text: ' Annual\nreport ' }, tabId),
  };
}

test('opens for a link of the active tab', () => {
  const app = createLinkMenuHarness();

  app.pressLink(LINK_URL);

  expect(app.getLink()).toEqual({
    tabId: app.getActiveTabId(),
    url: LINK_URL,
    text: 'Annual report',
  });
});

test('gives the host in punycode', () => {
  const app = createLinkMenuHarness();

  app.pressLink('https://b\u0430nk.example/');

  expect(app.getLink()?.url).toBe('https://xn--bnk-6cd.example/');
});

test.each(['javascript:alert(1)', 'file:///etc/hosts', 'sampleapp://open', '/relative'])(
  'stays closed for %s',
  url => {
    const app = createLinkMenuHarness();

    app.pressLink(url);

    expect(app.getLink()).toBeNull();
  },
);

test('stays closed for a background tab', () => {
  const app = createLinkMenuHarness();

  app.pressLink(LINK_URL, 'background-tab');

  expect(app.getLink()).toBeNull();
});

test('keeps its link when the page posts another', () => {
  const app = createLinkMenuHarness();
  app.pressLink(LINK_URL);

  app.pressLink('https://other.example/');

  expect(app.getLink()?.url).toBe(LINK_URL);
});

test('opens again after a dismissal', () => {
  const app = createLinkMenuHarness();
  app.pressLink('https://other.example/');
  app.dismissLinkMenu();

  app.pressLink(LINK_URL);

  expect(app.getLink()?.url).toBe(LINK_URL);
});

test('closes when another tab becomes active', () => {
  const app = createLinkMenuHarness();
  app.pressLink(LINK_URL);

  app.tabs.getState().openBlankTab();

  expect(app.getLink()).toBeNull();
});
