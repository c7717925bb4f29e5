import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const ADDRESS_LINE = /^Rules API: (http:\/\/[^/]+)/;

interface RulesServer {
  baseUrl: string;
  stop(): Promise<void>;
}

/** Starts the real server on a temporary database, with the filter lists at `listPaths` published. */
export async function startRulesServer(listPaths: string[]): Promise<RulesServer> {
  const child = spawn(
    'server/.venv/bin/python',
    ['dev/api/serve.py', '--port', '0', '--temporary-database', '--lists', ...listPaths],
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const exit = once(child, 'exit');
  const baseUrl = await new Promise<string>((resolve, reject) => {
    exit.then(([code]) => reject(new Error(`Rules server exited with code=${code}`)), reject);
    createInterface(child.stdout).on('line', line => {
      const address = ADDRESS_LINE.exec(line)?.[1];
      if (address) {
        resolve(address);
      }
    });
  });
  return {
    baseUrl,
    async stop() {
      child.kill();
      await exit;
    },
  };
}
