import { once } from 'node:events';
import http from 'node:http';
import { gzipSync } from 'node:zlib';
import { createRulesApi } from 'src/networking/createRulesApi';
import { FIXED_RULES_RESPONSE } from 'test/fakes/createFakeRulesApi';

let server;

async function startApi(handleRequest) {
  server = http.createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return createRulesApi(`http://127.0.0.1:${server.address().port}`);
}

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

test('resolves to the parsed body', async () => {
  const api = await startApi((_, response) => response.end(JSON.stringify(FIXED_RULES_RESPONSE)));

  expect(await api.fetchLatestRules()).toEqual(FIXED_RULES_RESPONSE);
});

test('sends nothing that differs between phones', async () => {
  const api = await startApi(({ url, headers }, response) =>
    response.end(JSON.stringify({ url, ...headers })),
  );

  expect(await api.fetchLatestRules()).toEqual({
    url: '/rules/latest',
    accept: 'application/json, text/plain, */*',
    'accept-encoding': expect.any(String),
    'accept-language': 'en',
    connection: expect.any(String),
    host: `127.0.0.1:${server.address().port}`,
    'user-agent': 'Pollex',
  });
});

test.each([206, 404, 503])('rejects status %i', async status => {
  const api = await startApi((_, response) => response.writeHead(status).end('{}'));

  await expect(api.fetchLatestRules()).rejects.toThrow(`status code ${status}`);
});

test('rejects a body that is not JSON', async () => {
  const api = await startApi((_, response) => response.end('<h1>Sign in to Wi-Fi</h1>'));

  await expect(api.fetchLatestRules()).rejects.toThrow('JSON');
});

test('rejects a body that decompresses to over 32 MB', async () => {
  const body = gzipSync(JSON.stringify('a'.repeat(32 * 1024 * 1024)));
  const api = await startApi((_, response) =>
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(body),
  );

  await expect(api.fetchLatestRules()).rejects.toThrow('MAX_RESPONSE_BYTES');
});

test('rejects a body that is still arriving after 30 seconds', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const api = await startApi((_, response) =>
    response.write('{', () => jest.advanceTimersByTime(30_000)),
  );

  await expect(api.fetchLatestRules()).rejects.toThrow();
});
