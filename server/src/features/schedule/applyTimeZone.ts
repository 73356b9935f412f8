import { recomputeNextReminder } from './debtSchedule';
import { getStartOfDay } from '../../time/timeZones';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { listOpenDebtRows, updateDebtRows } from '../debts/debtRepository';
import { getCycleSchedule } from '../series/cycles';
import { listActiveSeriesRows, updateSeriesRows } from '../series/seriesRepository';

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

  const seriesRows = await listActiveSeriesRows(transaction);
  await updateSeriesRows(
    transaction,
    seriesRows.map((series) => ({
      id: series.id,
      ...getCycleSchedule(series, series.nextCycleIndex, timeZone),
    })),
  );
}
