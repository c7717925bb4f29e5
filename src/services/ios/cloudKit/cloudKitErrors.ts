import type { CloudKitError } from 'modules/pollex-native/specs/NativePollexCloudKit';
import { SyncError, type SyncErrorCode } from 'src/services/syncStore';

/** The raw values of CKErrorCode that the adapter distinguishes. */
export const CK_ERROR = {
  networkUnavailable: 3,
  networkFailure: 4,
  serviceUnavailable: 6,
  requestRateLimited: 7,
  notAuthenticated: 9,
  unknownItem: 11,
  serverRecordChanged: 14,
  changeTokenExpired: 21,
  batchRequestFailed: 22,
  zoneBusy: 23,
  quotaExceeded: 25,
  zoneNotFound: 26,
  limitExceeded: 27,
  userDeletedZone: 28,
  managedAccountRestricted: 32,
  serverResponseLost: 34,
  accountTemporarilyUnavailable: 36,
};

const SYNC_ERROR_CODES = new Map<number, SyncErrorCode>([
  [CK_ERROR.networkUnavailable, 'offline'],
  [CK_ERROR.networkFailure, 'offline'],
  [CK_ERROR.notAuthenticated, 'unavailable'],
  [CK_ERROR.managedAccountRestricted, 'unavailable'],
  [CK_ERROR.accountTemporarilyUnavailable, 'unavailable'],
  [CK_ERROR.changeTokenExpired, 'changeTokenExpired'],
  [CK_ERROR.quotaExceeded, 'quotaExceeded'],
  [CK_ERROR.zoneNotFound, 'zoneNotFound'],
  [CK_ERROR.userDeletedZone, 'zoneDeleted'],
]);

/** Throws a SyncError for the most specific of `errors` whose code is not in `expectedCodes`. */
export function assertNoErrors(errors: CloudKitError[], expectedCodes: number[] = []): void {
  const unexpectedErrors = errors.filter(({ code }) => !expectedCodes.includes(code));
  const error =
    unexpectedErrors.find(({ code }) => SYNC_ERROR_CODES.has(code)) ?? unexpectedErrors[0];
  if (error) {
    const code = SYNC_ERROR_CODES.get(error.code) ?? 'other';
    throw new SyncError(code, `CKErrorCode=${error.code} ${error.message}`);
  }
}
