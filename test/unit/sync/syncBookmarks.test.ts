import { DAY_MS } from 'src/domain/syncedRecord';
import { createFakeCloud } from 'test/fakes/createFakeCloud';
import {
  addDevice,
  advanceClocks,
  createDevice,
  createDevicePair,
  createPairWithFavorite,
  getFavoriteTitles,
  getFavoriteUrls,
  launchDevice,
  OTHER_URL,
  PAGE_URL,
  renameFavorite,
  saveFavorite,
  syncDevices,
  turnSyncOn,
} from 'test/unit/sync/syncDevice';

beforeEach(() => jest.useFakeTimers());

describe('edits', () => {
  test('merges what each device had when sync is turned on', async () => {
    const cloud = createFakeCloud();
    const [first, second] = [await addDevice(cloud), await addDevice(cloud)];
    await saveFavorite(first, PAGE_URL);
    await saveFavorite(second, OTHER_URL);

    await turnSyncOn(first, second, first);

    expect(getFavoriteUrls(first).sort()).toEqual([PAGE_URL, OTHER_URL]);
    expect(getFavoriteUrls(second).sort()).toEqual([PAGE_URL, OTHER_URL]);
  });

  test('keeps the later edit although the earlier one is uploaded last', async () => {
    const { first, second, id } = await createPairWithFavorite();
    renameFavorite(first, id, 'Earlier');
    advanceClocks(1000, second);
    renameFavorite(second, id, 'Later');

    await syncDevices(second, first, second);

    expect([first, second].flatMap(getFavoriteTitles)).toEqual(['Later', 'Later']);
  });

  test('breaks a tie the same way on both devices', async () => {
    const { first, second, id } = await createPairWithFavorite();
    renameFavorite(first, id, 'A');
    renameFavorite(second, id, 'B');

    await syncDevices(first, second, first);

    expect([first, second].flatMap(getFavoriteTitles)).toEqual(['B', 'B']);
  });

  test('accepts an edit from a device whose clock is behind', async () => {
    const { first, second, id } = await createPairWithFavorite();
    advanceClocks(-3_600_000, second);
    renameFavorite(second, id, 'Renamed');

    await syncDevices(second, first);

    expect(getFavoriteTitles(first)).toEqual(['Renamed']);
  });

  test('pushes one record for one edit', async () => {
    const { first, id } = await createPairWithFavorite();
    await saveFavorite(first, OTHER_URL);
    await syncDevices(first);
    first.services.syncStore.pushedRecords = [];

    renameFavorite(first, id, 'Renamed');
    await syncDevices(first, first);

    expect(first.services.syncStore.pushedRecords).toHaveLength(1);
  });

  test('pushes a pending edit after a relaunch', async () => {
    const { first, second, id } = await createPairWithFavorite();
    renameFavorite(first, id, 'Renamed');

    await launchDevice(first.services);
    await syncDevices(second);

    expect(getFavoriteTitles(second)).toEqual(['Renamed']);
  });

  test('pushes a bookmark that is saved before the lists have loaded', async () => {
    const { first, second } = await createDevicePair();
    const relaunched = createDevice(first.services);

    await Promise.all([saveFavorite(relaunched), relaunched.sync.getState().startSync()]);
    await syncDevices(relaunched, second);

    expect(getFavoriteUrls(second)).toEqual([PAGE_URL]);
  });

  test('pushes an edit that is made while an earlier one is being pushed', async () => {
    const { first, second, id } = await createPairWithFavorite();
    const { syncStore } = first.services;
    const { pushRecords } = syncStore;
    jest.spyOn(syncStore, 'pushRecords').mockImplementationOnce(records => {
      renameFavorite(first, id, 'During');
      return pushRecords(records);
    });
    renameFavorite(first, id, 'Before');

    await syncDevices(first, first, second);

    expect(getFavoriteTitles(second)).toEqual(['During']);
  });
});

describe('duplicates', () => {
  test('leaves one favourite on each device that saved /a or /a#top', async () => {
    const cloud = createFakeCloud();
    const [first, second] = [await addDevice(cloud), await addDevice(cloud)];
    await saveFavorite(first, PAGE_URL);
    advanceClocks(1000, second);
    await saveFavorite(second, `${PAGE_URL}#top`);

    await turnSyncOn(first, second, first);

    expect([first, second].map(getFavoriteUrls)).toEqual([
      [`${PAGE_URL}#top`],
      [`${PAGE_URL}#top`],
    ]);
  });

  test('keeps an unsynced edit of the bookmark that a merge removed', async () => {
    const { first, second } = await createDevicePair();
    const id = await saveFavorite(first);
    await syncDevices(first);
    advanceClocks(1000, first, second);
    await saveFavorite(second);
    advanceClocks(1000, first, second);
    renameFavorite(first, id, 'Renamed');
    advanceClocks(1000, first, second);

    await syncDevices(second, first, second);

    expect([first, second].flatMap(getFavoriteTitles)).toEqual(['Renamed', 'Renamed']);
  });
});

