import fc from 'fast-check';
import { resolveAddressInput } from 'src/domain/address/resolveAddressInput';

const resolveInput = (input: string) => resolveAddressInput(input, 'duckduckgo');

test.each([
  ['a bare domain', 'example.org', 'https://example.org/'],
  ['a space in the path', 'example.org/spring menu', 'https://example.org/spring%20menu'],
  ['a public suffix that is itself a site', 'gov.uk', 'https://gov.uk/'],
  ['surrounding white space and zero-width marks', '\u200b example.org\n', 'https://example.org/'],
  ['a protocol-relative address', '//example.org/a', 'https://example.org/a'],
  ['upper case in the scheme and host', 'HTTP://Example.ORG/Path', 'http://example.org/Path'],
  ['an international domain', 'münchen.de', 'https://xn--mnchen-3ya.de/'],
  ['full-width characters', 'ｅｘａｍｐｌｅ。ｏｒｇ', 'https://example.org/'],
  ['one Cyrillic letter among Latin ones', 'n\u0435ws.com', 'https://xn--nws-rdd.com/'],
  ['localhost with a port', 'localhost:3000', 'https://localhost:3000/'],
  ['a .local name', 'printer.local', 'https://printer.local/'],
  ['a full IPv4 literal', '192.168.1.20:8080/a', 'https://192.168.1.20:8080/a'],
  ['an IPv6 literal', '[::1]:8080', 'https://[::1]:8080/'],
  ['any host after an explicit scheme', 'http://intranet', 'http://intranet/'],
  [
    'a backslash before an @',
    'https://good.example\\@other.example/',
    'https://good.example/@other.example/',
  ],
])('loads %s', (_kind, input, url) => {
  expect(resolveInput(input)).toMatchObject({ kind: 'url', url });
});

test.each([
  ['a decimal number', '42.5'],
  ['a version number', '10.0.1'],
  ['a dot', '.'],
  ['an octal IP literal', '010.0.0.1'],
  ['an unknown suffix', 'index.tsx'],
  ['a domain followed by words', 'example.org opening hours'],
  ['an email address', 'desk@example.org'],
  ['a search operator', 'site:example.org'],
  ['an empty label', 'example..org'],
  ['a script', 'javascript:alert(1)'],
  ['a data URL', 'data:text/html,example.org'],
  ['a file URL', 'file:///etc/hosts'],
  ['an invalid host after a scheme', 'https://exa mple.org'],
])('searches for %s', (_kind, input) => {
  expect(resolveInput(input).kind).toBe('search');
});

test.each([
  ['duckduckgo', 'https://duckduckgo.com/?q=tide+times'],
  ['google', 'https://www.google.com/search?q=tide+times'],
  ['bing', 'https://www.bing.com/search?q=tide+times'],
] as const)('sends a search to %s', (searchEngine, url) => {
  expect(resolveAddressInput('tide times', searchEngine).url).toBe(url);
});

test('keeps reserved characters inside the query parameter', () => {
  const query = 'a&b=c #d 100% +e';

  expect([...new URL(resolveInput(query).url).searchParams]).toEqual([['q', query]]);
});

test('offers the http form when it assumed https', () => {
  expect(resolveInput('example.org/a').httpUrl).toBe('http://example.org/a');
});

test('offers no http form when the user typed https', () => {
  expect(resolveInput('https://example.org/a').httpUrl).toBeNull();
});

test('resolves any input to an http(s) URL', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), input =>
      /^https?:\/\//.test(resolveInput(input).url),
    ),
    { seed: 1, numRuns: 1000 },
  );
});
