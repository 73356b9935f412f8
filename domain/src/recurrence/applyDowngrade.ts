import { deactivateSeries } from './cycles';
import type { Series } from './seriesSchemas';
import type { Debt } from '../debts/debtSchemas';
import type { Changes } from '../rules/changes';

/** Turns the `activeSeries` off, and alerts the lender through one debt of each, from `latestDebts`. */
export function applyDowngrade(activeSeries: Series[], latestDebts: Debt[]): Changes {
  return {
    updatedSeries: activeSeries.map((series) => ({
      ...deactivateSeries(series),
      isPausedByDowngrade: true,
    })),
    alerts: latestDebts.map((debt) => ({ type: 'series_paused', debt })),
  };
}
