import { getHost } from 'src/domain/address/parseUrl';
import { getBookmarkKey } from 'src/domain/bookmarks/getBookmarkKey';
import { articleSchema, estimateReadingMinutes, type Article } from 'src/domain/reader/article';
import type { BookmarkStore } from 'src/store/bookmarks/createBookmarkStore';
import type { StoreContext } from 'src/store/createStoreContext';
import type { PageChannel } from 'src/store/pageFeatures/createPageChannel';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** How many removed copies stay in memory, so that the Undo of a delete can restore them. */
const MAX_RESTORABLE_COPY_COUNT = 5;

interface ArticleState {
  /** One entry for each offline copy, by bookmark key. */
  readingMinutesByKey: ReadonlyMap<string, number>;
  checkIsArticle(tabId: string): Promise<boolean>;
  /** Resolves to null when the page at `url` has no article, or one above the size limit. */
  extractArticle(tabId: string, url: string): Promise<Article | null>;
  /** Resolves to true when the page's article was stored for its Read Later item. */
  saveOfflineCopy(tabId: string, url: string): Promise<boolean>;
  /** Defined exactly when `url` has an offline copy. */
  getReadingMinutes(url: string): number | undefined;
  readOfflineCopy(url: string): Article | undefined;
  loadOfflineIndex(): void;
}

export type ArticleStore = StoreApi<ArticleState>;

export function createArticleStore(
  { database }: StoreContext,
  channel: PageChannel,
  bookmarks: BookmarkStore,
): ArticleStore {
  const copyTable = database.openTable('articles', 'article', articleSchema);
  const indexTable = database.openTable('articles', 'readingMinutes', z.int().positive());
  let restorableCopies: { key: string; article: Article }[] = [];

  function hasReadLaterItem(key: string): boolean {
    return bookmarks.getState().findBookmark('readLater', key) !== undefined;
  }

  function writeCopy(key: string, article: Article): boolean {
    const readingMinutes = estimateReadingMinutes(article.wordCount);
    if (!copyTable.write(key, article) || !indexTable.write(key, readingMinutes)) {
      return false;
    }
    store.setState(({ readingMinutesByKey }) => ({
      readingMinutesByKey: new Map(readingMinutesByKey).set(key, readingMinutes),
    }));
    return true;
  }

  function removeCopies(keys: string[]): void {
    const readingMinutesByKey = new Map(store.getState().readingMinutesByKey);
    for (const key of keys) {
      indexTable.remove(key);
      copyTable.remove(key);
      readingMinutesByKey.delete(key);
    }
    store.setState({ readingMinutesByKey });
  }

  function removeOrphanedCopies(): void {
    const keys = [...store.getState().readingMinutesByKey.keys()].filter(
      key => !hasReadLaterItem(key),
    );
    if (keys.length === 0) {
      return;
    }
    const removedCopies = keys.slice(-MAX_RESTORABLE_COPY_COUNT).flatMap(key => {
      const article = copyTable.read(key);
      return article ? [{ key, article }] : [];
    });
    restorableCopies = [...restorableCopies, ...removedCopies].slice(-MAX_RESTORABLE_COPY_COUNT);
    removeCopies(keys);
  }

  function reconcileCopies(): void {
    if (!bookmarks.getState().isLoaded) {
      return;
    }
    const returningCopies = restorableCopies.filter(({ key }) => hasReadLaterItem(key));
    restorableCopies = restorableCopies.filter(copy => !returningCopies.includes(copy));
    returningCopies.forEach(({ key, article }) => writeCopy(key, article));
    removeOrphanedCopies();
  }

  const store = createStore<ArticleState>((set, get) => ({
    readingMinutesByKey: new Map(),
    async checkIsArticle(tabId) {
      const answer = await channel.requestAnswer(tabId, 'checkArticle');
      return answer?.type === 'articleChecked' && answer.isArticle;
    },
    async extractArticle(tabId, url) {
      const answer = await channel.requestAnswer(tabId, 'extractArticle');
      const content = answer?.type === 'articleExtracted' ? answer.content : null;
      return content && { ...content, url: getBookmarkKey(url), host: getHost(url) };
    },
    async saveOfflineCopy(tabId, url) {
      const article = await get().extractArticle(tabId, url);
      const key = getBookmarkKey(url);
      return article !== null && hasReadLaterItem(key) && writeCopy(key, article);
    },
    getReadingMinutes: url => get().readingMinutesByKey.get(getBookmarkKey(url)),
    readOfflineCopy: url => copyTable.read(getBookmarkKey(url)),
    loadOfflineIndex() {
      const readingMinutesByKey = new Map<string, number>();
      const incompleteKeys: string[] = [];
      const copyKeys = new Set(copyTable.readIds());
      for (const key of new Set([...copyKeys, ...indexTable.readIds()])) {
        const readingMinutes = indexTable.read(key);
        if (readingMinutes !== undefined && copyKeys.has(key)) {
          readingMinutesByKey.set(key, readingMinutes);
        } else {
          incompleteKeys.push(key);
        }
      }
      set({ readingMinutesByKey });
      removeCopies(incompleteKeys);
      reconcileCopies();
    },
  }));

  bookmarks.subscribe((state, previousState) => {
    if (state.readLaterItems !== previousState.readLaterItems || !previousState.isLoaded) {
      reconcileCopies();
    }
  });
  return store;
}
