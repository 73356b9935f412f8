import type { OwnerScope } from '../../database/connection';
import { matchAny } from '../../database/expressions';
import type { Tables } from '../../database/tables';

export type IdempotencyRecord = Omit<Tables['idempotencyRecords'], 'ownerId'>;

export function listIdempotencyRecords(
  { database, ownerId }: OwnerScope,
  keys: string[],
): Promise<IdempotencyRecord[]> {
  return database
    .selectFrom('idempotencyRecords')
    .select(['key', 'requestHash', 'recordId'])
    .where('ownerId', '=', ownerId)
    .where('key', '=', matchAny(keys))
    .execute();
}

export async function insertIdempotencyRecords(
  { database, ownerId }: OwnerScope,
  records: IdempotencyRecord[],
): Promise<void> {
  if (records.length > 0) {
    await database
      .insertInto('idempotencyRecords')
      .values(records.map((record) => ({ ...record, ownerId })))
      .execute();
  }
}
