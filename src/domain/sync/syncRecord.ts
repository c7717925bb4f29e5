/** Increment when an older app could misread a payload or drop one of its fields. */
export const SYNC_FORMAT_VERSION = 1;

/** One version of a synced item, in the form that the cloud stores. */
export interface SyncRecord {
  /** `<type>:<item id>`. */
  id: string;
  formatVersion: number;
  updatedAt: number;
  /** The item's fields as JSON, or an empty string for a tombstone. */
  payload: string;
}

/**
 * The last-writer-wins order, which is the same on every device. Payloads break a tie on
 * `updatedAt`, so an edit supersedes a tombstone of the same time.
 */
export function isNewerRecord(record: SyncRecord, other: SyncRecord): boolean {
  if (record.formatVersion !== other.formatVersion) {
    return record.formatVersion > other.formatVersion;
  }
  if (record.updatedAt !== other.updatedAt) {
    return record.updatedAt > other.updatedAt;
  }
  return record.payload > other.payload;
}
