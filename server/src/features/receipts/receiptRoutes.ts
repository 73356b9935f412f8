import {
  currencySchema,
  receiptSchema,
  receiptWithDebtsSchema,
  splitReceiptSchema,
} from '@dueleaf/domain';
import { z } from 'zod';

import { findReceipt } from './receiptRepository';
import { createReceipt, scanReceipt } from './scanReceipt';
import { findReceiptWithDebts, splitReceipt } from './splitReceipt';
import { uploadedFileSchema } from '../../files/uploads';
import type { HttpApp } from '../../http/createHttpApp';
import { handleWrite } from '../../http/handleWrite';
import { idParamsSchema } from '../../http/routeSchemas';
import type { ServerContext } from '../../services';
import { MAX_BATCH_BODY_BYTES } from '../debts/routes/debtRoutes';

export function registerReceiptUploadRoute(app: HttpApp, context: ServerContext): void {
  app.post('/receipts', {
    schema: {
      summary: 'Store a receipt image and propose its items and total',
      consumes: ['multipart/form-data'],
      body: z.object({
        currency: currencySchema,
        recognize: z.stringbool().default(true).describe('false skips recognition'),
        file: uploadedFileSchema,
      }),
      response: { 201: receiptSchema },
    },
    handler: async ({ scope, body }, reply) => {
      const scan = await scanReceipt(context, scope, body);
      await handleWrite(context, reply, {
        statusCode: 201,
        execute: (transaction) => createReceipt(transaction, scan),
        findRecord: findReceipt,
      });
    },
  });
}

export function registerReceiptRoutes(app: HttpApp, context: ServerContext): void {
  app.post('/receipts/:id/debts', {
    bodyLimit: MAX_BATCH_BODY_BYTES,
    schema: {
      summary: "Create all of a receipt's debts, or none",
      params: idParamsSchema,
      body: splitReceiptSchema,
      response: { 201: receiptWithDebtsSchema },
    },
    handler: ({ params, body }, reply) =>
      handleWrite(context, reply, {
        statusCode: 201,
        execute: (transaction) => splitReceipt(transaction, params.id, body),
        findRecord: findReceiptWithDebts,
      }),
  });
}
