import { DAY_MS } from 'src/domain/syncedRecord';
import {
  advanceClocks,
  createDevicePair,
  getTabUrls,
  launchDevice,
  openPage,
  OTHER_URL,
  PAGE_URL,
  syncDevices,
  turnSyncOn,
} from 'test/unit/sync/syncDevice';

const THIRD_URL = 'https://example.com/c';

/** The tab is on screen on `first`, and in the background on `second`. */
async function createPairWithTab() {
  const pair = await createDevicePair();
  const tabId = openPage(pair.first);
  await syncDevices(pair.first, pair.second);
  advanceClocks(1000, pair.first, pair.second);
  return { ...pair, tabId };
}

beforeEach(() => jest.useFakeTimers());

describe('background tabs', () => {
  test('adds a remote tab without selecting it', async () => {
    const { second, tabId } = await createPairWithTab();

    expect(getTabUrls(second)).toEqual([PAGE_URL]);
    expect(second.tabs.getState().activeTabId).not.toBe(tabId);
  });

  test('does not push a remote tab back', async () => {
    const { second } = await createPairWithTab();

    await syncDevices(second);

    expect(second.services.syncStore.pushedRecords).toEqual([]);
  });

  test('follows a remote navigation', async () => {
    const { first, second, tabId } = await createPairWithTab();

    first.tabs.getState().updateTab(tabId, { url: OTHER_URL });
    await syncDevices(first, second);

    expect(getTabUrls(second)).toEqual([OTHER_URL]);
  });

  test('follows a close that was made with sync off, after a relaunch', async () => {
    const { first, second, tabId } = await createPairWithTab();
    first.sync.getState().setSyncOn(false);
    first.tabs.getState().closeTab(tabId);

    await turnSyncOn(await launchDevice(first.services));
    await syncDevices(second);

    expect(getTabUrls(second)).toEqual([]);
  });

  test('opens a tab again when Undo follows the push of its close', async () => {
    const { first, second, tabId } = await createPairWithTab();
    first.tabs.getState().closeTab(tabId);
    await syncDevices(first, second);

    first.toasts.getState().toast?.action?.onPress();
    await syncDevices(first, second);

    expect(getTabUrls(second)).toEqual([PAGE_URL]);
  });
});

describe('the tab on screen', () => {
  test('navigates only after the user leaves it', async () => {
    const { first, second, tabId } = await createPairWithTab();
    second.tabs.getState().updateTab(tabId, { url: OTHER_URL });

    await syncDevices(second, first);
    expect(getTabUrls(first)).toEqual([PAGE_URL]);
    first.tabs.getState().openBlankTab();

    expect(getTabUrls(first)).toEqual([OTHER_URL]);
  });

  test('closes only after the user leaves it, also across a relaunch', async () => {
    const { first, second, tabId } = await createPairWithTab();
    second.tabs.getState().closeTab(tabId);
    await syncDevices(second, first);

    const relaunched = await launchDevice(first.services);
    expect(getTabUrls(relaunched)).toEqual([PAGE_URL]);
    relaunched.tabs.getState().openBlankTab();

    expect(getTabUrls(relaunched)).toEqual([]);
  });

  test('does not reopen on the device that closed it', async () => {
    const { first, second, tabId } = await createPairWithTab();
    second.tabs.getState().closeTab(tabId);

    await syncDevices(second, first, second);

    expect(getTabUrls(second)).toEqual([]);
  });

  test('stays open when the tombstone of its remote close is purged', async () => {
    const { first, second, tabId } = await createPairWithTab();
    second.tabs.getState().closeTab(tabId);
    await syncDevices(second);
    advanceClocks(31 * DAY_MS, first, second);

    await syncDevices(second, first, second);

    expect([first, second].map(getTabUrls)).toEqual([[PAGE_URL], []]);
  });

  test('keeps a local navigation over a deferred change from a clock that is ahead', async () => {
    const { first, second, tabId } = await createPairWithTab();
    advanceClocks(3_600_000, second);
    second.tabs.getState().updateTab(tabId, { url: OTHER_URL });
    await syncDevices(second, first);

    first.tabs.getState().updateTab(tabId, { url: THIRD_URL });
    first.tabs.getState().openBlankTab();
    await syncDevices(first, second);

    expect([first, second].flatMap(getTabUrls)).toEqual([THIRD_URL, THIRD_URL]);
  });
});

describe('what is never pushed', () => {
  test.each<[string, (pair: Awaited<ReturnType<typeof createPairWithTab>>) => void]>([
    ['a blank tab', ({ first }) => first.tabs.getState().openBlankTab()],
    ['scrolling', ({ first, tabId }) => first.tabs.getState().updateTab(tabId, { scrollY: 90 })],
    ['a private tab', ({ first }) => openPage(first, OTHER_URL, true)],
    [
      'the close of a private tab',
      ({ first }) => first.tabs.getState().closeTab(openPage(first, OTHER_URL, true)),
    ],
    ['a setting', ({ first }) => first.settings.getState().updateSettings({ handedness: 'left' })],
  ])('%s', async (_, makeChange) => {
    const pair = await createPairWithTab();
    pair.first.services.syncStore.pushedRecords = [];

    makeChange(pair);
    await syncDevices(pair.first);
    await launchDevice(pair.first.services);

    expect(pair.first.services.syncStore.pushedRecords).toEqual([]);
  });

  test('the address of a closed tab', async () => {
    const { first } = await createDevicePair();

    first.tabs.getState().closeTab(openPage(first));
    await syncDevices(first);

    expect(first.services.syncStore.pushedRecords).toMatchObject([{ payload: '' }]);
  });
});

test('stores nothing about a private tab in the sync area', async () => {
  const { first } = await createDevicePair();

  first.tabs.getState().closeTab(openPage(first, PAGE_URL, true));
  await syncDevices(first);

  expect(first.services.storage.valuesByArea.get('sync')?.size).toBe(0);
});

describe('a page that only changes its title', () => {
  test.each([
    ['after', true],
    ['before', false],
  ])('does not reopen a tab closed elsewhere, %s the close arrives', async (_order, hasPulled) => {
    const { first, second, tabId } = await createPairWithTab();
    second.tabs.getState().closeTab(tabId);
    await syncDevices(second, ...(hasPulled ? [first] : []));
    advanceClocks(1000, first, second);

    first.tabs.getState().updateTab(tabId, { title: 'Inbox (1)' });
    await syncDevices(first, second);

    expect(getTabUrls(second)).toEqual([]);
  });

  test('is renamed on the other device', async () => {
    const { first, second, tabId } = await createPairWithTab();

    first.tabs.getState().updateTab(tabId, { title: 'Inbox (1)' });
    await syncDevices(first, second);

    expect(second.tabs.getState().tabs.find(tab => tab.id === tabId).title).toBe('Inbox (1)');
  });
});
