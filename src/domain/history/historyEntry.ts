import { savedPageSchema } from 'src/domain/pages/savedPage';
import type { Searchable } from 'src/domain/searchText';
import { DAY_MS, liveRecordSchema } from 'src/domain/syncedRecord';
import { z } from 'zod';

const REPEAT_VISIT_INTERVAL_MS = 30 * 60 * 1000;
const HISTORY_RETENTION_MS = 90 * DAY_MS;

export const historyRecordSchema = liveRecordSchema.extend({
  ...savedPageSchema.shape,
  /** The time of the latest of the `visitCount` visits. */
  visitedAt: z.number(),
  visitCount: z.int().positive(),
  /**
   * Clears that preceded this visit although their range contains `visitedAt`, which happens when
   * a clock is set back or another device's clock is ahead.
   */
  precedingClearIds: z.array(z.string()).optional(),
});

/** The stored and synced form. */
export type HistoryRecord = z.infer<typeof historyRecordSchema>;

export interface HistoryEntry extends HistoryRecord, Searchable {}

/** Retention is elapsed time, so it is the same in every time zone. */
export function isPastRetention(time: number, currentTime: number): boolean {
  return currentTime - time > HISTORY_RETENTION_MS;
}

/** Returns the entry that a visit to `url` at `visitTime` repeats. `entries` is newest first. */
export function findRepeatedEntry(
  entries: HistoryEntry[],
  url: string,
  visitTime: number,
): HistoryEntry | undefined {
  for (const entry of entries) {
    const elapsedTime = visitTime - entry.visitedAt;
    if (elapsedTime > REPEAT_VISIT_INTERVAL_MS) {
      break;
    }
    if (entry.url === url && elapsedTime >= -REPEAT_VISIT_INTERVAL_MS) {
      return entry;
    }
  }
  return undefined;
}
