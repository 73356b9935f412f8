import type { Page, PageQuery, Series } from '@dueleaf/domain';
import type { Selectable, SelectQueryBuilder } from 'kysely';

import type { BatchScope, OwnerScope } from '../../database/connection';
import { matchAny } from '../../database/expressions';
import { createNewestFirstOrder, fetchPage } from '../../database/pagination';
import { updateRows } from '../../database/rowSets';
import type { Tables } from '../../database/tables';

export type SeriesRow = Selectable<Tables['series']>;
export type SeriesValues = Omit<SeriesRow, 'id' | 'ownerId' | 'createdAt'>;

type SeriesQuery<Row> = SelectQueryBuilder<Tables, 'series', Row>;

/** `nextCycleIndex` is kept, so that turning the series on again cannot repeat a cycle. */
export const INACTIVE_SERIES_VALUES = { active: false, nextCycleDate: null, nextCycleAt: null };

const NEWEST_FIRST = createNewestFirstOrder('series');

function selectSeries({ database, ownerId }: OwnerScope): SeriesQuery<Series> {
  return database
    .selectFrom('series')
    .select(['id', 'ownerId', 'debtorId', 'template', 'cadence', 'anchorDate'])
    .select(['active', 'nextCycleDate', 'createdAt'])
    .where('ownerId', '=', ownerId);
}

function selectSeriesRows({ database, ownerId }: OwnerScope): SeriesQuery<SeriesRow> {
  return database.selectFrom('series').selectAll().where('ownerId', '=', ownerId);
}

export function findSeries(scope: OwnerScope, id: string): Promise<Series | undefined> {
  return selectSeries(scope).where('id', '=', id).executeTakeFirst();
}

export function listSeries(scope: OwnerScope, pageQuery: PageQuery): Promise<Page<Series>> {
  return fetchPage(selectSeries(scope), NEWEST_FIRST, pageQuery);
}

export function listSeriesById(scope: OwnerScope, ids: string[]): Promise<Series[]> {
  return selectSeries(scope).where('id', '=', matchAny(ids)).execute();
}

export function findSeriesRow(scope: OwnerScope, id: string): Promise<SeriesRow | undefined> {
  return selectSeriesRows(scope).where('id', '=', id).executeTakeFirst();
}

export function listActiveSeriesRows(scope: OwnerScope): Promise<SeriesRow[]> {
  return selectSeriesRows(scope).where('active', '=', true).execute();
}

export function listDueSeriesRows(scope: OwnerScope, limit: number): Promise<SeriesRow[]> {
  return selectSeriesRows(scope).where('nextCycleAt', '<=', scope.now).limit(limit).execute();
}

export async function insertSeries(
  { database, ownerId, now }: OwnerScope,
  values: SeriesValues,
): Promise<string> {
  const { id } = await database
    .insertInto('series')
    .values({ ...values, ownerId, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateSeriesRow(
  { database, ownerId }: OwnerScope,
  id: string,
  values: Partial<SeriesValues>,
): Promise<void> {
  await database
    .updateTable('series')
    .set(values)
    .where('ownerId', '=', ownerId)
    .where('id', '=', id)
    .execute();
}

export function updateSeriesRows(
  { database }: BatchScope,
  updates: (Partial<SeriesValues> & { id: string })[],
): Promise<void> {
  return updateRows(database, 'series', updates);
}

export async function deactivateAllSeries({ database, ownerId }: OwnerScope): Promise<void> {
  await database
    .updateTable('series')
    .set(INACTIVE_SERIES_VALUES)
    .where('ownerId', '=', ownerId)
    .where('active', '=', true)
    .execute();
}

export async function deleteSeriesOfDebtor(
  { database, ownerId }: OwnerScope,
  debtorId: string,
): Promise<void> {
  await database
    .deleteFrom('series')
    .where('ownerId', '=', ownerId)
    .where('debtorId', '=', debtorId)
    .execute();
}
