import { getCycleSchedule, getNextCycleFields } from './cycles';
import { type SeriesRow, updateSeriesRow } from './seriesRepository';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { storeNewDebt } from '../debts/storeNewDebt';
import { getInitialSchedule } from '../schedule/debtSchedule';

export async function createNextCycle(
  transaction: LenderTransaction,
  series: SeriesRow,
): Promise<void> {
  const fields = { ...getNextCycleFields(series), parentSeriesId: series.id };
  await storeNewDebt(
    transaction,
    { ...fields, ...getInitialSchedule(transaction, fields) },
    'system',
  );

  const schedule = getCycleSchedule(series, series.nextCycleIndex + 1, transaction.lender.timeZone);
  await updateSeriesRow(transaction, series.id, schedule);
}
