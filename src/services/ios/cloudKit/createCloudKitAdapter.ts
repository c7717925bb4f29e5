import type { Spec } from 'modules/pollex-native/specs/NativePollexCloudKit';
import { SYNC_FORMAT_VERSION } from 'src/domain/sync/syncRecord';
import { assertNoErrors, CK_ERROR } from 'src/services/ios/cloudKit/cloudKitErrors';
import { decodeRecord } from 'src/services/ios/cloudKit/recordContents';
import { saveNewerRecords } from 'src/services/ios/cloudKit/saveNewerRecords';
import { sendInBatches } from 'src/services/ios/cloudKit/sendInBatches';
import { sendRequest } from 'src/services/ios/cloudKit/sendRequest';
import { SyncError, type SyncStore } from 'src/services/syncStore';
import { v4 as createUuid } from 'uuid';

const CK_ACCOUNT_STATUS_AVAILABLE = 1;
const PAGE_SIZE = 200;

/**
 * CloudKit gives a recreated zone the same identity as the original. This record's payload is a
 * random id that tells them apart, or DELETED_ZONE_ID after the user deleted the app's data.
 */
const MARKER_RECORD_NAME = 'zone';
const DELETED_ZONE_ID = '';

export function createCloudKitAdapter(cloudKit: Spec): SyncStore {
  async function removeZone(): Promise<void> {
    const { errors } = await sendRequest(() => cloudKit.deleteZone());
    assertNoErrors(errors, [CK_ERROR.zoneNotFound, CK_ERROR.userDeletedZone]);
  }

  async function saveZoneWithMarker(zoneId: string, expectedCodes: number[] = []): Promise<void> {
    assertNoErrors((await sendRequest(() => cloudKit.saveZone())).errors, expectedCodes);
    const marker = {
      id: MARKER_RECORD_NAME,
      formatVersion: SYNC_FORMAT_VERSION,
      // A new zone id replaces the mark of a deletion.
      updatedAt: zoneId === DELETED_ZONE_ID ? 0 : 1,
      payload: zoneId,
    };
    assertNoErrors(await saveNewerRecords(cloudKit, [marker]), expectedCodes);
  }

  return {
    async getStatus() {
      const account = await sendRequest(() => cloudKit.getAccountStatus());
      assertNoErrors(account.errors);
      if (account.status !== CK_ACCOUNT_STATUS_AVAILABLE) {
        return { isAvailable: false };
      }
      const user = await sendRequest(() => cloudKit.fetchUserRecordName());
      assertNoErrors(user.errors);
      return { isAvailable: true, accountId: user.recordName };
    },

    pushRecords: records =>
      sendInBatches(
        records,
        record => record.payload.length,
        batch => saveNewerRecords(cloudKit, batch),
      ),

    async pullRecords(changeToken) {
      const page = await sendRequest(() => cloudKit.fetchChanges(changeToken ?? '', PAGE_SIZE));
      assertNoErrors(page.errors);
      return {
        records: page.records
          .filter(({ recordName }) => recordName !== MARKER_RECORD_NAME)
          .map(decodeRecord),
        deletedIds: page.deletedRecordNames,
        changeToken: page.changeToken,
        hasMore: page.hasMore,
      };
    },

    deleteRecords: ids =>
      sendInBatches(
        ids,
        id => id.length,
        async batch => {
          const { errors } = await sendRequest(() => cloudKit.modifyRecords([], batch));
          return errors.filter(({ code }) => code !== CK_ERROR.unknownItem);
        },
      ),

    async getZoneId() {
      const { errors, records } = await sendRequest(() =>
        cloudKit.fetchRecords([MARKER_RECORD_NAME]),
      );
      if (errors.some(error => error.isEncryptedDataReset)) {
        // The zone's encryption keys are gone, so it cannot be used again.
        await removeZone();
      }
      assertNoErrors(errors, [CK_ERROR.unknownItem]);
      const [marker] = records.map(decodeRecord);
      if (!marker || marker.formatVersion === 0) {
        throw new SyncError('zoneNotFound', `recordName=${MARKER_RECORD_NAME} is not readable`);
      }
      if (marker.payload === DELETED_ZONE_ID) {
        throw new SyncError('zoneDeleted', `recordName=${MARKER_RECORD_NAME} has no zone id`);
      }
      return marker.payload;
    },

    createZone: () => saveZoneWithMarker(createUuid()),

    async deleteZone() {
      await removeZone();
      // Without the marker, the user's other devices would see a lost zone and upload everything.
      await saveZoneWithMarker(DELETED_ZONE_ID, [CK_ERROR.quotaExceeded]);
    },
  };
}
