import { CommandError, runCommand } from './command';
import { DEFAULT_SHUTDOWN_TIMEOUT_SECONDS } from './settings';
import type { Server } from '../createServer';

export async function startListening(server: Server, host: string, port: number): Promise<void> {
  await server.app.ready();
  await server.app.listen({ host, port }).catch((error: Error) => {
    throw new CommandError(`${error.message}. Set HOST and PORT to an available address.`);
  });
}

function exitAfterTimeout(timeoutMs: number): void {
  setTimeout(() => {
    console.error(`The shutdown exceeded timeoutMs ${timeoutMs}. Unfinished jobs will run again.`);
    process.exit(1);
  }, timeoutMs).unref();
}

/**
 * Calls `close` once, on the first SIGINT or SIGTERM, because npm and tsx each forward the same
 * signal. Exits with status 1 if the process still runs after `timeoutMs`.
 */
export function closeOnSignal(
  close: () => Promise<void>,
  timeoutMs = DEFAULT_SHUTDOWN_TIMEOUT_SECONDS * 1000,
): void {
  const firstSignal = new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
  void firstSignal.then(() => {
    exitAfterTimeout(timeoutMs);
    return runCommand(close);
  });
}
