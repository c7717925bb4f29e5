import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 5273);
const API_PORT = Number(process.env.E2E_API_PORT ?? PREVIEW_PORT + 3000);
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const VITE_OPTIONS = '--config dev/vite.config.mts --logLevel error';

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(directory => CHROMIUM_NAMES.map(name => path.join(directory, name)))
      .find(existsSync);
  if (!executablePath) {
    throw new Error(`PATH has none of ${CHROMIUM_NAMES.join(', ')}, and CHROMIUM_PATH is not set`);
  }
  return executablePath;
}

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: `test-results/${PREVIEW_PORT}`,
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    // Software GPU emulation is several times slower than plain software drawing.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  webServer: [
    {
      name: 'api',
      command: `server/.venv/bin/python dev/api/serve.py --temporary-database --port ${API_PORT}`,
      url: `http://127.0.0.1:${API_PORT}/rules/latest`,
      // The API drops its temporary database when it receives this signal.
      gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
    },
    {
      name: 'preview',
      command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS}`,
      port: PREVIEW_PORT,
      timeout: 180_000,
      env: {
        PREVIEW_PORT: String(PREVIEW_PORT),
        API_PORT: String(API_PORT),
        RELAY_LOOPBACK_ONLY: '1',
      },
    },
  ],
});
