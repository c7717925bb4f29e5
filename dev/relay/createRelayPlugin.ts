import { SESSION_PATH } from 'dev/relay/protocol';
import { startRelay } from 'dev/relay/startRelay';
import type { Plugin, PreviewServer, ViteDevServer } from 'vite';

async function attachRelay(server: ViteDevServer | PreviewServer): Promise<void> {
  const previewHosts = ['127.0.0.1', 'localhost'].map(
    hostname => `${hostname}:${server.config.server.port}`,
  );
  const relay = await startRelay({
    previewOrigins: previewHosts.map(host => `http://${host}`),
    isLoopbackOnly: process.env.RELAY_LOOPBACK_ONLY === '1',
  });
  server.httpServer?.on('close', relay.close);
  server.middlewares.use(SESSION_PATH, ({ headers }, response) => {
    if (previewHosts.includes(headers.host ?? '') && headers['sec-fetch-site'] === 'same-origin') {
      response.writeHead(200, { 'cache-control': 'no-store', 'content-type': 'application/json' });
      response.end(JSON.stringify(relay.session));
    } else {
      response.writeHead(403).end();
    }
  });
}

/** Runs the relay beside Vite's server, and gives its token to the preview's own origin only. */
export function createRelayPlugin(): Plugin {
  return { name: 'relay', configureServer: attachRelay, configurePreviewServer: attachRelay };
}