describe('deletions', () => {
  test('pushes a tombstone without the URL or title', async () => {
    const { cloud, first, id } = await createPairWithFavorite();

    first.bookmarks.getState().deleteBookmark(id);
    await syncDevices(first);

    expect([...cloud.recordsById.values()]).toMatchObject([{ payload: '' }]);
  });

  test('restores a bookmark on both devices when Undo follows the push', async () => {
    const { first, second, id } = await createPairWithFavorite();
    first.bookmarks.getState().deleteBookmark(id);
    await syncDevices(first, second);

    first.toasts.getState().toast?.action?.onPress();
    await syncDevices(first, second);

    expect(getFavoriteUrls(second)).toEqual([PAGE_URL]);
  });

  test('purges a tombstone from the device and the cloud after 30 days', async () => {
    const { cloud, first, id } = await createPairWithFavorite();
    first.bookmarks.getState().deleteBookmark(id);
    await syncDevices(first);

    advanceClocks(31 * DAY_MS, first);
    await syncDevices(first);

    expect(cloud.recordsById.size).toBe(0);
    expect(first.services.storage.serializeContents()).not.toContain(id);
  });

  test.each(['valid', 'expired'])(
    'deletes the bookmark on a device that syncs 31 days later with a %s token',
    async tokenState => {
      const { cloud, first, second, id } = await createPairWithFavorite();
      first.bookmarks.getState().deleteBookmark(id);
      await syncDevices(first);
      advanceClocks(31 * DAY_MS, first, second);
      await syncDevices(first);
      if (tokenState === 'expired') {
        cloud.expireChangeTokens();
      }

      await syncDevices(second, first);

      expect([first, second].flatMap(getFavoriteUrls)).toEqual([]);
    },
  );

  test.each([
    { editDay: 0, expectedTitles: [] },
    { editDay: 35, expectedTitles: ['Renamed', 'Renamed'] },
  ])(
    'leaves $expectedTitles when an offline edit of day $editDay meets a purged deletion of day 1',
    async ({ editDay, expectedTitles }) => {
      const { first, second, id } = await createPairWithFavorite();
      advanceClocks(editDay * DAY_MS, second);
      renameFavorite(second, id, 'Renamed');
      advanceClocks(DAY_MS, first);
      first.bookmarks.getState().deleteBookmark(id);
      await syncDevices(first);
      advanceClocks(39 * DAY_MS, first);
      advanceClocks((40 - editDay) * DAY_MS, second);

      await syncDevices(first, second, first);

      expect([first, second].flatMap(getFavoriteTitles)).toEqual(expectedTitles);
    },
  );

  test('pushes a deletion that was made during 40 days with sync off', async () => {
    const { first, second, id } = await createPairWithFavorite();
    first.sync.getState().setSyncOn(false);
    first.bookmarks.getState().deleteBookmark(id);
    advanceClocks(40 * DAY_MS, first, second);
    const relaunched = await launchDevice(first.services);

    await turnSyncOn(relaunched);
    await syncDevices(second);

    expect([relaunched, second].flatMap(getFavoriteUrls)).toEqual([]);
  });

  test('pulls a bookmark again when its stored copy is unreadable', async () => {
    const { first, id } = await createPairWithFavorite();
    await syncDevices(first);
    first.services.openStorage('bookmarks').set(`bookmark/${id}`, '{');

    const relaunched = await launchDevice(first.services);

    expect(getFavoriteUrls(relaunched)).toEqual([PAGE_URL]);
  });
});

test('an imported duplicate does not replace the bookmark of another device', async () => {
  const { cloud, first } = await createPairWithFavorite();
  const newDevice = await addDevice(cloud);
  advanceClocks(1000, first, newDevice);
  const [{ kind, url, host, createdAt, title }] = first.bookmarks.getState().favorites;
  await newDevice.bookmarks
    .getState()
    .addBookmarks([
      { kind, url, host, createdAt: createdAt + 1000, title: 'Imported', isRead: false },
    ]);

  await turnSyncOn(newDevice);
  await syncDevices(first);

  expect([first, newDevice].map(getFavoriteTitles)).toEqual([[title], [title]]);
});
