import { historyClearSchema, type HistoryClear } from 'src/domain/history/historyClear';
import { historyRecordSchema, type HistoryRecord } from 'src/domain/history/historyEntry';
import { isValidRemotePage } from 'src/domain/sync/recordCodec';
import type { HistoryStore } from 'src/store/history/createHistoryStore';
import type { RecordSource } from 'src/store/sync/recordSource';

export function createHistoryClearSource(history: HistoryStore): RecordSource<HistoryClear> {
  const { clearCollection, loadHistory, applyRemoteClears } = history.getState();
  return {
    ...clearCollection,
    type: 'historyClear',
    schema: historyClearSchema,
    loadRecords: loadHistory,
    applyRemoteRecords: records => applyRemoteClears(records.filter(record => !record.deleted)),
  };
}

export function createHistoryEntrySource(history: HistoryStore): RecordSource<HistoryRecord> {
  const { entryCollection, loadHistory } = history.getState();
  return {
    ...entryCollection,
    type: 'historyEntry',
    schema: historyRecordSchema.refine(isValidRemotePage),
    loadRecords: loadHistory,
  };
}
