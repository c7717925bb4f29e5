import { parseWebUrl, removeCredentials } from 'src/domain/address/parseUrl';
import { isRecordableUrl } from 'src/domain/pages/recordLimits';

/**
 * The URL that a tab stores for a document. An oversized or `blob:` URL is reduced to its origin;
 * a document without an origin gives null, and the tab keeps its previous URL.
 */
export function getTabUrl(documentUrl: string): string | null {
  if (isRecordableUrl(documentUrl)) {
    return removeCredentials(documentUrl);
  }
  const origin = parseWebUrl(documentUrl.replace(/^blob:/, ''))?.origin;
  return origin === undefined ? null : `${origin}/`;
}
