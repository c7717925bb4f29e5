import type { SyncRecord } from 'src/domain/sync/syncRecord';

export type SyncErrorCode =
  /** The user is not signed in to iCloud, or iCloud is restricted. */
  | 'unavailable'
  | 'offline'
  | 'quotaExceeded'
  | 'changeTokenExpired'
  /** The zone was never created, or was lost. */
  | 'zoneNotFound'
  /** The user deleted the zone, in iOS Settings or with `deleteZone` on any device. */
  | 'zoneDeleted'
  | 'other';

export class SyncError extends Error {
  readonly code: SyncErrorCode;

  constructor(code: SyncErrorCode, detail: string) {
    super(`code=${code}: ${detail}`);
    this.name = 'SyncError';
    this.code = code;
  }
}

export function hasSyncErrorCode(error: unknown, code: SyncErrorCode): boolean {
  return error instanceof SyncError && error.code === code;
}

type AccountStatus = { isAvailable: true; accountId: string } | { isAvailable: false };

export interface ChangePage {
  records: SyncRecord[];
  /** Records removed by `deleteRecords`. A tombstone is in `records`. */
  deletedIds: string[];
  changeToken: string;
  hasMore: boolean;
}

/** The app's one zone in the user's iCloud. Every operation rejects with a SyncError. */
export interface SyncStore {
  getStatus(): Promise<AccountStatus>;
  /**
   * Stores each record unless the cloud's version is newer by `isNewerVersion`. After a rejection
   * some records may be stored; repeating the call is safe.
   */
  pushRecords(records: SyncRecord[]): Promise<void>;
  /** Returns one page of the changes after `changeToken`, or of all records when it is null. */
  pullRecords(changeToken: string | null): Promise<ChangePage>;
  /** Removes records without leaving a tombstone. Unknown ids are ignored. */
  deleteRecords(ids: string[]): Promise<void>;
  /** A recreated zone has a different id. */
  getZoneId(): Promise<string>;
  createZone(): Promise<void>;
  deleteZone(): Promise<void>;
}
