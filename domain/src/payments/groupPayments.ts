import type { LumpSum, Payment } from './paymentSchemas';
import { sortByKey } from '../text/sortByKey';

export function sortPaymentsByDate<Item extends Pick<Payment, 'id' | 'paidDate' | 'createdAt'>>(
  payments: readonly Item[],
): Item[] {
  return sortByKey(payments, ({ paidDate, createdAt, id }) => `${paidDate} ${createdAt} ${id}`);
}

/** Joins the shares of each lump sum. The result is in order of date, oldest first. */
export function groupPayments(payments: readonly Payment[]): LumpSum[] {
  const lumpSums = new Map<string, LumpSum>();

  for (const payment of payments) {
    const id = payment.lumpSumId ?? payment.id;
    const lumpSum = lumpSums.get(id);
    if (lumpSum) {
      lumpSum.payments.push(payment);
      lumpSum.amountMinor += payment.amountMinor;
      if (lumpSum.receivedAmountMinor !== null) {
        lumpSum.receivedAmountMinor += payment.receivedAmountMinor ?? 0;
      }
    } else {
      lumpSums.set(id, { ...payment, id, payments: [payment] });
    }
  }
  return sortPaymentsByDate([...lumpSums.values()]);
}
