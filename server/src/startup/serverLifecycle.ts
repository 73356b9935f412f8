import { CommandError, runCommand } from './command';
import type { Server } from '../createServer';

export async function startListening(server: Server, host: string, port: number): Promise<void> {
  await server.app.ready();
  await server.app.listen({ host, port }).catch((error: Error) => {
    throw new CommandError(`${error.message}. Set HOST and PORT to an available address.`);
  });
}

/** Calls `close` once, on the first SIGINT or SIGTERM. npm and tsx each forward the same signal. */
export function closeOnSignal(close: () => Promise<void>): void {
  const firstSignal = new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
  void firstSignal.then(() => runCommand(close));
}
