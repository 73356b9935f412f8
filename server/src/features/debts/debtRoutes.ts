import {
  createDebtSchema,
  createPageSchema,
  debtSchema,
  debtStatusSchema,
  idSchema,
  LENDER_STATUS_ACTIONS,
  type LenderStatusAction,
  pageQuerySchema,
  singleLineTextSchema,
  statusActionSchema,
  updateDebtSchema,
} from '@dueleaf/domain';

import { changeDebtStatus } from './changeDebtStatus';
import { createDebts } from './createDebts';
import { findDebt, listDebts } from './debtResponseRepository';
import { deleteDebt } from './deleteDebt';
import { dismissDispute } from './dismissDispute';
import { updateDebt } from './updateDebt';
import { throwNotFound } from '../../http/ApiError';
import type { HttpApp } from '../../http/createHttpApp';
import { createListFilterSchema, idParamsSchema, noContentSchema } from '../../http/routeSchemas';
import type { ServerContext } from '../../services';
import { createBatchedWriteHandler } from '../idempotency/createBatchedWriteHandler';
import { handleWrite } from '../idempotency/handleWrite';

const STATUS_ACTION_SUMMARIES: Record<LenderStatusAction, string> = {
  'mark-paid': 'Mark an active or claimed debt as paid',
  confirm: "Confirm the debtor's claim",
  reject: "Reject the debtor's claim",
  cancel: 'Cancel an open debt',
};

const debtListQuerySchema = pageQuerySchema.extend({
  status: createListFilterSchema(debtStatusSchema).optional(),
  debtorId: idSchema.optional(),
  search: singleLineTextSchema.max(200).optional().describe("Part of the debtor's name"),
});

export function registerDebtRoutes(app: HttpApp, context: ServerContext): void {
  app.get('/debts', {
    schema: {
      summary: 'List debts, newest first',
      querystring: debtListQuerySchema,
      response: { 200: createPageSchema(debtSchema) },
    },
    handler: ({ scope, query }) => listDebts(scope, query),
  });

  app.get('/debts/:id', {
    schema: { summary: 'Get a debt', params: idParamsSchema, response: { 200: debtSchema } },
    handler: async ({ scope, params }) =>
      (await findDebt(scope, params.id)) ?? throwNotFound('debt', params.id),
  });

  app.post('/debts', {
    schema: { summary: 'Create a debt', body: createDebtSchema, response: { 201: debtSchema } },
    handler: createBatchedWriteHandler(context, {
      statusCode: 201,
      execute: createDebts,
      findRecord: findDebt,
    }),
  });

  app.patch('/debts/:id', {
    schema: {
      summary: 'Edit a debt',
      params: idParamsSchema,
      body: updateDebtSchema,
      response: { 200: debtSchema },
    },
    handler: ({ params, body }, reply) =>
      handleWrite(context, reply, {
        statusCode: 200,
        execute: (transaction) => updateDebt(transaction, params.id, body),
        findRecord: findDebt,
      }),
  });

  app.delete('/debts/:id', {
    schema: {
      summary: 'Delete a debt',
      params: idParamsSchema,
      response: { 204: noContentSchema },
    },
    handler: ({ params }, reply) =>
      handleWrite(context, reply, {
        statusCode: 204,
        execute: (transaction) => deleteDebt(transaction, params.id),
      }),
  });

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
          execute: (transaction) => changeDebtStatus(transaction, params.id, action, body ?? {}),
          findRecord: findDebt,
        }),
    });
  }
}
