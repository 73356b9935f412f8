import type { Page, PageQuery } from '@dueleaf/domain';

import { createCsvStream, type CsvColumns } from './csvStream';
import { DEBT_COLUMNS, PAYMENT_COLUMNS } from './exportColumns';
import type { OwnerScope } from '../../database/connection';
import { formatContentDisposition } from '../../http/contentDisposition';
import type { HttpApp } from '../../http/createHttpApp';
import { listDebts } from '../debts/repositories/debtRepository';
import { listExportedPayments } from '../debts/repositories/paymentRepository';

function registerExport<Item>(
  app: HttpApp,
  name: string,
  columns: CsvColumns<Item>,
  listItems: (scope: OwnerScope, pageQuery: PageQuery) => Promise<Page<Item>>,
): void {
  app.get(`/export/${name}.csv`, {
    schema: { summary: `Download all ${name} as CSV` },
    handler: ({ scope }, reply) =>
      reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', formatContentDisposition(`dueleaf-${name}.csv`))
        .send(createCsvStream(columns, (pageQuery) => listItems(scope, pageQuery))),
  });
}

export function registerExportRoutes(app: HttpApp): void {
  registerExport(app, 'debts', DEBT_COLUMNS, listDebts);
  registerExport(app, 'payments', PAYMENT_COLUMNS, listExportedPayments);
}
