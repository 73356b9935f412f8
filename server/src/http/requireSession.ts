import type { FastifyRequest } from 'fastify';

import type { HttpApp } from './createHttpApp';
import { BEARER_SECURITY } from './openApi';
import type { LenderScope } from '../features/accounts/lenderTransaction';
import { authenticateSession } from '../features/accounts/sessions';
import { writeHeadersSchema } from '../features/idempotency/handleWrite';
import type { ServerContext } from '../services';

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in lender. Set only on routes behind `requireSession`. */
    scope: LenderScope;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Makes every route of the encapsulated `app` answer 401 without a valid session token. */
export function requireSession(app: HttpApp, context: ServerContext): void {
  app.decorateRequest('scope');

  app.addHook('onRequest', async (request, reply) => {
    request.scope = await authenticateSession(context, getBearerToken(request));
    // A phone's HTTP cache would keep the lender's data after sign-out.
    reply.header('cache-control', 'no-store');
  });

  app.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: BEARER_SECURITY };
    if (route.method !== 'GET' && route.method !== 'HEAD') {
      route.schema.headers = writeHeadersSchema;
    }
  });
}
