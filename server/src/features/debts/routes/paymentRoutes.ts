import {
  createLumpSumSchema,
  createPageSchema,
  createPaymentSchema,
  lumpSumSchema,
  pageQuerySchema,
  paymentSchema,
} from '@dueleaf/domain';

import { MAX_BATCH_BODY_BYTES } from './debtRoutes';
import type { HttpApp } from '../../../http/createHttpApp';
import { handleWrite } from '../../../http/handleWrite';
import { idParamsSchema, noContentSchema } from '../../../http/routeSchemas';
import type { ServerContext } from '../../../services';
import { deletePayment, recordLumpSum, recordPayment } from '../paymentWrites';
import { getDebt } from '../repositories/debtRepository';
import { findLumpSum, findPayment, getPaymentPage } from '../repositories/paymentRepository';

export function registerPaymentRoutes(app: HttpApp, context: ServerContext): void {
  app.get('/debts/:id/payments', {
    schema: {
      summary: "List a debt's payments by date, latest first",
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(paymentSchema) },
    },
    handler: async ({ scope, params, query }) => {
      const debt = await getDebt(scope, params.id);
      return getPaymentPage(scope, debt.id, query);
    },
  });

  app.post('/debts/:id/payments', {
    schema: {
      summary: 'Record a payment',
      params: idParamsSchema,
      body: createPaymentSchema,
      response: { 201: paymentSchema },
    },
    handler: ({ params, body }, reply) =>
      handleWrite(context, reply, {
        statusCode: 201,
        execute: (transaction) => recordPayment(transaction, params.id, body),
        findRecord: findPayment,
      }),
  });

  app.post('/debtors/:id/payments', {
    bodyLimit: MAX_BATCH_BODY_BYTES,
    schema: {
      summary: "Allocate one amount over a debtor's unpaid debts",
      params: idParamsSchema,
      body: createLumpSumSchema,
      response: { 201: lumpSumSchema },
    },
    handler: ({ params, body }, reply) =>
      handleWrite(context, reply, {
        statusCode: 201,
        execute: (transaction) => recordLumpSum(transaction, params.id, body),
        findRecord: findLumpSum,
      }),
  });

  app.delete('/payments/:id', {
    schema: {
      summary: 'Delete a payment of an open debt',
      params: idParamsSchema,
      response: { 204: noContentSchema },
    },
    handler: ({ params }, reply) =>
      handleWrite(context, reply, {
        statusCode: 204,
        execute: (transaction) => deletePayment(transaction, params.id),
      }),
  });
}
