import { z } from 'zod';

export const DAY_MS = 24 * 60 * 60 * 1000;
const TOMBSTONE_RETENTION_MS = 30 * DAY_MS;

export const liveRecordSchema = z.object({
  id: z.string(),
  updatedAt: z.number(),
  deleted: z.literal(false),
});

/** What remains of a deleted record. It holds no URL or title. */
export const tombstoneSchema = liveRecordSchema.extend({ deleted: z.literal(true) });

export type LiveRecord = z.infer<typeof liveRecordSchema>;
export type Tombstone = z.infer<typeof tombstoneSchema>;
type SyncedRecord = LiveRecord | Tombstone;

export function isTombstoneExpired(tombstone: Tombstone, currentTime: number): boolean {
  return currentTime - tombstone.updatedAt > TOMBSTONE_RETENTION_MS;
}

function serializeCanonically(record: SyncedRecord): string {
  return JSON.stringify(record, Object.keys(record).sort());
}

/** Last writer wins. A tie goes to the tombstone, then by content, so that all devices agree. */
export function isNewerRecord(record: SyncedRecord, other: SyncedRecord): boolean {
  if (record.updatedAt !== other.updatedAt) {
    return record.updatedAt > other.updatedAt;
  }
  if (record.deleted !== other.deleted) {
    return record.deleted;
  }
  return serializeCanonically(record) > serializeCanonically(other);
}
