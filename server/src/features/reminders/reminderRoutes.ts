import { debtSchema } from '@dueleaf/domain';

import { requestManualReminder } from './requestManualReminder';
import type { HttpApp } from '../../http/createHttpApp';
import { idParamsSchema } from '../../http/routeSchemas';
import type { ServerContext } from '../../services';
import { findDebt } from '../debts/debtResponseRepository';
import { handleWrite } from '../idempotency/handleWrite';

export function registerReminderRoutes(app: HttpApp, context: ServerContext): void {
  app.post('/debts/:id/remind', {
    schema: {
      summary: 'Send a reminder now, at most once per 24 hours',
      params: idParamsSchema,
      response: { 202: debtSchema },
    },
    handler: ({ params }, reply) =>
      handleWrite(context, reply, {
        statusCode: 202,
        execute: (transaction) => requestManualReminder(transaction, params.id),
        findRecord: findDebt,
      }),
  });
}
