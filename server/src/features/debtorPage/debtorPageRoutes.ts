import { z } from 'zod';

import { claimDebt } from './claimDebt';
import { findLinkedDebt } from './debtLinkRepository';
import { sendDebtPage } from './debtPage';
import { disputeDebt } from './disputeDebt';
import { isAutomatedRequest } from './isAutomatedRequest';
import { promisePayment } from './promisePayment';
import { recordView } from './recordView';
import { FormError, replyFormSchema } from './replyForm';
import { runDebtorAction } from './runDebtorAction';
import type { HttpApp } from '../../http/createHttpApp';
import { sendGonePage } from '../../http/pages';
import type { ServerContext } from '../../services';

const REPLY_HANDLERS = { claim: claimDebt, promise: promisePayment, dispute: disputeDebt };

const paramsSchema = z.object({ viewToken: z.string() });

/** Registered under `/d`. */
export function registerDebtorPageRoutes(app: HttpApp, context: ServerContext): void {
  const { database, clock } = context;

  app.get('/:viewToken', {
    schema: {
      hide: true,
      params: paramsSchema,
      querystring: z.object({ submitted: z.string().optional() }),
    },
    handler: async (request, reply) => {
      const debt = await findLinkedDebt(database, request.params.viewToken);
      if (!debt) {
        return sendGonePage(reply);
      }
      const { submitted } = request.query;
      if (!submitted && !isAutomatedRequest(request)) {
        await runDebtorAction(context, debt, recordView);
      }
      return sendDebtPage(reply, debt, clock.getTime(), { action: submitted });
    },
  });

  for (const [action, handleReply] of Object.entries(REPLY_HANDLERS)) {
    app.post(`/:viewToken/${action}`, {
      schema: { hide: true, params: paramsSchema, body: replyFormSchema.nullish() },
      handler: async ({ params, body }, reply) => {
        const debt = await findLinkedDebt(database, params.viewToken);
        if (!debt) {
          return sendGonePage(reply);
        }
        const form = body ?? {};
        try {
          await runDebtorAction(context, debt, (transaction, currentDebt) =>
            handleReply(transaction, currentDebt, form),
          );
        } catch (error) {
          if (error instanceof FormError) {
            return sendDebtPage(reply.status(400), debt, clock.getTime(), { action, form, error });
          }
          throw error;
        }
        return reply.redirect(`/d/${debt.viewToken}?submitted=${action}`, 303);
      },
    });

    // A refused form leaves its URL in the address bar, from where a restored tab loads it again.
    app.get(
      `/:viewToken/${action}`,
      { schema: { hide: true, params: paramsSchema } },
      ({ params }, reply) => reply.redirect(`/d/${encodeURIComponent(params.viewToken)}`, 303),
    );
  }
}
