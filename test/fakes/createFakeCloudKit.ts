import type {
  CloudKitError,
  CloudKitRecord,
  Spec,
} from 'modules/pollex-native/specs/NativePollexCloudKit';
import { CK_ERROR } from 'src/services/ios/cloudKit/cloudKitErrors';

export function createError(code: number, fields: Partial<CloudKitError> = {}): CloudKitError {
  return { code, message: 'test error', ...fields };
}

interface FakeCloudKit {
  server: { hasZone: boolean; maxItemCount: number; recordsByName: Map<string, CloudKitRecord> };
  methods: Spec;
}

/** The native module as Apple documents CloudKit. `systemFields` holds the change tag. */
export function createFakeCloudKit(): FakeCloudKit {
  const recordsByName = new Map<string, CloudKitRecord>();
  const server = { hasZone: true, changeCount: 0, maxItemCount: 400, recordsByName };

  function saveRecord(record: CloudKitRecord): CloudKitError[] {
    const changeTag = recordsByName.get(record.recordName)?.systemFields ?? '';
    if (changeTag !== record.systemFields) {
      return [createError(changeTag === '' ? CK_ERROR.unknownItem : CK_ERROR.serverRecordChanged)];
    }
    server.changeCount += 1;
    recordsByName.set(record.recordName, { ...record, systemFields: `tag-${server.changeCount}` });
    return [];
  }

  function findRequestErrors(itemCount: number): CloudKitError[] | null {
    if (!server.hasZone) {
      return [createError(CK_ERROR.zoneNotFound)];
    }
    return itemCount > server.maxItemCount ? [createError(CK_ERROR.limitExceeded)] : null;
  }

  const methods: Spec = {
    getAccountStatus: async () => ({ errors: [], status: 1 }),
    fetchUserRecordName: async () => ({ errors: [], recordName: '_user' }),
    async saveZone() {
      server.hasZone = true;
      return { errors: [] };
    },
    async deleteZone() {
      server.hasZone = false;
      recordsByName.clear();
      return { errors: [] };
    },
    fetchRecords: async names => ({
      errors:
        findRequestErrors(names.length) ??
        names.filter(name => !recordsByName.has(name)).map(() => createError(CK_ERROR.unknownItem)),
      records: names.flatMap(name => recordsByName.get(name) ?? []),
    }),
    modifyRecords: async (records, deletedNames) => ({
      errors: findRequestErrors(records.length + deletedNames.length) ?? [
        ...records.flatMap(saveRecord),
        ...deletedNames.flatMap(name =>
          recordsByName.delete(name) ? [] : createError(CK_ERROR.unknownItem),
        ),
      ],
    }),
    async fetchChanges(changeToken, resultsLimit) {
      const endIndex = Number(changeToken) + resultsLimit;
      return {
        errors: findRequestErrors(0) ?? [],
        records: [...recordsByName.values()].slice(Number(changeToken), endIndex),
        deletedRecordNames: [],
        changeToken: String(endIndex),
        hasMore: endIndex < recordsByName.size,
      };
    },
  };

  return { server, methods };
}
