import { formatDateTime } from 'src/domain/formatDate';
import type { SyncStatusStore } from 'src/store/sync/createSyncStatusStore';
import type { ColorName } from 'src/theme/themes';

type SyncStatus = ReturnType<SyncStatusStore['getState']>;

const OFF_MESSAGES = {
  accountChanged: 'Off because your iCloud account changed. Turn on to sync with this account.',
  cloudDataDeleted: 'Off because the iCloud data was deleted. Turn on to upload it again.',
  default: 'Off. Turn on to share saved lists, history and tabs with your other devices.',
};

const ERROR_MESSAGES = {
  quotaExceeded: 'iCloud is full. Free up iCloud storage; your changes wait on this iPhone.',
  offline: 'Can’t reach iCloud. Check your connection; your changes wait on this iPhone.',
  newerFormat: 'iCloud has data from a newer version. Update Pollex to keep syncing.',
  other: 'Couldn’t sync. Pollex tries again the next time you open it.',
};

export function describeSyncStatus(
  sync: SyncStatus,
  currentTime: number,
): { message: string; color: ColorName } {
  if (sync.isSyncing) {
    return { message: 'Syncing…', color: 'captionText' };
  }
  switch (sync.status) {
    case 'off':
      return { message: OFF_MESSAGES[sync.offReason ?? 'default'], color: 'captionText' };
    case 'unavailable':
      return {
        message:
          'Not signed in. Sign in to iCloud in the Settings app; until then everything stays on this iPhone.',
        color: 'warningText',
      };
    case 'error':
      return { message: ERROR_MESSAGES[sync.errorReason ?? 'other'], color: 'dangerText' };
    case 'ok': {
      const syncTime = Math.max(sync.lastPulledAt ?? 0, sync.lastPushedAt ?? 0);
      const suffix = syncTime > 0 ? ` · ${formatDateTime(syncTime, currentTime)}` : '';
      return { message: `Up to date${suffix}`, color: 'successText' };
    }
  }
}
