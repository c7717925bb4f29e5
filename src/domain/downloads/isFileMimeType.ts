const PAGE_MIME_TYPE_PATTERN = /^\s*(text\/html|application\/xhtml\+xml|)\s*(;|$)/i;

/** Every known type other than a web page's is a file's. */
export function isFileMimeType(mimeType: string): boolean {
  return !PAGE_MIME_TYPE_PATTERN.test(mimeType);
}
