import fc from 'fast-check';
import { DAY_MS, liveRecordSchema } from 'src/domain/syncedRecord';
import { createStoreContext } from 'src/store/createStoreContext';
import { createSyncedCollection } from 'src/store/persistence/createSyncedCollection';
import { createFakeServices } from 'test/fakes/createFakeServices';
import { z } from 'zod';

const schema = liveRecordSchema.extend({ time: z.number() });
type TestRecord = z.infer<typeof schema>;

function createRecord(id: string, time = 0, updatedAt = 0): TestRecord {
  return { id, updatedAt, deleted: false, time };
}

async function loadCollection(services = createFakeServices()) {
  const collection = createSyncedCollection<TestRecord, TestRecord>(createStoreContext(services), {
    area: 'bookmarks',
    name: 'record',
    schema,
    createItem: record => record,
    getSortTime: record => record.time,
  });
  await collection.loadRecords();
  return { services, ...collection };
}

test('advances updatedAt when the clock is set back', async () => {
  const collection = await loadCollection();
  const firstTime = collection.services.clock.time;
  collection.putRecord(createRecord('a'));
  collection.services.clock.time -= DAY_MS;

  collection.updateRecord('a', { time: 1 });

  expect(collection.getRecord('a')?.updatedAt).toBe(firstTime + 1);
});

test.each([
  [29, true],
  [31, false],
])('a tombstone that is %i days old is kept: %s', async (dayCount, isKept) => {
  const collection = await loadCollection();
  collection.putRecord(createRecord('a'));
  collection.deleteRecord('a');
  collection.services.clock.time += dayCount * DAY_MS;

  await loadCollection(collection.services);

  expect(collection.services.storage.serializeContents().includes('record/a')).toBe(isKept);
});

test('changes nothing in memory when a write fails', async () => {
  const collection = await loadCollection();
  collection.putRecord(createRecord('a', 1));
  collection.services.storage.isFull = true;

  collection.updateRecord('a', { time: 2 });
  collection.deleteRecord('a');
  await collection.applyRemoteRecords([createRecord('b')]);

  expect(collection.getItems()).toMatchObject([{ id: 'a', time: 1 }]);
});

test('loads the other records when one is unreadable', async () => {
  const collection = await loadCollection();
  collection.services.openStorage('bookmarks').set('record/broken', '{"id":');
  collection.putRecord(createRecord('a'));

  const reloadedCollection = await loadCollection(collection.services);

  expect(reloadedCollection.getItems()).toMatchObject([{ id: 'a' }]);
});

test('applies only the remote records that are newer', async () => {
  const collection = await loadCollection();
  const { time } = collection.services.clock;
  collection.putRecord(createRecord('a', 1));
  collection.putRecord(createRecord('b', 2));

  await collection.applyRemoteRecords([
    createRecord('a', 3, time + 1),
    createRecord('b', 4, time - 1),
  ]);

  expect(collection.getItems().map(item => item.time)).toEqual([3, 2]);
});

test('reports local writes and not remote ones', async () => {
  const collection = await loadCollection();
  const changedIds: string[] = [];
  collection.subscribeToLocalChanges(change => changedIds.push(change.record.id));

  collection.putRecord(createRecord('local'));
  await collection.applyRemoteRecords([createRecord('remote')]);

  expect(changedIds).toEqual(['local']);
});

test('sorts thousands of records newest first', async () => {
  const collection = await loadCollection();
  const times = Array.from({ length: 5000 }, (_, index) => (index * 7919) % 4001);

  await collection.addRecords(times.entries(), ([index, time]) => createRecord(`${index}`, time));

  expect(collection.getItems().map(item => item.time)).toEqual(
    times.sort((first, second) => second - first),
  );
});

test('lists exactly the stored records after interleaved single and bulk changes', async () => {
  const operation = fc.record({
    type: fc.constantFrom('put', 'delete', 'bulkPut', 'bulkDelete', 'yield'),
    id: fc.constantFrom('a', 'b', 'c'),
    time: fc.nat(1000),
  });
  const property = fc.asyncProperty(
    fc.array(operation, { minLength: 10, maxLength: 60 }),
    async operations => {
      const collection = await loadCollection();
      const pendingOperations = [];
      for (const [index, { type, id, time }] of operations.entries()) {
        const record = createRecord(id, time * 100 + index);
        const actions = {
          put: () => collection.putRecord(record),
          delete: () => collection.deleteRecord(id),
          bulkPut: () => collection.addRecords([record], input => input),
          bulkDelete: () => collection.deleteRecords([id]),
          yield: () => undefined,
        };
        pendingOperations.push(actions[type]());
        await Promise.resolve();
      }
      await Promise.all(pendingOperations);

      expect(collection.getItems()).toEqual((await loadCollection(collection.services)).getItems());
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 300 });
});
