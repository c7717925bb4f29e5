import { parseUrl } from 'src/domain/address/parseUrl';

const BROWSER_PROTOCOLS = ['http:', 'https:', 'about:', 'blob:', 'data:', 'file:', 'javascript:'];

/** True for a URL that another app may handle, such as `mailto:` or `tel:`. */
export function isAppUrl(url: string): boolean {
  const protocol = parseUrl(url)?.protocol;
  return protocol !== undefined && !BROWSER_PROTOCOLS.includes(protocol);
}
