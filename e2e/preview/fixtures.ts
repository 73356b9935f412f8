import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import path from 'node:path';

import { test as baseTest, expect } from '@playwright/test';

import { spawnDevServer } from '../../dev/server/spawnDevServer';

const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../..');
const BUNDLING_TIMEOUT_MS = 300_000;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

function spawnMetro(port, apiUrl) {
  const expoCommand = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [expoCommand, 'start', '--dev-client', '--port', String(port)], {
    cwd: path.join(REPOSITORY_DIRECTORY, 'dev/mobile'),
    env: {
      ...process.env,
      CI: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Adds `preview`, the dev server and Metro as `npm run dev` starts them, and opens it in `page`. */
export const test = baseTest.extend({
  preview: [
    async ({ browser }, provideFixture) => {
      const server = await spawnDevServer(REPOSITORY_DIRECTORY);
      const port = await findFreePort();
      const metro = spawnMetro(port, server.url);
      const appUrl = `http://localhost:${port}`;
      try {
        // The first page load builds the bundle, which can exceed the test timeout.
        const page = await browser.newPage();
        await expect(() => page.goto(appUrl, { timeout: 0 })).toPass();
        await page.close();
        await provideFixture({ appUrl, apiUrl: server.url });
      } finally {
        metro.kill();
        await server.stop();
      }
    },
    { scope: 'worker', timeout: BUNDLING_TIMEOUT_MS },
  ],

  page: async ({ page, preview }, provideFixture) => {
    await page.goto(preview.appUrl);
    await provideFixture(page);
  },
});
