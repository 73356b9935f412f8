import type { Readable } from 'node:stream';

import { MINUTE_MS } from '@dueleaf/domain';
import type { FastifyReply } from 'fastify';

import { createCsvStream } from './csvStream';
import { createDebtTable, createPaymentTable } from './exportTables';
import {
  DEBT_SHEET_NAME,
  loadSheet,
  PAYMENT_SHEET_NAME,
  type WorkbookSheet,
} from './workbookSheets';
import { formatContentDisposition } from '../../http/contentDisposition';
import type { HttpApp } from '../../http/createHttpApp';
import { createChildProcessTask } from '../../processes/childProcessTask';

const CSV_TYPE = 'text/csv; charset=utf-8';
const WORKBOOK_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const WORKBOOK_PROCESS_LIMITS = { maxHeapMb: 1024, timeoutMs: 2 * MINUTE_MS };

function sendFile(
  reply: FastifyReply,
  fileName: string,
  contentType: string,
  content: Readable | Buffer,
): FastifyReply {
  return reply
    .type(contentType)
    .header('content-disposition', formatContentDisposition(fileName))
    .send(content);
}

export function registerExportRoutes(app: HttpApp): void {
  const writeWorkbook = createChildProcessTask<WorkbookSheet[], Buffer>(
    new URL('./workbookProcessMain.ts', import.meta.url),
    WORKBOOK_PROCESS_LIMITS,
  );

  app.get('/export/debts.csv', {
    schema: { summary: 'Download all debts as CSV' },
    handler: ({ scope }, reply) =>
      sendFile(reply, 'dueleaf-debts.csv', CSV_TYPE, createCsvStream(createDebtTable(scope))),
  });

  app.get('/export/payments.csv', {
    schema: { summary: 'Download all payments as CSV' },
    handler: ({ scope }, reply) =>
      sendFile(reply, 'dueleaf-payments.csv', CSV_TYPE, createCsvStream(createPaymentTable(scope))),
  });

  app.get('/export/account.xlsx', {
    schema: { summary: 'Download all debts and payments as a workbook' },
    handler: async ({ scope }, reply) => {
      const workbook = await writeWorkbook(scope.ownerId, [
        await loadSheet(DEBT_SHEET_NAME, createDebtTable(scope)),
        await loadSheet(PAYMENT_SHEET_NAME, createPaymentTable(scope)),
      ]);
      if (!workbook) {
        throw new Error(`The workbook exceeded ${JSON.stringify(WORKBOOK_PROCESS_LIMITS)}`);
      }
      return sendFile(reply, 'dueleaf-account.xlsx', WORKBOOK_TYPE, workbook);
    },
  });
}
