import { createCloudKitAdapter } from 'src/services/ios/cloudKit/createCloudKitAdapter';
import { createFakeCloudKit } from 'test/fakes/createFakeCloudKit';

/** `otherDevice` uses the same server, and its calls are not recorded. */
export function createAdapter() {
  const { server, methods } = createFakeCloudKit();
  const cloudKit = {
    ...methods,
    server,
    methods,
    getAccountStatus: jest.fn(methods.getAccountStatus),
    fetchRecords: jest.fn(methods.fetchRecords),
    modifyRecords: jest.fn(methods.modifyRecords),
    fetchChanges: jest.fn(methods.fetchChanges),
  };
  const otherDevice = createCloudKitAdapter(cloudKit.methods);
  return { cloudKit, otherDevice, store: createCloudKitAdapter(cloudKit) };
}

export function createRecord(
  updatedAt: number,
  id = 'bookmark:1',
  payload = `version ${updatedAt}`,
) {
  return { id, formatVersion: 1, updatedAt, payload };
}

export function createRecords(recordCount: number, payload?: string) {
  return Array.from({ length: recordCount }, (_, index) =>
    createRecord(1, `tab:${index}`, payload),
  );
}

export function getBatchSizes(cloudKit: ReturnType<typeof createAdapter>['cloudKit']) {
  return cloudKit.modifyRecords.mock.calls.map(([saved, deleted]) => saved.length + deleted.length);
}
