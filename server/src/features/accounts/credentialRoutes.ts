import {
  changePasswordSchema,
  emailRequestSchema,
  pendingEmailSchema,
  userSchema,
  verifyEmailSchema,
} from '@dueleaf/domain';

import { changePassword } from './changePassword';
import { requestEmailVerification, verifyEmail } from './emailVerification';
import { getBearerToken } from './requireSession';
import { getUser } from './userResponse';
import type { HttpApp } from '../../http/createHttpApp';
import { handleWrite } from '../../http/handleWrite';
import { noContentSchema } from '../../http/routeSchemas';
import type { ServerContext } from '../../services';
import { findPendingEmail, limitCodeRequests, recordCodeAttempt } from '../emailCodes/emailCodes';

export function registerCredentialRoutes(app: HttpApp, context: ServerContext): void {
  app.post('/auth/email/verify', {
    schema: {
      summary: 'Verify the email with its code',
      body: verifyEmailSchema,
      response: { 200: userSchema },
    },
    handler: async ({ scope, body }, reply) => {
      await recordCodeAttempt({ ...context, requester: 'lender' }, scope.ownerId, 'verify_email');
      await handleWrite(context, reply, {
        statusCode: 200,
        execute: (transaction) => verifyEmail(transaction, body.code),
        findRecord: getUser,
      });
    },
  });

  app.post('/auth/email/verify/resend', {
    schema: { summary: "Send a new code to the account's email", response: { 202: userSchema } },
    handler: (_request, reply) =>
      handleWrite(context, reply, {
        statusCode: 202,
        execute: requestEmailVerification,
        findRecord: getUser,
      }),
  });

  app.get('/me/email', {
    schema: {
      summary: 'Get the email whose verification code is still valid',
      response: { 200: pendingEmailSchema },
    },
    handler: async ({ scope }) => ({ pendingEmail: await findPendingEmail(scope, 'verify_email') }),
  });

  app.post('/me/email', {
    schema: {
      summary: 'Send a code to an email that is to replace a missing or unverified one',
      body: emailRequestSchema,
      response: { 202: userSchema },
    },
    handler: async ({ scope, body }, reply) => {
      // Counted before the transaction, so that a refused request counts too.
      await limitCodeRequests(scope, 'verify_email', scope.ownerId);
      await handleWrite(context, reply, {
        statusCode: 202,
        execute: (transaction) => requestEmailVerification(transaction, body.email),
        findRecord: getUser,
      });
    },
  });

  app.post('/me/password', {
    schema: {
      summary: 'Change the password, and revoke the other sessions',
      body: changePasswordSchema,
      response: { 204: noContentSchema },
    },
    // Does not use `handleWrite`, whose `requestHash` would be a SHA-256 of the passwords.
    handler: async (request, reply) => {
      await changePassword(context, request.scope, getBearerToken(request), request.body);
      return reply.status(204).send();
    },
  });
}
