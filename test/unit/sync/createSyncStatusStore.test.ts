import { DAY_MS } from 'src/domain/syncedRecord';
import { PUSH_DELAY_MS } from 'src/store/sync/createSyncStatusStore';
import { createFakeCloud } from 'test/fakes/createFakeCloud';
import {
  addDevice,
  advanceClocks,
  createDevice,
  createDevicePair,
  createPairWithFavorite,
  getFavoriteUrls,
  launchDevice,
  openPage,
  OTHER_URL,
  PAGE_URL,
  saveFavorite,
  syncDevices,
  turnSyncOn,
} from 'test/unit/sync/syncDevice';

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
});

describe('with sync off', () => {
  test('never calls the cloud', async () => {
    const device = await addDevice();

    await saveFavorite(device);
    openPage(device);
    await syncDevices(device);
    await jest.runAllTimersAsync();

    expect(device.services.syncStore.callCount).toBe(0);
    expect(device.sync.getState().status).toBe('off');
  });

  test('starts no further request in a sync that was running', async () => {
    const { cloud, first } = await createDevicePair();
    await saveFavorite(first);
    jest.spyOn(first.services.syncStore, 'pullRecords').mockImplementationOnce(async token => {
      first.sync.getState().setSyncOn(false);
      return cloud.readChanges(token);
    });

    await syncDevices(first);

    expect(cloud.recordsById.size).toBe(0);
    expect(first.sync.getState()).toMatchObject({ status: 'off', isSyncing: false });
  });
});

describe('scheduling', () => {
  test('pushes several changes together after the delay', async () => {
    const { first } = await createDevicePair();
    const pushRecords = jest.spyOn(first.services.syncStore, 'pushRecords');

    await saveFavorite(first, PAGE_URL);
    await jest.advanceTimersByTimeAsync(PUSH_DELAY_MS - 1);
    await saveFavorite(first, OTHER_URL);
    await jest.runAllTimersAsync();

    expect(pushRecords.mock.calls.map(([records]) => records.length)).toEqual([2]);
  });

  test('runs one more sync for all the requests made during a sync', async () => {
    const { cloud, first } = await createDevicePair();
    const pullRecords = jest.spyOn(first.services.syncStore, 'pullRecords');
    let callCountDuringPull = 0;
    pullRecords.mockImplementationOnce(async token => {
      [1, 2, 3].forEach(() => void first.sync.getState().syncNow());
      await jest.advanceTimersByTimeAsync(0);
      callCountDuringPull = pullRecords.mock.calls.length;
      return cloud.readChanges(token);
    });

    await syncDevices(first, first);

    expect([callCountDuringPull, pullRecords.mock.calls.length]).toEqual([1, 2]);
  });

  test('resumes an interrupted first pull from the last applied page', async () => {
    const { cloud, first } = await createPairWithFavorite();
    await saveFavorite(first, OTHER_URL);
    await syncDevices(first);
    cloud.pageSize = 1;
    const device = await addDevice(cloud);
    const pullRecords = jest.spyOn(device.services.syncStore, 'pullRecords');
    pullRecords.mockResolvedValueOnce(cloud.readChanges(null)).mockRejectedValueOnce(new Error());
    await turnSyncOn(device);

    await launchDevice(device.services);

    expect(pullRecords).toHaveBeenLastCalledWith(cloud.readChanges(null).changeToken);
  });
});

describe('status', () => {
  test('stores the status and the times of the last pull and push', async () => {
    const { first } = await createDevicePair();
    await saveFavorite(first);
    await syncDevices(first);
    const { time } = first.services.clock;

    const state = createDevice(first.services).sync.getState();

    expect(state).toMatchObject({ status: 'ok', lastPulledAt: time, lastPushedAt: time });
  });

  test.each([
    ['unavailable', { status: 'unavailable', errorReason: null }],
    ['offline', { status: 'error', errorReason: 'offline' }],
    ['failing', { status: 'error', errorReason: 'other' }],
    ['full', { status: 'error', errorReason: 'quotaExceeded' }],
  ] as const)('reports a cloud that is %s and pushes later', async (condition, expectedState) => {
    const { cloud, first } = await createDevicePair();
    await saveFavorite(first);
    first.services.syncStore.condition = condition;

    await syncDevices(first);
    expect(first.sync.getState()).toMatchObject(expectedState);
    first.services.syncStore.condition = 'ok';
    await syncDevices(first);

    expect(first.sync.getState()).toMatchObject({ status: 'ok', errorReason: null });
    expect(cloud.recordsById.size).toBe(1);
  });
});

