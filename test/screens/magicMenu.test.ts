import { fireEvent, screen } from '@testing-library/react-native';
import {
  launchApp,
  type LaunchedApp,
  relaunchApp,
  runAndFlush,
} from 'test/screens/support/launchApp';
import { getButton, getVisibleUrl, queryButton } from 'test/screens/support/queries';
import { MAPS_URL, NEWS_URL, PDF_URL, SHOP_URL } from 'test/screens/support/samplePages';
import {
  chooseMenuItem,
  longPressBarButton,
  pressButton,
  toggleMenuSwitch,
  visitAddress,
} from 'test/screens/support/userActions';

describe('Reader', () => {
  test('displays the article of the page', async () => {
    await launchApp();
    await visitAddress(NEWS_URL);

    await chooseMenuItem('Reader');

    expect(screen.getByTestId('reader')).toHaveTextContent(/The news reached the harbour/);
  });

  test('opens a link of the article in the tab', async () => {
    await launchApp();
    await visitAddress(NEWS_URL);
    await chooseMenuItem('Reader');

    await runAndFlush(() => fireEvent.press(screen.getByTestId('reader')));

    expect(getVisibleUrl()).toBe(MAPS_URL);
  });

  test('is disabled on a page without an article', async () => {
    await launchApp();
    await visitAddress(SHOP_URL);

    await longPressBarButton('Magic button');

    expect(getButton('Reader')).toBeDisabled();
  });

  test('says so when the extraction finds no article', async () => {
    const app = await launchApp();
    await visitAddress(NEWS_URL);
    await longPressBarButton('Magic button');
    app.pagesByUrl[NEWS_URL] = {};

    await pressButton('Reader');

    expect(screen.getByText('No article here')).toBeOnTheScreen();
  });
});

describe('site controls', () => {
  const getExceptions = (app: LaunchedApp) =>
    app.pageEngine.getCalls('setSiteExceptions').at(-1)[0].normal;

  async function openSiteSettings() {
    await chooseMenuItem('Settings');
    await pressButton('Site settings');
  }

  test.each([
    ['Ads blocked', 'adBlockOffSites'],
    ['Desktop', 'desktopSites'],
  ])('%s takes effect with one reload and no recompile', async (switchName, listName) => {
    const app = await launchApp();
    await visitAddress(SHOP_URL);
    const { compileCount } = app.contentBlocker;

    await toggleMenuSwitch(switchName);

    expect(getExceptions(app)[listName]).toEqual(['shop.example']);
    expect(app.requestedUrls).toEqual([SHOP_URL, SHOP_URL]);
    expect(app.contentBlocker.compileCount).toBe(compileCount);
  });

  test('are listed in Settings after a relaunch', async () => {
    const app = await launchApp();
    await visitAddress(SHOP_URL);
    await toggleMenuSwitch('Ads blocked');
    await toggleMenuSwitch('Desktop');

    await relaunchApp(app);
    await openSiteSettings();

    expect(screen.getByText('Ads allowed · Desktop site')).toBeOnTheScreen();
  });

  test('are reset in Settings', async () => {
    const app = await launchApp();
    await visitAddress(SHOP_URL);
    await toggleMenuSwitch('Desktop');
    await openSiteSettings();

    await pressButton('Reset shop.example');

    expect(screen.getByText('No sites changed')).toBeOnTheScreen();
    expect(getExceptions(app).desktopSites).toEqual([]);
  });
});

test('Share opens the share sheet for the page', async () => {
  const app = await launchApp();
  await visitAddress(SHOP_URL);

  await chooseMenuItem('Share');

  expect(app.callLog.sharedUrls).toEqual([SHOP_URL]);
});

test('Download file replaces Share on a page that is a file', async () => {
  const app = await launchApp();
  await visitAddress(PDF_URL);
  await longPressBarButton('Magic button');
  expect(queryButton('Share')).toBeNull();

  await pressButton('Download file');

  expect(screen.getByRole('heading', { name: 'Downloads' })).toBeOnTheScreen();
  expect(app.downloader.requests).toMatchObject([{ url: PDF_URL, tabId: app.getActiveTabId() }]);
});
