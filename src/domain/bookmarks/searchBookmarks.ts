import type { Bookmark } from 'src/domain/bookmarks/bookmark';
import { filterByTerms, getSearchTerms } from 'src/domain/searchText';

/** Keeps the bookmarks whose title or address contains every word of `query`. */
export function searchBookmarks(bookmarks: Bookmark[], query: string): Bookmark[] {
  return filterByTerms(bookmarks, getSearchTerms(query));
}
