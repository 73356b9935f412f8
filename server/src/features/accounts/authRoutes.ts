import { sessionSchema, signInSchema, signUpSchema } from '@dueleaf/domain';

import { signInWithEmail, signUpWithEmail } from './emailAuthentication';
import type { HttpApp } from '../../http/createHttpApp';
import type { ServerContext } from '../../services';

export function registerAuthRoutes(app: HttpApp, context: ServerContext): void {
  app.post('/auth/email/signup', {
    schema: { summary: 'Create an account', body: signUpSchema, response: { 201: sessionSchema } },
    handler: async (request, reply) =>
      reply.status(201).send(await signUpWithEmail(context, request.body)),
  });

  app.post('/auth/email/signin', {
    schema: { summary: 'Sign in', body: signInSchema, response: { 200: sessionSchema } },
    handler: (request) => signInWithEmail(context, request.body),
  });
}
