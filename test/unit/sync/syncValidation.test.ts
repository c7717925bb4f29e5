import { encodeRecord } from 'src/domain/sync/recordCodec';
import {
  createDevicePair,
  getFavoriteUrls,
  OTHER_URL,
  PAGE_URL,
  saveFavorite,
  syncDevices,
} from 'test/unit/sync/syncDevice';

function createCloudBookmark(fields: object = {}) {
  const bookmark = {
    id: 'remote',
    updatedAt: 1,
    deleted: false as const,
    url: OTHER_URL,
    host: 'example.com',
    title: 'Page',
    kind: 'favorite',
    createdAt: 1,
    isRead: false,
    ...fields,
  };
  return encodeRecord('bookmark', bookmark);
}

beforeEach(() => jest.useFakeTimers());

test('applies a valid record', async () => {
  const { cloud, first } = await createDevicePair();
  cloud.saveRecord(createCloudBookmark());

  await syncDevices(first);

  expect(getFavoriteUrls(first)).toEqual([OTHER_URL]);
});

test.each([
  ['malformed JSON', { ...createCloudBookmark(), payload: '{' }],
  ['an unknown type', { ...createCloudBookmark(), id: 'setting:remote' }],
  ['another record’s id', { ...createCloudBookmark(), id: 'bookmark:other' }],
  ['a missing field', createCloudBookmark({ kind: undefined })],
  ['a javascript: URL', createCloudBookmark({ url: 'javascript:void(0)' })],
  ['a host that is not the URL’s', createCloudBookmark({ host: 'bank.example' })],
  ['an oversized URL', createCloudBookmark({ url: OTHER_URL + 'a'.repeat(20_000) })],
  ['an oversized title', createCloudBookmark({ title: 'a'.repeat(513) })],
])('skips a record with %s and applies the rest', async (_, record) => {
  const { cloud, first, second } = await createDevicePair();
  cloud.saveRecord(record);
  await saveFavorite(first);

  await syncDevices(first, second);

  expect(getFavoriteUrls(second)).toEqual([PAGE_URL]);
  expect(second.sync.getState().status).toBe('ok');
});

test('stops without pushing when the cloud holds a newer format', async () => {
  const { cloud, first } = await createDevicePair();
  cloud.saveRecord({ ...createCloudBookmark(), formatVersion: 2 });
  await saveFavorite(first);

  await syncDevices(first, first);

  expect(first.sync.getState()).toMatchObject({ status: 'error', errorReason: 'newerFormat' });
  expect(first.services.syncStore.pushedRecords).toEqual([]);
});

test('pulls a page again when storage was full the first time', async () => {
  const { cloud, first } = await createDevicePair();
  const { storage, syncStore } = first.services;
  cloud.saveRecord(createCloudBookmark());
  jest.spyOn(syncStore, 'pullRecords').mockImplementationOnce(async changeToken => {
    storage.isFull = true;
    return cloud.readChanges(changeToken);
  });
  await syncDevices(first);
  storage.isFull = false;

  await syncDevices(first);

  expect(getFavoriteUrls(first)).toEqual([OTHER_URL]);
});
