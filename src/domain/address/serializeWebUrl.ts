import { parseWebUrl } from 'src/domain/address/parseUrl';

/** A lower-case domain without a port, followed by characters that the parser leaves unchanged. */
const SERIALIZED_URL_PATTERN = /^https?:\/\/((?:[a-z\d-]+\.)*[a-z]+)\/[\w!#$%&()*+,./:;=?@~-]*$/;

/** Dot segments, which the parser resolves, and punycode, which it validates. */
const PARSER_SYNTAX_PATTERN = /\/(?:\.|%2e)|xn--/i;

/**
 * Returns what `parseWebUrl` would, but skips the parser for a URL that is plainly in serialised
 * form already. Most exported links are, and parsing them would dominate an import.
 */
export function serializeWebUrl(text: string): { href: string; hostname: string } | null {
  const hostname = SERIALIZED_URL_PATTERN.exec(text)?.[1];
  return hostname === undefined || PARSER_SYNTAX_PATTERN.test(text)
    ? parseWebUrl(text)
    : { href: text, hostname };
}
