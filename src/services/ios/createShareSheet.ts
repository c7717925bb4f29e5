import Share from 'react-native-share';
import type { ShareSheet } from 'src/services/system';

/** Matches the scheme and the authority, whose IPv6 brackets are valid. */
const ORIGIN_PATTERN = /^[a-z]+:\/\/[^/]*/;
/** What a WHATWG URL may contain after its authority and an RFC 3986 URL may not. */
const INVALID_CHARACTER_PATTERN = /[[\\\]^`{|}]|%(?![\da-f]{2})/gi;

/** NSURL re-encodes a URL that has an invalid character, including its existing percent signs. */
function escapeInvalidCharacters(url: string): string {
  const origin = ORIGIN_PATTERN.exec(url)?.[0] ?? '';
  return origin + url.slice(origin.length).replace(INVALID_CHARACTER_PATTERN, encodeURIComponent);
}

async function shareUrl(url: string): Promise<void> {
  await Share.open({ url: escapeInvalidCharacters(url), failOnCancel: false });
}

export function createShareSheet(): ShareSheet {
  return {
    shareUrl,
    // A file name can contain `#`, `?` and `%`, which are syntax in a URL.
    shareFile: path => shareUrl(`file://${path.split('/').map(encodeURIComponent).join('/')}`),
  };
}
