import type { FastifyRequest } from 'fastify';

import { authenticateSession } from './sessions';
import type { HttpApp } from '../../http/createHttpApp';
import { writeHeadersSchema } from '../../http/handleWrite';
import { BEARER_SECURITY } from '../../http/openApi';
import type { ServerContext } from '../../services';

export function getBearerToken(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Makes every route of the encapsulated `app` return 401 without a valid session token. */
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
