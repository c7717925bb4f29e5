import { foldText } from 'src/domain/foldText';
import type { PageLink } from 'src/domain/pages/savedPage';

const ADDRESS_PREFIX_PATTERN = /^(https?:\/\/)?(www\.)?/;

export interface Searchable {
  /** The result of `createSearchText`. It is computed once per record and never stored. */
  searchText: string;
}

/** The folded address without its scheme or `www.`, one space, and the folded title. */
export function createSearchText({ url, title }: PageLink): string {
  return [url.toLowerCase().replace(ADDRESS_PREFIX_PATTERN, ''), foldText(title)].join(' ');
}

/** The distinct words of `query`, in the form that `createSearchText` produces. */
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
