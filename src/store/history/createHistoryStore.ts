import { cleanUrl } from 'src/domain/address/cleanUrl';
import {
  getClearStartTime,
  historyClearSchema,
  isCleared,
  isInTimeRange,
  type ClearRange,
  type HistoryClear,
  type TimeRange,
} from 'src/domain/history/historyClear';
import {
  findRepeatedEntry,
  historyRecordSchema,
  isPastRetention,
  type HistoryEntry,
  type HistoryRecord,
} from 'src/domain/history/historyEntry';
import { normalizeTitle } from 'src/domain/pages/recordLimits';
import { createSavedPage, type PageLink, type SavedPage } from 'src/domain/pages/savedPage';
import { addSearchText } from 'src/domain/searchText';
import { createEmitter } from 'src/services/createEmitter';
import type { StoreContext } from 'src/store/createStoreContext';
import {
  createSyncedCollection,
  type SyncedCollection,
} from 'src/store/persistence/createSyncedCollection';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Limits how often a running app scans all entries for expired ones. */
const EXPIRY_INTERVAL_MS = 60 * 60 * 1000;

interface HistoryState {
  isLoaded: boolean;
  /** Newest first. */
  entries: HistoryEntry[];
  /** The stored records, for sync. Await `loadHistory` before using them. */
  entryCollection: SyncedCollection<HistoryRecord, HistoryEntry>;
  clearCollection: SyncedCollection<HistoryClear, HistoryClear>;
  loadHistory(): Promise<void>;
  recordVisit(link: PageLink): void;
  updateVisitTitle(url: string, title: string): void;
  deleteEntry(id: string): void;
  clearHistory(range: ClearRange): Promise<void>;
  /** Stores other devices' clears and removes what they cover. False after a failed write. */
  applyRemoteClears(clears: HistoryClear[]): Promise<boolean>;
  /** Reports local clears and newly received remote ones. */
  subscribeToClears(listener: (range: TimeRange) => void): () => void;
}

export type HistoryStore = StoreApi<HistoryState>;

