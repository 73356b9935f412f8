import { sumAmounts, isOpenStatus, listDeletedShares, type PaymentWithDebt } from '@dueleaf/domain';

import type { Write } from '../../../shared/offline/queue/writes';

interface PaymentDeletion {
  deletedShares: PaymentWithDebt[];
  /** The part of the lump sum that stays recorded. */
  keptMinor: number;
  writes: Write[];
}

/** Plans the deletion of `paymentIds`, which are among the `shares` of one lump sum. */
export function planPaymentDeletion(
  shares: PaymentWithDebt[],
  paymentIds: string[],
): PaymentDeletion {
  const requestedIds = new Set(paymentIds);
  const openShares = shares.filter(
    ({ payment, debt }) => requestedIds.has(payment.id) && isOpenStatus(debt.status),
  );

  const payment = openShares[0]?.payment;
  if (payment && listDeletedShares(shares, payment.id).length === shares.length) {
    // With `lumpSumId`, the server deletes all shares or none, even if a debt has closed meanwhile.
    const recordId = payment.lumpSumId ?? payment.id;
    return {
      deletedShares: shares,
      keptMinor: 0,
      writes: [{ type: 'deletePayment', recordId, debtId: payment.debtId }],
    };
  }

  return {
    deletedShares: openShares,
    keptMinor: sumShares(shares) - sumShares(openShares),
    writes: openShares.map(({ payment: { id, debtId } }) => ({
      type: 'deletePayment',
      recordId: id,
      debtId,
    })),
  };
}

export function sumShares(shares: PaymentWithDebt[]): number {
  return sumAmounts(shares.map(({ payment }) => payment));
}
