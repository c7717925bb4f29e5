/** Increment when an older app could misread a payload or drop one of its fields. */
export const SYNC_FORMAT_VERSION = 1;

export const TOMBSTONE_PAYLOAD = '';

/** One version of a synced item, in the form that the cloud stores. */
export interface SyncRecord {
  /** `<type>:<item id>`. */
  id: string;
  formatVersion: number;
  updatedAt: number;
  /** The item as JSON with sorted keys, or TOMBSTONE_PAYLOAD. */
  payload: string;
}

export type Version = Omit<SyncRecord, 'id'>;

/**
 * The last-writer-wins order, which is the same on every device. A tie on `updatedAt` goes to the
 * tombstone, and then to the greater payload.
 */
export function isNewerVersion(version: Version, other: Version): boolean {
  if (version.formatVersion !== other.formatVersion) {
    return version.formatVersion > other.formatVersion;
  }
  if (version.updatedAt !== other.updatedAt) {
    return version.updatedAt > other.updatedAt;
  }
  if (other.payload === TOMBSTONE_PAYLOAD) {
    return false;
  }
  return version.payload === TOMBSTONE_PAYLOAD || version.payload > other.payload;
}
