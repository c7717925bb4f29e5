export const ANY_URL = '.*';

/** The scheme, then any subdomains. */
const BEFORE_HOST = '^[^:]+://([^/]*\\.)?';
/**
 * Matches the same URLs as BEFORE_HOST. WebKit builds one automaton per distinct prefix, and the
 * case-insensitive pattern rules compile faster apart from the whole-host rules.
 */
const BEFORE_HOST_OF_PATTERN = '^[^:]+://([^/]+\\.)?';
/** A serialised URL always has a port or a path after its host. */
const AFTER_HOST = '[:/]';
const SEPARATOR = '[^a-z0-9_.%-]';
const SPECIAL_CHARACTERS = /\*+|[.+?^${}()|[\]\\]/g;

function convertSpecialCharacter(character: string): string {
  if (character === '^') {
    return SEPARATOR;
  }
  return character.startsWith('*') ? '.*' : `\\${character}`;
}

function convertText(text: string): string {
  return text.replace(SPECIAL_CHARACTERS, convertSpecialCharacter);
}

/** Converts a pattern without its start anchor. Only a final `^` also matches the end of the URL. */
function convertPattern(pattern: string): string[] {
  const isEndAnchored = pattern.endsWith('|');
  const text = isEndAnchored ? pattern.slice(0, -1) : pattern.replace(/\*+$/, '');
  const filter = convertText(text) + (isEndAnchored ? '$' : '');
  return text.endsWith('^') ? [filter, `${convertText(text.slice(0, -1))}$`] : [filter];
}

function convertPatternAfterHost(pattern: string): string[] {
  // A leading `*` must not extend the host's last label.
  return /^[*^]/.test(pattern)
    ? convertPattern(pattern.replace(/^\^/, '')).map(filter => AFTER_HOST + filter)
    : convertPattern(pattern);
}

/** Matches every URL of `domain` and its subdomains. */
export function createDomainFilter(domain: string): string {
  return BEFORE_HOST + convertText(domain) + AFTER_HOST;
}

export function matchesAnyUrl(host: string, pattern: string): boolean {
  return host === '' && /^[*|^]*$/.test(pattern);
}

/**
 * Converts a validated host and Adblock Plus pattern to `url-filter` values, of which any may match.
 * WebKit has no alternation, and an optional part after the common prefix costs the rule its own
 * automaton, which compiles several times slower than a second rule.
 */
export function createUrlFilters(host: string, pattern: string): string[] {
  if (host !== '' && pattern === '') {
    return [createDomainFilter(host)];
  }
  if (host !== '') {
    const prefix = BEFORE_HOST_OF_PATTERN + convertText(host);
    return convertPatternAfterHost(pattern).map(filter => prefix + filter);
  }
  if (matchesAnyUrl(host, pattern)) {
    return [ANY_URL];
  }
  if (pattern.startsWith('||')) {
    return convertPattern(pattern.slice(2)).map(filter => BEFORE_HOST_OF_PATTERN + filter);
  }
  if (pattern.startsWith('|')) {
    return convertPattern(pattern.slice(1)).map(filter => `^${filter}`);
  }
  return convertPattern(pattern.replace(/^\*+/, ''));
}
