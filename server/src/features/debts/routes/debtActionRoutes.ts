import {
  debtSchema,
  LENDER_STATUS_ACTIONS,
  type LenderStatusAction,
  statusActionSchema,
} from '@dueleaf/domain';

import type { HttpApp } from '../../../http/createHttpApp';
import { handleWrite } from '../../../http/handleWrite';
import { idParamsSchema } from '../../../http/routeSchemas';
import type { ServerContext } from '../../../services';
import { changeDebtStatus, dismissDispute, requestManualReminder } from '../debtWrites';
import { findDebt } from '../repositories/debtRepository';

const STATUS_ACTION_SUMMARIES: Record<LenderStatusAction, string> = {
  'mark-paid': 'Mark an active or claimed debt as paid',
  confirm: "Confirm the debtor's claim",
  reject: "Reject the debtor's claim",
  cancel: 'Cancel an open debt',
};

export function registerDebtActionRoutes(app: HttpApp, context: ServerContext): void {
  app.post('/debts/:id/dismiss-dispute', {
    schema: {
      summary: "Dismiss the debtor's dispute",
      params: idParamsSchema,
      response: { 200: debtSchema },
    },
    handler: ({ params }, reply) =>
      handleWrite(context, reply, {
        statusCode: 200,
        execute: (transaction) => dismissDispute(transaction, params.id),
        findRecord: findDebt,
      }),
  });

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

  for (const action of LENDER_STATUS_ACTIONS) {
    app.post(`/debts/:id/${action}`, {
      schema: {
        summary: STATUS_ACTION_SUMMARIES[action],
        params: idParamsSchema,
        body: statusActionSchema.nullish(),
        response: { 200: debtSchema },
      },
      handler: ({ params, body }, reply) =>
        handleWrite(context, reply, {
          statusCode: 200,
          execute: (transaction) => changeDebtStatus(transaction, params.id, { ...body, action }),
          findRecord: findDebt,
        }),
    });
  }
}
