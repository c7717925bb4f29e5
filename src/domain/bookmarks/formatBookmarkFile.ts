import type { Bookmark } from 'src/domain/bookmarks/bookmark';
import { READ_ATTRIBUTE, READING_LIST_ID } from 'src/domain/bookmarks/bookmarkFileFormat';
import { escapeHtml } from 'src/domain/escapeHtml';

function formatLink({ url, title, createdAt, isRead }: Bookmark): string {
  // Rounds up, because import places links of the same second just before it.
  const addDate = Math.ceil(createdAt / 1000);
  const readState = isRead ? ` ${READ_ATTRIBUTE}="true"` : '';
  return `        <DT><A HREF="${escapeHtml(url)}" ADD_DATE="${addDate}"${readState}>${escapeHtml(title)}</A>\n`;
}

function* formatFolder(heading: string, bookmarks: Bookmark[]): Generator<string> {
  yield `    <DT>${heading}\n    <DL><p>\n`;
  for (const bookmark of bookmarks) {
    yield formatLink(bookmark);
  }
  yield '    </DL><p>\n';
}

/** Yields the consecutive parts of an export. Read Later is written as Safari's Reading List. */
export function* formatBookmarkFile(
  favorites: Bookmark[],
  readLaterItems: Bookmark[],
): Generator<string> {
  yield '<!DOCTYPE NETSCAPE-Bookmark-file-1>\n';
  yield '<META HTTP-EQUIV="Content-Type" CONTENT="text/html; charset=UTF-8">\n';
  yield '<TITLE>Bookmarks</TITLE>\n<H1>Bookmarks</H1>\n<DL><p>\n';
  yield* formatFolder('<H3>Favourites</H3>', favorites);
  yield* formatFolder(`<H3 id="${READING_LIST_ID}">Reading List</H3>`, readLaterItems);
  yield '</DL><p>\n';
}
