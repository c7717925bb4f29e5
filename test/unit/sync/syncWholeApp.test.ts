import { createStores } from 'src/store/createStores';
import { createFakeCloud, type FakeCloud } from 'test/fakes/createFakeCloud';
import { createFakeServices } from 'test/fakes/createFakeServices';
import { createFakeSyncStore } from 'test/fakes/createFakeSyncStore';
import { OTHER_URL, PAGE_URL } from 'test/unit/sync/syncDevice';

async function launchApp(cloud: FakeCloud) {
  const stores = createStores({ ...createFakeServices(), syncStore: createFakeSyncStore(cloud) });
  await stores.startBackgroundWork();
  stores.sync.getState().setSyncOn(true);
  await stores.sync.getState().syncNow();
  return stores;
}

async function launchPairWithTab() {
  const cloud = createFakeCloud();
  const first = await launchApp(cloud);
  const tabId = first.tabs.getState().activeTabId;
  first.tabs.getState().updateTab(tabId, { url: PAGE_URL });
  await first.sync.getState().syncNow();
  return { first, second: await launchApp(cloud), tabId };
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));

test('pushes nothing for a download', async () => {
  const cloud = createFakeCloud();
  const { downloads, sync, tabs } = await launchApp(cloud);

  downloads.getState().startDownload({ url: PAGE_URL, tabId: tabs.getState().activeTabId });
  await sync.getState().syncNow();

  expect(downloads.getState().downloadIds).toHaveLength(1);
  expect(cloud.recordsById.size).toBe(0);
});

test('mounts no page view for a remote tab', async () => {
  const { second, tabId } = await launchPairWithTab();

  expect(second.tabs.getState().tabs.map(({ id }) => id)).toContain(tabId);
  expect(second.pageViews.getState().isMounted(tabId)).toBe(false);
});

test('loads the remote address when the user returns to a tab with a deferred change', async () => {
  const { first, second, tabId } = await launchPairWithTab();
  second.tabs.getState().selectTab(tabId);
  first.tabs.getState().updateTab(tabId, { url: OTHER_URL });
  await first.sync.getState().syncNow();
  await second.sync.getState().syncNow();
  expect(second.pageViews.getState().mountedViews).toMatchObject([{ initialUrl: PAGE_URL }]);

  second.tabs.getState().openBlankTab();
  second.tabs.getState().selectTab(tabId);

  expect(second.pageViews.getState().mountedViews).toMatchObject([{ initialUrl: OTHER_URL }]);
});
