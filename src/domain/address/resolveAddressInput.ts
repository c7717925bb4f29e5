import { parseWebUrl } from 'src/domain/address/parseUrl';
import { buildSearchUrl } from 'src/domain/address/searchEngines';
import type { SearchEngine } from 'src/domain/settings/settings';
import { parse as parseDomain } from 'tldts';

export interface ResolvedAddress {
  kind: 'url' | 'search';
  url: string;
  /** The http form of `url`, present only when the https scheme was assumed. */
  httpUrl: string | null;
}

const SURROUNDING_BLANKS_PATTERN =
  /^[\s\u200b-\u200f\u202a-\u202e]+|[\s\u200b-\u200f\u202a-\u202e]+$/g;
const WEB_SCHEME_PATTERN = /^https?:\//i;
const IPV4_PATTERN = /^\d+\.\d+\.\d+\.\d+$/;
const DOTTED_HOST_PATTERN = /^[\w-]+(\.[\w-]+)+$/;
const RESERVED_HOST_PATTERN = /^localhost$|\.(localhost|local|test|example)$/;

/** `typedAuthority` is the host and port as typed; the parser expands `10.1` to `10.0.0.1`. */
function isNavigableHost(hostname: string, typedAuthority: string): boolean {
  if (hostname.startsWith('[')) {
    return true;
  }
  if (IPV4_PATTERN.test(hostname)) {
    return typedAuthority.replace(/:\d*$/, '') === hostname;
  }
  const host = hostname.replace(/\.$/, '');
  if (!DOTTED_HOST_PATTERN.test(host)) {
    return host === 'localhost';
  }
  return RESERVED_HOST_PATTERN.test(host) || parseDomain(host).isIcann === true;
}

function resolveSchemelessUrl(text: string): ResolvedAddress | null {
  const address = text.replace(/^\/\//, '');
  const typedAuthority = address.replace(/[/\\?#].*/s, '');
  if (typedAuthority === '' || /[\s@]|:$/.test(typedAuthority)) {
    return null;
  }
  const url = parseWebUrl(`https://${address}`);
  if (!url || !isNavigableHost(url.hostname, typedAuthority)) {
    return null;
  }
  return { kind: 'url', url: url.href, httpUrl: parseWebUrl(`http://${address}`)?.href ?? null };
}

function resolveAbsoluteUrl(text: string): ResolvedAddress | null {
  const url = parseWebUrl(text);
  return url && { kind: 'url', url: url.href, httpUrl: null };
}

export function resolveAddressInput(input: string, searchEngine: SearchEngine): ResolvedAddress {
  const text = input.replace(SURROUNDING_BLANKS_PATTERN, '');
  const address = WEB_SCHEME_PATTERN.test(text)
    ? resolveAbsoluteUrl(text)
    : resolveSchemelessUrl(text);
  return address ?? { kind: 'search', url: buildSearchUrl(text, searchEngine), httpUrl: null };
}
