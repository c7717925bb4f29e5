import type { Bookmark, BookmarkKind } from 'src/domain/bookmarks/bookmark';
import { getBookmarkKey } from 'src/domain/bookmarks/getBookmarkKey';

interface BookmarkIndex {
  /** Returns several bookmarks only when two devices saved the same address. */
  findBookmarks(kind: BookmarkKind, url: string): Bookmark[];
  replaceBookmark(previousBookmark: Bookmark | undefined, bookmark: Bookmark | undefined): void;
}

/** Live bookmarks by kind and duplicate key. */
export function createBookmarkIndex(): BookmarkIndex {
  const mapsByKind = {
    favorite: new Map<string, Bookmark[]>(),
    readLater: new Map<string, Bookmark[]>(),
  };

  function updateBucket({ kind, url }: Bookmark, update: (bucket: Bookmark[]) => Bookmark[]): void {
    const key = getBookmarkKey(url);
    const bucket = update(mapsByKind[kind].get(key) ?? []);
    if (bucket.length > 0) {
      mapsByKind[kind].set(key, bucket);
    } else {
      mapsByKind[kind].delete(key);
    }
  }

  return {
    findBookmarks: (kind, url) => mapsByKind[kind].get(getBookmarkKey(url)) ?? [],
    replaceBookmark(previousBookmark, bookmark) {
      if (previousBookmark) {
        updateBucket(previousBookmark, bucket => bucket.filter(item => item !== previousBookmark));
      }
      if (bookmark) {
        updateBucket(bookmark, bucket => bucket.concat(bookmark));
      }
    },
  };
}
