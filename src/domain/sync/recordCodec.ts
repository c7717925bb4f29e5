import { getHost } from 'src/domain/address/parseUrl';
import { normalizeTitle } from 'src/domain/pages/recordLimits';
import type { SavedPage } from 'src/domain/pages/savedPage';
import {
  SYNC_FORMAT_VERSION,
  TOMBSTONE_PAYLOAD,
  type SyncRecord,
} from 'src/domain/sync/syncRecord';
import {
  createVersion,
  type LiveRecord,
  type SyncedRecord,
  type Tombstone,
} from 'src/domain/syncedRecord';
import type { ZodType } from 'zod';

export type RecordType = 'bookmark' | 'historyClear' | 'historyEntry' | 'tab';

export function createRecordId(type: RecordType, itemId: string): string {
  return `${type}:${itemId}`;
}

export function parseRecordId(recordId: string): { type: string; itemId: string } {
  const separatorIndex = recordId.indexOf(':');
  return { type: recordId.slice(0, separatorIndex), itemId: recordId.slice(separatorIndex + 1) };
}

export function encodeRecord(type: RecordType, record: SyncedRecord): SyncRecord {
  return { id: createRecordId(type, record.id), ...createVersion(record) };
}

/** Returns null unless the payload satisfies `schema` and agrees with the record's id and time. */
export function decodeRecord<Value extends LiveRecord>(
  { id, formatVersion, updatedAt, payload }: SyncRecord,
  schema: ZodType<Value>,
): Value | Tombstone | null {
  const { itemId } = parseRecordId(id);
  if (formatVersion !== SYNC_FORMAT_VERSION) {
    return null;
  }
  if (payload === TOMBSTONE_PAYLOAD) {
    return { id: itemId, updatedAt, deleted: true };
  }
  try {
    const value = schema.parse(JSON.parse(payload));
    return value.id === itemId && value.updatedAt === updatedAt ? value : null;
  } catch {
    return null;
  }
}

/** Lists display `host` without parsing `url`, so a pulled record must have the true one. */
export function isValidRemotePage({ url, host, title }: SavedPage): boolean {
  return host !== '' && host === getHost(url) && normalizeTitle(title) === title.trim();
}
