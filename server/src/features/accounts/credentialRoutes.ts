import {
  changePasswordSchema,
  emailRequestSchema,
  userSchema,
  verifyEmailSchema,
} from '@dueleaf/domain';

import { changePassword } from './changePassword';
import { requestEmailChange, requestEmailVerification, verifyEmail } from './emailVerification';
import { findUser } from './userResponse';
import type { HttpApp } from '../../http/createHttpApp';
import { getBearerToken } from '../../http/requireSession';
import { noContentSchema } from '../../http/routeSchemas';
import type { ServerContext } from '../../services';
import { handleWrite } from '../idempotency/handleWrite';

export function registerCredentialRoutes(app: HttpApp, context: ServerContext): void {
  app.post('/auth/email/verify', {
    schema: {
      summary: 'Verify the email with its code',
      body: verifyEmailSchema,
      response: { 200: userSchema },
    },
    handler: ({ scope, body }, reply) =>
      verifyEmail(context, scope.ownerId, body.code, (execute) =>
        handleWrite(context, reply, { statusCode: 200, execute, findRecord: findUser }),
      ),
  });

  app.post('/auth/email/verify/resend', {
    schema: { summary: "Send a new code to the account's email", response: { 202: userSchema } },
    handler: (_request, reply) =>
      handleWrite(context, reply, {
        statusCode: 202,
        execute: requestEmailVerification,
        findRecord: findUser,
      }),
  });

  app.post('/me/email', {
    schema: {
      summary: 'Send a code to an email that is to replace a missing or unverified one',
      body: emailRequestSchema,
      response: { 202: userSchema },
    },
    handler: ({ scope, body }, reply) =>
      requestEmailChange(scope, body.email, (execute) =>
        handleWrite(context, reply, { statusCode: 202, execute, findRecord: findUser }),
      ),
  });

  app.post('/me/password', {
    schema: {
      summary: 'Change the password, and revoke the other sessions',
      body: changePasswordSchema,
      response: { 204: noContentSchema },
    },
    // Not through handleWrite, whose idempotency record would be a fast hash of the passwords.
    handler: async (request, reply) => {
      await changePassword(context, request.scope, getBearerToken(request), request.body);
      return reply.status(204).send();
    },
  });
}