describe('account change', () => {
  test('turns sync off and uploads nothing', async () => {
    const { first } = await createPairWithFavorite();
    const otherCloud = (first.services.syncStore.cloud = createFakeCloud('account-2'));

    await syncDevices(first);
    await launchDevice(first.services);

    expect(first.sync.getState()).toMatchObject({ status: 'off', offReason: 'accountChanged' });
    expect(otherCloud.recordsById.size).toBe(0);
  });

  test('uploads nothing when the account changes during a sync', async () => {
    const { cloud, first } = await createDevicePair();
    const otherCloud = createFakeCloud('account-2');
    otherCloud.createZone();
    await saveFavorite(first);
    jest.spyOn(first.services.syncStore, 'pullRecords').mockImplementationOnce(async token => {
      first.services.syncStore.cloud = otherCloud;
      return cloud.readChanges(token);
    });

    await syncDevices(first);

    expect(otherCloud.recordsById.size).toBe(0);
  });

  test('uploads to the new account when sync is turned on 40 days later', async () => {
    const { first } = await createPairWithFavorite();
    const otherCloud = (first.services.syncStore.cloud = createFakeCloud('account-2'));
    await syncDevices(first);
    advanceClocks(40 * DAY_MS, first);

    await turnSyncOn(first);

    expect(otherCloud.recordsById.size).toBe(1);
  });
});

describe('a lost zone', () => {
  test('is recreated and filled from the device', async () => {
    const { cloud, first } = await createPairWithFavorite();
    cloud.removeZone('zoneNotFound');

    await syncDevices(first);

    expect(cloud.recordsById.size).toBe(1);
  });

  test('erases nothing after another device recreated it empty', async () => {
    const { cloud, first } = await createPairWithFavorite();
    cloud.removeZone('zoneNotFound');
    cloud.createZone();
    advanceClocks(40 * DAY_MS, first);

    await syncDevices(first);

    expect(getFavoriteUrls(first)).toEqual([PAGE_URL]);
  });

  test('erases nothing when it is recreated during a reconciliation', async () => {
    const { cloud, first } = await createPairWithFavorite();
    advanceClocks(40 * DAY_MS, first);
    jest.spyOn(first.services.syncStore, 'pullRecords').mockImplementationOnce(async token => {
      cloud.removeZone('zoneNotFound');
      cloud.createZone();
      return cloud.readChanges(token);
    });

    await syncDevices(first);

    expect(getFavoriteUrls(first)).toEqual([PAGE_URL]);
  });
});

describe('deleting iCloud data', () => {
  test('empties the cloud, turns sync off and keeps the device’s data', async () => {
    const { cloud, first } = await createPairWithFavorite();

    await first.sync.getState().deleteCloudData();

    expect(cloud.recordsById.size).toBe(0);
    expect(first.settings.getState().syncOn).toBe(false);
    expect(getFavoriteUrls(first)).toEqual([PAGE_URL]);
  });

  test('turns sync off on the other devices', async () => {
    const { cloud, first, second } = await createPairWithFavorite();
    await first.sync.getState().deleteCloudData();

    await syncDevices(second);

    expect(second.sync.getState()).toMatchObject({ status: 'off', offReason: 'cloudDataDeleted' });
    expect(cloud.recordsById.size).toBe(0);
  });

  test('uploads everything when sync is turned on again', async () => {
    const { cloud, first } = await createPairWithFavorite();
    await first.sync.getState().deleteCloudData();

    await turnSyncOn(first);

    expect(cloud.recordsById.size).toBe(1);
  });

  test('tells the user when it fails', async () => {
    const { first } = await createPairWithFavorite();
    first.services.syncStore.condition = 'offline';

    await first.sync.getState().deleteCloudData();

    expect(first.toasts.getState().toast).toMatchObject({ isError: true });
    expect(first.sync.getState().isDeletingCloudData).toBe(false);
  });
});
