import { isPastPurgeHorizon } from 'src/domain/sync/isPastPurgeHorizon';
import {
  createRecordId,
  decodeRecord,
  encodeRecord,
  parseRecordId,
} from 'src/domain/sync/recordCodec';
import { isNewerVersion, type SyncRecord } from 'src/domain/sync/syncRecord';
import { createVersion, isTombstoneExpired, type SyncedRecord } from 'src/domain/syncedRecord';
import type { Clock } from 'src/services/system';
import { forEachInSlices } from 'src/store/forEachInSlices';
import type { ZoneIndex } from 'src/store/sync/createZoneIndex';
import type { RecordSource } from 'src/store/sync/recordSource';

/** This device's records and the rules that merge the cloud's into them. It makes no request. */
export interface Replica {
  /** The ids of records that may need a push or a deletion. The two scans rebuild it. */
  readonly queuedIds: ReadonlySet<string>;
  loadRecords(): Promise<void>;
  /** Queues pending deletions. Returns true when an acknowledged record is lost locally. */
  scanZoneIndex(): Promise<boolean>;
  /** Queues unacknowledged versions, and purges expired history and acknowledged tombstones. */
  scanRecords(): Promise<void>;
  applyRemoteRecords(records: SyncRecord[]): Promise<void>;
  /** Handles records that the zone held and holds no longer. */
  applyRemoteDeletions(recordIds: string[]): Promise<void>;
  /** Returns the ids to push and the ids to delete, and dequeues the rest. */
  findPendingChanges(): Promise<{ pendingIds: string[]; obsoleteIds: string[] }>;
  encodeLocalRecord(recordId: string): SyncRecord | undefined;
  /** Notes that the zone holds `record`. */
  acknowledgeRecord(record: SyncRecord): void;
  acknowledgeDeletion(recordId: string): void;
}

interface ReplicaOptions {
  sources: RecordSource[];
  zoneIndex: ZoneIndex;
  clock: Clock;
  onLocalChange(): void;
}

export function createReplica({
  sources,
  zoneIndex,
  clock,
  onLocalChange,
}: ReplicaOptions): Replica {
  const queuedIds = new Set<string>();

  for (const source of sources) {
    source.subscribeToLocalChanges(({ type, record }) => {
      const recordId = createRecordId(source.type, record.id);
      if (type === 'removal' && zoneIndex.read(recordId) !== undefined) {
        zoneIndex.write(recordId, 'obsolete');
      }
      queuedIds.add(recordId);
      onLocalChange();
    });
  }

  function findLocalRecord(recordId: string) {
    const { type, itemId } = parseRecordId(recordId);
    const source = sources.find(candidate => candidate.type === type);
    const record = source?.getRecord(itemId);
    return source && record && { source, record };
  }

  function acknowledgeRecord(cloudRecord: SyncRecord): void {
    const record = findLocalRecord(cloudRecord.id)?.record;
    const isCurrent = record && !isNewerVersion(createVersion(record), cloudRecord);
    const entry = isCurrent && { updatedAt: record.updatedAt, deleted: record.deleted };
    if (!zoneIndex.write(cloudRecord.id, entry || (record ? 'outdated' : 'obsolete'))) {
      throw new Error(`recordId=${cloudRecord.id}: the zone index write failed`);
    }
    if (isCurrent) {
      queuedIds.delete(cloudRecord.id);
    } else {
      queuedIds.add(cloudRecord.id);
    }
  }

  function forgetRecord(recordId: string): void {
    zoneIndex.remove(recordId);
    queuedIds.add(recordId);
  }

  async function applyToSource(source: RecordSource, cloudRecords: SyncRecord[]): Promise<void> {
    const validCloudRecords: SyncRecord[] = [];
    const records: SyncedRecord[] = [];
    await forEachInSlices(cloudRecords, cloudRecord => {
      const record = decodeRecord(cloudRecord, source.schema);
      if (record) {
        validCloudRecords.push(cloudRecord);
        records.push(record);
      } else {
        forgetRecord(cloudRecord.id);
      }
    });
    if (!(await source.applyRemoteRecords(records))) {
      throw new Error(`type=${source.type}: a record write failed`);
    }
    await forEachInSlices(validCloudRecords, acknowledgeRecord);
  }

  async function scanSource(source: RecordSource): Promise<void> {
    await source.removeObsoleteRecords?.();
    const expiredTombstones: SyncedRecord[] = [];
    await forEachInSlices(source.getRecords(), record => {
      const recordId = createRecordId(source.type, record.id);
      if (!zoneIndex.isAcknowledged(recordId, record)) {
        queuedIds.add(recordId);
      } else if (record.deleted && isTombstoneExpired(record, clock.getTime())) {
        expiredTombstones.push(record);
      }
    });
    await source.removeRecords(expiredTombstones);
  }

  return {
    queuedIds,
    acknowledgeRecord,

    async loadRecords() {
      for (const source of sources) {
        await source.loadRecords();
      }
    },

    async scanZoneIndex() {
      let hasLostRecords = false;
      await forEachInSlices(zoneIndex.readIds(), recordId => {
        if (findLocalRecord(recordId)) {
          return;
        }
        queuedIds.add(recordId);
        hasLostRecords ||= zoneIndex.read(recordId) !== 'obsolete';
      });
      return hasLostRecords;
    },

    async scanRecords() {
      for (const source of sources) {
        await scanSource(source);
      }
    },

    async applyRemoteRecords(cloudRecords) {
      for (const source of sources) {
        const matches = cloudRecords.filter(({ id }) => parseRecordId(id).type === source.type);
        if (matches.length > 0) {
          await applyToSource(source, matches);
        }
      }
    },

    async applyRemoteDeletions(recordIds) {
      for (const source of sources) {
        const supersededRecords: SyncedRecord[] = [];
        await forEachInSlices(recordIds, recordId => {
          const local = findLocalRecord(recordId);
          // A more recent version is later than any purged tombstone, and is uploaded again.
          if (
            local?.source === source &&
            isPastPurgeHorizon(local.record.updatedAt, clock.getTime())
          ) {
            supersededRecords.push(local.record);
          }
        });
        await source.removeRecords(supersededRecords);
      }
      await forEachInSlices(recordIds, forgetRecord);
    },

    async findPendingChanges() {
      const pendingIds: string[] = [];
      const obsoleteIds: string[] = [];
      await forEachInSlices(queuedIds, recordId => {
        const local = findLocalRecord(recordId);
        if (local && !zoneIndex.isAcknowledged(recordId, local.record)) {
          pendingIds.push(recordId);
        } else if (!local && zoneIndex.read(recordId) === 'obsolete') {
          obsoleteIds.push(recordId);
        } else {
          queuedIds.delete(recordId);
        }
      });
      return { pendingIds, obsoleteIds };
    },

    encodeLocalRecord(recordId) {
      const local = findLocalRecord(recordId);
      return local && encodeRecord(local.source.type, local.record);
    },

    acknowledgeDeletion(recordId) {
      zoneIndex.remove(recordId);
      if (!findLocalRecord(recordId)) {
        queuedIds.delete(recordId);
      }
    },
  };
}
