import { z } from 'zod';

import { claimDebt } from './claimDebt';
import { findLinkedDebt } from './debtLinkRepository';
import { claimMessageSchema, sendDebtPage } from './debtPage';
import { isAutomatedRequest } from './isAutomatedRequest';
import { recordView } from './recordView';
import { runDebtorAction } from './runDebtorAction';
import type { HttpApp } from '../../http/createHttpApp';
import { sendGonePage } from '../../http/pages';
import type { ServerContext } from '../../services';

const paramsSchema = z.object({ viewToken: z.string() });

/** Registered under `/d`. */
export function registerDebtorPageRoutes(app: HttpApp, context: ServerContext): void {
  const { database, clock } = context;

  app.get('/:viewToken', {
    schema: {
      hide: true,
      params: paramsSchema,
      querystring: z.object({ submitted: z.unknown().optional() }),
    },
    handler: async (request, reply) => {
      const debt = await findLinkedDebt(database, request.params.viewToken);
      if (!debt) {
        return sendGonePage(reply);
      }
      if (!request.query.submitted && !isAutomatedRequest(request)) {
        await runDebtorAction(context, debt, recordView);
      }
      return sendDebtPage(reply, debt, clock.getTime());
    },
  });

  app.post('/:viewToken/claim', {
    schema: {
      hide: true,
      params: paramsSchema,
      body: z.object({ message: z.string().nullish() }).nullish(),
    },
    handler: async ({ params, body }, reply) => {
      const debt = await findLinkedDebt(database, params.viewToken);
      if (!debt) {
        return sendGonePage(reply);
      }
      const typedMessage = body?.message ?? '';
      const message = claimMessageSchema.safeParse(typedMessage);
      if (!message.success) {
        return sendDebtPage(reply.status(400), debt, clock.getTime(), typedMessage);
      }

      await runDebtorAction(context, debt, (transaction, currentDebt) =>
        claimDebt(transaction, currentDebt, message.data),
      );
      return reply.redirect(`/d/${debt.viewToken}?submitted=claim`, 303);
    },
  });
}
