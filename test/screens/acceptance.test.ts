import { screen } from '@testing-library/react-native';
import { FIXED_RULES_RESPONSE } from 'test/fakes/createFakeRulesApi';
import { LARGEST_TEXT_SCALE, launchApp } from 'test/screens/support/launchApp';
import { getButton, getRowLabels, getRowTitles, getVisibleUrl } from 'test/screens/support/queries';
import { HTTP_URL, MAPS_URL, NEWS_URL, SHOP_URL } from 'test/screens/support/samplePages';
import { downloadLink, finishTransfer } from 'test/screens/support/transfers';
import {
  chooseMenuItem,
  enterText,
  longPressBarButton,
  openReadLater,
  openTabs,
  pressBarButton,
  pressButton,
  pressControl,
  swipeMagicButton,
  toggleMenuSwitch,
  visitAddress,
} from 'test/screens/support/userActions';

test('acceptance 1: a first launch shows one blank tab, the hint, and empty lists', async () => {
  await launchApp();

  expect(getButton('Tabs')).toHaveAccessibilityValue({ text: '1 tab' });
  expect(screen.getByText('Star a page to see it here')).toBeOnTheScreen();
  await chooseMenuItem('History');
  expect(screen.getByText('No history yet')).toBeOnTheScreen();
  await pressButton('Done');
  await chooseMenuItem('Saved Lists');
  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
  await pressControl('radio', 'Read Later');
  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
});

test('acceptance 2: a press on the star lists the page under Favourites', async () => {
  await launchApp();
  await visitAddress(SHOP_URL);

  await pressBarButton('Star');
  await chooseMenuItem('Saved Lists');

  expect(screen.getByRole('radio', { name: 'Favourites' })).toBeChecked();
  expect(getRowLabels()).toEqual(['Corner shop, shop.example, Today']);
});

test('acceptance 3: a Read Later item is unread until it is opened', async () => {
  await launchApp();
  await visitAddress(SHOP_URL);
  await longPressBarButton('Star');
  await openReadLater();
  expect(getRowLabels()).toEqual(['Corner shop, shop.example, Today, Unread']);

  await pressButton(/^Corner shop/);
  await openReadLater();

  expect(getRowLabels()).toEqual(['Corner shop, shop.example, Today, Read']);
});

test('acceptance 4: reopens a closed tab at its former position', async () => {
  await launchApp();
  await openTabs(NEWS_URL, SHOP_URL);
  await pressBarButton('Previous tab');
  await pressBarButton('Close tab');
  expect(getVisibleUrl()).toBe(SHOP_URL);

  await longPressBarButton('Close tab');

  expect(getVisibleUrl()).toBe(NEWS_URL);
  await pressBarButton('Tabs');
  expect(getRowTitles()).toEqual(['Night ferries', 'Corner shop']);
});

test('acceptance 5: a press on Back goes back and a long press goes forward', async () => {
  await launchApp();
  await visitAddress(NEWS_URL);
  await visitAddress(SHOP_URL);

  await pressBarButton('Back');
  expect(getVisibleUrl()).toBe(NEWS_URL);
  expect(getButton('Address, news.example, secure')).toBeOnTheScreen();

  await longPressBarButton('Back');
  expect(getVisibleUrl()).toBe(SHOP_URL);
});

test('acceptance 6: a swipe down hides the bar and a swipe up restores it', async () => {
  await launchApp();

  await swipeMagicButton('down');
  expect(screen.queryByLabelText('Browser bar')).toBeNull();
  expect(getButton('Magic button')).toBeVisible();

  await swipeMagicButton('up');
  expect(screen.getByLabelText('Browser bar')).toBeVisible();
});

test('acceptance 7: find counts the matches and its arrows move between them', async () => {
  await launchApp();
  await visitAddress(NEWS_URL);

  await swipeMagicButton('right');
  await enterText('Find in page', 'news');
  expect(screen.getByRole('status')).toHaveTextContent('1 of 3');

  await pressButton('Next match');
  expect(screen.getByRole('status')).toHaveTextContent('2 of 3');
  await pressButton('Previous match');
  expect(screen.getByRole('status')).toHaveTextContent('1 of 3');
});

test('acceptance 8: a private visit leaves no history and no closed tab', async () => {
  await launchApp();
  await visitAddress(NEWS_URL);
  await toggleMenuSwitch('Private mode');
  await visitAddress(SHOP_URL);
  expect(getVisibleUrl()).toBe(SHOP_URL);

  await pressBarButton('Close tab');
  await longPressBarButton('Close tab');

  expect(screen.getByText('No closed tabs')).toBeOnTheScreen();
  await chooseMenuItem('History');
  expect(getRowTitles()).toEqual(['Night ferries']);
});

test('acceptance 9: warns on an http page and not on an https page', async () => {
  await launchApp();

  await visitAddress(HTTP_URL);
  expect(screen.getByText('Connection not secure')).toBeOnTheScreen();

  await visitAddress(SHOP_URL);
  expect(screen.queryByText('Connection not secure')).toBeNull();
});

test('acceptance 10: an offline update shows an error and keeps the rule version', async () => {
  const app = await launchApp();
  await chooseMenuItem('Settings');
  app.rulesApi.response = new Error('network is offline');

  await pressButton('Update now');

  expect(screen.getByText(/^Couldn’t update the ad-blocking rules/)).toBeOnTheScreen();
  expect(screen.getByText(`Rules ${FIXED_RULES_RESPONSE.version}`)).toBeOnTheScreen();
});

test('acceptance 11: a downloaded PDF is done, and a tap opens the share sheet', async () => {
  const app = await launchApp();
  await visitAddress(NEWS_URL);

  await finishTransfer(app, await downloadLink(app));
  expect(getButton('report.pdf')).toHaveTextContent(/Done/);

  await pressButton('report.pdf');
  expect(app.callLog.sharedPaths).toEqual([`${app.fileSystem.documentsDirectory}/report.pdf`]);
});

// Jest computes no layout, so test/e2e measures the buttons' frames.
test('acceptance 12: every bar button responds at the largest text size', async () => {
  const app = await launchApp({ textScale: LARGEST_TEXT_SCALE });
  await openTabs(MAPS_URL, NEWS_URL);
  await visitAddress(SHOP_URL);
  const labels = ['Close tab', 'Back', 'Previous tab', 'Next tab', 'Magic button', 'Tabs', 'Star'];
  labels.forEach(label => expect(getButton(label)).toBeVisible());

  await pressBarButton('Back');
  expect(getVisibleUrl()).toBe(NEWS_URL);
  await pressBarButton('Star');
  expect(getButton('Star')).toHaveAccessibilityValue({ text: 'In favourites' });
  await pressBarButton('Magic button');
  expect(app.pageEngine.getCalls('setZoomLevel')).toHaveLength(1);
  await pressBarButton('Next tab');
  expect(getVisibleUrl()).toBe(MAPS_URL);
  await pressBarButton('Close tab');
  await pressBarButton('Tabs');
  expect(getRowTitles()).toEqual(['Night ferries']);
});
