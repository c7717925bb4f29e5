import { getConnectionSecurity } from 'src/domain/address/getConnectionSecurity';
import { getHost } from 'src/domain/address/parseUrl';
import { truncateHost } from 'src/domain/address/truncateHost';

test('displays a host in punycode', () => {
  expect(getHost('https://n\u0435ws.com/')).toBe('xn--nws-rdd.com');
});

test('displays a host without credentials', () => {
  expect(getHost('https://bank.example:secret@other.example/')).toBe('other.example');
});

test('truncates a long host at its start', () => {
  expect(truncateHost('bank.example.com.account.sign-in.verify.example.net')).toBe(
    '…sign-in.verify.example.net',
  );
});

test('never truncates a long registrable domain', () => {
  const domain = `${'a'.repeat(40)}.co.uk`;

  expect(truncateHost(`www.${domain}`)).toBe(`…${domain}`);
});

test.each([
  'http://example.org/',
  'http://localhost.example.org/',
  'http://127.0.0.1.example.org/',
  'http://192.168.0.1/',
])('rates %s as insecure', url => {
  expect(getConnectionSecurity(url)).toBe('insecure');
});

test.each([
  'http://localhost:3000/',
  'http://app.localhost/',
  'http://127.8.9.1/',
  'http://[::1]/',
  'about:blank',
])('makes no claim about %s', url => {
  expect(getConnectionSecurity(url)).toBe('neutral');
});
