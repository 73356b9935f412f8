import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';

import {
  ATTACHMENT_MIME_TYPES,
  attachmentSchema,
  createPageSchema,
  idSchema,
} from '@dueleaf/domain';
import { z } from 'zod';

import { findAttachment, listAttachmentsOfDebt } from './attachmentRepository';
import { addUploadedAttachment, deleteAttachment, getAttachment } from './attachments';
import { createThumbnail } from '../../files/images';
import { uploadedFileSchema } from '../../files/uploads';
import { validateUpload } from '../../files/validateUpload';
import { formatContentDisposition } from '../../http/contentDisposition';
import type { HttpApp } from '../../http/createHttpApp';
import { handleWrite } from '../../http/handleWrite';
import { idParamsSchema, noContentSchema } from '../../http/routeSchemas';
import type { ServerContext } from '../../services';
import { getDebt } from '../debts/repositories/debtRepository';

/** Opens the file only when it is read, because a 304 response discards its stream unclosed. */
async function* readChunks(filePath: string): AsyncGenerator<Buffer> {
  yield* createReadStream(filePath);
}

export function registerAttachmentUploadRoute(app: HttpApp, context: ServerContext): void {
  app.post('/debts/:id/attachments', {
    schema: {
      summary: 'Attach an image or a PDF to a debt',
      params: idParamsSchema,
      consumes: ['multipart/form-data'],
      body: z.object({ id: idSchema.optional(), file: uploadedFileSchema }),
      response: { 201: attachmentSchema },
    },
    handler: async ({ params, body }, reply) => {
      const file = await validateUpload(context, body.file, ATTACHMENT_MIME_TYPES);
      await handleWrite(context, reply, {
        statusCode: 201,
        execute: (transaction) =>
          addUploadedAttachment(transaction, params.id, { ...file, id: body.id }),
        findRecord: findAttachment,
      });
    },
  });
}

export function registerAttachmentRoutes(app: HttpApp, context: ServerContext): void {
  app.get('/debts/:id/attachments', {
    schema: {
      summary: "List a debt's attachments, oldest first",
      params: idParamsSchema,
      response: { 200: createPageSchema(attachmentSchema) },
    },
    handler: async ({ scope, params }) => {
      const debt = await getDebt(scope, params.id);
      return { items: await listAttachmentsOfDebt(scope, debt.id), nextCursor: null };
    },
  });

  app.get('/attachments/:id', {
    config: { isFileDownload: true },
    schema: { summary: "Get an attachment's content", params: idParamsSchema },
    handler: async ({ scope, params, method }, reply) => {
      const { storageKey, mimeType, fileName, sizeBytes } = await getAttachment(scope, params.id);
      const filePath = await context.fileStorage.getReadablePath(storageKey);
      const chunks = method === 'HEAD' ? [] : readChunks(filePath);
      return reply
        .type(mimeType)
        .header('content-disposition', formatContentDisposition(fileName))
        .header('content-length', sizeBytes)
        .header('etag', `"${storageKey}"`)
        .send(Readable.from(chunks, { objectMode: false }));
    },
  });

  app.get('/attachments/:id/thumbnail', {
    config: { isFileDownload: true },
    schema: { summary: 'Get a JPEG thumbnail of an attached image', params: idParamsSchema },
    handler: async ({ scope, params }, reply) => {
      const { storageKey } = await getAttachment(scope, params.id);
      const thumbnail = await createThumbnail(
        await context.fileStorage.getReadablePath(storageKey),
        scope.ownerId,
      );
      return reply.type('image/jpeg').send(thumbnail);
    },
  });

  app.delete('/attachments/:id', {
    schema: {
      summary: 'Delete an attachment',
      params: idParamsSchema,
      response: { 204: noContentSchema },
    },
    handler: ({ params }, reply) =>
      handleWrite(context, reply, {
        statusCode: 204,
        execute: (transaction) => deleteAttachment(transaction, params.id),
      }),
  });
}
