import { isNewerVersion, type SyncRecord } from 'src/domain/sync/syncRecord';
import { SyncError, type ChangePage } from 'src/services/syncStore';

/** One iCloud account's private database. Devices share it through `createFakeSyncStore`. */
export interface FakeCloud {
  readonly accountId: string;
  readonly recordsById: Map<string, SyncRecord>;
  pageSize: number;
  getZoneId(): string;
  createZone(): void;
  /** `zoneDeleted` is a deletion by the user; `zoneNotFound` is a lost zone. */
  removeZone(reason: 'zoneDeleted' | 'zoneNotFound'): void;
  expireChangeTokens(): void;
  saveRecord(record: SyncRecord): void;
  deleteRecord(id: string): void;
  readChanges(changeToken: string | null): ChangePage;
}

export function createFakeCloud(accountId = 'account-1'): FakeCloud {
  const recordsById = new Map<string, SyncRecord>();
  let zoneState: 'present' | 'zoneDeleted' | 'zoneNotFound' = 'zoneNotFound';
  let zoneCount = 0;
  let tokenGeneration = 0;
  /** A change token is an offset into this log, and the log's length at the first page. */
  let changedIds: string[] = [];
  const lastOffsetsById = new Map<string, number>();

  function assertZoneExists(): void {
    if (zoneState !== 'present') {
      throw new SyncError(zoneState, `accountId=${accountId} has no zone`);
    }
  }

  function logChange(id: string): void {
    lastOffsetsById.set(id, changedIds.length);
    changedIds.push(id);
  }

  function parseChangeToken(changeToken: string | null): [start: number, firstDeletion: number] {
    if (changeToken === null) {
      // A pull from the beginning reports no earlier deletion.
      return [0, changedIds.length];
    }
    const [tokenAccountId, generation, start, firstDeletion] = changeToken.split('/');
    if (tokenAccountId !== accountId || Number(generation) !== tokenGeneration) {
      throw new SyncError('changeTokenExpired', `changeToken=${changeToken}`);
    }
    return [Number(start), Number(firstDeletion)];
  }

  const cloud: FakeCloud = {
    accountId,
    recordsById,
    pageSize: 200,
    getZoneId() {
      assertZoneExists();
      return `${accountId}/zone-${zoneCount}`;
    },
    createZone() {
      if (zoneState !== 'present') {
        zoneState = 'present';
        zoneCount += 1;
      }
    },
    removeZone(reason) {
      zoneState = reason;
      recordsById.clear();
      cloud.expireChangeTokens();
    },
    expireChangeTokens() {
      tokenGeneration += 1;
      changedIds = [];
      lastOffsetsById.clear();
      recordsById.forEach(record => logChange(record.id));
    },
    saveRecord(record) {
      assertZoneExists();
      const storedRecord = recordsById.get(record.id);
      if (!storedRecord || isNewerVersion(record, storedRecord)) {
        recordsById.set(record.id, record);
        logChange(record.id);
      }
    },
    deleteRecord(id) {
      assertZoneExists();
      if (recordsById.delete(id)) {
        logChange(id);
      }
    },
    readChanges(changeToken) {
      assertZoneExists();
      const [startOffset, firstDeletionOffset] = parseChangeToken(changeToken);
      const endOffset = Math.min(startOffset + cloud.pageSize, changedIds.length);
      const ids = changedIds
        .slice(startOffset, endOffset)
        .filter((id, index) => lastOffsetsById.get(id) === startOffset + index);
      return {
        records: ids.flatMap(id => recordsById.get(id) ?? []),
        deletedIds: ids.filter(
          id => !recordsById.has(id) && (lastOffsetsById.get(id) ?? 0) >= firstDeletionOffset,
        ),
        changeToken: `${accountId}/${tokenGeneration}/${endOffset}/${firstDeletionOffset}`,
        hasMore: endOffset < changedIds.length,
      };
    },
  };
  return cloud;
}
