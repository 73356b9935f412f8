import type { DeleteDebtRequest } from './debtRequestSchemas';
import type { Debt } from './debtSchemas';
import { deactivateSeries } from '../recurrence/cycles';
import type { Series } from '../recurrence/seriesSchemas';
import type { Changes } from '../rules/changes';
import { checkExpectedValues } from '../rules/expectedValues';

export function applyDebtDeletion(
  { debt, series }: { debt: Debt; series: Series | undefined },
  { expected, applyToSeries }: DeleteDebtRequest,
): Changes {
  checkExpectedValues(debt, expected);
  return {
    deletedDebtIds: [debt.id],
    updatedSeries: series && applyToSeries ? [deactivateSeries(series)] : [],
  };
}
