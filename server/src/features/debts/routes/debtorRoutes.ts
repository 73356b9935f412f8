import {
  createDebtorSchema,
  createPageSchema,
  debtorActionSchema,
  debtorWithBalancesSchema,
  mergeDebtorsSchema,
  pageQuerySchema,
  updateDebtorSchema,
} from '@dueleaf/domain';

import type { HttpApp } from '../../../http/createHttpApp';
import { handleWrite } from '../../../http/handleWrite';
import { idParamsSchema, noContentSchema } from '../../../http/routeSchemas';
import type { ServerContext } from '../../../services';
import { createDebtor, deleteDebtor, editDebtor, mergeDebtors } from '../debtorWrites';
import {
  findDebtorWithBalances,
  getDebtorWithBalances,
  listDebtors,
} from '../repositories/debtorRepository';

export function registerDebtorRoutes(app: HttpApp, context: ServerContext): void {
  app.get('/debtors', {
    schema: {
      summary: 'List debtors by name',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(debtorWithBalancesSchema) },
    },
    handler: ({ scope, query }) => listDebtors(scope, query),
  });

  app.get('/debtors/:id', {
    schema: {
      summary: 'Get a debtor',
      params: idParamsSchema,
      response: { 200: debtorWithBalancesSchema },
    },
    handler: ({ scope, params }) => getDebtorWithBalances(scope, params.id),
  });

  app.post('/debtors', {
    schema: {
      summary: 'Create a debtor',
      body: createDebtorSchema,
      response: { 201: debtorWithBalancesSchema },
    },
    handler: ({ body }, reply) =>
      handleWrite(context, reply, {
        statusCode: 201,
        execute: (transaction) => createDebtor(transaction, body),
        findRecord: findDebtorWithBalances,
      }),
  });

  app.patch('/debtors/:id', {
    schema: {
      summary: 'Edit a debtor',
      params: idParamsSchema,
      body: updateDebtorSchema,
      response: { 200: debtorWithBalancesSchema },
    },
    handler: ({ params, body }, reply) =>
      handleWrite(context, reply, {
        statusCode: 200,
        execute: (transaction) => editDebtor(transaction, params.id, body),
        findRecord: findDebtorWithBalances,
      }),
  });

  app.post('/debtors/:id/merge', {
    schema: {
      summary: "Move another debtor's debts and series to this one, and delete the other",
      params: idParamsSchema,
      body: mergeDebtorsSchema,
      response: { 200: debtorWithBalancesSchema },
    },
    handler: ({ params, body }, reply) =>
      handleWrite(context, reply, {
        statusCode: 200,
        execute: (transaction) => mergeDebtors(transaction, params.id, body),
        findRecord: findDebtorWithBalances,
      }),
  });

  app.delete('/debtors/:id', {
    schema: {
      summary: 'Delete a debtor who has no open debt or active series',
      params: idParamsSchema,
      body: debtorActionSchema.nullish(),
      response: { 204: noContentSchema },
    },
    handler: ({ params, body }, reply) =>
      handleWrite(context, reply, {
        statusCode: 204,
        execute: (transaction) => deleteDebtor(transaction, params.id, body ?? {}),
      }),
  });
}
