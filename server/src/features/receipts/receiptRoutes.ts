import {
  currencySchema,
  IMAGE_MIME_TYPES,
  receiptSchema,
  receiptWithDebtsSchema,
  splitReceiptSchema,
} from '@dueleaf/domain';
import { z } from 'zod';

import { findReceipt } from './receiptRepository';
import { createReceipt, scanReceipt } from './scanReceipt';
import { findReceiptWithDebts, splitReceipt } from './splitReceipt';
import type { HttpApp } from '../../http/createHttpApp';
import { idParamsSchema } from '../../http/routeSchemas';
import { uploadedFileSchema } from '../../http/uploads';
import type { ServerContext } from '../../services';
import { storeUpload } from '../files/storeUpload';
import { handleWrite } from '../idempotency/handleWrite';
import { consumeRateLimit } from '../rateLimits/accountRateLimits';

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
    preHandler: async ({ scope }) => consumeRateLimit(scope, 'receiptUploads', scope.ownerId),
    handler: ({ body }, reply) =>
      storeUpload(context, body.file, IMAGE_MIME_TYPES, async (image) => {
        const content = await scanReceipt(context, body, image.storageKey);
        await handleWrite(context, reply, {
          statusCode: 201,
          execute: (transaction) => createReceipt(transaction, image, content),
          findRecord: findReceipt,
        });
      }),
  });
}

export function registerReceiptRoutes(app: HttpApp, context: ServerContext): void {
  app.post('/receipts/:id/debts', {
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
