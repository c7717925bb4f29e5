import type { SyncedRecord } from 'src/domain/syncedRecord';
import { forEachInSlices } from 'src/store/forEachInSlices';
import type { Database } from 'src/store/persistence/createDatabase';
import { z } from 'zod';

const zoneIndexEntrySchema = z.union([
  /** The zone holds this version. */
  z.object({ updatedAt: z.number(), deleted: z.boolean() }),
  /** The zone holds an older version than this device. */
  z.literal('outdated'),
  /** The zone holds a record that this device has cleared, expired or purged. */
  z.literal('obsolete'),
]);

type ZoneIndexEntry = z.infer<typeof zoneIndexEntrySchema>;

/**
 * What the current zone is known to hold, by record id. It stores no URL or title. The pending
 * queue is its difference from the local records, so no change can miss the queue.
 */
export interface ZoneIndex {
  readIds(): string[];
  read(recordId: string): ZoneIndexEntry | undefined;
  write(recordId: string, entry: ZoneIndexEntry): boolean;
  remove(recordId: string): void;
  isAcknowledged(recordId: string, record: SyncedRecord): boolean;
  removeAll(): Promise<void>;
}

export function createZoneIndex(database: Database): ZoneIndex {
  const table = database.openTable('sync', 'zoneIndex', zoneIndexEntrySchema);
  return {
    ...table,
    isAcknowledged(recordId, { updatedAt, deleted }) {
      const entry = table.read(recordId);
      return (
        typeof entry === 'object' && entry.updatedAt === updatedAt && entry.deleted === deleted
      );
    },
    removeAll: () => forEachInSlices(table.readIds(), table.remove),
  };
}
