import type { Instant, Receipt, ReceiptContent } from '@dueleaf/domain';
import type { Selectable } from 'kysely';

import type { OwnerScope } from '../../database/connection';
import type { Tables } from '../../database/tables';
import type { StoredFile } from '../../files/validateUpload';

export type ScannedContent = ReceiptContent & Pick<Receipt, 'chargesMinor'>;

export function findReceiptRow(
  { database, ownerId }: OwnerScope,
  id: string,
): Promise<Selectable<Tables['receipts']> | undefined> {
  return database
    .selectFrom('receipts')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export function findReceipt(
  { database, ownerId }: OwnerScope,
  id: string,
): Promise<Receipt | undefined> {
  return database
    .selectFrom('receipts')
    .select([
      'id',
      'ownerId',
      'storageKey as imageKey',
      'items',
      'totalMinor',
      'chargesMinor',
      'currency',
    ])
    .where('ownerId', '=', ownerId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function insertReceipt(
  { database, ownerId }: OwnerScope,
  values: StoredFile & ScannedContent & { expiresAt: Instant },
): Promise<string> {
  const { id } = await database
    .insertInto('receipts')
    .values({ ...values, ownerId, items: JSON.stringify(values.items) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function markReceiptUsed(
  { database, ownerId }: OwnerScope,
  id: string,
  content: ReceiptContent,
): Promise<void> {
  await database
    .updateTable('receipts')
    .set({ ...content, items: JSON.stringify(content.items), expiresAt: null })
    .where('ownerId', '=', ownerId)
    .where('id', '=', id)
    .execute();
}

export async function deleteExpiredReceipts({ database, ownerId, now }: OwnerScope): Promise<void> {
  await database
    .deleteFrom('receipts')
    .where('ownerId', '=', ownerId)
    .where('expiresAt', '<=', now)
    .execute();
}
