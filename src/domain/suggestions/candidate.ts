import { cleanUrl } from 'src/domain/address/cleanUrl';
import { removeFragment } from 'src/domain/address/parseUrl';
import type { Bookmark } from 'src/domain/bookmarks/bookmark';
import type { HistoryEntry } from 'src/domain/history/historyEntry';
import type { SavedPage } from 'src/domain/pages/savedPage';
import { addSearchText, type Searchable } from 'src/domain/searchText';
import { DAY_MS } from 'src/domain/syncedRecord';
import { isBlankTab, type Tab } from 'src/domain/tabs/tab';

/** A visit of this age counts half as much as one made now. */
const VISIT_HALF_LIFE_MS = 14 * DAY_MS;

/** What being open or saved is worth, in visits made now. */
const SOURCE_SCORES = { tab: 3, favorite: 3, readLater: 1 };

export interface Suggestion extends SavedPage {
  source: 'tab' | 'favorite' | 'readLater' | 'history';
  tabId: string | null;
}

export interface Candidate extends Suggestion, Searchable {
  /** Frequency and recency, summed over every source that holds the URL. */
  score: number;
}

function createCandidate(
  { url, host, title, searchText }: SavedPage & Searchable,
  source: Suggestion['source'],
  score: number,
  tabId: string | null = null,
): Candidate {
  return { url, host, title, searchText, source, tabId, score };
}

/** Offers no tab from a private tab, because switching to a normal tab would end private mode. */
export function createTabCandidates(tabs: Tab[], activeTabId: string): Candidate[] {
  if (tabs.some(tab => tab.id === activeTabId && tab.isPrivate)) {
    return [];
  }
  return tabs
    .filter(tab => !tab.isPrivate && !isBlankTab(tab) && tab.id !== activeTabId)
    .map(({ id, url, host, title }) =>
      createCandidate(
        addSearchText({ url: cleanUrl(url), host, title }),
        'tab',
        SOURCE_SCORES.tab,
        id,
      ),
    );
}

export function createBookmarkCandidate(bookmark: Bookmark): Candidate {
  return createCandidate(bookmark, bookmark.kind, SOURCE_SCORES[bookmark.kind]);
}

export function createHistoryCandidate(entry: HistoryEntry, currentTime: number): Candidate {
  const age = Math.max(0, currentTime - entry.visitedAt);
  return createCandidate(entry, 'history', entry.visitCount * 0.5 ** (age / VISIT_HALF_LIFE_MS));
}

/** Keeps one candidate per URL without its fragment: the first added, with the scores of all. */
export function mergeCandidate(
  candidatesByKey: Map<string, Candidate>,
  candidate: Candidate,
): void {
  const key = removeFragment(candidate.url);
  const existingCandidate = candidatesByKey.get(key);
  if (existingCandidate) {
    existingCandidate.score += candidate.score;
  } else {
    candidatesByKey.set(key, candidate);
  }
}
