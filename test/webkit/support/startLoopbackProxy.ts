import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import type { Duplex } from 'node:stream';
import { TLSSocket } from 'node:tls';

const TLS_HANDSHAKE_BYTE = 0x16;

export interface ProxyResponse {
  body?: string | Buffer;
  status?: number;
  /** Lower-case names. `content-type` defaults to UTF-8 HTML. */
  headers?: Record<string, string>;
}

interface LoopbackProxy {
  url: string;
  /** Responses by absolute URL. Any other URL gets an empty 200 response. */
  responses: Map<string, ProxyResponse>;
  /** The absolute URL of every http(s) and WebSocket request, oldest first. */
  requestedUrls: string[];
  stop(): Promise<void>;
}

/** Returns a self-signed certificate and its key in one PEM string. */
function createCertificate(): string {
  const parameters =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=proxy.test -keyout -';
  return execFileSync('openssl', parameters.split(' '), { encoding: 'utf8', stdio: 'pipe' });
}

function getRequestUrl(request: http.IncomingMessage, scheme: 'http' | 'ws'): string {
  const target = request.url ?? '';
  const securitySuffix = request.socket instanceof TLSSocket ? 's' : '';
  return target.startsWith('/')
    ? `${scheme}${securitySuffix}://${request.headers.host}${target}`
    : target;
}

/** Starts a proxy that answers every request itself and never opens an outbound connection. */
export async function startLoopbackProxy(): Promise<LoopbackProxy> {
  const responses = new Map<string, ProxyResponse>();
  const requestedUrls: string[] = [];
  const sockets = new Set<Duplex>();
  const pem = createCertificate();
  const serverOptions = { maxHeaderSize: 1 << 20 };
  const plainServer = http.createServer(serverOptions);
  const tlsServer = https.createServer({ ...serverOptions, key: pem, cert: pem });

  for (const server of [plainServer, tlsServer]) {
    server.on('request', (request, response) => {
      const url = getRequestUrl(request, 'http');
      requestedUrls.push(url);
      const { body, status = 200, headers } = responses.get(url) ?? {};
      response.writeHead(status, {
        'content-type': 'text/html; charset=utf-8',
        'cache-control': 'no-store',
        ...headers,
      });
      response.end(body);
    });
    server.on('upgrade', (request, socket) => {
      requestedUrls.push(getRequestUrl(request, 'ws'));
      socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
    });
  }
  plainServer.on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    socket.on('error', () => socket.destroy());
  });
  plainServer.on('connect', (_request, socket) => {
    socket.write('HTTP/1.1 200 Connection Established\r\n\r\n');
    socket.once('data', (chunk: Buffer) => {
      socket.pause().unshift(chunk);
      if (chunk[0] === TLS_HANDSHAKE_BYTE) {
        tlsServer.emit('connection', socket);
      } else {
        plainServer.emit('connection', socket);
        socket.resume();
      }
    });
  });

  await once(plainServer.listen(0, '127.0.0.1'), 'listening');
  const address = plainServer.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`address=${address}: expected a TCP address`);
  }
  return {
    url: `http://127.0.0.1:${address.port}`,
    responses,
    requestedUrls,
    async stop() {
      sockets.forEach(socket => socket.destroy());
      await new Promise(resolve => plainServer.close(resolve));
    },
  };
}
