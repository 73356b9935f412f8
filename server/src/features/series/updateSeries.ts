import type { UpdateSeriesRequest } from '@dueleaf/domain';

import { findCycleIndex, getCycleSchedule, getNextCycleFields } from './cycles';
import {
  findSeriesRow,
  INACTIVE_SERIES_VALUES,
  type SeriesRow,
  type SeriesValues,
  updateSeriesRow,
} from './seriesRepository';
import { throwNotFound } from '../../http/ApiError';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { getDebtor } from '../debtors/debtorRepository';
import { validateDebt } from '../debts/validateDebt';
import { requireProPlan } from '../plans/planChecks';

function getScheduleUpdate(
  { lender, today }: LenderTransaction,
  series: SeriesRow,
  active: boolean,
): Partial<SeriesValues> {
  if (active === series.active) {
    return {};
  }
  if (!active) {
    return INACTIVE_SERIES_VALUES;
  }
  // The cycles that passed while the series was off stay skipped.
  const cycleIndex = findCycleIndex(series, series.nextCycleIndex, today);
  return getCycleSchedule(series, cycleIndex, lender.timeZone);
}

export async function updateSeries(
  transaction: LenderTransaction,
  id: string,
  { active, ...templateFields }: UpdateSeriesRequest,
): Promise<string> {
  const series = (await findSeriesRow(transaction, id)) ?? throwNotFound('series', id);
  if (active) {
    requireProPlan(transaction.lender, 'recurrence');
  }
  const previous = getNextCycleFields(series);
  const debtor = await getDebtor(transaction, previous.debtorId);
  validateDebt(transaction, { ...previous, ...templateFields }, { debtor, previous });

  await updateSeriesRow(transaction, id, {
    template: { ...series.template, ...templateFields },
    ...getScheduleUpdate(transaction, series, active ?? series.active),
  });
  return id;
}
