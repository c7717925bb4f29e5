import type { BookmarkKind } from 'src/domain/bookmarks/bookmark';
import { READ_ATTRIBUTE, READING_LIST_ID } from 'src/domain/bookmarks/bookmarkFileFormat';
import type { TagHandler } from 'src/domain/bookmarks/createTagTokenizer';

/** A link's title ends at any of these, also when `</A>` is missing. */
const TITLE_ENDING_TAGS = new Set(['a', 'dt', 'dd', 'dl', 'h3']);

/** A link as the file states it, before validation. */
export interface Anchor {
  url: string;
  title: string;
  kind: BookmarkKind;
  addDate: string | undefined;
  isRead: boolean;
}

interface AnchorCollector extends TagHandler {
  anchors: Anchor[];
  /** Tells an export from a web page that merely has links. */
  isBookmarkFile(): boolean;
}

export function createAnchorCollector(): AnchorCollector {
  const anchors: Anchor[] = [];
  /** The kind of the links in each open `<DL>`, innermost last. */
  const listKinds: BookmarkKind[] = [];
  let isAfterReadingListHeading = false;
  let openAnchor: Anchor | undefined;
  let previousTagName = '';
  let doctype: string | undefined;
  let hasListedAnchor = false;

  function getCurrentKind(): BookmarkKind {
    return listKinds[listKinds.length - 1] ?? 'favorite';
  }

  function addAnchor(attributes: Map<string, string>): void {
    const kind = getCurrentKind();
    openAnchor = {
      url: attributes.get('href') ?? '',
      title: '',
      kind,
      addDate: attributes.get('add_date'),
      isRead: kind === 'readLater' && attributes.has(READ_ATTRIBUTE.toLowerCase()),
    };
    anchors.push(openAnchor);
    hasListedAnchor ||= previousTagName === 'dt';
  }

  return {
    anchors,
    isBookmarkFile: () =>
      (doctype === undefined ? hasListedAnchor : doctype.includes('netscape-bookmark')) ||
      anchors.some(anchor => anchor.addDate !== undefined),
    onDoctype(declaration) {
      doctype ??= declaration;
    },
    onOpenTag(name, attributes) {
      if (TITLE_ENDING_TAGS.has(name)) {
        openAnchor = undefined;
      }
      if (name === 'a') {
        addAnchor(attributes);
      } else if (name === 'h3') {
        isAfterReadingListHeading = attributes.get('id') === READING_LIST_ID;
      } else if (name === 'dl') {
        listKinds.push(isAfterReadingListHeading ? 'readLater' : getCurrentKind());
        isAfterReadingListHeading = false;
      }
      previousTagName = name;
    },
    onCloseTag(name) {
      if (TITLE_ENDING_TAGS.has(name)) {
        openAnchor = undefined;
      }
      if (name === 'dl') {
        listKinds.pop();
      }
    },
    onText(text) {
      if (openAnchor) {
        openAnchor.title += text;
      }
    },
  };
}
