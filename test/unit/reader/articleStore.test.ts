import { createBookmarkStore } from 'src/store/bookmarks/createBookmarkStore';
import { createArticleStore } from 'src/store/pageFeatures/createArticleStore';
import { createFakeServices } from 'test/fakes/createFakeServices';
import { createPageHarness } from 'test/unit/pageFeatures/pageHarness';
import { ARTICLE } from 'test/unit/reader/sampleArticle';

function createArticleHarness(services = createFakeServices()) {
  const app = createPageHarness(services);
  const bookmarks = createBookmarkStore(app.context);
  const articles = createArticleStore(app.context, app.channel, bookmarks);
  articles.getState().loadOfflineIndex();
  return {
    ...app,
    bookmarks,
    articles,
    getItemId: () => bookmarks.getState().readLaterItems[0].id,
    getReadingMinutes: (url = ARTICLE.url) => articles.getState().getReadingMinutes(url),
    hasStoredText: () => services.storage.serializeContents().includes('harbour'),
    async saveCopy(content: object | null = ARTICLE) {
      const isSaved = articles.getState().saveOfflineCopy(app.getActiveTabId(), ARTICLE.url);
      await app.postAnswer({ type: 'articleExtracted', content });
      return isSaved;
    },
  };
}

async function createAppWithItem() {
  const app = createArticleHarness();
  await app.bookmarks.getState().saveBookmark('readLater', ARTICLE);
  return app;
}

async function createAppWithCopy() {
  const app = await createAppWithItem();
  await app.saveCopy();
  return app;
}

test.each([true, false])('reports the answer %s to an article check', async isArticle => {
  const app = createArticleHarness();
  const result = app.articles.getState().checkIsArticle(app.getActiveTabId());

  await app.postAnswer({ type: 'articleChecked', isArticle });

  expect(await result).toBe(isArticle);
});

test('takes the address and host of an article from the tab, not from the page', async () => {
  const app = createArticleHarness();
  const article = app.articles.getState().extractArticle(app.getActiveTabId(), ARTICLE.url);

  const content = { ...ARTICLE, url: 'https://bank.example/', host: 'bank.example' };
  await app.postAnswer({ type: 'articleExtracted', content });

  expect(await article).toEqual(ARTICLE);
});

test('keeps a copy and its reading time across a relaunch', async () => {
  const { services } = await createAppWithCopy();

  const app = createArticleHarness(createFakeServices(services.storage));
  await app.bookmarks.getState().loadBookmarks();

  expect(app.articles.getState().readOfflineCopy(ARTICLE.url)).toEqual(ARTICLE);
  expect(app.getReadingMinutes()).toBe(4);
});

test('finds a copy under an address with a fragment and tracking parameters', async () => {
  const app = await createAppWithCopy();

  expect(app.getReadingMinutes(`${ARTICLE.url}?utm_source=mail#top`)).toBe(4);
});

test('stores nothing for a page that is not an article', async () => {
  const app = await createAppWithItem();

  expect([await app.saveCopy(null), app.getReadingMinutes()]).toEqual([false, undefined]);
});

test('stores nothing when the item is deleted during the extraction', async () => {
  const app = await createAppWithItem();
  const isSaved = app.articles.getState().saveOfflineCopy(app.getActiveTabId(), ARTICLE.url);
  app.bookmarks.getState().deleteBookmark(app.getItemId());

  await app.postAnswer({ type: 'articleExtracted', content: ARTICLE });

  expect([await isSaved, app.hasStoredText()]).toEqual([false, false]);
});

test('reports no copy when storage is full', async () => {
  const app = await createAppWithItem();
  app.services.storage.isFull = true;

  expect([await app.saveCopy(), app.getReadingMinutes()]).toEqual([false, undefined]);
});

test('deletes the copy with its item, although a favourite has the same address', async () => {
  const app = await createAppWithCopy();
  await app.bookmarks.getState().saveBookmark('favorite', ARTICLE);

  app.bookmarks.getState().deleteBookmark(app.getItemId());

  expect([app.getReadingMinutes(), app.hasStoredText()]).toEqual([undefined, false]);
});

test('restores the copy when the delete is undone', async () => {
  const app = await createAppWithCopy();
  app.bookmarks.getState().deleteBookmark(app.getItemId());

  app.context.toasts.getState().toast?.action?.onPress();

  expect([app.getReadingMinutes(), app.hasStoredText()]).toEqual([4, true]);
});

test.each([
  ['deletes the copy when the address is edited', 'https://news.example/other', false],
  ['keeps the copy when only the title is edited', ARTICLE.url, true],
])('%s', async (_title, address, expected) => {
  const app = await createAppWithCopy();

  app.bookmarks.getState().editBookmark(app.getItemId(), { title: 'Ferries', address });

  expect(app.hasStoredText()).toBe(expected);
});

test('deletes at launch a copy whose item no longer exists', async () => {
  const { storage } = (await createAppWithCopy()).services;
  storage.valuesByArea.get('bookmarks')?.clear();

  const app = createArticleHarness(createFakeServices(storage));
  await app.bookmarks.getState().loadBookmarks();

  expect(app.hasStoredText()).toBe(false);
});

test('deletes at launch a copy whose index entry was never written', async () => {
  const { storage } = (await createAppWithCopy()).services;
  storage.openStorage('articles').remove(`readingMinutes/${ARTICLE.url}`);

  const app = createArticleHarness(createFakeServices(storage));

  expect(app.hasStoredText()).toBe(false);
});
