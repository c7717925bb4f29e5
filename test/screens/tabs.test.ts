import { screen } from '@testing-library/react-native';
import { launchApp } from 'test/screens/support/launchApp';
import { getButton, getRowLabels, getRowTitles, getVisibleUrl } from 'test/screens/support/queries';
import { MAPS_URL, NEWS_URL, SHOP_URL } from 'test/screens/support/samplePages';
import {
  enterText,
  longPressBarButton,
  openTabs,
  performAccessibilityAction,
  pressBarButton,
  pressButton,
  submitField,
  swipeMagicButton,
  toggleMenuSwitch,
  typeAddress,
  visitAddress,
} from 'test/screens/support/userActions';

async function openTabMenu() {
  const app = await launchApp();
  await openTabs(NEWS_URL, SHOP_URL);
  await pressBarButton('Tabs');
  return app;
}

describe('the Tab Menu', () => {
  test('switches to the tapped tab', async () => {
    await openTabMenu();

    await pressButton('Night ferries, news.example');

    expect(getVisibleUrl()).toBe(NEWS_URL);
  });

  test('closes a tab and stays open', async () => {
    await openTabMenu();

    await performAccessibilityAction(/^Corner shop/, 'Close');

    expect(getRowLabels()).toEqual(['Night ferries, news.example, current tab']);
  });

  test('opens a new tab on the start page', async () => {
    await openTabMenu();

    await pressButton('New tab');

    expect(getButton('Search or enter address')).toBeOnTheScreen();
    expect(getButton('Tabs')).toHaveAccessibilityValue({ text: '3 tabs' });
  });

  test('keeps every tab when Close all is cancelled', async () => {
    await openTabMenu();
    await pressButton('Close all');
    expect(screen.getByText('Close 2 tabs?')).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(getButton('Tabs')).toHaveAccessibilityValue({ text: '2 tabs' });
  });

  test('undoes Close all in full', async () => {
    await openTabMenu();
    await pressButton('Close all');
    await pressButton('Close all');
    expect(getButton('Tabs')).toHaveAccessibilityValue({ text: '1 tab' });

    await pressButton('Undo');

    expect(getVisibleUrl()).toBe(SHOP_URL);
    await pressBarButton('Tabs');
    expect(getRowTitles()).toEqual(['Night ferries', 'Corner shop']);
  });

  test('lists private tabs in their own section', async () => {
    await launchApp();
    await visitAddress(NEWS_URL);
    await toggleMenuSwitch('Private mode');
    await visitAddress(SHOP_URL);

    await pressBarButton('Tabs');

    expect(screen.getByRole('heading', { name: 'Private · 1' })).toBeOnTheScreen();
    expect(getRowLabels()).toEqual([
      'Night ferries, news.example',
      'Corner shop, shop.example, private, current tab',
    ]);
  });
});

describe('the address bar', () => {
  test('focuses the find field after a swipe on a loaded page', async () => {
    await launchApp();
    await visitAddress(NEWS_URL);

    await swipeMagicButton('right');

    expect(screen.getByLabelText('Find in page')).toHaveProp('autoFocus', true);
    expect(screen.getByLabelText('Address')).toHaveDisplayValue(NEWS_URL);
  });

  test('loads nothing when a tap outside dismisses it', async () => {
    const app = await launchApp();
    await typeAddress(NEWS_URL);

    await pressButton('Dismiss');

    expect(screen.queryByLabelText('Address bar')).toBeNull();
    expect(app.requestedUrls).toEqual([]);
  });

  test('copies the address', async () => {
    const app = await launchApp();
    await visitAddress(NEWS_URL);
    await swipeMagicButton('right');

    await pressButton('Copy address');

    expect(app.callLog.copiedTexts).toEqual([NEWS_URL]);
    expect(screen.getByText('Address copied')).toBeOnTheScreen();
  });

  test('switches to a suggested tab without a load', async () => {
    const app = await launchApp();
    await openTabs(NEWS_URL, SHOP_URL);
    await typeAddress('ferr');

    await pressButton('Night ferries, news.example, Switch to tab');

    expect(getVisibleUrl()).toBe(NEWS_URL);
    expect(app.requestedUrls).toEqual([NEWS_URL, SHOP_URL]);
  });

  test('lists the best suggestion last', async () => {
    await launchApp({ pages: { [MAPS_URL]: { title: 'Find a shop' } } });
    await visitAddress(SHOP_URL);
    await visitAddress(MAPS_URL);
    await longPressBarButton('Tabs');

    await typeAddress('shop');

    expect(getRowTitles()).toEqual(['Find a shop', 'Corner shop']);
  });

  test('keeps a suggestion in the private tab', async () => {
    await launchApp();
    await visitAddress(NEWS_URL);
    await toggleMenuSwitch('Private mode');
    await typeAddress('ferr');

    await pressButton(/^Night ferries/);

    expect(getVisibleUrl()).toBe(NEWS_URL);
    expect(screen.getByText('Private data store')).toBeOnTheScreen();
  });

  test('announces each match count', async () => {
    const app = await launchApp();
    await visitAddress(NEWS_URL);
    await swipeMagicButton('right');

    await enterText('Find in page', 'news');
    await pressButton('Previous match');
    await enterText('Find in page', 'newsletter');

    expect(app.getAnnouncements()).toEqual(['1 of 3', '3 of 3', 'No matches']);
  });

  test('discards the match count when the return key closes find', async () => {
    await launchApp();
    await visitAddress(NEWS_URL);
    await swipeMagicButton('right');
    await enterText('Find in page', 'news');

    await submitField('Find in page');
    await swipeMagicButton('right');

    expect(screen.queryByRole('status')).toBeNull();
  });
});
