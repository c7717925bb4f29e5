import type { SyncState } from 'src/domain/sync/syncState';
import { SyncError } from 'src/services/syncStore';
import { SyncInterruption } from 'src/store/sync/syncSession';

type FailureState = Pick<SyncState, 'status' | 'errorReason' | 'offReason'>;

function getCause(error: unknown) {
  if (error instanceof SyncInterruption) {
    return error.reason;
  }
  return error instanceof SyncError ? error.code : 'other';
}

/** The status that a failed sync leaves. The status `off` means that sync must turn itself off. */
export function getFailureState(error: unknown): FailureState {
  const cause = getCause(error);
  switch (cause) {
    case 'accountChanged':
      return { status: 'off', errorReason: null, offReason: 'accountChanged' };
    case 'zoneDeleted':
      return { status: 'off', errorReason: null, offReason: 'cloudDataDeleted' };
    case 'unavailable':
      return { status: 'unavailable', errorReason: null, offReason: null };
    case 'newerFormat':
    case 'offline':
    case 'quotaExceeded':
      return { status: 'error', errorReason: cause, offReason: null };
    default:
      return { status: 'error', errorReason: 'other', offReason: null };
  }
}
