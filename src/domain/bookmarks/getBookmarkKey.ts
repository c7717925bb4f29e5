import { cleanUrl } from 'src/domain/address/cleanUrl';
import { removeFragment } from 'src/domain/address/parseUrl';

/** Two serialised URLs with the same key are duplicates. */
export function getBookmarkKey(url: string): string {
  return cleanUrl(removeFragment(url));
}
