import { z } from 'zod';

import type { SmsReport } from './smsReportRepository';
import { receiveSmsReport } from './smsReports';
import type { HttpApp } from '../../http/createHttpApp';
import type { ServerContext } from '../../services';

/** Kannel's final report types: delivered, undelivered, rejected by the SMS centre, and expired. */
const RESULTS_BY_STATUS: Record<number, SmsReport['result']> = {
  1: 'sent',
  2: 'refused',
  16: 'failed',
  34: 'refused',
};

export function registerSmsReportRoutes(app: HttpApp, context: ServerContext): void {
  app.get('/sms-reports/:reportToken', {
    schema: {
      summary: "Take the SMS gateway's delivery report",
      params: z.object({ reportToken: z.string() }),
      querystring: z.object({ status: z.coerce.number().int() }),
      response: { 200: z.object({}) },
    },
    handler: async ({ params, query }) => {
      await receiveSmsReport(context, params.reportToken, RESULTS_BY_STATUS[query.status] ?? null);
      return {};
    },
  });
}
