import type { RecordType } from 'src/domain/sync/recordCodec';
import type { LiveRecord, Tombstone } from 'src/domain/syncedRecord';
import type { LocalChange } from 'src/store/persistence/createSyncedCollection';
import type { ZodType } from 'zod';

/** One type of record on this device, as sync sees it. */
export interface RecordSource<Value extends LiveRecord = LiveRecord> {
  type: RecordType;
  /** Validates pulled records. */
  schema: ZodType<Value>;
  /** Must finish before any other method but `subscribeToLocalChanges` is called. */
  loadRecords(): Promise<void>;
  getRecord(id: string): Value | Tombstone | undefined;
  getRecords(): Iterable<Value | Tombstone>;
  /** Keeps the newer version of each record. Resolves to false after a failed write. */
  applyRemoteRecords(records: (Value | Tombstone)[]): Promise<boolean>;
  /** Leaves no tombstone, and skips a record that has changed since it was read. */
  removeRecords(records: (Value | Tombstone)[]): Promise<void>;
  removeObsoleteRecords?(): Promise<void>;
  subscribeToLocalChanges(listener: (change: LocalChange<Value>) => void): void;
}
