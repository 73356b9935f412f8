import { randomUUID } from 'node:crypto';

import { getCycleSchedule, getNextCycleFields } from './cycles';
import { type SeriesRow, updateSeriesRow } from './seriesRepository';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { storeNewDebts } from '../debts/storeNewDebts';
import { getInitialSchedule } from '../schedule/debtSchedule';

export async function createNextCycle(
  transaction: LenderTransaction,
  series: SeriesRow,
): Promise<void> {
  const fields = { ...getNextCycleFields(series), id: randomUUID(), parentSeriesId: series.id };
  const debt = { ...fields, ...getInitialSchedule(transaction, fields) };
  await storeNewDebts(transaction, [debt], 'system');

  const schedule = getCycleSchedule(series, series.nextCycleIndex + 1, transaction.lender.timeZone);
  await updateSeriesRow(transaction, series.id, schedule);
}
