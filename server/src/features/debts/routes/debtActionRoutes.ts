import {
  type Debt,
  debtActionSchema,
  debtSchema,
  dismissDisputeSchema,
  LENDER_STATUS_ACTIONS,
  type LenderStatusAction,
  releaseRemindersSchema,
  startRemindersSchema,
  statusActionSchema,
} from '@dueleaf/domain';
import type { z } from 'zod';

import type { LenderTransaction } from '../../../database/lenderTransaction';
import type { HttpApp } from '../../../http/createHttpApp';
import { handleWrite } from '../../../http/handleWrite';
import { idParamsSchema, noContentSchema } from '../../../http/routeSchemas';
import type { ServerContext } from '../../../services';
import {
  changeDebtStatus,
  dismissDispute,
  dismissFailure,
  recordShare,
  releaseReminders,
  requestManualReminder,
  startReminders,
} from '../debtActions';
import { findDebt } from '../repositories/debtRepository';

interface DebtAction<Body> {
  summary: string;
  /** All of its fields are optional, and so is the body. */
  bodySchema: z.ZodType<Partial<Body>>;
  execute: (transaction: LenderTransaction, debtId: string, body: Partial<Body>) => Promise<Debt>;
}

const STATUS_ACTION_SUMMARIES: Record<LenderStatusAction, string> = {
  'mark-paid': 'Mark an active or claimed debt as paid',
  confirm: "Confirm the debtor's claim",
  reject: "Reject the debtor's claim",
  cancel: 'Cancel an open debt',
};

export function registerDebtActionRoutes(app: HttpApp, context: ServerContext): void {
  function registerAction<Body>(name: string, statusCode: number, action: DebtAction<Body>): void {
    app.post(`/debts/:id/${name}`, {
      schema: {
        summary: action.summary,
        params: idParamsSchema,
        body: action.bodySchema.nullish(),
        response: { [statusCode]: debtSchema },
      },
      handler: ({ params, body }, reply) =>
        handleWrite(context, reply, {
          statusCode,
          execute: (transaction) => action.execute(transaction, params.id, body ?? {}),
          findRecord: findDebt,
        }),
    });
  }

  for (const action of LENDER_STATUS_ACTIONS) {
    registerAction(action, 200, {
      summary: STATUS_ACTION_SUMMARIES[action],
      bodySchema: statusActionSchema,
      execute: (transaction, id, body) => changeDebtStatus(transaction, id, { ...body, action }),
    });
  }

  registerAction('dismiss-dispute', 200, {
    summary: "Answer the debtor's dispute",
    bodySchema: dismissDisputeSchema,
    execute: dismissDispute,
  });

  registerAction('dismiss-failure', 200, {
    summary: 'Dismiss the notice of a failed reminder',
    bodySchema: debtActionSchema,
    execute: dismissFailure,
  });

  registerAction('share', 200, {
    summary: "Record that the lender has shared the debt's link",
    bodySchema: debtActionSchema,
    execute: recordShare,
  });

  registerAction('remind', 202, {
    summary: 'Send a reminder now, at most once per 24 hours',
    bodySchema: debtActionSchema,
    execute: requestManualReminder,
  });

  app.post('/debts/start-reminders', {
    schema: {
      summary: 'Turn on automatic reminders for debts that have no channel',
      body: startRemindersSchema,
      response: { 204: noContentSchema },
    },
    handler: ({ body }, reply) =>
      handleWrite(context, reply, {
        statusCode: 204,
        execute: (transaction) => startReminders(transaction, body),
      }),
  });

  app.post('/debts/release-reminders', {
    schema: {
      summary: 'Release the first reminders that the header Queued-Changes has held',
      body: releaseRemindersSchema,
      response: { 204: noContentSchema },
    },
    handler: ({ body }, reply) =>
      handleWrite(context, reply, {
        statusCode: 204,
        execute: (transaction) => releaseReminders(transaction, body),
      }),
  });
}
