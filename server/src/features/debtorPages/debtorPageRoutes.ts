import { applyView } from '@dueleaf/domain';
import { z } from 'zod';

import { applyClaimForm, applyDisputeForm, applyPromiseForm } from './applyReplyForm';
import { findLinkedDebt } from './debtLinkRepository';
import { sendDebtPage } from './debtPage';
import { isAutomatedRequest } from './isAutomatedRequest';
import { FormError, replyFormSchema } from './replyForm';
import { runDebtorAction } from './runDebtorAction';
import type { HttpApp } from '../../http/createHttpApp';
import { sendGonePage } from '../../http/pages';
import type { ServerContext } from '../../services';

const REPLY_HANDLERS = {
  claim: applyClaimForm,
  promise: applyPromiseForm,
  dispute: applyDisputeForm,
};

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
      const link = await findLinkedDebt(database, request.params.viewToken);
      if (!link) {
        return sendGonePage(reply);
      }
      const { submitted } = request.query;
      if (!submitted && !isAutomatedRequest(request)) {
        await runDebtorAction(context, link.debt, applyView);
      }
      return sendDebtPage(reply, link, clock.getTime(), { action: submitted });
    },
  });

  for (const [action, applyForm] of Object.entries(REPLY_HANDLERS)) {
    app.post(`/:viewToken/${action}`, {
      schema: { hide: true, params: paramsSchema, body: replyFormSchema.nullish() },
      handler: async ({ params, body }, reply) => {
        const link = await findLinkedDebt(database, params.viewToken);
        if (!link) {
          return sendGonePage(reply);
        }
        const form = body ?? {};
        try {
          await runDebtorAction(context, link.debt, (debt, ruleContext) =>
            applyForm(debt, { form, locale: link.locale }, ruleContext),
          );
        } catch (error) {
          if (error instanceof FormError) {
            return sendDebtPage(reply.status(400), link, clock.getTime(), { action, form, error });
          }
          throw error;
        }
        return reply.redirect(`/d/${params.viewToken}?submitted=${action}`, 303);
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
