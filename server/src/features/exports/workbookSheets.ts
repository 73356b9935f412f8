import type { ExportRow, ExportTable } from './exportTables';

export const DEBT_SHEET_NAME = 'Debts';
export const PAYMENT_SHEET_NAME = 'Payments';

export interface WorkbookSheet extends Omit<ExportTable, 'rows'> {
  name: string;
  rows: ExportRow[];
}

export async function loadSheet(name: string, table: ExportTable): Promise<WorkbookSheet> {
  const rows: ExportRow[] = [];
  for await (const row of table.rows) {
    rows.push(row);
  }
  return { ...table, name, rows };
}
