import { getLocalDate, type Page, type PageQuery } from '@dueleaf/domain';

import { type CellType, DEBT_COLUMNS, type ExportColumn, PAYMENT_COLUMNS } from './exportColumns';
import type { OwnerScope } from '../../database/connection';
import type { LenderScope } from '../../database/lenderTransaction';
import { getTimeZone } from '../../time/timeZones';
import { listDebts } from '../debts/repositories/debtRepository';
import { listExportedPayments } from '../debts/repositories/paymentRepository';

export type ExportRow = (string | null)[];

export interface ExportTable {
  headers: string[];
  cellTypes: CellType[];
  /** Loads pages on demand. No database connection is held between pages. */
  rows: AsyncIterable<ExportRow>;
}

const PAGE_SIZE = 500;

function createTable<Item>(
  scope: LenderScope,
  columns: ExportColumn<Item>[],
  listItems: (scope: OwnerScope, pageQuery: PageQuery) => Promise<Page<Item>>,
): ExportTable {
  const timeZone = getTimeZone(scope.lender.timeZone);
  const context = { timeZone, today: getLocalDate(scope.now, timeZone) };

  async function* generateRows(): AsyncGenerator<ExportRow> {
    let cursor: string | undefined;
    do {
      const { items, nextCursor } = await listItems(scope, { cursor, limit: PAGE_SIZE });
      yield* items.map((item) => columns.map(([, , getValue]) => getValue(item, context)));
      cursor = nextCursor ?? undefined;
    } while (cursor);
  }

  return {
    headers: columns.map(([header]) => header),
    cellTypes: columns.map(([, type]) => type),
    rows: generateRows(),
  };
}

export function createDebtTable(scope: LenderScope): ExportTable {
  return createTable(scope, DEBT_COLUMNS, listDebts);
}

export function createPaymentTable(scope: LenderScope): ExportTable {
  return createTable(scope, PAYMENT_COLUMNS, listExportedPayments);
}
