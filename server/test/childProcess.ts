import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { onTestFinished, vi } from 'vitest';

import { productionSettingsSchema } from '../src/startup/settings';

const SETTING_NAMES = Object.keys(productionSettingsSchema.shape);

export function buildSpawnOptions(settings: object) {
  // An empty variable overrides the developer's .env value, and counts as unset.
  const emptySettings = Object.fromEntries(SETTING_NAMES.map((name) => [name, '']));
  return {
    cwd: fileURLToPath(new URL('../..', import.meta.url)),
    env: { ...process.env, ...emptySettings, PORT: '0', ...settings },
  };
}

/** Runs the entry point `scriptPath`, relative to the repository root, until the test ends. */
export function startProcess(scriptPath: string, settings: object, scriptArguments: string[] = []) {
  const nodeArguments = ['--import', 'tsx', scriptPath, ...scriptArguments];
  const child = spawn(process.execPath, nodeArguments, buildSpawnOptions(settings));
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const closed = once(child, 'close');

  async function waitForExit() {
    const [exitCode] = await closed;
    return { exitCode, output };
  }

  function terminate(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return waitForExit();
  }

  /** Resolves with the first loopback URL that the process prints. */
  function waitForUrl() {
    return vi.waitUntil(() => /http:\/\/127\.0\.0\.1:\d+/.exec(output)?.[0], { timeout: 50_000 });
  }

  /** Resolves when the process has printed `text` at least `minCount` times. */
  function waitForOutput(text: string, minCount = 1) {
    return vi.waitUntil(() => output.split(text).length > minCount, { timeout: 50_000 });
  }

  onTestFinished(async () => {
    await terminate();
  });
  return { waitForExit, waitForUrl, waitForOutput, terminate };
}
