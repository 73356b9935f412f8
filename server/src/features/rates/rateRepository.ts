import type { ExchangeRates } from '@dueleaf/domain';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';

export async function findCachedRates(database: Database): Promise<ExchangeRates | undefined> {
  const rows = await database.selectFrom('rateCache').selectAll().orderBy('quote').execute();
  if (!rows[0]) {
    return undefined;
  }
  const { base, rateDate, fetchedAt } = rows[0];
  const rates = Object.fromEntries(rows.map((row) => [row.quote, row.rate]));
  return { base, rateDate, rates, fetchedAt };
}

export async function replaceCachedRates(
  database: Database,
  { rates, ...metadata }: ExchangeRates,
): Promise<void> {
  const rows = Object.entries(rates).map(([quote, rate]) => ({ ...metadata, quote, rate }));
  await database.transaction().execute(async (transaction) => {
    // Serializes concurrent refreshes without blocking readers.
    await sql`LOCK TABLE rate_cache IN EXCLUSIVE MODE`.execute(transaction);
    await transaction.deleteFrom('rateCache').execute();
    await transaction.insertInto('rateCache').values(rows).execute();
  });
}
