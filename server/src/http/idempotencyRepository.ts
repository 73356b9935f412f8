import type { OwnerScope } from '../database/connection';
import type { Tables } from '../database/tables';

type IdempotencyRecord = Omit<Tables['idempotencyRecords'], 'ownerId'>;

export function findIdempotencyRecord(
  { database, ownerId }: OwnerScope,
  key: string,
): Promise<IdempotencyRecord | undefined> {
  return database
    .selectFrom('idempotencyRecords')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('key', '=', key)
    .executeTakeFirst();
}

export async function insertIdempotencyRecord(
  { database, ownerId }: OwnerScope,
  record: IdempotencyRecord,
): Promise<void> {
  await database
    .insertInto('idempotencyRecords')
    .values({ ...record, ownerId })
    .execute();
}
