import type { NewBookmark } from 'src/domain/bookmarks/bookmark';
import type { BookmarkLink } from 'src/domain/bookmarks/parseBookmarkFile';

/**
 * Dates each link; a missing or future date becomes `currentTime`. Links that share a date are set
 * 1 ms apart, so that the newest-first lists keep them in file order.
 */
export function* createImportedBookmarks(
  links: BookmarkLink[],
  currentTime: number,
): Generator<NewBookmark> {
  const linkCountsByTime = new Map<number, number>();
  for (const link of links) {
    const time = Math.min(link.addedAt ?? currentTime, currentTime);
    const earlierLinkCount = linkCountsByTime.get(time) ?? 0;
    linkCountsByTime.set(time, earlierLinkCount + 1);
    yield { createdAt: time - earlierLinkCount, ...link };
  }
}
