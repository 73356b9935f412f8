import type { ImportRow } from './importSchemas';
import type { Debtor } from '../debtors/debtorSchemas';
import type { Debt } from '../debts/debtSchemas';
import { groupByKey } from '../text/groupByKey';

export const ADDRESS_FIELD_NAMES = ['email', 'phone'] as const;

/** The rows of one person share one object. Its addresses include those that the rows add. */
export interface ImportDebtor extends Pick<Debtor, 'name' | 'email' | 'phone'> {
  /** Null if the import creates the debtor. */
  existingDebtor: Debtor | null;
}

export interface ReviewedRow {
  row: ImportRow & { title: string };
  debtor: ImportDebtor;
  /** The row equals an existing debt, so it starts unselected. */
  isDuplicate: boolean;
}

/** Keeps accents, which can distinguish two people. */
function getComparisonKey(text: string): string {
  return text.toLowerCase().replace(/[‘’]/g, "'");
}

function hasDifferentAddress(row: ImportRow, debtor: ImportDebtor): boolean {
  return ADDRESS_FIELD_NAMES.some(
    (name) => row[name] && debtor[name] && row[name] !== debtor[name],
  );
}

function hasSameAddress(row: ImportRow, debtor: ImportDebtor): boolean {
  return ADDRESS_FIELD_NAMES.some((name) => row[name] && row[name] === debtor[name]);
}

function equalsDebt(row: ReviewedRow['row'], debt: Debt): boolean {
  return (
    row.currency === debt.currency &&
    (row.amountMinor === debt.amountMinor || row.amountMinor === debt.outstandingMinor) &&
    (!row.loanDate || row.loanDate === (debt.loanDate ?? debt.startDate)) &&
    (!row.startDate || row.startDate === debt.startDate) &&
    (!row.dueDate || row.dueDate === debt.dueDate) &&
    getComparisonKey(row.title) === getComparisonKey(debt.title)
  );
}

/**
 * Assigns each row to an existing or new debtor of the same name, unless an address differs, and
 * compares it with that debtor's debts. A row without a title gets `defaultTitle`.
 */
export function reviewImportRows(
  rows: readonly ImportRow[],
  records: { debtors: readonly Debtor[]; debts: readonly Debt[] },
  defaultTitle: string,
): ReviewedRow[] {
  const debtors = records.debtors.map((existingDebtor): ImportDebtor => {
    const { name, email, phone } = existingDebtor;
    return { name, email, phone, existingDebtor };
  });
  const debtorsByName = groupByKey(debtors, ({ name }) => getComparisonKey(name));
  const debtsByDebtorId = groupByKey(records.debts, (debt) => debt.debtorId);

  function hasEqualDebt(row: ReviewedRow['row'], { existingDebtor }: ImportDebtor): boolean {
    const debts = (existingDebtor && debtsByDebtorId.get(existingDebtor.id)) ?? [];
    return debts.some((debt) => equalsDebt(row, debt));
  }

  function findDebtor(row: ReviewedRow['row']): ImportDebtor | undefined {
    const sameNameDebtors = debtorsByName.get(getComparisonKey(row.debtorName)) ?? [];
    const candidates = sameNameDebtors.filter((debtor) => !hasDifferentAddress(row, debtor));
    return (
      candidates.find((debtor) => hasEqualDebt(row, debtor)) ??
      candidates.find((debtor) => hasSameAddress(row, debtor)) ??
      candidates[0]
    );
  }

  function addDebtor(name: string): ImportDebtor {
    const debtor = { name, email: null, phone: null, existingDebtor: null };
    const key = getComparisonKey(name);
    debtorsByName.set(key, [...(debtorsByName.get(key) ?? []), debtor]);
    return debtor;
  }

  return rows.map((importedRow) => {
    const row = { ...importedRow, title: importedRow.title ?? defaultTitle };
    const debtor = findDebtor(row) ?? addDebtor(row.debtorName);
    debtor.email ??= row.email;
    debtor.phone ??= row.phone;
    return { row, debtor, isDuplicate: hasEqualDebt(row, debtor) };
  });
}
