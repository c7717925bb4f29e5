import { CK_ERROR } from 'src/services/ios/cloudKit/cloudKitErrors';
import { createError } from 'test/fakes/createFakeCloudKit';
import {
  createAdapter,
  createRecord,
  createRecords,
  getBatchSizes,
} from 'test/unit/sync/cloudKit/adapterSetup';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('account', () => {
  test('reports the user record name as the account id', async () => {
    const { store } = createAdapter();

    expect(await store.getStatus()).toEqual({ isAvailable: true, accountId: '_user' });
  });

  test.each([0, 2, 3, 4])('reports CKAccountStatus %i as unavailable', async status => {
    const { cloudKit, store } = createAdapter();
    cloudKit.getAccountStatus.mockResolvedValue({ errors: [], status });

    expect(await store.getStatus()).toEqual({ isAvailable: false });
  });
});

describe('batching', () => {
  test('sends at most 400 records in a request', async () => {
    const { cloudKit, store } = createAdapter();

    await store.pushRecords(createRecords(900));

    expect(getBatchSizes(cloudKit)).toEqual([400, 400, 100]);
  });

  test('keeps a request of long records under 2 MB', async () => {
    const { cloudKit, store } = createAdapter();

    await store.pushRecords(createRecords(200, 'a'.repeat(16_000)));

    expect(getBatchSizes(cloudKit)).toEqual([62, 62, 62, 14]);
  });

  test('halves a batch on limitExceeded', async () => {
    const { cloudKit, store } = createAdapter();
    cloudKit.server.maxItemCount = 100;

    await store.pushRecords(createRecords(400));

    expect(getBatchSizes(cloudKit)).toEqual([100, 100, 100, 100]);
  });

  test('fails when a single record exceeds the limit', async () => {
    const { cloudKit, store } = createAdapter();
    cloudKit.server.maxItemCount = 0;

    await expect(store.pushRecords(createRecords(2))).rejects.toMatchObject({ code: 'other' });
  });

  test('deletes in batches and ignores unknown ids', async () => {
    const { cloudKit, otherDevice, store } = createAdapter();
    await otherDevice.pushRecords(createRecords(450));

    await store.deleteRecords(createRecords(500).map(({ id }) => id));

    expect(getBatchSizes(cloudKit)).toEqual([400, 100]);
    expect(cloudKit.server.recordsByName.size).toBe(0);
  });

  test('continues a pull from the token of the previous page', async () => {
    const { store } = createAdapter();
    await store.pushRecords(createRecords(250));

    const firstPage = await store.pullRecords(null);
    const lastPage = await store.pullRecords(firstPage.changeToken);

    expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
    expect([...firstPage.records, ...lastPage.records]).toEqual(createRecords(250));
  });
});

describe('conflicts', () => {
  test.each([
    { pushedAt: 3, expectedAt: 3 },
    { pushedAt: 1, expectedAt: 2 },
  ])('keeps version $expectedAt when $pushedAt is pushed over 2', async times => {
    const { otherDevice, store } = createAdapter();
    await otherDevice.pushRecords([createRecord(2)]);

    await store.pushRecords([createRecord(times.pushedAt)]);

    expect((await store.pullRecords(null)).records).toEqual([createRecord(times.expectedAt)]);
  });

  test.each([
    { pushedAt: 3, expectedAt: 3 },
    { pushedAt: 1, expectedAt: 2 },
  ])('keeps version $expectedAt when $pushedAt meets serverRecordChanged', async times => {
    const { cloudKit, otherDevice, store } = createAdapter();
    cloudKit.modifyRecords.mockImplementationOnce(async (records, deletedNames) => {
      await otherDevice.pushRecords([createRecord(2)]);
      return cloudKit.methods.modifyRecords(records, deletedNames);
    });

    await store.pushRecords([createRecord(times.pushedAt)]);

    expect((await store.pullRecords(null)).records).toEqual([createRecord(times.expectedAt)]);
  });

  test('saves again the records that failed only with batchRequestFailed', async () => {
    const { cloudKit, store } = createAdapter();
    const errors = [CK_ERROR.batchRequestFailed, CK_ERROR.serverRecordChanged];
    cloudKit.modifyRecords.mockResolvedValueOnce({ errors: errors.map(code => createError(code)) });

    await store.pushRecords(createRecords(2));

    expect(cloudKit.server.recordsByName.size).toBe(2);
  });

  test('fails when conflicts do not stop', async () => {
    const { cloudKit, store } = createAdapter();
    const errors = [createError(CK_ERROR.serverRecordChanged)];
    cloudKit.modifyRecords.mockResolvedValue({ errors });

    await expect(store.pushRecords(createRecords(1))).rejects.toMatchObject({ code: 'other' });
  });

  test('never overwrites a record of a newer format', async () => {
    const { otherDevice, store } = createAdapter();
    const newerFormatRecord = { ...createRecord(1), formatVersion: 2 };
    await otherDevice.pushRecords([newerFormatRecord]);

    await store.pushRecords([createRecord(9)]);

    expect((await store.pullRecords(null)).records).toEqual([newerFormatRecord]);
  });

  test('returns unreadable contents as format 0', async () => {
    const { cloudKit, store } = createAdapter();
    await cloudKit.modifyRecords([{ recordName: 'tab:1', contents: '{', systemFields: '' }], []);

    expect((await store.pullRecords(null)).records).toMatchObject([{ formatVersion: 0 }]);
  });
});

