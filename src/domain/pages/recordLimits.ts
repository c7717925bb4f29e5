const MAX_URL_LENGTH = 16 * 1024;
const MAX_TITLE_LENGTH = 512;
const WEB_SCHEME_PATTERN = /^https?:\/\//;

/** `url` is in serialised form. A longer or non-http(s) URL loads but is never stored. */
export function isRecordableUrl(url: string): boolean {
  return url.length <= MAX_URL_LENGTH && WEB_SCHEME_PATTERN.test(url);
}

/** Collapses white space and truncates to MAX_TITLE_LENGTH without splitting a surrogate pair. */
export function normalizeTitle(title: string): string {
  const singleLineTitle = title.replace(/\s+/g, ' ').trim();
  return singleLineTitle.length <= MAX_TITLE_LENGTH
    ? singleLineTitle
    : singleLineTitle.slice(0, MAX_TITLE_LENGTH).replace(/[\ud800-\udbff]$/, '');
}
