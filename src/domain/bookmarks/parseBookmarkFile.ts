import type { BookmarkKind } from 'src/domain/bookmarks/bookmark';
import { BookmarkFileError, MAX_LINK_COUNT } from 'src/domain/bookmarks/bookmarkFileFormat';
import { createAnchorCollector, type Anchor } from 'src/domain/bookmarks/createAnchorCollector';
import { createTagTokenizer } from 'src/domain/bookmarks/createTagTokenizer';
import { createSavedPage, type SavedPage } from 'src/domain/pages/savedPage';

const CHUNK_LENGTH = 8 * 1024;

/** The year 5138 in seconds, and 1973 in milliseconds. */
const MAX_EPOCH_SECONDS = 1e11;

export interface BookmarkLink extends SavedPage {
  kind: BookmarkKind;
  isRead: boolean;
  /** Null when the file gives no date, as Safari's does. */
  addedAt: number | null;
}

export interface BookmarkFile {
  /** In file order, duplicates included. */
  links: BookmarkLink[];
  /** Links that are not http(s), not valid or too long. */
  skippedCount: number;
}

/** The format specifies seconds, but some exporters write milliseconds or microseconds. */
function parseAddDate(addDate: string | undefined): number | null {
  const value = Number(addDate);
  const seconds = [value, value / 1e3, value / 1e6].find(time => time < MAX_EPOCH_SECONDS);
  return seconds !== undefined && seconds > 0 ? Math.round(seconds * 1000) : null;
}

function createLink(anchor: Anchor): BookmarkLink | null {
  const page = createSavedPage(anchor);
  const { kind, isRead, addDate } = anchor;
  return page && { kind, isRead, addedAt: parseAddDate(addDate), ...page };
}

/**
 * Fills `file` from `html` in short steps, between which the caller may yield to the event loop.
 * Throws BookmarkFileError, before adding any link, when `html` is not an export within the limit.
 */
export function* parseInSteps(html: string, file: BookmarkFile): Generator<void> {
  if (html.trim() === '') {
    throw new BookmarkFileError('empty', `html.length=${html.length}: no content`);
  }
  const collector = createAnchorCollector();
  const tokenizer = createTagTokenizer(html, collector);
  for (
    let index = 0;
    index < html.length && collector.anchors.length <= MAX_LINK_COUNT;
    index += CHUNK_LENGTH
  ) {
    tokenizer.write(html.slice(index, index + CHUNK_LENGTH));
    yield;
  }
  tokenizer.end();
  if (!collector.isBookmarkFile()) {
    throw new BookmarkFileError('notBookmarks', 'html is not in the Netscape bookmark format');
  }
  if (collector.anchors.length > MAX_LINK_COUNT) {
    throw new BookmarkFileError('tooManyLinks', `html exceeds MAX_LINK_COUNT=${MAX_LINK_COUNT}`);
  }
  for (const anchor of collector.anchors) {
    const link = createLink(anchor);
    if (link) {
      file.links.push(link);
    } else {
      file.skippedCount += 1;
    }
    yield;
  }
}

/** Reads the HTML export of Safari, Chrome or Firefox, flattening its folders. */
export function parseBookmarkFile(html: string): BookmarkFile {
  const file: BookmarkFile = { links: [], skippedCount: 0 };
  Array.from(parseInSteps(html, file));
  return file;
}
