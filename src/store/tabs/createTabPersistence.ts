import { closedTabSchema, tabSchema } from 'src/domain/tabs/tab';
import {
  arrangeTabs,
  findRecentTab,
  getModeTabs,
  selectMode,
  selectTab,
  type TabSet,
} from 'src/domain/tabs/tabSet';
import type { Database, Table } from 'src/store/persistence/createDatabase';
import { z } from 'zod';

const storedClosedTabSchema = closedTabSchema.extend({ stackIndex: z.int() });

interface TabPersistence {
  /** Selects the normal tab that was active last, or opens a blank one. */
  readTabSet(currentTime: number): TabSet;
  /** Writes what differs from storage. Private tabs are never written. */
  writeTabSet(tabSet: TabSet): void;
}

/** Returns the records that are now stored; one that failed to write is retried on the next call. */
function writeChanges<Value extends { id: string }>(
  table: Table<Value>,
  records: Value[],
  storedRecords: Map<string, Value>,
): Map<string, Value> {
  const writtenRecords = new Map<string, Value>();
  for (const record of records) {
    const storedRecord = storedRecords.get(record.id);
    const currentRecord =
      storedRecord === record || table.write(record.id, record) ? record : storedRecord;
    if (currentRecord) {
      writtenRecords.set(record.id, currentRecord);
    }
  }
  [...storedRecords.keys()].filter(id => !writtenRecords.has(id)).forEach(table.remove);
  return writtenRecords;
}

function indexById<Value extends { id: string }>(records: Value[]): Map<string, Value> {
  return new Map(records.map(record => [record.id, record]));
}

export function createTabPersistence(database: Database): TabPersistence {
  const tabTable = database.openTable('browser', 'tab', tabSchema);
  const closedTabTable = database.openTable('browser', 'closedTab', storedClosedTabSchema);
  const activeTabValue = database.openValue('browser', 'activeTabId', z.string());

  let storedTabs = indexById(tabTable.readAll());
  let storedClosedTabs = indexById(closedTabTable.readAll());
  let storedActiveTabId = activeTabValue.read() ?? '';
  let writtenStack: TabSet['closedTabs'] = [...storedClosedTabs.values()]
    .sort((first, second) => first.stackIndex - second.stackIndex)
    .map(({ stackIndex, ...closedTab }) => closedTab);

  return {
    readTabSet(currentTime) {
      const tabs = [...storedTabs.values()].sort(
        (first, second) => first.position - second.position,
      );
      const tabSet = {
        tabs: arrangeTabs(tabs),
        activeTabId: '',
        recentTabIds: [],
        closedTabs: writtenStack,
      };
      return selectMode(selectTab(tabSet, storedActiveTabId), false, currentTime);
    },
    writeTabSet(tabSet) {
      if (tabSet.closedTabs !== writtenStack) {
        writtenStack = tabSet.closedTabs;
        const records = writtenStack.map((closedTab, stackIndex) => ({ ...closedTab, stackIndex }));
        storedClosedTabs = writeChanges(closedTabTable, records, storedClosedTabs);
      }
      storedTabs = writeChanges(tabTable, getModeTabs(tabSet, false), storedTabs);
      const activeTabId = findRecentTab(tabSet, false)?.id;
      if (activeTabId && activeTabId !== storedActiveTabId && activeTabValue.write(activeTabId)) {
        storedActiveTabId = activeTabId;
      }
    },
  };
}
