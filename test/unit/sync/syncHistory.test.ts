import { DAY_MS } from 'src/domain/syncedRecord';
import type { FakeCloud } from 'test/fakes/createFakeCloud';
import {
  addDevice,
  advanceClocks,
  createDevicePair,
  getHistoryUrls,
  launchDevice,
  OTHER_URL,
  PAGE_URL,
  syncDevices,
  turnSyncOn,
  type Device,
} from 'test/unit/sync/syncDevice';

const MINUTE_MS = 60_000;

function visitPage(device: Device, url = PAGE_URL) {
  device.history.getState().recordVisit({ url, title: 'Page' });
}

function serializeCloud(cloud: FakeCloud) {
  return JSON.stringify([...cloud.recordsById.values()]);
}

async function createPairWithVisit() {
  const pair = await createDevicePair();
  visitPage(pair.first);
  await syncDevices(pair.first, pair.second);
  advanceClocks(MINUTE_MS, pair.first, pair.second);
  return pair;
}

beforeEach(() => jest.useFakeTimers());

test('shows a visit on the other device', async () => {
  const { second } = await createPairWithVisit();

  expect(getHistoryUrls(second)).toEqual([PAGE_URL]);
});

test('deletes an entry on the other device', async () => {
  const { first, second } = await createPairWithVisit();

  first.history.getState().deleteEntry(first.history.getState().entries[0]?.id ?? '');
  await syncDevices(first, second);

  expect(getHistoryUrls(second)).toEqual([]);
});

test('pushes a clear as one record', async () => {
  const { first } = await createPairWithVisit();
  visitPage(first, OTHER_URL);
  first.services.syncStore.pushedRecords = [];

  await first.history.getState().clearHistory('all');
  await syncDevices(first);

  expect(first.services.syncStore.pushedRecords).toMatchObject([
    { id: expect.stringMatching(/^historyClear:/) },
  ]);
});

test('clears visits that the clearing device had not pulled', async () => {
  const { cloud, first, second } = await createPairWithVisit();
  visitPage(second, OTHER_URL);
  await syncDevices(second);

  await first.history.getState().clearHistory('all');
  await syncDevices(first, second);

  expect([first, second].flatMap(getHistoryUrls)).toEqual([]);
  expect(serializeCloud(cloud)).not.toContain('example.com');
});

test('keeps visits outside the cleared range', async () => {
  const { first, second } = await createPairWithVisit();
  advanceClocks(120 * MINUTE_MS, first, second);
  visitPage(second, OTHER_URL);

  await first.history.getState().clearHistory('lastHour');
  await syncDevices(first, second, first);

  expect([first, second].flatMap(getHistoryUrls)).toEqual([PAGE_URL, PAGE_URL]);
});

test('keeps a visit that follows a clear from a device whose clock is ahead', async () => {
  const { first, second } = await createDevicePair();
  advanceClocks(60 * MINUTE_MS, first);
  await first.history.getState().clearHistory('all');
  await syncDevices(first, second);

  visitPage(second);
  await syncDevices(second, first);

  expect([first, second].flatMap(getHistoryUrls)).toEqual([PAGE_URL, PAGE_URL]);
});

test('does not restore the earlier visit of a cleared entry', async () => {
  const { first, second } = await createPairWithVisit();
  advanceClocks(20 * MINUTE_MS, first, second);
  visitPage(first);
  advanceClocks(50 * MINUTE_MS, first, second);

  await first.history.getState().clearHistory('lastHour');
  await syncDevices(first, second, first);

  expect([first, second].flatMap(getHistoryUrls)).toEqual([]);
});

test('keeps a repeat visit that follows a clear on another device', async () => {
  const { first, second } = await createPairWithVisit();
  await first.history.getState().clearHistory('all');
  advanceClocks(MINUTE_MS, first, second);
  visitPage(second);
  advanceClocks(DAY_MS, first, second);
  await first.history.getState().clearHistory('lastHour');

  await syncDevices(first, second, first);

  expect([first, second].flatMap(getHistoryUrls)).toEqual([PAGE_URL, PAGE_URL]);
});

test('applies a clear that was made with sync off, after a relaunch', async () => {
  const { cloud, first, second } = await createPairWithVisit();
  first.sync.getState().setSyncOn(false);
  await first.history.getState().clearHistory('all');

  await turnSyncOn(await launchDevice(first.services));
  await syncDevices(second);

  expect(getHistoryUrls(second)).toEqual([]);
  expect(serializeCloud(cloud)).not.toContain('example.com');
});

test('removes cleared entries from a full iCloud account', async () => {
  const { cloud, first } = await createPairWithVisit();
  first.services.syncStore.condition = 'full';

  await first.history.getState().clearHistory('all');
  await syncDevices(first);

  expect(serializeCloud(cloud)).not.toContain('example.com');
});

test('removes the cloud’s copy of an entry after 90 days', async () => {
  const { cloud, first } = await createPairWithVisit();

  advanceClocks(91 * DAY_MS, first);
  await syncDevices(first);

  expect(cloud.recordsById.size).toBe(0);
});

test('stores no URL or title of a visit in the sync area', async () => {
  const { first, second } = await createPairWithVisit();

  const values = [first, second].flatMap(({ services }) => [
    ...(services.storage.valuesByArea.get('sync') ?? []),
  ]);

  expect(values).toHaveLength(2);
  expect(JSON.stringify(values)).not.toMatch(/example\.com|Page/);
});

test('erases the time of a cleared visit from the sync area', async () => {
  const { first } = await createPairWithVisit();
  const { storage } = first.services;
  const visitTime = String(first.history.getState().entries[0]?.visitedAt);

  await first.history.getState().clearHistory('all');

  expect(JSON.stringify([...(storage.valuesByArea.get('sync') ?? [])])).not.toContain(visitTime);
  expect(storage.erasedAreas).toContain('sync');
});

test('a clear made before sync was first on leaves the history of other devices', async () => {
  const { cloud, first } = await createPairWithVisit();
  const newDevice = await addDevice(cloud);
  advanceClocks(DAY_MS, first, newDevice);
  await newDevice.history.getState().clearHistory('all');

  await turnSyncOn(newDevice);
  await syncDevices(first);

  expect([first, newDevice].map(getHistoryUrls)).toEqual([[PAGE_URL], [PAGE_URL]]);
});
