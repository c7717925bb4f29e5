import NativePollexCloudKit from 'modules/pollex-native/specs/NativePollexCloudKit';
import { createCloudKitAdapter } from 'src/services/ios/cloudKit/createCloudKitAdapter';
import type { SyncStore } from 'src/services/syncStore';

export function createCloudKitSyncStore(): SyncStore {
  return createCloudKitAdapter(NativePollexCloudKit);
}
