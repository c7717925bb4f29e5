import { getNextUpdatedAt } from 'src/domain/getNextUpdatedAt';
import {
  isNewerRecord,
  isTombstoneExpired,
  tombstoneSchema,
  type LiveRecord,
  type Tombstone,
} from 'src/domain/syncedRecord';
import { createEmitter } from 'src/services/createEmitter';
import type { StorageArea } from 'src/services/keyValueStorage';
import type { StoreContext } from 'src/store/createStoreContext';
import { forEachInSlices } from 'src/store/forEachInSlices';
import { createSortedList } from 'src/store/persistence/createSortedList';
import { z, type ZodType } from 'zod';

/** A `removal` leaves no tombstone: the record is obsolete, or is an expired tombstone. */
export interface LocalChange<Value> {
  type: 'write' | 'removal';
  record: Value | Tombstone;
}

interface CollectionOptions<Value, Item> {
  area: StorageArea;
  name: string;
  schema: ZodType<Value>;
  /** Adds the derived fields that are kept in memory only. */
  createItem(record: Value): Item;
  getSortTime(item: Item): number;
  /** An obsolete record is dropped on load, and is never accepted from another device. */
  isObsolete?(record: Value): boolean;
  /** True when another device may hold a version of this obsolete record that is not obsolete. */
  needsTombstone?(record: Value): boolean;
  /** Called for each record at once, also during a bulk operation. */
  onItemChange?(previousItem: Item | undefined, item: Item | undefined): void;
  /** Called with the live items, newest first, once per operation that changes them. */
  onItemsChange?(items: Item[]): void;
}

/**
 * Records stored one per key and mirrored in memory. Storage is written first, so a failed write
 * changes nothing. Synchronous methods require a finished load; asynchronous ones wait for it.
 */
export interface SyncedCollection<Value extends LiveRecord, Item> {
  /** Reads storage once, in slices. Later calls return the same promise. */
  loadRecords(): Promise<void>;
  getItems(): Item[];
  getRecord(id: string): Value | Tombstone | undefined;
  getRecords(): Iterable<Value | Tombstone>;
  /** Writes a local version of `record`, with a new `updatedAt`. */
  putRecord(record: Value): boolean;
  updateRecord(id: string, changes: Partial<Value>): boolean;
  /** Replaces a record with a tombstone, and returns the record for an undo. */
  deleteRecord(id: string): Value | undefined;
  /**
   * Adds each defined result of `createRecord` with its own `updatedAt`. Stops at a failed write and
   * resolves to false.
   */
  addRecords<Input>(
    inputs: Iterable<Input>,
    createRecord: (input: Input) => Value | undefined,
  ): Promise<boolean>;
  deleteRecords(ids: Iterable<string>): Promise<boolean>;
  /** Keeps the newer version of each record. Stops at a failed write and resolves to false. */
  applyRemoteRecords(records: Iterable<Value | Tombstone>): Promise<boolean>;
  /** Leaves no tombstone, and skips a record that has changed since it was read. */
  removeRecords(records: (Value | Tombstone)[]): Promise<void>;
  /** Removes obsolete records and expired tombstones. */
  removeObsoleteRecords(): Promise<void>;
  /**
   * `condition` returns true once another device may hold these records. Only `removeRecords` then
   * removes an expired tombstone, because it must reach the cloud first.
   */
  setSharedCondition(condition: () => boolean): void;
  removeQuarantinedRecords(): void;
  /** Records that `applyRemoteRecords` writes are not reported. */
  subscribeToLocalChanges(listener: (change: LocalChange<Value>) => void): () => void;
}

