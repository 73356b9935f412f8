import { existsSync } from 'node:fs';
import path from 'node:path';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, or else the first Chromium executable on PATH. */
export function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory) => COMMAND_NAMES.map((name) => path.join(directory, name)))
      .find(existsSync);

  if (!executablePath) {
    throw new Error('CHROMIUM_PATH is not set and PATH contains no Chromium executable');
  }
  return executablePath;
}
