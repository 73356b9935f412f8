import { userSchema } from '@dueleaf/domain';
import { z } from 'zod';

import { applyPurchase } from './applyPurchase';
import type { HttpApp } from '../../http/createHttpApp';
import { handleWrite } from '../../http/handleWrite';
import type { ServerContext } from '../../services';
import { getUser } from '../accounts/userResponse';

export function registerPlanRoutes(app: HttpApp, context: ServerContext): void {
  app.post('/billing/purchases', {
    schema: {
      summary: 'Upgrade to PRO with a store purchase',
      body: z.object({ purchaseToken: z.string().min(1).max(10_000) }),
      response: { 200: userSchema },
    },
    handler: async ({ body, scope }, reply) => {
      // `verifyPurchase` may make a network request, so it runs before the lender is locked.
      const { purchaseVerifier } = context;
      const isVerified = await purchaseVerifier?.verifyPurchase(body.purchaseToken, scope.ownerId);
      await handleWrite(context, reply, {
        statusCode: 200,
        execute: (transaction) => applyPurchase(transaction, isVerified ?? false),
        findRecord: getUser,
      });
    },
  });
}
