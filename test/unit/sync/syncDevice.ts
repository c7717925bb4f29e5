import { createBookmarkStore } from 'src/store/bookmarks/createBookmarkStore';
import { createStoreContext } from 'src/store/createStoreContext';
import { createHistoryStore } from 'src/store/history/createHistoryStore';
import { createSyncStatusStore } from 'src/store/sync/createSyncStatusStore';
import { createTabStore } from 'src/store/tabs/createTabStore';
import { createFakeCloud } from 'test/fakes/createFakeCloud';
import { createFakeServices, type FakeServices } from 'test/fakes/createFakeServices';
import { createFakeSyncStore } from 'test/fakes/createFakeSyncStore';

export const PAGE_URL = 'https://example.com/a';
export const OTHER_URL = 'https://example.com/b';

/** The stores as the first frame has them. Passing the same services again is a relaunch. */
export function createDevice(services: FakeServices) {
  const context = createStoreContext(services);
  const stores = {
    bookmarks: createBookmarkStore(context),
    history: createHistoryStore(context),
    tabs: createTabStore(context),
  };
  return { ...context, ...stores, services, sync: createSyncStatusStore(context, stores) };
}

export type Device = ReturnType<typeof createDevice>;

export async function launchDevice(services: FakeServices) {
  const device = createDevice(services);
  await device.bookmarks.getState().loadBookmarks();
  await device.history.getState().loadHistory();
  await device.sync.getState().startSync();
  return device;
}

/** A new device with sync off. */
export function addDevice(cloud = createFakeCloud()) {
  return launchDevice({ ...createFakeServices(), syncStore: createFakeSyncStore(cloud) });
}

export async function syncDevices(...devices: Device[]) {
  for (const device of devices) {
    await device.sync.getState().syncNow();
  }
}

export async function turnSyncOn(...devices: Device[]) {
  for (const device of devices) {
    device.sync.getState().setSyncOn(true);
    await syncDevices(device);
  }
}

/** Two devices with sync on and one account. */
export async function createDevicePair() {
  const cloud = createFakeCloud();
  const first = await addDevice(cloud);
  const second = await addDevice(cloud);
  await turnSyncOn(first, second);
  return { cloud, first, second };
}

export function advanceClocks(duration: number, ...devices: Device[]) {
  devices.forEach(device => (device.services.clock.time += duration));
}

export async function saveFavorite(device: Device, url = PAGE_URL, title = 'Page') {
  await device.bookmarks.getState().saveBookmark('favorite', { url, title });
  return device.bookmarks.getState().findBookmark('favorite', url)?.id ?? '';
}

/** Two devices that both hold one favourite of PAGE_URL. */
export async function createPairWithFavorite() {
  const pair = await createDevicePair();
  const id = await saveFavorite(pair.first);
  await syncDevices(pair.first, pair.second);
  advanceClocks(1000, pair.first, pair.second);
  return { ...pair, id };
}

export function renameFavorite(device: Device, id: string, title: string) {
  device.bookmarks.getState().editBookmark(id, { title, address: PAGE_URL });
}

export function openPage(device: Device, url = PAGE_URL, isPrivate = false) {
  const tabId = device.tabs.getState().openBlankTab({ isPrivate });
  device.tabs.getState().updateTab(tabId, { url, title: 'Page' });
  return tabId;
}

export function getFavoriteUrls(device: Device) {
  return device.bookmarks.getState().favorites.map(({ url }) => url);
}

export function getFavoriteTitles(device: Device) {
  return device.bookmarks.getState().favorites.map(({ title }) => title);
}

export function getHistoryUrls(device: Device) {
  return device.history.getState().entries.map(({ url }) => url);
}

export function getTabUrls(device: Device) {
  return device.tabs.getState().tabs.flatMap(({ url }) => url || []);
}
