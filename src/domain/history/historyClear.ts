import dayjs from 'dayjs';
import type { HistoryRecord } from 'src/domain/history/historyEntry';
import { liveRecordSchema } from 'src/domain/syncedRecord';
import { z } from 'zod';

/** A clear is kept as a time range, so that it also covers visits that arrive later by sync. */
export const historyClearSchema = liveRecordSchema.extend({
  startTime: z.number(),
  endTime: z.number(),
});

export type HistoryClear = z.infer<typeof historyClearSchema>;
export type ClearRange = 'lastHour' | 'today' | 'all';

/** Both ends are inclusive. */
export type TimeRange = Pick<HistoryClear, 'startTime' | 'endTime'>;

export function getClearStartTime(range: ClearRange, currentTime: number): number {
  switch (range) {
    case 'lastHour':
      return dayjs(currentTime).subtract(1, 'hour').valueOf();
    case 'today':
      return dayjs(currentTime).startOf('day').valueOf();
    case 'all':
      return 0;
  }
}

export function isInTimeRange(time: number, { startTime, endTime }: TimeRange): boolean {
  return time >= startTime && time <= endTime;
}

export function isCleared(record: HistoryRecord, clears: HistoryClear[]): boolean {
  return clears.some(
    clear =>
      isInTimeRange(record.visitedAt, clear) && !record.precedingClearIds?.includes(clear.id),
  );
}
