import type { CalendarDate, Instant } from '../dates/calendarDate';
import { getLocalDate, type TimeZone } from '../dates/localTime';
import type { Debt } from '../debts/debtSchemas';
import type { Balance } from '../money/balances';
import type { Currency } from '../money/currencies';
import { groupPayments } from '../payments/groupPayments';
import type { LumpSum, Payment } from '../payments/paymentSchemas';
import { sortByKey } from '../text/sortByKey';

interface EntryFields extends Balance {
  id: string;
  date: CalendarDate;
  /** Orders the entries of one date. */
  recordedAt: Instant;
}

type EntryWithoutBalance = EntryFields &
  ({ type: 'debt' | 'cancellation'; debt: Debt } | { type: 'payment'; lumpSum: LumpSum });

/** `amountMinor` is negative for a payment or cancellation. */
export type LedgerEntry = EntryWithoutBalance & {
  /** The balance in `currency` after this entry. */
  balanceMinor: number;
};

/** On one date, debts come first, so that the balance is not negative in between. */
const TYPE_ORDER = { debt: 0, payment: 1, cancellation: 2 };

/** A debt that has not started, or that was cancelled before it started, has no entry. */
function listDebtEntries(debt: Debt, timeZone: TimeZone): EntryWithoutBalance[] {
  const { id, status, currency, amountMinor, outstandingMinor, createdAt } = debt;
  const closedAt = debt.closedAt ?? debt.updatedAt;
  const debtEntry: EntryWithoutBalance = {
    type: 'debt',
    id,
    debt,
    date: debt.loanDate ?? debt.startDate,
    recordedAt: createdAt,
    currency,
    amountMinor,
  };

  if (status !== 'cancelled') {
    return status === 'scheduled' ? [] : [debtEntry];
  }

  const date = getLocalDate(closedAt, timeZone);
  if (date < debt.startDate && outstandingMinor === amountMinor) {
    return [];
  }
  return [
    debtEntry,
    {
      type: 'cancellation',
      id: `${id}/cancellation`,
      debt,
      date,
      recordedAt: closedAt,
      currency,
      amountMinor: -outstandingMinor,
    },
  ];
}

/** Lists one debtor's debts, payments and cancellations, oldest first, with a running balance. */
export function buildLedger(
  debts: readonly Debt[],
  payments: readonly Payment[],
  timeZone: TimeZone,
): LedgerEntry[] {
  const debtEntries = debts.flatMap((debt) => listDebtEntries(debt, timeZone));
  const listedIds = new Set(debtEntries.map((entry) => entry.id));
  const paymentEntries = groupPayments(payments.filter(({ debtId }) => listedIds.has(debtId))).map(
    (lumpSum): EntryWithoutBalance => ({
      type: 'payment',
      id: lumpSum.id,
      lumpSum,
      date: lumpSum.paidDate,
      recordedAt: lumpSum.createdAt,
      currency: lumpSum.currency,
      amountMinor: -lumpSum.amountMinor,
    }),
  );
  const entries = sortByKey(
    [...debtEntries, ...paymentEntries],
    ({ date, type, recordedAt, id }) => `${date} ${TYPE_ORDER[type]} ${recordedAt} ${id}`,
  );

  const balances = new Map<Currency, number>();
  return entries.map((entry) => {
    const balanceMinor = (balances.get(entry.currency) ?? 0) + entry.amountMinor;
    balances.set(entry.currency, balanceMinor);
    return { ...entry, balanceMinor };
  });
}
