import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { createFaviconClient } from 'src/networking/createFaviconClient';

const MAX_BYTE_COUNT = 256 * 1024;

let response: { status?: number; type: string; body: Buffer };

const server = http.createServer((_request, serverResponse) => {
  serverResponse.writeHead(response.status ?? 200, { 'content-type': response.type });
  serverResponse.end(response.body);
});

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => {
  server.closeAllConnections();
  server.close();
});

function fetchFavicon(nextResponse: typeof response) {
  response = nextResponse;
  const { port } = server.address() as AddressInfo;
  return createFaviconClient().fetchFavicon(`http://127.0.0.1:${port}/favicon.ico`);
}

test('encodes an image of the maximum size as a data URI', async () => {
  const body = Buffer.from(Array.from({ length: MAX_BYTE_COUNT }, (_, index) => index % 256));

  expect(await fetchFavicon({ type: 'image/x-icon; charset=binary', body })).toBe(
    `data:image/x-icon;base64,${body.toString('base64')}`,
  );
});

test.each([
  ['an image above 256 KB', { type: 'image/png', body: Buffer.alloc(MAX_BYTE_COUNT + 1) }],
  ['an empty body', { type: 'image/png', body: Buffer.alloc(0) }],
  ['a web page', { type: 'text/html', body: Buffer.from('<p>') }],
  ['SVG', { type: 'image/svg+xml', body: Buffer.from('<svg/>') }],
  ['an error status', { status: 404, type: 'image/png', body: Buffer.alloc(9) }],
])('resolves to null for %s', async (_title, nextResponse) => {
  expect(await fetchFavicon(nextResponse)).toBeNull();
});
