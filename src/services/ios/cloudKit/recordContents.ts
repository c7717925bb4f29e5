import type { CloudKitRecord } from 'modules/pollex-native/specs/NativePollexCloudKit';
import type { SyncRecord } from 'src/domain/sync/syncRecord';
import { z } from 'zod';

/** Every format version keeps these three fields, so that an older app can recognise a newer one. */
const contentsSchema = z.object({
  formatVersion: z.int(),
  updatedAt: z.number(),
  payload: z.string(),
});

/** No valid record has format 0, so the engine skips it and any local version replaces it. */
const UNREADABLE_CONTENTS = { formatVersion: 0, updatedAt: 0, payload: '' };

export function encodeContents({ formatVersion, updatedAt, payload }: SyncRecord): string {
  return JSON.stringify({ formatVersion, updatedAt, payload });
}

export function decodeRecord({ recordName, contents }: CloudKitRecord): SyncRecord {
  try {
    return { id: recordName, ...contentsSchema.parse(JSON.parse(contents)) };
  } catch {
    return { id: recordName, ...UNREADABLE_CONTENTS };
  }
}
