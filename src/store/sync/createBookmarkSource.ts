import { bookmarkRecordSchema, type BookmarkRecord } from 'src/domain/bookmarks/bookmark';
import { isValidRemotePage } from 'src/domain/sync/recordCodec';
import { isNewerRecord, type Tombstone } from 'src/domain/syncedRecord';
import { createEmitter } from 'src/services/createEmitter';
import type { BookmarkStore } from 'src/store/bookmarks/createBookmarkStore';
import { forEachInSlices } from 'src/store/forEachInSlices';
import type { LocalChange } from 'src/store/persistence/createSyncedCollection';
import type { RecordSource } from 'src/store/sync/recordSource';

export function createBookmarkSource(bookmarks: BookmarkStore): RecordSource<BookmarkRecord> {
  const { collection, findDuplicates } = bookmarks.getState();
  const localChanges = createEmitter<LocalChange<BookmarkRecord>>();
  collection.subscribeToLocalChanges(localChanges.emit);

  /**
   * Of the bookmarks with one address, the newest stays. Each tombstone keeps the `updatedAt` of
   * the version that it replaces, so an edit that this device has not seen still wins, and two
   * devices cannot delete each other's survivor.
   */
  function createDuplicateTombstones({ kind, url }: BookmarkRecord): Tombstone[] {
    const duplicates = findDuplicates(kind, url);
    return duplicates
      .filter(bookmark =>
        duplicates.some(other => other !== bookmark && isNewerRecord(other, bookmark)),
      )
      .map(({ id, updatedAt }) => ({ id, updatedAt, deleted: true }));
  }

  async function mergeDuplicates(records: (BookmarkRecord | Tombstone)[]): Promise<boolean> {
    const tombstones: Tombstone[] = [];
    await forEachInSlices(records, record => {
      if (!record.deleted) {
        tombstones.push(...createDuplicateTombstones(record));
      }
    });
    const isComplete = await collection.applyRemoteRecords(tombstones);
    tombstones.forEach(record => localChanges.emit({ type: 'write', record }));
    return isComplete;
  }

  return {
    ...collection,
    type: 'bookmark',
    schema: bookmarkRecordSchema.refine(isValidRemotePage),
    applyRemoteRecords: async records =>
      (await collection.applyRemoteRecords(records)) && mergeDuplicates(records),
    subscribeToLocalChanges: localChanges.subscribe,
  };
}
