import {
  createDebtBatchSchema,
  createDebtSchema,
  createPageSchema,
  debtBatchSchema,
  debtSchema,
  debtStatusSchema,
  deleteDebtSchema,
  idSchema,
  pageQuerySchema,
  singleLineTextSchema,
  updateDebtSchema,
} from '@dueleaf/domain';

import type { HttpApp } from '../../../http/createHttpApp';
import { createLargeBodyQueue } from '../../../http/createLargeBodyQueue';
import { handleWrite } from '../../../http/handleWrite';
import {
  createListFilterSchema,
  idParamsSchema,
  noContentSchema,
} from '../../../http/routeSchemas';
import type { ServerContext } from '../../../services';
import { createDebt, createDebtBatch, deleteDebt, editDebt, findDebtBatch } from '../debtWrites';
import { findDebt, getDebt, listDebts } from '../repositories/debtRepository';

export const MAX_BATCH_BODY_BYTES = 8 * 1024 * 1024;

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
    handler: ({ scope, params }) => getDebt(scope, params.id),
  });

  app.post('/debts', {
    schema: { summary: 'Create a debt', body: createDebtSchema, response: { 201: debtSchema } },
    handler: ({ body }, reply) =>
      handleWrite(context, reply, {
        statusCode: 201,
        execute: (transaction) => createDebt(transaction, body),
        findRecord: findDebt,
      }),
  });

  app.post('/debts/batch', {
    bodyLimit: MAX_BATCH_BODY_BYTES,
    onRequest: createLargeBodyQueue(),
    schema: {
      summary: 'Create several debtors and debts, all or none',
      body: createDebtBatchSchema,
      response: { 201: debtBatchSchema },
    },
    handler: ({ body }, reply) =>
      handleWrite(context, reply, {
        statusCode: 201,
        execute: (transaction) => createDebtBatch(transaction, body),
        findRecord: findDebtBatch,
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
        execute: (transaction) => editDebt(transaction, params.id, body),
        findRecord: findDebt,
      }),
  });

  app.delete('/debts/:id', {
    schema: {
      summary: 'Delete a debt',
      params: idParamsSchema,
      body: deleteDebtSchema.nullish(),
      response: { 204: noContentSchema },
    },
    handler: ({ params, body }, reply) =>
      handleWrite(context, reply, {
        statusCode: 204,
        execute: (transaction) => deleteDebt(transaction, params.id, body ?? {}),
      }),
  });
}
