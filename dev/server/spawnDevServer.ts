import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { dropDatabase, getLocalDatabaseUrl } from './localDatabase';

interface DevServerProcess {
  url: string;
  /** Ends the process and deletes its database and files. */
  stop(): Promise<void>;
}

/** Starts the dev server as a child process, on a free port and a new database. */
export async function spawnDevServer(repositoryDirectory: string): Promise<DevServerProcess> {
  const databaseUrl = getLocalDatabaseUrl(`dueleaf_test_${randomUUID().replaceAll('-', '')}`);
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'dueleaf-storage-'));
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/test/devServerMain.ts'], {
    cwd: repositoryDirectory,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      STORAGE_DIRECTORY: storageDirectory,
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: '',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      const match = /Dueleaf API: (\S+)/.exec(line);
      if (match?.[1]) {
        resolve(match[1]);
      }
    });
    child.on('exit', (code) => reject(new Error(`The dev server exited with code ${code}`)));
  });

  return {
    url,
    async stop() {
      child.kill();
      await exit;
      await dropDatabase(databaseUrl);
      await rm(storageDirectory, { recursive: true });
    },
  };
}
