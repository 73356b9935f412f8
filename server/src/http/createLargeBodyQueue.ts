import { finished } from 'node:stream';

import type { onRequestHookHandler } from 'fastify';

import { createKeyedQueue } from '../security/keyedQueue';

const LARGE_BODY_CONCURRENCY = 4;

/**
 * Returns the `onRequest` hook of a route that holds megabytes of its body in memory. It queues a
 * lender's requests before their bodies are read, each until its response has ended.
 */
export function createLargeBodyQueue(): onRequestHookHandler {
  const enqueueRequest = createKeyedQueue({ concurrency: LARGE_BODY_CONCURRENCY });

  return (request, reply, done) => {
    const responseEnded = new Promise((resolve) => finished(reply.raw, resolve));
    enqueueRequest(request.scope.ownerId, () => {
      done();
      return responseEnded;
    }).catch(done);
  };
}
