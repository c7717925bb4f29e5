import { getNextUpdatedAt } from 'src/domain/getNextUpdatedAt';
import { isValidRemotePage } from 'src/domain/sync/recordCodec';
import {
  createTabRecord,
  isSyncedTab,
  tabRecordSchema,
  type TabRecord,
} from 'src/domain/sync/tabRecord';
import { isNewerRecord, tombstoneSchema, type Tombstone } from 'src/domain/syncedRecord';
import type { Tab } from 'src/domain/tabs/tab';
import { createEmitter } from 'src/services/createEmitter';
import type { StoreContext } from 'src/store/createStoreContext';
import type { LocalChange } from 'src/store/persistence/createSyncedCollection';
import type { RecordSource } from 'src/store/sync/recordSource';
import type { TabStore } from 'src/store/tabs/createTabStore';
import { z } from 'zod';

type TabVersion = TabRecord | Tombstone;

/**
 * A tab's version is the open tab itself, unless an override is stored for it. An override is a
 * tombstone, or a remote change to the tab on screen, which is applied when the user leaves it.
 */
export function createTabSource(
  { database, services }: StoreContext,
  tabs: TabStore,
  hasSynced: () => boolean,
): RecordSource<TabRecord> {
  const overrides = database.openTable('sync', 'tab', z.union([tabRecordSchema, tombstoneSchema]));
  const localChanges = createEmitter<LocalChange<TabRecord>>();
  let openTabs = indexOpenTabs();
  let isApplyingRemoteTabs = false;

  function indexOpenTabs(): Map<string, Tab> {
    const syncedTabs = tabs.getState().tabs.filter(isSyncedTab);
    return new Map(syncedTabs.map(tab => [tab.id, tab]));
  }

  function isOnScreen(id: string): boolean {
    return id === tabs.getState().activeTabId;
  }

  function getRecord(id: string): TabVersion | undefined {
    const tab = openTabs.get(id);
    return overrides.read(id) ?? (tab && createTabRecord(tab));
  }

  function recordEdit(tab: Tab, hasNavigated: boolean): void {
    const record = createTabRecord(tab);
    const override = overrides.read(tab.id);
    if (override && override.updatedAt >= tab.updatedAt) {
      if (!hasNavigated && (override.deleted || override.url !== tab.url)) {
        // A new title does not cancel the remote close or navigation that is waiting.
        return;
      }
      record.updatedAt = getNextUpdatedAt(tab.updatedAt, override.updatedAt);
      overrides.write(tab.id, record);
    } else {
      overrides.remove(tab.id);
    }
    localChanges.emit({ type: 'write', record });
  }

  function recordClose(tab: Tab): void {
    const replacedVersion = overrides.read(tab.id) ?? tab;
    const updatedAt = getNextUpdatedAt(services.clock.getTime(), replacedVersion.updatedAt);
    const record: Tombstone = { id: tab.id, updatedAt, deleted: true };
    overrides.write(tab.id, record);
    localChanges.emit({ type: 'write', record });
  }

  function recordLocalChanges(): void {
    const previousTabs = openTabs;
    openTabs = indexOpenTabs();
    if (isApplyingRemoteTabs || !hasSynced()) {
      return;
    }
    [...openTabs.values()]
      .filter(tab => tab.updatedAt !== previousTabs.get(tab.id)?.updatedAt)
      .forEach(tab => recordEdit(tab, tab.url !== previousTabs.get(tab.id)?.url));
    [...previousTabs.values()].filter(tab => !openTabs.has(tab.id)).forEach(recordClose);
  }

  /** Opens, navigates or closes tabs that are not on screen. */
  function applyToTabs(versions: TabVersion[]): void {
    const backgroundVersions = versions.filter(({ id }) => !isOnScreen(id));
    const savedTabs = backgroundVersions
      .filter(version => !version.deleted)
      .map(({ deleted, ...remoteTab }) => remoteTab);
    const deletedTabIds = backgroundVersions
      .filter(version => version.deleted && openTabs.has(version.id))
      .map(({ id }) => id);
    if (savedTabs.length > 0 || deletedTabIds.length > 0) {
      isApplyingRemoteTabs = true;
      try {
        tabs.getState().applyRemoteTabs({ savedTabs, deletedTabIds });
      } finally {
        isApplyingRemoteTabs = false;
      }
      savedTabs.forEach(({ id }) => overrides.remove(id));
    }
  }

  function applyOverrides(ids: string[]): void {
    applyToTabs(ids.flatMap(id => overrides.read(id) ?? []));
  }

  tabs.subscribe((state, previousState) => {
    if (state.tabs !== previousState.tabs) {
      recordLocalChanges();
    }
    if (state.activeTabId !== previousState.activeTabId && hasSynced()) {
      applyOverrides([previousState.activeTabId]);
    }
  });

  return {
    type: 'tab',
    schema: tabRecordSchema.refine(isValidRemotePage),
    // A relaunch in private mode leaves the former tab on screen without a selection event.
    loadRecords: async () => applyOverrides(tabs.getState().tabs.map(({ id }) => id)),
    getRecord,
    *getRecords() {
      for (const id of new Set([...openTabs.keys(), ...overrides.readIds()])) {
        const record = getRecord(id);
        if (record) {
          yield record;
        }
      }
    },

    async applyRemoteRecords(records) {
      const newerRecords = records.filter(record => {
        const localRecord = getRecord(record.id);
        return !localRecord || isNewerRecord(record, localRecord);
      });
      const isComplete = newerRecords
        .filter(record => record.deleted || isOnScreen(record.id))
        .every(record => overrides.write(record.id, record));
      if (isComplete) {
        applyToTabs(newerRecords);
      }
      return isComplete;
    },

    async removeRecords(records) {
      const tombstones = records
        .filter(({ id, updatedAt }) => getRecord(id)?.updatedAt === updatedAt)
        .map(({ id, updatedAt }): Tombstone => ({ id, updatedAt, deleted: true }));
      applyToTabs(tombstones);
      for (const record of tombstones) {
        if (isOnScreen(record.id)) {
          overrides.write(record.id, record);
        } else {
          overrides.remove(record.id);
          localChanges.emit({ type: 'removal', record });
        }
      }
    },

    subscribeToLocalChanges: localChanges.subscribe,
  };
}
