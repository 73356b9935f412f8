import { recomputeNextReminder, type TimeZone } from '@dueleaf/domain';

import { listOpenDebts } from './repositories/debtRepository';
import { listActiveSeries } from './repositories/seriesRepository';
import { saveChanges } from './saveChanges';
import type { LenderTransaction } from '../../database/lenderTransaction';

/**
 * Recomputes the lender's future times for `timeZone`. Saving a debt or series recomputes when it
 * starts. Deliveries need no change, because the send job checks the send window again.
 */
export async function rescheduleForTimeZone(
  previousTransaction: LenderTransaction,
  timeZone: TimeZone,
): Promise<void> {
  const transaction = { ...previousTransaction, timeZone };
  const debts = await listOpenDebts(transaction);

  await saveChanges(transaction, {
    updatedDebts: debts.map((debt) => recomputeNextReminder(debt, transaction)),
    updatedSeries: await listActiveSeries(transaction),
  });
}
