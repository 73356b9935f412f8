import {
  accountExistenceSchema,
  confirmResetSchema,
  emailRequestSchema,
  facebookSignInSchema,
  googleSignInSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
} from '@dueleaf/domain';
import { normalizeIP } from '@fastify/rate-limit';

import { signInWithEmail, signUpWithEmail } from './emailAuthentication';
import { confirmPasswordReset, requestPasswordReset } from './passwordReset';
import { signInWithProvider } from './providerAuthentication';
import { findUserRow } from './userRepository';
import type { HttpApp } from '../../http/createHttpApp';
import { idParamsSchema, noContentSchema } from '../../http/routeSchemas';
import type { ServerContext } from '../../services';

export function registerSignUpRoute(app: HttpApp, context: ServerContext): void {
  app.post('/auth/email/signup', {
    schema: { summary: 'Create an account', body: signUpSchema, response: { 201: sessionSchema } },
    handler: async ({ body }, reply) =>
      reply.status(201).send(await signUpWithEmail(context, body)),
  });
}

export function registerAuthRoutes(app: HttpApp, context: ServerContext): void {
  app.post('/auth/email/signin', {
    schema: { summary: 'Sign in', body: signInSchema, response: { 200: sessionSchema } },
    handler: ({ body, ip }) => signInWithEmail(context, body, normalizeIP(ip)),
  });

  // Needs no session, because a deletion revokes them all. `id` is a random UUID.
  app.get('/auth/accounts/:id', {
    schema: {
      summary: 'Check whether an account exists, to confirm its deletion',
      params: idParamsSchema,
      response: { 200: accountExistenceSchema },
    },
    handler: async ({ params }) => ({
      exists: (await findUserRow(context.database, params.id)) !== undefined,
    }),
  });

  app.post('/auth/google', {
    schema: {
      summary: 'Sign in or up with Google',
      body: googleSignInSchema,
      response: { 200: sessionSchema },
    },
    handler: ({ body }) => signInWithProvider(context, 'google', context.googleVerifier, body),
  });

  app.post('/auth/facebook', {
    schema: {
      summary: 'Sign in or up with Facebook',
      body: facebookSignInSchema,
      response: { 200: sessionSchema },
    },
    handler: ({ body }) => signInWithProvider(context, 'facebook', context.facebookVerifier, body),
  });

  app.post('/auth/email/reset', {
    schema: {
      summary: 'Email a password reset code',
      body: emailRequestSchema,
      response: { 202: noContentSchema },
    },
    handler: async ({ body, ip }, reply) => {
      await requestPasswordReset(context, body.email, normalizeIP(ip));
      return reply.status(202).send();
    },
  });

  app.post('/auth/email/reset/confirm', {
    schema: {
      summary: 'Set a new password, and revoke every session',
      body: confirmResetSchema,
      response: { 204: noContentSchema },
    },
    handler: async ({ body, ip }, reply) => {
      await confirmPasswordReset(context, body, normalizeIP(ip));
      return reply.status(204).send();
    },
  });
}
