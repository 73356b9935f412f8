import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { open } from 'node:fs/promises';
import { createServer } from 'node:net';

import { expect, it, onTestFinished, vi } from 'vitest';

import { buildSpawnOptions } from '../childProcess';
import { testDatabaseUrl } from '../createTestServer';
import { listenOnLoopback } from '../loopbackServer';

async function findUnusedUrl() {
  const server = createServer();
  const host = await listenOnLoopback(server);
  await once(server.close(), 'close');
  return new URL(`http://${host}`);
}

/** Every write to a read-only file descriptor fails, as it does on a full volume. */
async function startWithUnwritableLog() {
  const url = await findUnusedUrl();
  const logFile = await open(import.meta.filename, 'r');
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    ...buildSpawnOptions({
      DATABASE_URL: testDatabaseUrl,
      PUBLIC_URL: url.origin,
      PORT: url.port,
      SMTP_URL: `smtp://${await listenOnLoopback(createServer())}`,
      EMAIL_FROM: 'reminders@dueleaf.example',
      STORAGE_DIRECTORY: '.storage',
    }),
    stdio: ['ignore', logFile.fd, logFile.fd],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  await logFile.close();

  const fetchHealth = () => fetch(new URL('/health', url), { signal: AbortSignal.timeout(10_000) });
  await vi.waitFor(fetchHealth, { timeout: 50_000 });
  return { child, fetchHealth };
}

it('serves requests while the log cannot be written', async () => {
  const { fetchHealth } = await startWithUnwritableLog();

  expect((await fetchHealth()).status).toBe(200);
});

it('exits on SIGTERM while the log cannot be written', async () => {
  const { child } = await startWithUnwritableLog();

  child.kill('SIGTERM');

  expect(await once(child, 'exit')).toEqual([0, null]);
});
