import { recomputeNextReminder } from './debtSchedule';
import { getStartOfDay } from '../../time/timeZones';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { listOpenDebtRows, updateDebtRows } from '../debts/debtRepository';
import { getCycleSchedule } from '../series/cycles';
import { listActiveSeriesRows, updateSeriesRow } from '../series/seriesRepository';

/**
 * Recomputes the lender's future times for `timeZone`. Pending deliveries need no change, because
 * the send job checks the send window again.
 */
export async function applyTimeZone(
  transaction: LenderTransaction,
  timeZone: string,
): Promise<void> {
  const debts = await listOpenDebtRows(transaction);
  await updateDebtRows(
    transaction,
    debts.map((debt) => ({
      id: debt.id,
      activatesAt: debt.activatesAt && getStartOfDay(debt.startDate, timeZone),
      nextReminderAt: recomputeNextReminder({ now: transaction.now, lender: { timeZone } }, debt),
    })),
  );

  for (const series of await listActiveSeriesRows(transaction)) {
    const schedule = getCycleSchedule(series, series.nextCycleIndex, timeZone);
    await updateSeriesRow(transaction, series.id, schedule);
  }
}
