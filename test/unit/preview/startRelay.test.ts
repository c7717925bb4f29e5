import { OUTCOME_HEADER } from 'dev/relay/protocol';
import { startRelay, type Relay } from 'dev/relay/startRelay';
import { once } from 'node:events';
import { createServer, request, type IncomingHttpHeaders, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

const PREVIEW_ORIGIN = 'http://127.0.0.1:5173';

let relay: Relay;
let upstream: Server;
let upstreamUrl: string;
let upstreamRequestHeaders: IncomingHttpHeaders[];

beforeEach(async () => {
  upstreamRequestHeaders = [];
  upstream = createServer(({ url = '', headers }, response) => {
    upstreamRequestHeaders.push(headers);
    const location = { '/redirect': '/page', '/loop': '/loop', '/data': 'data:,text' }[url];
    response.writeHead(location ? 302 : 200, {
      ...(location && { location }),
      'access-control-allow-origin': '*',
      'content-type': 'text/html',
      'set-cookie': 'session=1',
    });
    response.end('upstream page');
  }).listen(0, '127.0.0.1');
  await once(upstream, 'listening');
  upstreamUrl = `http://127.0.0.1:${(upstream.address() as AddressInfo).port}`;
  relay = await startRelay({ previewOrigins: [PREVIEW_ORIGIN], isLoopbackOnly: true });
});

afterEach(() => {
  relay.close();
  upstream.close().closeAllConnections();
});

async function requestRelay(url: string, { query = {}, headers = {}, method = 'GET' } = {}) {
  const parameters = new URLSearchParams({ token: relay.session.token, url, ...query });
  const relayRequest = request(`${relay.session.origin}/?${parameters}`, {
    method,
    headers: { origin: PREVIEW_ORIGIN, ...headers },
  }).end();
  const [response] = await once(relayRequest, 'response');
  return {
    statusCode: response.statusCode,
    headers: response.headers,
    outcome: JSON.parse(decodeURIComponent(response.headers[OUTCOME_HEADER] ?? 'null')),
    body: await text(response),
  };
}

test('relays the body of a page', async () => {
  expect((await requestRelay(upstreamUrl)).body).toBe('upstream page');
});

test('reports the final URL of a redirect', async () => {
  expect((await requestRelay(`${upstreamUrl}/redirect`)).outcome.url).toBe(`${upstreamUrl}/page`);
});

test.each([
  ['a redirect loop', '/loop'],
  ['a redirect to a scheme other than http(s)', '/data'],
])('fails on %s', async (_, path) => {
  const { outcome } = await requestRelay(upstreamUrl + path);

  expect(outcome).toMatchObject({ type: 'failure', reason: 'unreachable' });
});

test.each([
  ['a wrong token', { query: { token: 'wrong' } }, 403],
  ['another Host header', { headers: { host: 'rebound.example' } }, 403],
  ['the opaque origin of a relayed page', { headers: { origin: 'null' } }, 403],
  ['the POST method', { method: 'POST' }, 405],
  ['an invalid URL', { query: { url: 'not a url' } }, 400],
])('refuses %s without an upstream request', async (_, overrides, expectedStatusCode) => {
  const { statusCode } = await requestRelay(upstreamUrl, overrides);

  expect(statusCode).toBe(expectedStatusCode);
  expect(upstreamRequestHeaders).toEqual([]);
});

test('passes no cookie in either direction', async () => {
  const { headers } = await requestRelay(upstreamUrl, { headers: { cookie: 'preview=1' } });

  expect(upstreamRequestHeaders[0]).not.toHaveProperty('cookie');
  expect(headers).not.toHaveProperty('set-cookie');
});

test('allows only the preview origin to read a response', async () => {
  const { headers } = await requestRelay(upstreamUrl);

  expect(headers['access-control-allow-origin']).toBe(PREVIEW_ORIGIN);
});

test('sends a Mac user agent for a desktop site', async () => {
  await requestRelay(upstreamUrl, { query: { desktop: '' } });

  expect(upstreamRequestHeaders[0]?.['user-agent']).toContain('Macintosh');
});

test.each([
  ['https://unknown.example/', 'unknownHost'],
  ['https://timeout.example/', 'timeout'],
  ['https://certificate.example/', 'certificate'],
  ['https://old.example/', 'unreachable'],
])('fails the sample %s with reason %s', async (url, reason) => {
  expect((await requestRelay(url)).outcome).toEqual({ type: 'failure', url, reason });
});

test('escapes a search query in a sample page', async () => {
  const { body } = await requestRelay('https://wiki.example/search?q=<script>');

  expect(body).toContain('Results for &lt;script&gt;');
});