describe('retries', () => {
  test('waits for CKErrorRetryAfterKey before it repeats a request', async () => {
    const { cloudKit, store } = createAdapter();
    const errors = [createError(CK_ERROR.requestRateLimited, { retryAfterSeconds: 30 })];
    cloudKit.modifyRecords.mockResolvedValueOnce({ errors });

    const push = store.pushRecords(createRecords(1));
    await jest.advanceTimersByTimeAsync(29_999);
    expect(cloudKit.modifyRecords).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1);
    await push;

    expect(cloudKit.server.recordsByName.size).toBe(1);
  });

  test.each(['zoneBusy', 'serviceUnavailable', 'serverResponseLost', 'networkFailure'] as const)(
    'fails after three attempts that end in %s',
    async name => {
      const { cloudKit, store } = createAdapter();
      cloudKit.modifyRecords.mockResolvedValue({ errors: [createError(CK_ERROR[name])] });

      const assertion = expect(store.pushRecords(createRecords(1))).rejects.toThrow('CKErrorCode');
      await jest.runAllTimersAsync();
      await assertion;

      expect(cloudKit.modifyRecords).toHaveBeenCalledTimes(3);
    },
  );

  test('fails at once when the retry interval is over a minute', async () => {
    const { cloudKit, store } = createAdapter();
    const errors = [createError(CK_ERROR.requestRateLimited, { retryAfterSeconds: 600 })];
    cloudKit.modifyRecords.mockResolvedValue({ errors });

    await expect(store.pushRecords(createRecords(1))).rejects.toMatchObject({ code: 'other' });
  });
});

describe('errors', () => {
  test.each([
    ['changeTokenExpired', 'changeTokenExpired'],
    ['zoneNotFound', 'zoneNotFound'],
    ['userDeletedZone', 'zoneDeleted'],
    ['networkUnavailable', 'offline'],
    ['notAuthenticated', 'unavailable'],
    ['managedAccountRestricted', 'unavailable'],
    ['accountTemporarilyUnavailable', 'unavailable'],
  ] as const)('rejects a pull that ends in %s with the code %s', async (name, code) => {
    const { cloudKit, store } = createAdapter();
    const page = await cloudKit.fetchChanges('', 1);
    cloudKit.fetchChanges.mockResolvedValue({ ...page, errors: [createError(CK_ERROR[name])] });

    await expect(store.pullRecords('1')).rejects.toMatchObject({ code });
  });

  test('reports quotaExceeded from a partial failure without waiting', async () => {
    const { cloudKit, store } = createAdapter();
    const errors = [
      createError(CK_ERROR.batchRequestFailed),
      createError(CK_ERROR.quotaExceeded, { retryAfterSeconds: 30 }),
    ];
    cloudKit.modifyRecords.mockResolvedValue({ errors });

    await expect(store.pushRecords(createRecords(2))).rejects.toMatchObject({
      code: 'quotaExceeded',
    });
  });
});

describe('zone', () => {
  test('gives every device the same zone id', async () => {
    const { otherDevice, store } = createAdapter();

    await store.createZone();

    expect(await otherDevice.getZoneId()).toBe(await store.getZoneId());
  });

  test('gives a recreated zone a different id', async () => {
    const { cloudKit, store } = createAdapter();
    await store.createZone();
    const firstZoneId = await store.getZoneId();
    await cloudKit.deleteZone();

    await store.createZone();

    expect(await store.getZoneId()).not.toBe(firstZoneId);
  });

  test('reports a zone without its marker as not found', async () => {
    const { store } = createAdapter();

    await expect(store.getZoneId()).rejects.toMatchObject({ code: 'zoneNotFound' });
  });

  test('deletes the zone after the user resets their encrypted data', async () => {
    const { cloudKit, store } = createAdapter();
    const errors = [createError(CK_ERROR.zoneNotFound, { isEncryptedDataReset: true })];
    cloudKit.fetchRecords.mockResolvedValueOnce({ errors, records: [] });

    await expect(store.getZoneId()).rejects.toMatchObject({ code: 'zoneNotFound' });

    expect(cloudKit.server.hasZone).toBe(false);
  });

  test('leaves no record to pull after deleteZone', async () => {
    const { store } = createAdapter();
    await store.pushRecords(createRecords(3));

    await store.deleteZone();

    expect((await store.pullRecords(null)).records).toEqual([]);
  });

  test('tells other devices that the zone was deleted on purpose', async () => {
    const { otherDevice, store } = createAdapter();
    await store.createZone();

    await store.deleteZone();

    await expect(otherDevice.getZoneId()).rejects.toMatchObject({ code: 'zoneDeleted' });
  });

  test('creates a usable zone after deleteZone', async () => {
    const { store } = createAdapter();
    await store.deleteZone();

    await store.createZone();

    expect(await store.getZoneId()).toMatch(/^[\da-f-]{36}$/);
  });
});
