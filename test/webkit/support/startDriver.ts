import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Only the distribution's Python has the GObject bindings. */
export const SYSTEM_PYTHON_PATH = '/usr/bin/python3';

const DRIVER_PATH = 'test/webkit/support/webkit_driver.py';
const DRIVER_ENVIRONMENT = { NO_AT_BRIDGE: '1', WEBKIT_DISABLE_COMPOSITING_MODE: '1' };

type DriverLine = { message: string } | { id: number; result?: unknown; error?: string };

interface Driver {
  sendCommand(name: string, parameters: object): Promise<unknown>;
  stop(): Promise<void>;
}

/** Starts `webkit_driver.py` on its own virtual display. */
export function startDriver(
  proxyUrl: string,
  storeDirectory: string,
  onMessage: (message: string) => void,
): Driver {
  const child = spawn(
    'xvfb-run',
    ['--auto-servernum', SYSTEM_PYTHON_PATH, DRIVER_PATH, proxyUrl, storeDirectory],
    { env: { ...process.env, ...DRIVER_ENVIRONMENT } },
  );
  const replyHandlers = new Map<number, (reply: { result?: unknown; error?: string }) => void>();
  let commandCount = 0;
  let errorOutput = '';
  child.stderr.on('data', chunk => (errorOutput += chunk));
  child.stdin.on('error', error => (errorOutput += error.message));
  const exit = once(child, 'exit');

  createInterface(child.stdout).on('line', text => {
    const line: DriverLine = JSON.parse(text);
    if ('message' in line) {
      onMessage(line.message);
    } else {
      replyHandlers.get(line.id)?.(line);
      replyHandlers.delete(line.id);
    }
  });

  return {
    sendCommand(name, parameters) {
      const id = ++commandCount;
      return new Promise((resolve, reject) => {
        replyHandlers.set(id, ({ result, error }) =>
          error === undefined ? resolve(result) : reject(new Error(`command=${name}: ${error}`)),
        );
        exit.then(
          ([code]) => reject(new Error(`WebKit driver exited with code=${code}: ${errorOutput}`)),
          reject,
        );
        child.stdin.write(`${JSON.stringify({ id, name, parameters })}\n`);
      });
    },
    async stop() {
      child.stdin.end();
      await exit;
    },
  };
}
