import { resolveAddressInput } from 'src/domain/address/resolveAddressInput';
import {
  bookmarkRecordSchema,
  type Bookmark,
  type BookmarkKind,
  type BookmarkRecord,
  type NewBookmark,
} from 'src/domain/bookmarks/bookmark';
import { createSavedPage, type PageLink } from 'src/domain/pages/savedPage';
import { addSearchText } from 'src/domain/searchText';
import { createBookmarkIndex } from 'src/store/bookmarks/createBookmarkIndex';
import type { StoreContext } from 'src/store/createStoreContext';
import {
  createSyncedCollection,
  type SyncedCollection,
} from 'src/store/persistence/createSyncedCollection';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

const DELETION_MESSAGES: Record<BookmarkKind, string> = {
  favorite: 'Removed from favourites',
  readLater: 'Removed from Read Later',
};

/** Earlier than any edit, so that sync keeps another device's bookmark over an imported duplicate. */
const IMPORTED_UPDATED_AT = 1;

interface BulkAddResult {
  addedCount: number;
  duplicateCount: number;
  /** False when a failed write stopped the operation. The bookmarks added before it are kept. */
  isComplete: boolean;
}

interface BookmarkState {
  isLoaded: boolean;
  /** Newest first. */
  favorites: Bookmark[];
  /** Newest first. */
  readLaterItems: Bookmark[];
  /** The stored records, for sync. */
  collection: SyncedCollection<BookmarkRecord, Bookmark>;
  loadBookmarks(): Promise<void>;
  findBookmark(kind: BookmarkKind, url: string): Bookmark | undefined;
  /** More than one only until sync has merged them. */
  findDuplicates(kind: BookmarkKind, url: string): Bookmark[];
  saveBookmark(
    kind: BookmarkKind,
    link: PageLink,
  ): Promise<'added' | 'markedUnread' | 'duplicate' | 'failed'>;
  addBookmarks(newBookmarks: Iterable<NewBookmark>): Promise<BulkAddResult>;
  editBookmark(
    id: string,
    input: { title: string; address: string },
  ): 'saved' | 'invalidAddress' | 'duplicateAddress' | 'failed';
  markAsRead(id: string): void;
  deleteBookmark(id: string): void;
}

export type BookmarkStore = StoreApi<BookmarkState>;

function createRecord(newBookmark: NewBookmark): BookmarkRecord {
  const { kind, url, host, title, createdAt, isRead } = newBookmark;
  const id = createUuid();
  return { id, updatedAt: createdAt, deleted: false, url, host, title, kind, createdAt, isRead };
}

export function createBookmarkStore(context: StoreContext): BookmarkStore {
  const { services, settings, toasts } = context;

  return createStore<BookmarkState>(set => {
    const index = createBookmarkIndex();
    const collection = createSyncedCollection<BookmarkRecord, Bookmark>(context, {
      area: 'bookmarks',
      name: 'bookmark',
      schema: bookmarkRecordSchema,
      createItem: addSearchText,
      getSortTime: bookmark => bookmark.createdAt,
      onItemChange: index.replaceBookmark,
      onItemsChange: bookmarks =>
        set({
          isLoaded: true,
          favorites: bookmarks.filter(bookmark => bookmark.kind === 'favorite'),
          readLaterItems: bookmarks.filter(bookmark => bookmark.kind === 'readLater'),
        }),
    });

    function findBookmark(kind: BookmarkKind, url: string): Bookmark | undefined {
      return index.findBookmarks(kind, url)[0];
    }

    function restoreBookmark(record: BookmarkRecord): void {
      if (!findBookmark(record.kind, record.url)) {
        collection.putRecord(record);
      }
    }

    return {
      isLoaded: false,
      favorites: [],
      readLaterItems: [],
      collection,
      loadBookmarks: collection.loadRecords,
      findBookmark,
      findDuplicates: index.findBookmarks,

      async saveBookmark(kind, link) {
        const page = createSavedPage(link);
        if (!page) {
          toasts.getState().showError('This address can’t be saved.');
          return 'failed';
        }
        await collection.loadRecords();
        const duplicate = findBookmark(kind, page.url);
        if (duplicate?.isRead) {
          return collection.updateRecord(duplicate.id, { isRead: false })
            ? 'markedUnread'
            : 'failed';
        }
        if (duplicate) {
          return 'duplicate';
        }
        const createdAt = services.clock.getTime();
        const record = createRecord({ ...page, kind, createdAt, isRead: false });
        return collection.putRecord(record) ? 'added' : 'failed';
      },

      async addBookmarks(newBookmarks) {
        let attemptCount = 0;
        let duplicateCount = 0;
        const isComplete = await collection.addRecords(newBookmarks, newBookmark => {
          if (findBookmark(newBookmark.kind, newBookmark.url)) {
            duplicateCount += 1;
            return undefined;
          }
          attemptCount += 1;
          return { ...createRecord(newBookmark), updatedAt: IMPORTED_UPDATED_AT };
        });
        const addedCount = isComplete ? attemptCount : attemptCount - 1;
        return { addedCount, duplicateCount, isComplete };
      },

      editBookmark(id, { title, address }) {
        const record = collection.getRecord(id);
        if (!record || record.deleted) {
          toasts.getState().showError('This item has been deleted.');
          return 'failed';
        }
        const target = resolveAddressInput(address, settings.getState().searchEngine);
        const page = target.kind === 'url' && createSavedPage({ url: target.url, title });
        if (!page) {
          return 'invalidAddress';
        }
        if (index.findBookmarks(record.kind, page.url).some(bookmark => bookmark.id !== id)) {
          return 'duplicateAddress';
        }
        const isUnchanged = page.url === record.url && page.title === record.title;
        return isUnchanged || collection.updateRecord(id, page) ? 'saved' : 'failed';
      },

      markAsRead(id) {
        const record = collection.getRecord(id);
        if (record && !record.deleted && record.kind === 'readLater' && !record.isRead) {
          collection.updateRecord(id, { isRead: true });
        }
      },

      deleteBookmark(id) {
        const record = collection.deleteRecord(id);
        if (record) {
          toasts.getState().showToast({
            message: DELETION_MESSAGES[record.kind],
            action: { label: 'Undo', onPress: () => restoreBookmark(record) },
          });
        }
      },
    };
  });
}
