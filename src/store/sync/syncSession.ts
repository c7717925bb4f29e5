import type { SyncState } from 'src/domain/sync/syncState';
import type { SyncStore } from 'src/services/syncStore';
import type { Clock } from 'src/services/system';
import type { Replica } from 'src/store/sync/createReplica';
import type { ZoneIndex } from 'src/store/sync/createZoneIndex';

/** What the steps of one sync share. */
export interface SyncSession {
  /** Throws a SyncInterruption once sync is off, so that no further request starts. */
  getCloud(): SyncStore;
  clock: Clock;
  zoneIndex: ZoneIndex;
  replica: Replica;
  /** Drops the history clears, once they have been applied to this device's entries. */
  discardClears(): Promise<void>;
  getState(): SyncState;
  /** Returns false after a failed write. */
  saveState(changes: Partial<SyncState>): boolean;
}

/** A reason to stop that the engine finds itself, unlike a SyncError from the cloud. */
export class SyncInterruption extends Error {
  readonly reason: 'turnedOff' | 'accountChanged' | 'newerFormat';

  constructor(reason: SyncInterruption['reason']) {
    super(`reason=${reason}: sync was interrupted`);
    this.name = 'SyncInterruption';
    this.reason = reason;
  }
}
