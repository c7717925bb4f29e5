import { filterByTerms, getSearchTerms } from 'src/domain/searchText';
import type { Candidate, Suggestion } from 'src/domain/suggestions/candidate';

type MatchTest = (candidate: Candidate) => boolean;

const WORD_SEPARATORS = ' /.-_:?&=#+,|(["\'';

function hasWordPrefix(text: string, term: string): boolean {
  let index = text.indexOf(term);
  while (index > 0 && !WORD_SEPARATORS.includes(text.charAt(index - 1))) {
    index = text.indexOf(term, index + 1);
  }
  return index !== -1;
}

/** `wiki` matches `en.wikipedia.org`. The last label is excluded, or `co` would match any `.com`. */
function hasInnerLabelPrefix(host: string, dottedTerm: string): boolean {
  const index = host.indexOf(dottedTerm);
  return index !== -1 && index < host.lastIndexOf('.');
}

/** The kinds of match, best first. Each applies to candidates that contain every term. */
function createMatchTests(terms: string[]): MatchTest[] {
  const [firstTerm = ''] = terms;
  const dottedTerm = `.${firstTerm}`;
  return [
    candidate => candidate.searchText.startsWith(firstTerm),
    candidate => hasInnerLabelPrefix(candidate.host, dottedTerm),
    candidate => terms.every(term => hasWordPrefix(candidate.searchText, term)),
    () => true,
  ];
}

/** `candidates` is ranked best first, which decides the order within each kind of match. */
export function findSuggestions(
  candidates: Candidate[],
  query: string,
  limit: number,
): Suggestion[] {
  const terms = getSearchTerms(query);
  if (terms.length === 0) {
    return [];
  }
  const matches = filterByTerms(candidates, terms);
  const suggestions = new Set<Candidate>();
  for (const isMatch of createMatchTests(terms)) {
    for (const candidate of matches) {
      if (suggestions.size >= limit) {
        return [...suggestions];
      }
      if (isMatch(candidate)) {
        suggestions.add(candidate);
      }
    }
  }
  return [...suggestions];
}