export function createSyncedCollection<Value extends LiveRecord, Item extends Value>(
  { database, services, toasts }: StoreContext,
  options: CollectionOptions<Value, Item>,
): SyncedCollection<Value, Item> {
  type StoredRecord = Value | Tombstone;
  const table = database.openTable<StoredRecord>(
    options.area,
    options.name,
    z.union([options.schema, tombstoneSchema]),
  );
  const recordsById = new Map<string, StoredRecord>();
  const list = createSortedList(options.getSortTime);
  const localChanges = createEmitter<LocalChange<Value>>();
  let loadPromise: Promise<void> | undefined;
  let publishedItems: Item[] | undefined;
  let isShared = () => false;

  function isObsolete(record: StoredRecord): boolean {
    return record.deleted
      ? !isShared() && isTombstoneExpired(record, services.clock.getTime())
      : (options.isObsolete?.(record) ?? false);
  }

  function cacheRecord(id: string, record: StoredRecord | undefined, setItem = list.stageItem) {
    const item = record && !record.deleted ? options.createItem(record) : undefined;
    if (record) {
      recordsById.set(id, record);
    } else {
      recordsById.delete(id);
    }
    options.onItemChange?.(list.getItem(id), item);
    setItem(id, item);
  }

  function removeRecord(record: StoredRecord): void {
    table.remove(record.id);
    cacheRecord(record.id, undefined);
    localChanges.emit({ type: 'removal', record });
  }

  /** A tombstone keeps the record's `updatedAt`, so it replaces only that version and earlier ones. */
  function discardObsoleteRecord(record: StoredRecord): void {
    const tombstone: Tombstone = { id: record.id, updatedAt: record.updatedAt, deleted: true };
    const needsTombstone = !record.deleted && isShared() && options.needsTombstone?.(record);
    if (needsTombstone && table.write(record.id, tombstone)) {
      cacheRecord(record.id, tombstone);
      localChanges.emit({ type: 'write', record: tombstone });
    } else {
      removeRecord(record);
    }
  }

  function writeLocalRecord(draft: StoredRecord, setItem = list.stageItem): boolean {
    const replacedUpdatedAt = recordsById.get(draft.id)?.updatedAt ?? 0;
    const updatedAt = getNextUpdatedAt(services.clock.getTime(), replacedUpdatedAt);
    return writeVersion({ ...draft, updatedAt }, setItem);
  }

  function writeVersion(record: StoredRecord, setItem = list.stageItem): boolean {
    if (!table.write(record.id, record)) {
      return false;
    }
    cacheRecord(record.id, record, setItem);
    localChanges.emit({ type: 'write', record });
    return true;
  }

  function publishItems(): void {
    if (publishedItems !== list.getSnapshot()) {
      publishedItems = list.getSnapshot();
      options.onItemsChange?.(publishedItems);
    }
  }

  function putRecord(draft: StoredRecord): boolean {
    const isWritten = writeLocalRecord(draft, list.setItem);
    if (isWritten) {
      publishItems();
    }
    return isWritten;
  }

  function applyRemoteRecord(record: StoredRecord): boolean {
    const localRecord = recordsById.get(record.id);
    if (localRecord && !isNewerRecord(record, localRecord)) {
      return true;
    }
    if (isObsolete(record)) {
      discardObsoleteRecord(record);
      return true;
    }
    const isWritten = table.write(record.id, record);
    if (isWritten) {
      cacheRecord(record.id, record);
    }
    return isWritten;
  }

  async function publishStagedItems(): Promise<void> {
    await list.flushStagedItems();
    publishItems();
  }

  async function readStoredRecords(): Promise<void> {
    try {
      await forEachInSlices(table.readIds(), id => {
        const record = table.read(id);
        if (record && isObsolete(record)) {
          discardObsoleteRecord(record);
        } else if (record) {
          cacheRecord(record.id, record);
        }
      });
    } catch {
      toasts.getState().showError('Couldn’t read some of your saved data. Reopen Pollex to retry.');
    }
    await publishStagedItems();
  }

  function loadRecords(): Promise<void> {
    loadPromise ??= readStoredRecords();
    return loadPromise;
  }

  async function writeInSlices<Input>(inputs: Iterable<Input>, write: (input: Input) => boolean) {
    await loadRecords();
    let isComplete = true;
    await forEachInSlices(inputs, input => {
      isComplete &&= write(input);
    });
    await publishStagedItems();
    return isComplete;
  }

  async function removeInSlices(
    records: Iterable<StoredRecord>,
    shouldRemove: (record: StoredRecord) => boolean,
    remove: (record: StoredRecord) => void,
  ): Promise<void> {
    await loadRecords();
    await forEachInSlices(records, record => shouldRemove(record) && remove(record));
    await publishStagedItems();
  }

  function createTombstone(id: string): Tombstone {
    return { id, updatedAt: services.clock.getTime(), deleted: true };
  }

  function getLiveRecord(id: string): Value | undefined {
    const record = recordsById.get(id);
    return record && !record.deleted ? record : undefined;
  }

  return {
    loadRecords,
    getItems: list.getSnapshot,
    getRecord: id => recordsById.get(id),
    getRecords: () => recordsById.values(),
    putRecord,
    updateRecord(id, changes) {
      const record = getLiveRecord(id);
      return record !== undefined && putRecord({ ...record, ...changes });
    },
    deleteRecord(id) {
      const record = getLiveRecord(id);
      return record && putRecord(createTombstone(id)) ? record : undefined;
    },
    addRecords: (inputs, createRecord) =>
      writeInSlices(inputs, input => {
        const record = createRecord(input);
        return record === undefined || writeVersion(record);
      }),
    deleteRecords: ids =>
      writeInSlices(ids, id => !getLiveRecord(id) || writeLocalRecord(createTombstone(id))),
    applyRemoteRecords: records => writeInSlices(records, applyRemoteRecord),
    removeRecords: records =>
      removeInSlices(records, record => recordsById.get(record.id) === record, removeRecord),
    removeObsoleteRecords: () =>
      removeInSlices(recordsById.values(), isObsolete, discardObsoleteRecord),
    setSharedCondition(condition) {
      isShared = condition;
    },
    removeQuarantinedRecords: table.removeQuarantinedRecords,
    subscribeToLocalChanges: localChanges.subscribe,
  };
}
