import { screen } from '@testing-library/react-native';
import { PUSH_DELAY_MS } from 'src/store/sync/createSyncStatusStore';
import {
  advanceTime,
  launchApp,
  type LaunchedApp,
  relaunchApp,
} from 'test/screens/support/launchApp';
import { getButton, getRowLabels, getRowTitles, getVisibleUrl } from 'test/screens/support/queries';
import { NEWS_PAGE, SHOP_URL } from 'test/screens/support/samplePages';
import { emitResponse } from 'test/screens/support/transfers';
import {
  chooseMenuItem,
  enterText,
  longPressBarButton,
  openTabs,
  pressBarButton,
  pressButton,
  pressControl,
  submitField,
  swipeMagicButton,
  toggleMenuSwitch,
  typeAddress,
  visitAddress,
} from 'test/screens/support/userActions';

const MARKER = 'zqmarker';
const MARKER_URL = `https://${MARKER}.example/${MARKER}`;
const MARKER_PAGES = {
  [MARKER_URL]: {
    title: MARKER,
    text: MARKER,
    article: { ...NEWS_PAGE.article, title: MARKER, html: `<p>${MARKER}</p>` },
  },
  [`${MARKER_URL}/offline`]: { failureReason: 'offline' as const },
};

async function browsePrivately(app: LaunchedApp) {
  await toggleMenuSwitch('Private mode');
  await visitAddress(`${MARKER} search`);
  await visitAddress(`http://${MARKER}.example/`);
  await visitAddress(`${MARKER_URL}/offline`);
  await pressButton('Retry');
  await visitAddress(MARKER_URL);
  await pressBarButton('Back');
  await longPressBarButton('Back');
  await swipeMagicButton('up');
  await pressBarButton('Magic button');
  await app.emitPageEvent({ type: 'scrolled', scrollY: 300 });
  await swipeMagicButton('right');
  await enterText('Find in page', MARKER);
  await pressButton('Copy address');
  await submitField('Find in page');
  await chooseMenuItem('Reader');
  await pressButton('Done');
  await chooseMenuItem('Share');
  await toggleMenuSwitch('Desktop');
  await toggleMenuSwitch('Ads blocked');
  await app.emitPageEvent({ type: 'processTerminated' });
  await app.emitPageEvent({ type: 'externalUrlRequested', url: `tel:${MARKER}`, isTopFrame: true });
  await pressButton('Cancel');
  const offer = { url: MARKER_URL, suggestedFileName: MARKER };
  await emitResponse(app, 'page-transfer', { ...offer, initiatingTabId: app.getActiveTabId() });
  await pressButton('Cancel');
  await app.longPressLink(`${MARKER_URL}/link`);
  await pressButton('Open in new tab');
  await app.emitPageEvent({ type: 'newWindowRequested', url: `${MARKER_URL}/window` });
  await pressBarButton('Close tab');
  await app.emitPageEvent({ type: 'urlChanged', url: `${MARKER_URL}/pushed` });
  await advanceTime(PUSH_DELAY_MS);
  await app.setAppState('background');
  await app.setAppState('active');
}

test('private browsing reaches no stored value, request, sync record or log line', async () => {
  const app = await launchApp({ pages: MARKER_PAGES });
  const writeSpies = [
    'browser',
    'bookmarks',
    'history',
    'favicons',
    'articles',
    'rules',
    'sync',
  ].map(area => jest.spyOn(app.openStorage(area), 'set'));
  await visitAddress(SHOP_URL);
  await chooseMenuItem('Settings');
  await pressControl('switch', 'iCloud sync');
  await pressButton('Done');

  await browsePrivately(app);

  expect(getVisibleUrl()).toContain(MARKER);
  const outputs = {
    writes: writeSpies.map(spy => spy.mock.calls),
    requests: [app.callLog.faviconUrls, app.downloader.requests],
    syncRecords: app.syncStore.pushedRecords,
  };
  for (const output of Object.values(outputs)) {
    // The normal tab's host shows that this output was in use.
    expect(JSON.stringify(output)).toContain('shop.example');
    expect(JSON.stringify(output)).not.toContain(MARKER);
  }
  expect(app.storage.serializeContents()).not.toContain(MARKER);
  expect(app.logLines).toEqual([]);
});

test('a relaunch in private mode has only a blank private tab', async () => {
  const app = await launchApp();
  await visitAddress(SHOP_URL);
  await toggleMenuSwitch('Private mode');
  await openTabs(MARKER_URL, `${MARKER_URL}/second`);

  const relaunchedApp = await relaunchApp(app);
  await pressBarButton('Tabs');

  expect(getRowTitles()).toEqual(['Corner shop']);
  expect(getButton('New tab, private, current tab')).toBeOnTheScreen();
  expect(relaunchedApp.requestedUrls).toEqual([]);
});

test('a private page is never suggested in a normal tab', async () => {
  await launchApp();
  await toggleMenuSwitch('Private mode');
  await visitAddress(MARKER_URL);
  await toggleMenuSwitch('Private mode');

  await typeAddress(MARKER);

  expect(getButton(`Search for “${MARKER}”`)).toBeOnTheScreen();
  expect(getRowLabels()).toEqual([]);
});

describe('the privacy overlay', () => {
  const queryOverlay = () => screen.queryByLabelText('Private content hidden');

  test('covers private mode only while the app is not active', async () => {
    const app = await launchApp();
    await toggleMenuSwitch('Private mode');

    await app.setAppState('inactive');
    expect(queryOverlay()).toBeOnTheScreen();
    await app.setAppState('active');
    expect(queryOverlay()).toBeNull();
  });

  test('covers the private tabs that the Tab Menu lists in normal mode', async () => {
    const app = await launchApp();
    await toggleMenuSwitch('Private mode');
    await visitAddress(MARKER_URL);
    await toggleMenuSwitch('Private mode');
    await pressBarButton('Tabs');

    await app.setAppState('inactive');

    expect(queryOverlay()).toBeOnTheScreen();
  });

  test('is absent without private tabs', async () => {
    const app = await launchApp();
    await visitAddress(SHOP_URL);

    await app.setAppState('inactive');

    expect(queryOverlay()).toBeNull();
  });
});
