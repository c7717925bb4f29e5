import type { BookmarkKind } from 'src/domain/bookmarks/bookmark';
import { createBookmarkStore } from 'src/store/bookmarks/createBookmarkStore';
import { createStoreContext } from 'src/store/createStoreContext';
import { createFakeServices } from 'test/fakes/createFakeServices';

/** Pass the `services` of an earlier launch to simulate a relaunch. */
export async function launchBookmarks(services = createFakeServices()) {
  const context = createStoreContext(services);
  const bookmarks = createBookmarkStore(context);
  await bookmarks.getState().loadBookmarks();

  async function saveLink(url: string, title = 'Title', kind: BookmarkKind = 'favorite') {
    await bookmarks.getState().saveBookmark(kind, { url, title });
    return bookmarks.getState().findBookmark(kind, url)?.id ?? '';
  }

  return {
    services,
    context,
    bookmarks,
    saveLink,
    getState: bookmarks.getState,
    getFavoriteUrls: () => bookmarks.getState().favorites.map(favorite => favorite.url),
    getToast: () => context.toasts.getState().toast,
  };
}
