import type { SyncRecord } from 'src/domain/sync/syncRecord';
import { SyncError, type SyncStore } from 'src/services/syncStore';
import { createFakeCloud, type FakeCloud } from 'test/fakes/createFakeCloud';

export interface FakeSyncStore extends SyncStore {
  /** Assign another cloud to simulate an account change. */
  cloud: FakeCloud;
  /** `full` rejects pushes only; `failing` and `offline` reject every operation. */
  condition: 'ok' | 'unavailable' | 'offline' | 'failing' | 'full';
  /** When set, the next push stores at most this many records and then rejects. */
  pushFailureIndex: number | null;
  callCount: number;
  pushedRecords: SyncRecord[];
}

/** One device's connection to `cloud`. */
export function createFakeSyncStore(cloud: FakeCloud = createFakeCloud()): FakeSyncStore {
  function connect(): FakeCloud {
    store.callCount += 1;
    const { condition } = store;
    if (condition === 'ok' || condition === 'full') {
      return store.cloud;
    }
    throw new SyncError(condition === 'failing' ? 'other' : condition, `condition=${condition}`);
  }

  const store: FakeSyncStore = {
    cloud,
    condition: 'ok',
    pushFailureIndex: null,
    callCount: 0,
    pushedRecords: [],
    async getStatus() {
      if (store.condition === 'unavailable') {
        store.callCount += 1;
        return { isAvailable: false };
      }
      return { isAvailable: true, accountId: connect().accountId };
    },
    async pushRecords(records) {
      const connectedCloud = connect();
      if (store.condition === 'full') {
        throw new SyncError('quotaExceeded', `recordCount=${records.length}`);
      }
      const failureIndex = store.pushFailureIndex;
      store.pushFailureIndex = null;
      for (const record of records.slice(0, failureIndex ?? records.length)) {
        connectedCloud.saveRecord(record);
        store.pushedRecords.push(record);
      }
      if (failureIndex !== null) {
        throw new SyncError('offline', `pushFailureIndex=${failureIndex}`);
      }
    },
    pullRecords: async changeToken => connect().readChanges(changeToken),
    async deleteRecords(ids) {
      const connectedCloud = connect();
      ids.forEach(id => connectedCloud.deleteRecord(id));
    },
    getZoneId: async () => connect().getZoneId(),
    createZone: async () => connect().createZone(),
    deleteZone: async () => connect().removeZone('zoneDeleted'),
  };
  return store;
}
