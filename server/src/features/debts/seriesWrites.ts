import {
  applyDowngrade,
  applyNextCycle,
  applySeriesEdit,
  type Series,
  throwNotFound,
  type UpdateSeriesRequest,
} from '@dueleaf/domain';

import { getDebtor } from './repositories/debtorRepository';
import { listLatestDebtsOfActiveSeries } from './repositories/debtRepository';
import { findSeries, listActiveSeries } from './repositories/seriesRepository';
import { saveChanges } from './saveChanges';
import type { LenderTransaction } from '../../database/lenderTransaction';

export async function editSeries(
  transaction: LenderTransaction,
  id: string,
  request: UpdateSeriesRequest,
): Promise<Series> {
  const series = (await findSeries(transaction, id)) ?? throwNotFound('series', id);
  const debtor = await getDebtor(transaction, request.debtorId ?? series.debtorId);

  const changes = applySeriesEdit({ series, debtors: [debtor] }, request, transaction);
  await saveChanges(transaction, changes);
  return changes.updatedSeries[0];
}

export async function createNextCycle(
  transaction: LenderTransaction,
  series: Series,
): Promise<void> {
  const debtor = await getDebtor(transaction, series.debtorId);
  await saveChanges(transaction, applyNextCycle(series, debtor, transaction));
}

export async function deactivateAllSeries(transaction: LenderTransaction): Promise<void> {
  const activeSeries = await listActiveSeries(transaction);
  const latestDebts = await listLatestDebtsOfActiveSeries(transaction);
  await saveChanges(transaction, applyDowngrade(activeSeries, latestDebts));
}
