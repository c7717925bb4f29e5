import { DAY_MS } from 'src/domain/syncedRecord';
import type { BookmarkStore } from 'src/store/bookmarks/createBookmarkStore';
import type { StoreContext } from 'src/store/createStoreContext';
import type { HistoryStore } from 'src/store/history/createHistoryStore';
import { createBookmarkSource } from 'src/store/sync/createBookmarkSource';
import {
  createHistoryClearSource,
  createHistoryEntrySource,
} from 'src/store/sync/createHistorySources';
import { createReplica } from 'src/store/sync/createReplica';
import { createTabSource } from 'src/store/sync/createTabSource';
import { createZoneIndex } from 'src/store/sync/createZoneIndex';
import { openZone } from 'src/store/sync/openZone';
import { pullChanges } from 'src/store/sync/pullChanges';
import { pushChanges } from 'src/store/sync/pushChanges';
import { SyncInterruption, type SyncSession } from 'src/store/sync/syncSession';
import type { TabStore } from 'src/store/tabs/createTabStore';

/** Between scans, the cost of a sync depends only on the number of changes. */
const SCAN_INTERVAL_MS = DAY_MS;

export interface SyncedStores {
  bookmarks: BookmarkStore;
  history: HistoryStore;
  tabs: TabStore;
}

interface EngineOptions extends Pick<SyncSession, 'getState' | 'saveState'> {
  onLocalChange(): void;
}

interface SyncEngine {
  /** Starts no request once `canContinue` returns false. The caller runs one at a time. */
  runSync(canContinue: () => boolean): Promise<void>;
  hasQueuedChanges(): boolean;
}

export function createSyncEngine(
  context: StoreContext,
  { bookmarks, history, tabs }: SyncedStores,
  { getState, saveState, onLocalChange }: EngineOptions,
): SyncEngine {
  const { database, toasts } = context;
  const { clock, syncStore } = context.services;
  const { clearCollection, entryCollection, subscribeToClears } = history.getState();
  const hasSynced = () => getState().zoneId !== null;
  const zoneIndex = createZoneIndex(database);
  const sources = [
    // First, so that entries in the same page are checked against a new clear.
    createHistoryClearSource(history),
    createHistoryEntrySource(history),
    createBookmarkSource(bookmarks),
    createTabSource(context, tabs, hasSynced),
  ];
  const replica = createReplica({ sources, zoneIndex, clock, onLocalChange });
  let lastScan: { time: number; zoneId: string | null } | null = null;

  /** The area holds the times of cleared visits, and may hold a former address of a tab. */
  async function eraseClearedValues(): Promise<void> {
    try {
      await entryCollection.removeObsoleteRecords();
      await database.eraseDeletedValues('sync');
    } catch {
      toasts.getState().showError('Couldn’t finish erasing your history. Try clearing it again.');
    }
  }

  async function discardClears(): Promise<void> {
    await entryCollection.removeObsoleteRecords();
    await clearCollection.removeRecords([...clearCollection.getRecords()]);
  }

  bookmarks.getState().collection.setSharedCondition(hasSynced);
  entryCollection.setSharedCondition(hasSynced);
  subscribeToClears(() => hasSynced() && void eraseClearedValues());

  return {
    hasQueuedChanges: () => replica.queuedIds.size > 0,

    async runSync(canContinue) {
      function getCloud() {
        if (!canContinue()) {
          throw new SyncInterruption('turnedOff');
        }
        return syncStore;
      }
      const session = { getCloud, clock, zoneIndex, replica, discardClears, getState, saveState };
      await replica.loadRecords();
      await openZone(session);
      const scan = { time: clock.getTime(), zoneId: getState().zoneId };
      const isScanDue =
        lastScan?.zoneId !== scan.zoneId || Math.abs(scan.time - lastScan.time) > SCAN_INTERVAL_MS;
      const hasLostRecords = isScanDue && (await replica.scanZoneIndex());
      await pullChanges(session, hasLostRecords);
      if (isScanDue) {
        await replica.scanRecords();
        lastScan = scan;
      }
      await pushChanges(session);
    },
  };
}
