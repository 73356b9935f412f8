import type { Instant } from '@dueleaf/domain';
import { sql } from 'kysely';

import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';

/** If `expiresAt` <= `now`, resets `requestCount` to 1 and `expiresAt` to `newExpiresAt`. */
export function incrementCounter(
  database: Database,
  keyHash: Buffer,
  now: Instant,
  newExpiresAt: Instant,
): Promise<Tables['rateLimitCounters']> {
  const hasExpired = sql`rate_limit_counters.expires_at <= ${now}`;
  return database
    .insertInto('rateLimitCounters')
    .values({ keyHash, requestCount: 1, expiresAt: newExpiresAt })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        requestCount: sql`CASE WHEN ${hasExpired} THEN 1 ELSE rate_limit_counters.request_count + 1 END`,
        expiresAt: sql`CASE WHEN ${hasExpired} THEN excluded.expires_at ELSE rate_limit_counters.expires_at END`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteCounter(database: Database, keyHash: Buffer): Promise<void> {
  await database.deleteFrom('rateLimitCounters').where('keyHash', '=', keyHash).execute();
}

export async function deleteExpiredCounters(database: Database, now: Instant): Promise<void> {
  await database.deleteFrom('rateLimitCounters').where('expiresAt', '<=', now).execute();
}
