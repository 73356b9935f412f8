import type { Debt } from './debtSchemas';
import { isOpenStatus } from './debtStatus';
import { deactivateSeries } from '../recurrence/cycles';
import { isOnlyCycle } from '../recurrence/seriesOfDebt';
import type { Series } from '../recurrence/seriesSchemas';
import type { Changes } from '../rules/changes';

/** Deleting the only debt of `series` while it is open also turns the series off. */
export function applyDebtDeletion(debt: Debt, series: Series | undefined): Changes {
  const endsSeries = series && isOnlyCycle(series, debt) && isOpenStatus(debt.status);
  return {
    deletedDebtIds: [debt.id],
    updatedSeries: endsSeries ? [deactivateSeries(series)] : [],
  };
}
