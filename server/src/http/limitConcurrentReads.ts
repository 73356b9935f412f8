import type { HttpApp } from './createHttpApp';
import { createKeyedQueue } from '../security/keyedQueue';

/** Half of `REQUEST_CONNECTION_COUNT`. */
const READ_CONCURRENCY = 5;

/** Queues the JSON reads of the encapsulated `app` per lender, so that none exhausts the pool. */
export function limitConcurrentReads(app: HttpApp): void {
  const enqueueRead = createKeyedQueue({ concurrency: READ_CONCURRENCY });

  app.addHook('onRoute', (route) => {
    // A route without a response schema is a download, whose duration depends on the client.
    if ((route.method === 'GET' || route.method === 'HEAD') && route.schema?.response) {
      const { handler } = route;
      route.handler = (request, reply) =>
        enqueueRead(request.scope.ownerId, () => handler.call(app, request, reply));
    }
  });
}
