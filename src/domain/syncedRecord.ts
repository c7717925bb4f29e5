import {
  isNewerVersion,
  SYNC_FORMAT_VERSION,
  TOMBSTONE_PAYLOAD,
  type Version,
} from 'src/domain/sync/syncRecord';
import { z } from 'zod';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const TOMBSTONE_RETENTION_MS = 30 * DAY_MS;

export const liveRecordSchema = z.object({
  id: z.string(),
  updatedAt: z.number(),
  deleted: z.literal(false),
});

/** What remains of a deleted record. It holds no URL or title. */
export const tombstoneSchema = liveRecordSchema.extend({ deleted: z.literal(true) });

export type LiveRecord = z.infer<typeof liveRecordSchema>;
export type Tombstone = z.infer<typeof tombstoneSchema>;
export type SyncedRecord = LiveRecord | Tombstone;

export function isTombstoneExpired(tombstone: Tombstone, currentTime: number): boolean {
  return currentTime - tombstone.updatedAt > TOMBSTONE_RETENTION_MS;
}

export function createVersion(record: SyncedRecord): Version {
  const payload = record.deleted
    ? TOMBSTONE_PAYLOAD
    : JSON.stringify(record, Object.keys(record).sort());
  return { formatVersion: SYNC_FORMAT_VERSION, updatedAt: record.updatedAt, payload };
}

/** Orders local records as the cloud orders their versions. */
export function isNewerRecord(record: SyncedRecord, other: SyncedRecord): boolean {
  return isNewerVersion(createVersion(record), createVersion(other));
}
