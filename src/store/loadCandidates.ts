import {
  createBookmarkCandidate,
  createHistoryCandidate,
  createTabCandidates,
  mergeCandidate,
  type Candidate,
} from 'src/domain/suggestions/candidate';
import type { BookmarkStore } from 'src/store/bookmarks/createBookmarkStore';
import { forEachInSlices, yieldToEventLoop } from 'src/store/forEachInSlices';
import type { HistoryStore } from 'src/store/history/createHistoryStore';
import { sortInSlices } from 'src/store/sortInSlices';
import type { TabStore } from 'src/store/tabs/createTabStore';

interface CandidateStores {
  bookmarks: BookmarkStore;
  history: HistoryStore;
  tabs: TabStore;
}

/** Ranks every suggestible page, best first. Call it once when the address bar opens. */
export async function loadCandidates(
  { bookmarks, history, tabs }: CandidateStores,
  currentTime: number,
): Promise<Candidate[]> {
  await Promise.all([
    bookmarks.getState().loadBookmarks(),
    history.getState().loadHistory(),
    yieldToEventLoop(),
  ]);
  const { favorites, readLaterItems } = bookmarks.getState();
  const { entries } = history.getState();
  const { tabs: openTabs, activeTabId } = tabs.getState();
  const candidatesByKey = new Map<string, Candidate>();

  // The first source that holds a URL supplies its title and label.
  createTabCandidates(openTabs, activeTabId).forEach(candidate =>
    mergeCandidate(candidatesByKey, candidate),
  );
  await forEachInSlices(favorites.concat(readLaterItems), bookmark =>
    mergeCandidate(candidatesByKey, createBookmarkCandidate(bookmark)),
  );
  await forEachInSlices(entries, entry =>
    mergeCandidate(candidatesByKey, createHistoryCandidate(entry, currentTime)),
  );
  return sortInSlices(Array.from(candidatesByKey.values()), candidate => candidate.score);
}
