import type { HistoryEntry } from 'src/domain/history/historyEntry';
import { filterByTerms, getSearchTerms } from 'src/domain/searchText';

/** Keeps the entries whose title or address contains every word of `query`. */
export function searchHistory(entries: HistoryEntry[], query: string): HistoryEntry[] {
  return filterByTerms(entries, getSearchTerms(query));
}
