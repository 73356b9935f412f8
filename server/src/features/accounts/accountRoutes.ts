import { paymentMethodChangeSchema, updateUserSchema, userSchema } from '@dueleaf/domain';

import { deleteAccount } from './deleteAccount';
import { getBearerToken } from './requireSession';
import { revokeSession } from './sessions';
import { changePaymentMethod, updateProfile } from './updateProfile';
import { getUser, serializeUser } from './userResponse';
import { runLenderTransaction } from '../../database/lenderTransaction';
import type { HttpApp } from '../../http/createHttpApp';
import { handleWrite } from '../../http/handleWrite';
import { noContentSchema } from '../../http/routeSchemas';
import type { ServerContext } from '../../services';

export function registerAccountRoutes(app: HttpApp, context: ServerContext): void {
  app.post('/auth/signout', {
    schema: { summary: 'Revoke the session token', response: { 204: noContentSchema } },
    handler: async (request, reply) => {
      await revokeSession(request.scope, getBearerToken(request));
      return reply.status(204).send();
    },
  });

  app.get('/me', {
    schema: { summary: 'Get the signed-in user', response: { 200: userSchema } },
    handler: ({ scope }) => serializeUser(scope.lender, scope.now),
  });

  app.patch('/me', {
    schema: { summary: 'Edit the profile', body: updateUserSchema, response: { 200: userSchema } },
    handler: ({ body }, reply) =>
      handleWrite(context, reply, {
        statusCode: 200,
        execute: (transaction) => updateProfile(transaction, body),
        findRecord: getUser,
      }),
  });

  app.patch('/me/payment-methods', {
    schema: {
      summary: 'Add, replace or remove one payment method',
      body: paymentMethodChangeSchema,
      response: { 200: userSchema },
    },
    handler: ({ body }, reply) =>
      handleWrite(context, reply, {
        statusCode: 200,
        execute: (transaction) => changePaymentMethod(transaction, body),
        findRecord: getUser,
      }),
  });

  app.delete('/me', {
    schema: {
      summary: 'Erase the account and all of its data',
      response: { 204: noContentSchema },
    },
    // Does not use `handleWrite`, whose idempotency record references the deleted user.
    handler: async ({ scope }, reply) => {
      await runLenderTransaction({ ...context, requester: 'lender' }, scope.ownerId, deleteAccount);
      return reply.status(204).send();
    },
  });
}
