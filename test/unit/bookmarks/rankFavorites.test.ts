import { rankFavorites } from 'src/domain/bookmarks/rankFavorites';
import { launchBookmarks } from 'test/unit/bookmarks/launchBookmarks';
import { launchHistory } from 'test/unit/history/launchHistory';

const ORIGIN = 'https://example.com/';

async function rankPaths(savedPaths: string[], visitedPaths: string[], limit = 10) {
  const bookmarks = await launchBookmarks();
  const history = await launchHistory();
  for (const path of savedPaths) {
    await bookmarks.saveLink(ORIGIN + path, path);
  }
  visitedPaths.forEach(path => history.visitUrl(ORIGIN + path));
  const ranked = rankFavorites(bookmarks.getState().favorites, history.getState().entries, limit);
  return ranked.map(favorite => favorite.title);
}

test('puts the most visited first', async () => {
  expect(await rankPaths(['a', 'b', 'c'], ['a', 'a', 'b', 'other'])).toEqual(['a', 'b', 'c']);
});

test('puts the newest first among equal counts', async () => {
  expect(await rankPaths(['a', 'b', 'c'], [])).toEqual(['c', 'b', 'a']);
});

test('counts visits whatever their fragment', async () => {
  expect(await rankPaths(['a#top', 'b'], ['a', 'a#end', 'b'])).toEqual(['a#top', 'b']);
});

test('applies the limit after ranking', async () => {
  expect(await rankPaths(['a', 'b', 'c'], ['a'], 2)).toEqual(['a', 'c']);
});
