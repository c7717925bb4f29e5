import type { PreviewOptions } from 'dev/previewOptions';
import type { SyncStore } from 'src/services/syncStore';
import { createFakeSyncStore } from 'test/fakes/createFakeSyncStore';

export function createPreviewSyncStore({ icloud, offline }: PreviewOptions): SyncStore {
  const syncStore = createFakeSyncStore();
  if (offline) {
    syncStore.condition = 'offline';
  } else if (icloud !== 'available') {
    syncStore.condition = icloud;
  }
  // The cloud is empty after a reload. With an unchanged zone id, its records would count as deleted.
  const launchId = crypto.randomUUID();
  return { ...syncStore, getZoneId: async () => `${await syncStore.getZoneId()}/${launchId}` };
}
