import { searchBookmarks } from 'src/domain/bookmarks/searchBookmarks';
import { createBookmarkStore } from 'src/store/bookmarks/createBookmarkStore';
import { createStoreContext } from 'src/store/createStoreContext';
import { launchBookmarks } from 'test/unit/bookmarks/launchBookmarks';

const FIRST_URL = 'https://example.com/a';
const SECOND_URL = 'https://example.org/b';
const FIRST_LINK = { url: FIRST_URL, title: 'First' };

describe('saving', () => {
  test('lists favourites newest first after a relaunch', async () => {
    const app = await launchBookmarks();
    await app.saveLink(FIRST_URL);
    app.services.clock.time += 1000;
    await app.saveLink(SECOND_URL);

    const relaunchedApp = await launchBookmarks(app.services);

    expect(relaunchedApp.getFavoriteUrls()).toEqual([SECOND_URL, FIRST_URL]);
  });

  test('removes credentials and tracking parameters from the address', async () => {
    const app = await launchBookmarks();

    await app.saveLink('https://ann:secret@example.com/a?utm_source=mail&id=7#top');

    expect(app.getFavoriteUrls()).toEqual(['https://example.com/a?id=7#top']);
  });

  test('stores the host in punycode', async () => {
    const app = await launchBookmarks();

    await app.saveLink('https://ex\u0430mple.com/');

    expect(app.getState().favorites[0]?.host).toBe('xn--exmple-4nf.com');
  });

  test.each(['#top', '?fbclid=1'])('treats an address with %s as a duplicate', async suffix => {
    const app = await launchBookmarks();
    await app.saveLink(FIRST_URL);

    const result = await app
      .getState()
      .saveBookmark('favorite', { url: FIRST_URL + suffix, title: '' });

    expect(result).toBe('duplicate');
  });

  test('allows one address in both lists', async () => {
    const app = await launchBookmarks();
    await app.saveLink(FIRST_URL);

    expect(await app.getState().saveBookmark('readLater', FIRST_LINK)).toBe('added');
  });

  test('marks a read item unread when it is saved again', async () => {
    const app = await launchBookmarks();
    app.getState().markAsRead(await app.saveLink(FIRST_URL, 'First', 'readLater'));

    const result = await app.getState().saveBookmark('readLater', FIRST_LINK);

    expect(result).toBe('markedUnread');
    expect(app.getState().readLaterItems).toMatchObject([{ isRead: false }]);
  });

  test('finds a stored duplicate when saving before the load', async () => {
    const app = await launchBookmarks();
    await app.saveLink(FIRST_URL);
    const unloadedStore = createBookmarkStore(createStoreContext(app.services));

    expect(await unloadedStore.getState().saveBookmark('favorite', FIRST_LINK)).toBe('duplicate');
  });

  test.each([
    ['a script address', 'javascript:alert(1)'],
    ['an address over 16 KB', FIRST_URL + 'a'.repeat(16 * 1024)],
  ])('refuses %s with an error', async (_description, url) => {
    const app = await launchBookmarks();

    expect(await app.getState().saveBookmark('favorite', { url, title: '' })).toBe('failed');
    expect(app.getToast()?.isError).toBe(true);
  });

  test('reports a failed write and adds nothing', async () => {
    const app = await launchBookmarks();
    app.services.storage.isFull = true;

    expect(await app.getState().saveBookmark('favorite', FIRST_LINK)).toBe('failed');
    expect(app.getState().findBookmark('favorite', FIRST_URL)).toBeUndefined();
    expect(app.getToast()?.isError).toBe(true);
  });
});

describe('editing', () => {
  test('resolves the typed address and moves the bookmark to it', async () => {
    const app = await launchBookmarks();
    const id = await app.saveLink(FIRST_URL);

    app.getState().editBookmark(id, { title: ' New ', address: 'example.org/b?gclid=1' });

    expect(app.getState().findBookmark('favorite', SECOND_URL)).toMatchObject({
      id,
      title: 'New',
      host: 'example.org',
    });
    expect(app.getState().findBookmark('favorite', FIRST_URL)).toBeUndefined();
  });

  test('keeps the position in the list', async () => {
    const app = await launchBookmarks();
    const id = await app.saveLink(FIRST_URL);
    await app.saveLink(SECOND_URL);

    app.getState().editBookmark(id, { title: 'New', address: FIRST_URL });

    expect(app.getState().favorites.map(favorite => favorite.title)).toEqual(['Title', 'New']);
  });

  test.each([
    ['', 'invalidAddress'],
    ['two words', 'invalidAddress'],
    ['javascript:alert(1)', 'invalidAddress'],
    [`${SECOND_URL}#top`, 'duplicateAddress'],
  ])('rejects the address %j as %s', async (address, expectedResult) => {
    const app = await launchBookmarks();
    const id = await app.saveLink(FIRST_URL);
    await app.saveLink(SECOND_URL);

    expect(app.getState().editBookmark(id, { title: 'New', address })).toBe(expectedResult);
    expect(app.getFavoriteUrls()).toEqual([SECOND_URL, FIRST_URL]);
  });
});

describe('deleting', () => {
  test('leaves no address or title in storage', async () => {
    const app = await launchBookmarks();

    app.getState().deleteBookmark(await app.saveLink('https://marker.example/', 'marker'));

    expect(app.services.storage.serializeContents()).not.toContain('marker');
  });

  test('Undo restores the bookmark at its position', async () => {
    const app = await launchBookmarks();
    const id = await app.saveLink(FIRST_URL);
    app.services.clock.time += 1000;
    await app.saveLink(SECOND_URL);
    app.getState().deleteBookmark(id);

    app.getToast()?.action?.onPress();

    expect(app.getFavoriteUrls()).toEqual([SECOND_URL, FIRST_URL]);
  });

  test('Undo adds no duplicate when the address was saved again', async () => {
    const app = await launchBookmarks();
    app.getState().deleteBookmark(await app.saveLink(FIRST_URL));
    await app.saveLink(FIRST_URL);

    app.getToast()?.action?.onPress();

    expect(app.getFavoriteUrls()).toEqual([FIRST_URL]);
  });
});

test('searches titles and addresses together', async () => {
  const app = await launchBookmarks();
  await app.saveLink(FIRST_URL, 'Crème brûlée');
  await app.saveLink(SECOND_URL, 'Crème caramel');

  expect(searchBookmarks(app.getState().favorites, 'CREME example.org')).toMatchObject([
    { url: SECOND_URL },
  ]);
});