export function createHistoryStore(context: StoreContext): HistoryStore {
  const { database, services, toasts } = context;
  const { clock } = services;
  const clearEvents = createEmitter<TimeRange>();
  const clearCollection = createSyncedCollection<HistoryClear, HistoryClear>(context, {
    area: 'history',
    name: 'clear',
    schema: historyClearSchema,
    createItem: clear => clear,
    getSortTime: clear => clear.endTime,
    isObsolete: clear => isPastRetention(clear.endTime, clock.getTime()),
  });

  function isObsolete(record: HistoryRecord): boolean {
    return (
      isPastRetention(record.visitedAt, clock.getTime()) ||
      isCleared(record, clearCollection.getItems())
    );
  }

  /** The earlier visits of a repeated entry may precede the range that cleared its latest one. */
  function needsTombstone(record: HistoryRecord): boolean {
    const fullClears = clearCollection.getItems().filter(clear => clear.startTime === 0);
    return (
      record.visitCount > 1 &&
      !isCleared(record, fullClears) &&
      !isPastRetention(record.visitedAt, clock.getTime())
    );
  }

  return createStore<HistoryState>((set, get) => {
    const entryCollection = createSyncedCollection<HistoryRecord, HistoryEntry>(context, {
      area: 'history',
      name: 'entry',
      schema: historyRecordSchema,
      createItem: addSearchText,
      getSortTime: entry => entry.visitedAt,
      isObsolete,
      needsTombstone,
      onItemsChange: entries => set({ isLoaded: true, entries }),
    });
    let loadPromise: Promise<void> | undefined;
    let lastExpiryTime = clock.getTime();

    function loadHistory(): Promise<void> {
      // Clears load first, so that one that a termination interrupted is completed.
      loadPromise ??= clearCollection.loadRecords().then(entryCollection.loadRecords);
      return loadPromise;
    }

    function runWhenLoaded(action: () => void): void {
      if (get().isLoaded) {
        action();
      } else {
        void loadHistory().then(action);
      }
    }

    /** Reads the record, because the sorted entries lag behind during a clear or a pull. */
    function findRepeatedRecord(url: string, time: number): HistoryRecord | undefined {
      const entry = findRepeatedEntry(entryCollection.getItems(), url, time);
      const record = entry && entryCollection.getRecord(entry.id);
      return record && !record.deleted && !isObsolete(record) ? record : undefined;
    }

    function storeVisit(page: SavedPage, visitTime: number): void {
      const previous = findRepeatedRecord(page.url, visitTime);
      const visitedAt = Math.max(visitTime, previous?.visitedAt ?? 0);
      const precedingClearIds = clearCollection
        .getItems()
        .filter(clear => isInTimeRange(visitedAt, clear))
        .map(clear => clear.id);
      entryCollection.putRecord({
        id: previous?.id ?? createUuid(),
        updatedAt: visitTime,
        deleted: false,
        ...page,
        title: page.title || (previous?.title ?? ''),
        visitedAt,
        visitCount: (previous?.visitCount ?? 0) + 1,
        ...(precedingClearIds.length > 0 && { precedingClearIds }),
      });
      if (visitTime - lastExpiryTime > EXPIRY_INTERVAL_MS) {
        lastExpiryTime = visitTime;
        void entryCollection.removeObsoleteRecords();
      }
    }

    async function eraseClearedEntries(ranges: TimeRange[]): Promise<void> {
      ranges.forEach(({ startTime, endTime }) => clearEvents.emit({ startTime, endTime }));
      try {
        await entryCollection.removeObsoleteRecords();
        entryCollection.removeQuarantinedRecords();
        await database.eraseDeletedValues('history');
      } catch {
        toasts.getState().showError('Couldn’t finish erasing your history. Try clearing it again.');
      }
    }

    return {
      isLoaded: false,
      entries: [],
      entryCollection,
      clearCollection,
      loadHistory,
      subscribeToClears: clearEvents.subscribe,

      recordVisit(link) {
        const page = createSavedPage(link);
        const visitTime = clock.getTime();
        if (page) {
          runWhenLoaded(() => storeVisit(page, visitTime));
        }
      },

      updateVisitTitle(url, pageTitle) {
        const title = normalizeTitle(pageTitle);
        runWhenLoaded(() => {
          const record = findRepeatedRecord(cleanUrl(url), clock.getTime());
          if (record && title !== '' && title !== record.title) {
            entryCollection.updateRecord(record.id, { title });
          }
        });
      },

      deleteEntry(id) {
        const record = entryCollection.deleteRecord(id);
        if (record) {
          const restoreEntry = () => !isObsolete(record) && entryCollection.putRecord(record);
          toasts.getState().showToast({
            message: 'Removed from history',
            action: { label: 'Undo', onPress: restoreEntry },
          });
        }
      },

      async clearHistory(range) {
        const endTime = clock.getTime();
        const startTime = getClearStartTime(range, endTime);
        await loadHistory();
        // A fast clock dates entries after `endTime`. Extending the range over them would also
        // cover visits that are yet to happen, so each gets a tombstone.
        const futureEntries = get().entries.filter(entry => entry.visitedAt > endTime);
        const id = createUuid();
        if (
          clearCollection.putRecord({ id, updatedAt: endTime, deleted: false, startTime, endTime })
        ) {
          await entryCollection.deleteRecords(futureEntries.map(entry => entry.id));
          await eraseClearedEntries([{ startTime, endTime }]);
        }
      },

      async applyRemoteClears(clears) {
        await loadHistory();
        const unknownClears = clears.filter(clear => !clearCollection.getRecord(clear.id));
        const isComplete = await clearCollection.applyRemoteRecords(unknownClears);
        const storedClears = unknownClears.filter(clear => clearCollection.getRecord(clear.id));
        if (storedClears.length > 0) {
          await eraseClearedEntries(storedClears);
        }
        return isComplete;
      },
    };
  });
}
