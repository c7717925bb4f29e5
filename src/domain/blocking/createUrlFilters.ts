export const ANY_URL = '.*';

/** The scheme, then any subdomains or credentials. */
const BEFORE_HOST = '^[^:]+://([^/]*[.@])?';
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
  if (pattern === '') {
    return [AFTER_HOST];
  }
  // A leading `*` must not extend the host's last label.
  return /^[*^]/.test(pattern)
    ? convertPattern(pattern.replace(/^\^/, '')).map(filter => AFTER_HOST + filter)
    : convertPattern(pattern);
}

/** Matches the documents of `domain` and its subdomains. */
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
  if (host !== '') {
    return convertPatternAfterHost(pattern).map(filter => BEFORE_HOST + convertText(host) + filter);
  }
  if (matchesAnyUrl(host, pattern)) {
    return [ANY_URL];
  }
  if (pattern.startsWith('||')) {
    return convertPattern(pattern.slice(2)).map(filter => BEFORE_HOST + filter);
  }
  if (pattern.startsWith('|')) {
    return convertPattern(pattern.slice(1)).map(filter => `^${filter}`);
  }
  return convertPattern(pattern.replace(/^\*+/, ''));
}
