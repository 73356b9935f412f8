import {
  type Currency,
  type DecimalSeparator,
  getMinorDigits,
  type ImportProblem,
  type ImportWarning,
  isCurrency,
} from '@dueleaf/domain';

import {
  hasZeroSum,
  parseMemberCell,
  type SplitwiseExport,
  type SplitwiseRow,
} from './splitwiseExport';
import { buildRowReport } from '../rowReports';

export interface GroupBalance {
  /** The last row in `currency`, which is normally its total row. */
  rowNumber: number;
  currency: Currency;
  /** `amountMinor` is positive for a member who is owed money. */
  members: { name: string; amountMinor: number }[];
}

interface ParsedRow extends SplitwiseRow {
  amounts: number[];
}

function findProblem(row: ParsedRow): ImportProblem | undefined {
  const { rowNumber, currencyCode, memberCells, amounts, isTotal, description } = row;
  const invalidCell = memberCells[amounts.findIndex(Number.isNaN)];

  if (!isCurrency(currencyCode)) {
    return buildRowReport(rowNumber, 'unknown_currency', currencyCode);
  }
  if (invalidCell !== undefined) {
    return buildRowReport(rowNumber, 'invalid_amount', invalidCell);
  }
  return isTotal || hasZeroSum(amounts)
    ? undefined
    : buildRowReport(rowNumber, 'unbalanced_expense', description);
}

/** Rounds only the sum, because the rows can hold fractions of a minor unit. */
function sumMemberMinor(rows: ParsedRow[], memberIndex: number, currency: Currency): number {
  const sum = rows.reduce((total, { amounts }) => total + (amounts[memberIndex] ?? 0), 0);
  const roundedMinor = Math.round(Math.abs(sum) * 10 ** getMinorDigits(currency));
  const unsignedMinor = Math.min(roundedMinor, Number.MAX_SAFE_INTEGER);
  return sum < 0 ? 0 - unsignedMinor : unsignedMinor;
}

/** Computes each member's net balance per currency, and compares it with the total rows. */
export function sumExpenses(
  { rows, memberNames }: SplitwiseExport,
  fileSeparator: DecimalSeparator | undefined,
): { balances: GroupBalance[]; problems: ImportProblem[]; warnings: ImportWarning[] } {
  const parsedRows = rows.map((row) => ({
    ...row,
    amounts: row.memberCells.map((cell) => parseMemberCell(cell, fileSeparator)),
  }));
  const problems = parsedRows.flatMap((row) => findProblem(row) ?? []);
  const validRows = parsedRows.filter((row) => !findProblem(row));

  const balances: GroupBalance[] = [];
  const warnings: ImportWarning[] = [];
  for (const currency of new Set(validRows.map((row) => row.currencyCode).filter(isCurrency))) {
    const currencyRows = validRows.filter(({ currencyCode }) => currencyCode === currency);
    const expenses = currencyRows.filter(({ isTotal }) => !isTotal);
    const members = memberNames.map((name, index) => ({
      name,
      amountMinor: sumMemberMinor(expenses, index, currency),
    }));
    balances.push({ rowNumber: currencyRows.at(-1)?.rowNumber ?? 0, currency, members });

    const totalRow = currencyRows.findLast(({ isTotal }) => isTotal);
    const differsFromTotal =
      totalRow &&
      members.some(
        ({ amountMinor }, index) => amountMinor !== sumMemberMinor([totalRow], index, currency),
      );
    if (differsFromTotal) {
      warnings.push(buildRowReport(totalRow.rowNumber, 'total_mismatch', currency));
    }
  }
  return { balances, problems, warnings };
}
