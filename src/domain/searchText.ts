import { foldText } from 'src/domain/foldText';
import type { PageLink } from 'src/domain/pages/savedPage';

const ADDRESS_PREFIX_PATTERN = /^(https?:\/\/)?(www\.)?/;

export interface Searchable {
  /**
   * The folded address without its scheme or `www.`, one space, and the folded title. It is
   * computed once per record and never stored.
   */
  searchText: string;
}

export function addSearchText<Page extends PageLink>(page: Page): Page & Searchable {
  const address = page.url.toLowerCase().replace(ADDRESS_PREFIX_PATTERN, '');
  // A property after the spread would give each object its own hidden class, which slows searches.
  return { searchText: [address, foldText(page.title)].join(' '), ...page };
}

/** The distinct words of `query`, in the same form as `searchText`. */
export function getSearchTerms(query: string): string[] {
  const terms = foldText(query)
    .split(/\s+/)
    .map(term => term.replace(ADDRESS_PREFIX_PATTERN, ''));
  return [...new Set(terms)].filter(term => term !== '');
}

/** Keeps the items that contain every term, in order. Returns `items` itself for no terms. */
export function filterByTerms<Item extends Searchable>(items: Item[], terms: string[]): Item[] {
  return terms.reduce(
    (matches, term) => matches.filter(item => item.searchText.includes(term)),
    items,
  );
}
