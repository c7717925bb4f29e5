import { fetchUpstream } from 'dev/relay/fetchUpstream';
import { OUTCOME_HEADER, type RelaySession } from 'dev/relay/protocol';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { Writable } from 'node:stream';

interface RelayOptions {
  /** The only origins that may read a response. */
  previewOrigins: string[];
  isLoopbackOnly: boolean;
}

export interface Relay {
  session: RelaySession;
  close(): void;
}

/** Serves `GET /?token=…&url=…[&desktop]` on a free loopback port. */
export async function startRelay({ previewOrigins, isLoopbackOnly }: RelayOptions): Promise<Relay> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`address=${address}: expected a TCP address`);
  }
  const host = `127.0.0.1:${address.port}`;
  const session = { origin: `http://${host}`, token: randomUUID() };

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { searchParams } = new URL(request.url ?? '/', session.origin);
    const origin = request.headers.origin ?? '';
    const url = searchParams.get('url') ?? '';
    if (request.method !== 'GET') {
      response.writeHead(405, { allow: 'GET' }).end();
      return;
    }
    if (
      request.headers.host !== host ||
      !previewOrigins.includes(origin) ||
      searchParams.get('token') !== session.token
    ) {
      response.writeHead(403).end();
      return;
    }
    if (!URL.canParse(url)) {
      response.writeHead(400).end();
      return;
    }

    const controller = new AbortController();
    response.on('close', () => controller.abort());
    const { outcome, body } = await fetchUpstream(new URL(url), {
      isDesktop: searchParams.has('desktop'),
      isLoopbackOnly,
      signal: controller.signal,
    });
    // No upstream header is copied: cookies and CORS headers stop here, and nothing is rendered.
    response.writeHead(200, {
      'access-control-allow-origin': origin,
      'access-control-expose-headers': OUTCOME_HEADER,
      'cache-control': 'no-store',
      'content-type': 'application/octet-stream',
      'x-content-type-options': 'nosniff',
      [OUTCOME_HEADER]: encodeURIComponent(JSON.stringify(outcome)),
    });
    response.flushHeaders();
    if (body) {
      await body.pipeTo(Writable.toWeb(response));
    } else {
      response.end();
    }
  }

  server.on('request', (request, response) => {
    handleRequest(request, response).catch(() => response.destroy());
  });
  return { session, close: () => server.close().closeAllConnections() };
}
