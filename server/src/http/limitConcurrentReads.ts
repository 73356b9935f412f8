import type { HttpApp } from './createHttpApp';
import { createKeyedQueue } from '../security/keyedQueue';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Exempts a route from `limitConcurrentReads`: its time is spent without a connection. */
    isFileDownload?: boolean;
  }
}

/** Queues the reads of the encapsulated `app` per lender, so that none exhausts the pool. */
export function limitConcurrentReads(app: HttpApp, concurrency: number): void {
  const enqueueRead = createKeyedQueue({ concurrency });

  app.addHook('onRoute', (route) => {
    if ((route.method === 'GET' || route.method === 'HEAD') && !route.config?.isFileDownload) {
      const { handler } = route;
      route.handler = (request, reply) =>
        enqueueRead(request.scope.ownerId, () => handler.call(app, request, reply));
    }
  });
}
