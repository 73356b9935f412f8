import {
  getStartOfDay,
  type Page,
  type PageQuery,
  type Series,
  type TimeZone,
} from '@dueleaf/domain';
import type { Insertable, SelectQueryBuilder } from 'kysely';

import type { OwnerScope } from '../../../database/connection';
import { createNewestFirstOrder, fetchPage } from '../../../database/pagination';
import type { Tables } from '../../../database/tables';

const NEWEST_FIRST = createNewestFirstOrder('series');

export function buildSeriesRows(
  seriesList: Series[],
  timeZone: TimeZone,
): Insertable<Tables['series']>[] {
  return seriesList.map((series) => ({
    ...series,
    nextCycleAt: series.nextCycleDate && getStartOfDay(series.nextCycleDate, timeZone),
  }));
}

function selectSeries({
  database,
  ownerId,
}: OwnerScope): SelectQueryBuilder<Tables, 'series', Series> {
  return database.selectFrom('series').selectAll().where('ownerId', '=', ownerId);
}

export async function findSeries(
  scope: OwnerScope,
  id: string | null,
): Promise<Series | undefined> {
  return id ? selectSeries(scope).where('id', '=', id).executeTakeFirst() : undefined;
}

export function listSeries(scope: OwnerScope, pageQuery: PageQuery): Promise<Page<Series>> {
  return fetchPage(selectSeries(scope), NEWEST_FIRST, pageQuery);
}

export function listSeriesById(scope: OwnerScope, ids: string[]): Promise<Series[]> {
  return selectSeries(scope).where('id', 'in', ids).execute();
}

export function listSeriesOfDebtor(scope: OwnerScope, debtorId: string): Promise<Series[]> {
  return selectSeries(scope).where('debtorId', '=', debtorId).execute();
}

export function listActiveSeries(scope: OwnerScope): Promise<Series[]> {
  return selectSeries(scope).where('active', '=', true).execute();
}

export function listDueSeries(scope: OwnerScope, limit: number): Promise<Series[]> {
  return selectSeries(scope).where('nextCycleAt', '<=', scope.now).limit(limit).execute();
}
