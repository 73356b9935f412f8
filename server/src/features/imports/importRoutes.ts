import { buffer } from 'node:stream/consumers';

import {
  getLocalDate,
  importAnswersSchema,
  importPreviewSchema,
  MAX_IMPORT_FILE_BYTES,
} from '@dueleaf/domain';
import { z } from 'zod';

import { createPreviewRunner } from './createPreviewRunner';
import { configureMultipartBody, readMultipartBody } from '../../files/multipartBody';
import type { HttpApp } from '../../http/createHttpApp';
import { createLargeBodyQueue } from '../../http/createLargeBodyQueue';
import { getTimeZone } from '../../time/timeZones';

const fileSchema = z
  .instanceof(Buffer, { error: 'must be a file' })
  .meta({ type: 'string', format: 'binary' });

/** Replaces the body parsers of `app`, which must be encapsulated. The file stays in memory. */
export function registerImportRoutes(app: HttpApp): void {
  const runPreview = createPreviewRunner();

  configureMultipartBody(app, (request) =>
    readMultipartBody(request, MAX_IMPORT_FILE_BYTES, ({ file }) => buffer(file)),
  );

  app.post('/imports/preview', {
    onRequest: createLargeBodyQueue(),
    schema: {
      summary: 'Read the debts in a spreadsheet or a Splitwise export, and store nothing',
      consumes: ['multipart/form-data'],
      body: importAnswersSchema.extend({ file: fileSchema }),
      response: { 200: importPreviewSchema },
    },
    handler: ({ scope: { lender, now }, body: { file, ...answers } }) =>
      runPreview(lender.id, file, {
        answers,
        homeCurrency: lender.homeCurrency,
        regionCode: /-([A-Z]{2})\b/.exec(lender.locale)?.[1] ?? null,
        today: getLocalDate(now, getTimeZone(lender.timeZone)),
      }),
  });
}
