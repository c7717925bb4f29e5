import { removeTrackingParameters } from 'src/domain/address/removeTrackingParameters';

const PAGE_URL = 'https://example.com/a';

test.each([
  ['the only parameter and its question mark', '?utm_source=mail', ''],
  ['the first parameter', '?fbclid=1&id=7', '?id=7'],
  ['the last parameter', '?id=7&gclid=1', '?id=7'],
  ['several parameters among others', '?z=1&utm_a=1&b=2&utm_a=2&msclkid=3&a=3', '?z=1&b=2&a=3'],
  ['an upper-case parameter', '?UTM_Source=mail&id=7', '?id=7'],
  ['a parameter without a value', '?fbclid&id=7', '?id=7'],
  ['a parameter before the fragment', '?utm_term=a#part?utm_term=b', '#part?utm_term=b'],
  [
    'a parameter without re-encoding the rest',
    '?q=a+b%20%2f~&&x&gclid=1&é=',
    '?q=a+b%20%2f~&&x&é=',
  ],
])('removes %s', (_description, suffix, expectedSuffix) => {
  expect(removeTrackingParameters(PAGE_URL + suffix)).toBe(PAGE_URL + expectedSuffix);
});

test.each([
  ['no query', ''],
  ['an empty query', '?'],
  ['a tracking name in the fragment', '#/route?utm_source=mail'],
  ['a tracking name in the path', '/utm_source=mail&fbclid=1'],
  ['a tracking name inside a value', '?next=https://example.org/?utm_source=mail'],
  ['names that only resemble tracking names', '?utmost=1&xfbclid=2&gclid_help=3&ref=4'],
])('keeps an address with %s unchanged', (_description, suffix) => {
  expect(removeTrackingParameters(PAGE_URL + suffix)).toBe(PAGE_URL + suffix);
});
