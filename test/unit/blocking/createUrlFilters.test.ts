import { createUrlFilters } from 'src/domain/blocking/createUrlFilters';

function matchesUrl(host, pattern, url) {
  return createUrlFilters(host, pattern).some(filter => new RegExp(filter, 'i').test(url));
}

test.each([
  ['ads.example.com', '', 'https://ads.example.com/'],
  ['ads.example.com', '', 'wss://a.b.ads.example.com:8443/feed'],
  ['[2001:db8::1]', '', 'http://[2001:db8::1]/ad.js'],
  ['ads.example.com', '/banner/*', 'https://ads.example.com/Banner/a.png'],
  ['ads.example.com', '^*/pixel', 'https://ads.example.com:8080/v1/pixel'],
  ['ads.example.com', '*.js', 'https://ads.example.com/a.js'],
  ['ads.example.com', '/ad^', 'https://ads.example.com/ad'],
  ['ads.example.com', '/ad^', 'https://ads.example.com/ad?id=1'],
  ['', '/ad^*', 'https://example.org/ad'],
  ['', '/ad^|', 'https://example.org/ad/'],
  ['', '.gif|', 'https://example.org/a.gif'],
  ['', '|http://', 'http://example.org/'],
  ['', '||ads.', 'https://www.ads.example.org/'],
  ['', '?a=(1)+[2]|{3}$', 'https://example.org/?a=(1)+[2]|{3}$'],
])('host "%s" with pattern "%s" matches %s', (host, pattern, url) => {
  expect(matchesUrl(host, pattern, url)).toBe(true);
});

test.each([
  ['ads.example.com', '', 'https://ads.example.com.example.net/'],
  ['ads.example.com', '', 'https://adsxexample.com/'],
  ['ads.example.com', '', 'https://ads.example.com@example.net/'],
  ['ads.example.com', '/banner/*', 'https://downloads.example.com/banner/a.png'],
  ['ads.example.com', '/banner/*', 'https://example.org/?ref=ads.example.com/banner/a'],
  ['ads.example.com', '/banner/*', 'https://ads.example.com/news/banner/a.png'],
  ['ads.example.com', '*.js', 'https://ads.example.community/a.js'],
  ['ads.example.com', '/ad^', 'https://ads.example.com/address'],
  ['', '/ad^|', 'https://example.org/ad/a'],
  ['', '.gif|', 'https://example.org/a.gif?size=2'],
  ['', '|http://', 'https://example.org/?next=http://example.net/'],
  ['', '||ads.', 'https://downloads.example.org/'],
])('host "%s" with pattern "%s" does not match %s', (host, pattern, url) => {
  expect(matchesUrl(host, pattern, url)).toBe(false);
});
