import { removeFragment } from 'src/domain/address/parseUrl';
import type { Bookmark } from 'src/domain/bookmarks/bookmark';
import type { HistoryEntry } from 'src/domain/history/historyEntry';

/** Bounds the work done for each new tab. Entries are newest first. */
const MAX_COUNTED_ENTRY_COUNT = 10_000;

/**
 * The `limit` most visited favourites; equal counts keep the order of `favorites`. Both lists hold
 * cleaned URLs, so removing the fragment gives the duplicate key.
 */
export function rankFavorites(
  favorites: Bookmark[],
  historyEntries: HistoryEntry[],
  limit: number,
): Bookmark[] {
  const favoriteHosts = new Set(favorites.map(favorite => favorite.host));
  const visitCountsByKey = new Map<string, number>();
  historyEntries
    .slice(0, MAX_COUNTED_ENTRY_COUNT)
    .filter(entry => favoriteHosts.has(entry.host))
    .forEach(entry => {
      const key = removeFragment(entry.url);
      visitCountsByKey.set(key, (visitCountsByKey.get(key) ?? 0) + entry.visitCount);
    });

  // Grouping by count avoids sorting the favourites, of which an import can add many thousands.
  const groupsByVisitCount = new Map<number, Bookmark[]>();
  favorites.forEach(favorite => {
    const visitCount = visitCountsByKey.get(removeFragment(favorite.url)) ?? 0;
    const group = groupsByVisitCount.get(visitCount);
    if (!group) {
      groupsByVisitCount.set(visitCount, [favorite]);
    } else if (group.length < limit) {
      group.push(favorite);
    }
  });
  return [...groupsByVisitCount]
    .sort(([firstCount], [secondCount]) => secondCount - firstCount)
    .flatMap(([, group]) => group)
    .slice(0, limit);
}
