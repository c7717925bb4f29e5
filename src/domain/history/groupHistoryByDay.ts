import dayjs from 'dayjs';
import type { HistoryEntry } from 'src/domain/history/historyEntry';

export type HistoryListItem =
  | { type: 'day'; dayStartTime: number }
  | { type: 'entry'; entry: HistoryEntry; isFirst: boolean; isLast: boolean };

/** `entries` is newest first. Days are local calendar days, which may last 23 or 25 hours. */
export function groupHistoryByDay(entries: HistoryEntry[]): HistoryListItem[] {
  const items: HistoryListItem[] = [];
  let dayStartTime = Infinity;
  entries.forEach((entry, index) => {
    const isFirst = entry.visitedAt < dayStartTime;
    if (isFirst) {
      dayStartTime = dayjs(entry.visitedAt).startOf('day').valueOf();
      items.push({ type: 'day', dayStartTime });
    }
    const nextEntry = entries[index + 1];
    const isLast = nextEntry === undefined || nextEntry.visitedAt < dayStartTime;
    items.push({ type: 'entry', entry, isFirst, isLast });
  });
  return items;
}
