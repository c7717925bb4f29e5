import { URL } from 'whatwg-url-minimum';

export function parseUrl(text: string, baseUrl?: string): URL | null {
  return URL.parse(text, baseUrl);
}

/** Returns null unless `text` is a valid http(s) URL. */
export function parseWebUrl(text: string, baseUrl?: string): URL | null {
  const url = parseUrl(text, baseUrl);
  return url?.protocol === 'http:' || url?.protocol === 'https:' ? url : null;
}

/** The punycode host without port or credentials; a `blob:` URL gives its origin's host. */
export function getHost(url: string): string {
  return parseWebUrl(url.replace(/^blob:/, ''))?.hostname ?? '';
}

export function removeFragment(url: string): string {
  const fragmentIndex = url.indexOf('#');
  return fragmentIndex === -1 ? url : url.slice(0, fragmentIndex);
}

/** `url` is in serialised form, in which a slash always ends the authority. */
export function removeCredentials(url: string): string {
  return url.replace(/^(https?:\/\/)[^/?#]*@/, '$1');
}
