import { getNextUpdatedAt } from 'src/domain/getNextUpdatedAt';
import { createRecordId, encodeRecord, type RecordType } from 'src/domain/sync/recordCodec';
import type { SyncRecord } from 'src/domain/sync/syncRecord';
import { createTabRecord, isSyncedTab } from 'src/domain/sync/tabRecord';
import type { SyncedRecord } from 'src/domain/syncedRecord';
import { findTab } from 'src/domain/tabs/tabSet';
import type { FakeCloud } from 'test/fakes/createFakeCloud';
import { createFakeServices } from 'test/fakes/createFakeServices';
import { createFakeSyncStore } from 'test/fakes/createFakeSyncStore';
import type { WriteLog } from 'test/unit/sync/simulation/createWriteLog';
import { createDevice, type Device } from 'test/unit/sync/syncDevice';

/** The live records that the user can see, and the clears. */
export function readVisibleRecords({ bookmarks, history, tabs }: Device): SyncRecord[] {
  const { favorites, readLaterItems } = bookmarks.getState();
  const { entries, clearCollection } = history.getState();
  const recordsByType: [RecordType, SyncedRecord[]][] = [
    ['bookmark', [...favorites, ...readLaterItems].map(({ searchText, ...record }) => record)],
    ['historyEntry', entries.map(({ searchText, ...record }) => record)],
    ['historyClear', clearCollection.getItems()],
    ['tab', tabs.getState().tabs.filter(isSyncedTab).map(createTabRecord)],
  ];
  return recordsByType
    .flatMap(([type, records]) => records.map(record => encodeRecord(type, record)))
    .sort((first, second) => first.id.localeCompare(second.id));
}

/** A device across relaunches. Everything that its user writes is added to `log`. */
export function createSimulatedDevice(cloud: FakeCloud, log: WriteLog, clockOffset: number) {
  const services = { ...createFakeServices(), syncStore: createFakeSyncStore(cloud) };
  services.clock.time += clockOffset;
  const writtenVersions: SyncRecord[] = [];
  /** The latest version that this device has pulled or written, by record id. */
  const knownVersions = new Map<string, SyncRecord>();

  function noteVersion(version: SyncRecord) {
    if (version.updatedAt >= (knownVersions.get(version.id)?.updatedAt ?? 0)) {
      knownVersions.set(version.id, version);
    }
  }

  function logWrite(type: RecordType, record: SyncedRecord) {
    const version = encodeRecord(type, record);
    noteVersion(version);
    writtenVersions.push(version);
    log.addVersion(version);
  }

  const { pullRecords } = services.syncStore;
  services.syncStore.pullRecords = async changeToken => {
    const page = await pullRecords(changeToken);
    page.records.forEach(noteVersion);
    return page;
  };

  function createLoggedApp() {
    const app = createDevice(services);
    const { entryCollection, clearCollection } = app.history.getState();
    const collections = [
      ['bookmark', app.bookmarks.getState().collection],
      ['historyEntry', entryCollection],
      ['historyClear', clearCollection],
    ] as const;
    for (const [recordType, collection] of collections) {
      collection.subscribeToLocalChanges(({ type, record }) => {
        // Before the first sync, a clear stands only for the entries that it removes here.
        const isLocalOnly = app.sync.getState().zoneId === null;
        if (type === 'write' && !(isLocalOnly && recordType === 'historyClear')) {
          logWrite(recordType, record);
        } else if (type === 'removal' && isLocalOnly && recordType === 'historyEntry') {
          logWrite(recordType, { id: record.id, updatedAt: record.updatedAt + 1, deleted: true });
        }
      });
    }
    return app;
  }

  const device = {
    services,
    writtenVersions,
    app: createLoggedApp(),
    offlineUntil: 0,

    async loadLists() {
      await device.app.bookmarks.getState().loadBookmarks();
      await device.app.history.getState().loadHistory();
    },

    async relaunch() {
      device.app = createLoggedApp();
      await device.loadLists();
    },

    /** Tabs have no log of local changes, so the caller names the tab that its action changed. */
    logTabWrite(id: string, isTitleOnly = false) {
      const tab = findTab(device.app.tabs.getState(), id);
      const { updatedAt: knownTime = 0, payload } =
        knownVersions.get(createRecordId('tab', id)) ?? {};
      if (
        isTitleOnly &&
        knownTime >= tab.updatedAt &&
        JSON.parse(payload || '{}').url !== tab.url
      ) {
        // A new title does not replace a close or a navigation that the device has pulled.
        return;
      }
      const updatedAt = getNextUpdatedAt(tab?.updatedAt ?? services.clock.time, knownTime);
      logWrite(
        'tab',
        tab ? { ...createTabRecord(tab), updatedAt } : { id, updatedAt, deleted: true },
      );
    },
  };
  return device;
}

export type SimulatedDevice = ReturnType<typeof createSimulatedDevice>;
