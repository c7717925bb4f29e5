import type { CloudKitError, Spec } from 'modules/pollex-native/specs/NativePollexCloudKit';
import { isNewerVersion, type SyncRecord } from 'src/domain/sync/syncRecord';
import { CK_ERROR } from 'src/services/ios/cloudKit/cloudKitErrors';
import { decodeRecord, encodeContents } from 'src/services/ios/cloudKit/recordContents';
import { sendRequest } from 'src/services/ios/cloudKit/sendRequest';

const MAX_ATTEMPT_COUNT = 4;

/** Another device changed or deleted a record between the fetch and the save. */
const CONFLICT_CODES = [
  CK_ERROR.serverRecordChanged,
  CK_ERROR.unknownItem,
  CK_ERROR.batchRequestFailed,
];

async function fetchAndSave(cloudKit: Spec, records: SyncRecord[]): Promise<CloudKitError[]> {
  const fetched = await sendRequest(() => cloudKit.fetchRecords(records.map(({ id }) => id)));
  const fetchErrors = fetched.errors.filter(({ code }) => code !== CK_ERROR.unknownItem);
  if (fetchErrors.length > 0) {
    return fetchErrors;
  }
  const serverRecords = new Map(fetched.records.map(record => [record.recordName, record]));
  const recordsToSave = records.flatMap(record => {
    const serverRecord = serverRecords.get(record.id);
    if (serverRecord && !isNewerVersion(record, decodeRecord(serverRecord))) {
      return [];
    }
    const systemFields = serverRecord?.systemFields ?? '';
    return { recordName: record.id, contents: encodeContents(record), systemFields };
  });
  if (recordsToSave.length === 0) {
    return [];
  }
  return (await sendRequest(() => cloudKit.modifyRecords(recordsToSave, []))).errors;
}

/**
 * Compare-and-set for one batch: fetches the server's versions, saves the records that are newer
 * on condition that those versions are unchanged, and starts again after a conflict.
 * Returns the errors that remain.
 */
export async function saveNewerRecords(
  cloudKit: Spec,
  records: SyncRecord[],
): Promise<CloudKitError[]> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    const errors = await fetchAndSave(cloudKit, records);
    const isConflict = errors.length > 0 && errors.every(({ code }) => CONFLICT_CODES.includes(code));
    if (!isConflict || attemptCount === MAX_ATTEMPT_COUNT) {
      return errors;
    }
  }
}
