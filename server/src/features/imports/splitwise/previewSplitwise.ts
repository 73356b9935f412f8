import {
  debtorFieldsSchema,
  formatDecimalAmount,
  getMaxAmountMinor,
  type ImportAnswers,
  type ImportPreview,
  type ImportProblem,
  type ImportQuestion,
  type ImportRow,
  splitAmountProportionally,
} from '@dueleaf/domain';

import type { SplitwiseExport } from './splitwiseExport';
import { type GroupBalance, sumExpenses } from './sumExpenses';
import { buildRowReport } from '../rowReports';
import { listDecimalSeparators } from '../values/amounts';
import { resolveNotation } from '../values/resolveNotation';

const ABSENT_FIELDS = {
  email: null,
  phone: null,
  title: null,
  loanDate: null,
  startDate: null,
  dueDate: null,
  notes: null,
};

function getCreditMinor({ members }: GroupBalance, lenderName: string): number {
  return Math.max(0, members.find(({ name }) => name === lenderName)?.amountMinor ?? 0);
}

/** With several creditors and several debtors, net balances do not determine who pays whom. */
function needsProposal(balance: GroupBalance, lenderName: string): boolean {
  const creditors = balance.members.filter(({ amountMinor }) => amountMinor > 0);
  const debtors = balance.members.filter(({ amountMinor }) => amountMinor < 0);
  return getCreditMinor(balance, lenderName) > 0 && creditors.length > 1 && debtors.length > 1;
}

/** With several creditors, the lender's credit is split in proportion to the members' debts. */
function listShareRows(balance: GroupBalance, lenderName: string): ImportRow[] {
  const { rowNumber, currency, members } = balance;
  const otherMembers = members.filter(({ name }) => name !== lenderName);
  const debtsMinor = otherMembers.map(({ amountMinor }) => Math.max(0, -amountMinor));
  const hasOtherCreditor = otherMembers.some(({ amountMinor }) => amountMinor > 0);
  const sharesMinor =
    hasOtherCreditor && debtsMinor.some((debtMinor) => debtMinor > 0)
      ? splitAmountProportionally(getCreditMinor(balance, lenderName), debtsMinor)
      : debtsMinor;

  return otherMembers.map(({ name }, index) => ({
    ...ABSENT_FIELDS,
    rowNumber,
    debtorName: name,
    amountMinor: sharesMinor[index] ?? 0,
    currency,
  }));
}

function findProblem(row: ImportRow): ImportProblem | undefined {
  const { rowNumber, debtorName, amountMinor, currency } = row;
  if (amountMinor === 0) {
    return buildRowReport(rowNumber, 'member_owes_nothing', debtorName);
  }
  if (amountMinor > getMaxAmountMinor(currency)) {
    return buildRowReport(
      rowNumber,
      'amount_too_large',
      formatDecimalAmount(amountMinor, currency),
    );
  }
  return debtorFieldsSchema.shape.name.safeParse(debtorName).success
    ? undefined
    : buildRowReport(rowNumber, debtorName ? 'name_too_long' : 'name_missing', debtorName);
}

/** Returns one row per member and currency in which that member owes the lender. */
export function previewSplitwise(
  splitwiseExport: SplitwiseExport,
  { lenderName, decimalSeparator }: ImportAnswers,
): Partial<ImportPreview> {
  const { rows, memberNames, leadingRowNumbers } = splitwiseExport;
  const separator = resolveNotation(
    'decimalSeparator',
    rows.flatMap(({ memberCells }) => memberCells),
    listDecimalSeparators,
    decimalSeparator,
  );
  if (lenderName === undefined || !memberNames.includes(lenderName)) {
    const lenderQuestion: ImportQuestion = { field: 'lenderName', options: memberNames };
    return { format: 'splitwise', questions: [lenderQuestion, ...separator.questions] };
  }
  if (separator.questions.length > 0) {
    return { format: 'splitwise', questions: separator.questions };
  }

  const { balances, problems, warnings } = sumExpenses(splitwiseExport, separator.value);
  const shareRows = balances.flatMap((balance) => listShareRows(balance, lenderName));
  const totalRowNumbers = rows.filter(({ isTotal }) => isTotal).map(({ rowNumber }) => rowNumber);
  return {
    format: 'splitwise',
    rows: shareRows.filter((row) => !findProblem(row)),
    problems: [...problems, ...shareRows.flatMap((row) => findProblem(row) ?? [])],
    warnings,
    ignoredRowNumbers: [...leadingRowNumbers, ...totalRowNumbers],
    netBalances: balances.flatMap(({ currency, members }) =>
      members.map((member) => ({ ...member, currency })),
    ),
    isProposal: balances.some((balance) => needsProposal(balance, lenderName)),
  };
}
