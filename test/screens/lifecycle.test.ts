import { screen } from '@testing-library/react-native';
import { FORMAT_VERSION, FORMAT_VERSION_KEY } from 'src/store/persistence/formatVersion';
import { createFakeServices } from 'test/fakes/createFakeServices';
import { advanceTime, launchApp, relaunchApp } from 'test/screens/support/launchApp';
import { getMountedPages, getVisibleUrl } from 'test/screens/support/queries';
import { NEWS_URL, SHOP_URL } from 'test/screens/support/samplePages';
import {
  longPressBarButton,
  openTabs,
  pressBarButton,
  swipeMagicButton,
  visitAddress,
} from 'test/screens/support/userActions';

test('a relaunch restores the scroll position that leaving the app stored', async () => {
  const app = await launchApp();
  await visitAddress(NEWS_URL);
  await app.emitPageEvent({ type: 'scrolled', scrollY: 640 });
  await app.setAppState('inactive');

  const relaunchedApp = await relaunchApp(app);

  expect(relaunchedApp.pageEngine.getCalls('scrollToOffset')).toEqual([
    [app.getActiveTabId(), 640, false],
  ]);
});

test('no page loads while the rule lists are rebuilt', async () => {
  const app = await launchApp();
  await visitAddress(NEWS_URL);
  app.contentBlocker.compiledLists.clear();
  jest.spyOn(app.contentBlocker, 'compileRuleList').mockReturnValue(new Promise(jest.fn()));

  const relaunchedApp = await relaunchApp(app);

  expect(screen.getByRole('heading', { name: 'Preparing ad blocking' })).toBeOnTheScreen();
  expect(relaunchedApp.requestedUrls).toEqual([]);
});

test('a memory warning unmounts every page view but the active one', async () => {
  const app = await launchApp();
  await openTabs(NEWS_URL, SHOP_URL);

  await app.emitMemoryWarning();

  expect(getMountedPages()).toHaveLength(1);
  expect(getVisibleUrl()).toBe(SHOP_URL);
});

test('storage in a newer format asks for an update and is not written', async () => {
  const services = createFakeServices();
  services.openStorage('browser').set(FORMAT_VERSION_KEY, String(FORMAT_VERSION + 1));
  const storedContents = services.storage.serializeContents();

  await launchApp({ services });

  expect(screen.getByRole('heading', { name: 'Update Pollex' })).toBeOnTheScreen();
  expect(services.storage.serializeContents()).toBe(storedContents);
});

test.each([
  ['a favourite', () => pressBarButton('Star')],
  ['a Read Later item', () => longPressBarButton('Star')],
  ['a setting', () => swipeMagicButton('down')],
  ['a closed tab', () => pressBarButton('Close tab')],
])('a failed write of %s is shown', async (_description, performAction) => {
  const app = await launchApp();
  await visitAddress(NEWS_URL);
  app.storage.isFull = true;

  await performAction();

  expect(screen.getByText(/^Couldn’t save your changes/)).toBeOnTheScreen();
});

describe('a toast', () => {
  test('is announced again when it repeats', async () => {
    const app = await launchApp();

    await longPressBarButton('Close tab');
    await longPressBarButton('Close tab');

    expect(app.getAnnouncements()).toEqual(['No closed tabs', 'No closed tabs']);
  });

  test('expires', async () => {
    await launchApp();
    await longPressBarButton('Close tab');
    expect(screen.getByText('No closed tabs')).toBeOnTheScreen();

    await advanceTime(10_000);

    expect(screen.queryByText('No closed tabs')).toBeNull();
  });
});
