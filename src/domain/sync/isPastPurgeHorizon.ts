import { DAY_MS, TOMBSTONE_RETENTION_MS } from 'src/domain/syncedRecord';

const MAX_CLOCK_DIFFERENCE_MS = DAY_MS;

/** True when another device may already have purged a tombstone that was written after `time`. */
export function isPastPurgeHorizon(time: number, currentTime: number): boolean {
  return currentTime - time > TOMBSTONE_RETENTION_MS - MAX_CLOCK_DIFFERENCE_MS;
}
