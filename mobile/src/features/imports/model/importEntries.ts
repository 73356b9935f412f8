import { type Balance, type ReviewedRow, sumByCurrency } from '@dueleaf/domain';

export interface ImportEntry extends ReviewedRow {
  /** The row's index. `rowNumber` is not unique in a Splitwise export. */
  id: string;
  isSelected: boolean;
}

export interface ImportSummary {
  sums: Balance[];
  newDebtorCount: number;
  existingDebtorCount: number;
}

/** Selects the first `capacity` rows that are not duplicates, and then applies `overrides`. */
export function buildImportEntries(
  rows: readonly ReviewedRow[],
  capacity: number,
  overrides: ReadonlyMap<string, boolean>,
): ImportEntry[] {
  const defaultRows = new Set(rows.filter((row) => !row.isDuplicate).slice(0, capacity));

  return rows.map((row, index) => {
    const id = String(index);
    return { ...row, id, isSelected: overrides.get(id) ?? defaultRows.has(row) };
  });
}

export function summarizeImport(selectedRows: readonly ReviewedRow[]): ImportSummary {
  const debtors = [...new Set(selectedRows.map(({ debtor }) => debtor))];
  const existingDebtorCount = debtors.filter(({ existingDebtor }) => existingDebtor).length;

  return {
    sums: sumByCurrency(selectedRows.map(({ row }) => row)),
    newDebtorCount: debtors.length - existingDebtorCount,
    existingDebtorCount,
  };
}
