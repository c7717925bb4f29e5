import { INITIAL_SYNC_STATE, syncStateSchema, type SyncState } from 'src/domain/sync/syncState';
import { hasSyncErrorCode } from 'src/services/syncStore';
import type { StoreContext } from 'src/store/createStoreContext';
import { createSyncEngine, type SyncedStores } from 'src/store/sync/createSyncEngine';
import { getFailureState } from 'src/store/sync/getFailureState';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Counted from the first unpushed change, so a stream of changes cannot postpone the push. */
export const PUSH_DELAY_MS = 5000;

const SUCCESS_STATE = { status: 'ok', errorReason: null, offReason: null } as const;

interface SyncStatusState extends SyncState {
  isSyncing: boolean;
  isDeletingCloudData: boolean;
  /** Call at launch. Local changes start no sync before it. */
  startSync(): Promise<void>;
  /** Resolves after a sync that began after the call. A failure is reported in `status`. */
  syncNow(): Promise<void>;
  setSyncOn(isOn: boolean): void;
  /** Turns sync off and removes the cloud's copy. Nothing on the device is removed. */
  deleteCloudData(): Promise<void>;
}

export type SyncStatusStore = StoreApi<SyncStatusState>;

export function createSyncStatusStore(
  context: StoreContext,
  stores: SyncedStores,
): SyncStatusStore {
  const { database, services, settings, toasts } = context;
  const storedState = database.openValue('browser', 'syncState', syncStateSchema);
  const isSyncOn = () => settings.getState().syncOn;
  const launchState = storedState.read() ?? INITIAL_SYNC_STATE;
  const launchStatus = launchState.status === 'off' ? 'ok' : launchState.status;

  return createStore<SyncStatusState>((set, get) => {
    const engine = createSyncEngine(context, stores, {
      getState: get,
      saveState,
      onLocalChange: schedulePush,
    });
    let isStarted = false;
    let pushTimer: ReturnType<typeof setTimeout> | undefined;
    /** Syncs and cloud deletions run one at a time, in this chain. */
    let lastTask = Promise.resolve();
    let queuedSync: Promise<void> | null = null;
    /** Tells a running sync that the switch has changed, so its result is out of date. */
    let switchCount = 0;

    function saveState(changes: Partial<SyncState>): boolean {
      set(changes);
      return storedState.write(syncStateSchema.parse(get()));
    }

    function enqueueTask(task: () => Promise<void>): Promise<void> {
      lastTask = lastTask.then(task);
      return lastTask;
    }

    function cancelPush(): void {
      clearTimeout(pushTimer);
      pushTimer = undefined;
    }

    function schedulePush(): void {
      const { errorReason, isSyncing } = get();
      // Any other error waits for the next foreground.
      const canSucceed = errorReason === null || errorReason === 'offline';
      if (isStarted && isSyncOn() && canSucceed && !isSyncing) {
        pushTimer ??= setTimeout(() => void syncNow(), PUSH_DELAY_MS);
      }
    }

    function saveSwitch(isOn: boolean, offReason: SyncState['offReason'] = null): void {
      switchCount += 1;
      cancelPush();
      // Turning sync on is consent for whichever account is signed in at the next sync.
      saveState({ status: isOn ? 'ok' : 'off', errorReason: null, offReason, accountId: null });
      settings.getState().updateSettings({ syncOn: isOn });
    }

    async function runSync(): Promise<void> {
      queuedSync = null;
      cancelPush();
      if (!isSyncOn()) {
        set({ isSyncing: false });
        return;
      }
      const startSwitchCount = switchCount;
      const isCurrent = () => switchCount === startSwitchCount;
      const result = await engine.runSync(isCurrent).then(() => SUCCESS_STATE, getFailureState);
      if (isCurrent() && result.status === 'off') {
        saveSwitch(false, result.offReason);
      } else if (isCurrent()) {
        saveState(result);
      }
      set({ isSyncing: queuedSync !== null });
      if (result.status === 'ok' && engine.hasQueuedChanges()) {
        schedulePush();
      }
    }

    function syncNow(): Promise<void> {
      if (!isSyncOn()) {
        return Promise.resolve();
      }
      set({ isSyncing: true });
      queuedSync ??= enqueueTask(runSync);
      return queuedSync;
    }

    async function deleteZone(): Promise<void> {
      try {
        await services.syncStore.deleteZone();
        saveState({ lastPushedAt: null, lastPulledAt: null });
        toasts.getState().showToast({ message: 'iCloud data deleted' });
      } catch (error) {
        const advice = hasSyncErrorCode(error, 'unavailable')
          ? 'Sign in to iCloud and try again.'
          : 'Check your connection and try again.';
        toasts.getState().showError(`Couldn’t delete your iCloud data. ${advice}`);
      }
      set({ isDeletingCloudData: false });
    }

    return {
      ...launchState,
      status: isSyncOn() ? launchStatus : 'off',
      isSyncing: false,
      isDeletingCloudData: false,
      syncNow,
      startSync() {
        isStarted = true;
        return syncNow();
      },
      setSyncOn(isOn) {
        if (isOn !== isSyncOn()) {
          saveSwitch(isOn);
          void syncNow();
        }
      },
      deleteCloudData() {
        saveSwitch(false);
        set({ isDeletingCloudData: true });
        return enqueueTask(deleteZone);
      },
    };
  });
}
