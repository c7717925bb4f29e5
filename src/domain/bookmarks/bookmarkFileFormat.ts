export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_LINK_COUNT = 100_000;

/** The `id` of the folder in which Safari exports its Reading List. */
export const READING_LIST_ID = 'com.apple.ReadingList';

/** Pollex's own link attribute, which other browsers ignore. */
export const READ_ATTRIBUTE = 'READ';

export type BookmarkFileErrorReason =
  'tooLarge' | 'notText' | 'empty' | 'notBookmarks' | 'tooManyLinks';

export class BookmarkFileError extends Error {
  readonly reason: BookmarkFileErrorReason;

  constructor(reason: BookmarkFileErrorReason, message: string) {
    super(message);
    this.reason = reason;
  }
}
