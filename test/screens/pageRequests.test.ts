import { screen } from '@testing-library/react-native';
import { launchApp, relaunchApp } from 'test/screens/support/launchApp';
import { getButton, getVisibleUrl, queryButton } from 'test/screens/support/queries';
import { HTTP_URL, MAPS_URL, NEWS_URL, PDF_URL, SHOP_URL } from 'test/screens/support/samplePages';
import {
  pressBarButton,
  pressButton,
  swipeMagicButton,
  visitAddress,
} from 'test/screens/support/userActions';

describe('the error page', () => {
  test.each([
    ['offline', 'You’re offline'],
    ['unknownHost', 'Can’t find this site'],
    ['timeout', 'This is taking too long'],
    ['certificate', 'This site can’t be trusted'],
    ['unreachable', 'Can’t reach this site'],
  ] as const)('for %s says "%s" until Retry succeeds', async (failureReason, title) => {
    const app = await launchApp({ pages: { [SHOP_URL]: { failureReason } } });
    await visitAddress(SHOP_URL);
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    app.pagesByUrl[SHOP_URL] = {};

    await pressButton('Retry');

    expect(screen.queryByText(title)).toBeNull();
    expect(getVisibleUrl()).toBe(SHOP_URL);
  });

  test('appears after three terminations, and Retry loads the page again', async () => {
    const app = await launchApp();
    await visitAddress(SHOP_URL);
    for (let count = 0; count < 3; count += 1) {
      await app.emitPageEvent({ type: 'processTerminated' });
    }
    expect(screen.getByText('This page keeps crashing')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(getVisibleUrl()).toBe(SHOP_URL);
  });

  test('appears when Stop ends the first load of a restored tab', async () => {
    const app = await launchApp();
    await visitAddress(SHOP_URL);
    app.pagesByUrl[SHOP_URL] = { isPending: true };
    await relaunchApp(app);

    await pressButton('Stop');

    expect(screen.getByRole('heading', { name: 'Page not loaded' })).toBeOnTheScreen();
    expect(getButton('Retry')).toBeOnTheScreen();
  });

  test('offers http for an assumed https address, and loads it only when asked', async () => {
    const app = await launchApp({ pages: { [SHOP_URL]: { failureReason: 'unreachable' } } });
    await visitAddress('shop.example');
    expect(app.requestedUrls).toEqual([SHOP_URL]);

    await pressButton('Try http (not secure)');

    expect(getVisibleUrl()).toBe('http://shop.example/');
  });

  test('does not offer http for a typed https address', async () => {
    await launchApp({ pages: { [SHOP_URL]: { failureReason: 'unreachable' } } });

    await visitAddress(SHOP_URL);

    expect(getButton('Retry')).toBeOnTheScreen();
    expect(queryButton('Try http (not secure)')).toBeNull();
  });

  test('disables the star until Back returns to the page that it covers', async () => {
    await launchApp({ pages: { [SHOP_URL]: { failureReason: 'offline' } } });
    await visitAddress(NEWS_URL);
    await visitAddress(SHOP_URL);
    expect(getButton('Star')).toBeDisabled();

    await pressBarButton('Back');

    expect(getVisibleUrl()).toBe(NEWS_URL);
    expect(getButton('Star')).toBeEnabled();
  });
});

test('a closed HTTP banner returns with the next load', async () => {
  await launchApp();
  await visitAddress(HTTP_URL);

  await pressButton('Close warning');
  expect(screen.queryByText('Connection not secure')).toBeNull();
  await swipeMagicButton('up');
  expect(screen.getByText('Connection not secure')).toBeOnTheScreen();
});

describe('a link to another app', () => {
  const REQUEST = { type: 'externalUrlRequested', url: 'tel:0123', isTopFrame: true };

  test.each([
    ['Open', ['tel:0123']],
    ['Cancel', []],
    ['Dismiss', []],
  ])('asks first, and %s launches %j', async (buttonName, expectedUrls) => {
    const app = await launchApp();
    await visitAddress(SHOP_URL);
    await app.emitPageEvent(REQUEST);
    expect(screen.getByText(/^shop.example wants to leave Pollex/)).toBeOnTheScreen();

    await pressButton(buttonName);

    expect(app.callLog.launchedUrls).toEqual(expectedUrls);
    expect(screen.queryByText('Open in another app?')).toBeNull();
  });

  test('waits until the Tab Menu has closed', async () => {
    const app = await launchApp();
    await visitAddress(SHOP_URL);
    await pressBarButton('Tabs');

    await app.emitPageEvent(REQUEST);
    expect(screen.queryByText('Open in another app?')).toBeNull();
    await pressButton('Dismiss');
    expect(screen.getByText('Open in another app?')).toBeOnTheScreen();
  });
});

describe('the link menu', () => {
  async function openLinkMenu(url: string) {
    const app = await launchApp();
    await visitAddress(NEWS_URL);
    await app.longPressLink(url);
    return app;
  }

  test('opens the link in a new tab', async () => {
    await openLinkMenu(SHOP_URL);

    await pressButton('Open in new tab');

    expect(getVisibleUrl()).toBe(SHOP_URL);
    expect(getButton('Tabs')).toHaveAccessibilityValue({ text: '2 tabs' });
  });

  test('opens the link in a private tab', async () => {
    await openLinkMenu(SHOP_URL);

    await pressButton('Open in private tab');

    expect(getVisibleUrl()).toBe(SHOP_URL);
    expect(screen.getByText('Private data store')).toBeOnTheScreen();
  });

  test('opens only private tabs from a private tab', async () => {
    const app = await openLinkMenu(SHOP_URL);
    await pressButton('Open in private tab');
    await app.longPressLink(MAPS_URL);
    expect(queryButton('Open in private tab')).toBeNull();

    await pressButton('Open in new tab');

    expect(getVisibleUrl()).toBe(MAPS_URL);
    expect(screen.getByText('Private data store')).toBeOnTheScreen();
  });

  test.each([
    ['Copy address', 'copiedTexts'],
    ['Share', 'sharedUrls'],
  ] as const)('%s omits tracking parameters and closes the menu', async (buttonName, logName) => {
    const app = await openLinkMenu(`${SHOP_URL}?utm_source=mail&item=7`);

    await pressButton(buttonName);

    expect(app.callLog[logName]).toEqual([`${SHOP_URL}?item=7`]);
    expect(getVisibleUrl()).toBe(NEWS_URL);
  });

  test('replaces Share with Download file for a link to a file', async () => {
    await openLinkMenu(PDF_URL);

    expect(getButton('Download file')).toBeOnTheScreen();
    expect(queryButton('Share')).toBeNull();
  });
});
