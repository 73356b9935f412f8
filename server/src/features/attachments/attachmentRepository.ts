import type { Attachment } from '@dueleaf/domain';
import type { SelectQueryBuilder } from 'kysely';

import type { OwnerScope } from '../../database/connection';
import { matchAny } from '../../database/expressions';
import type { Tables } from '../../database/tables';
import type { StoredFile } from '../files/validateUpload';

function selectAttachments({
  database,
  ownerId,
}: OwnerScope): SelectQueryBuilder<Tables, 'attachments', Attachment> {
  return database
    .selectFrom('attachments')
    .select(['id', 'debtId', 'fileName', 'mimeType', 'sizeBytes', 'storageKey', 'createdAt'])
    .where('ownerId', '=', ownerId);
}

export function findAttachment(scope: OwnerScope, id: string): Promise<Attachment | undefined> {
  return selectAttachments(scope).where('id', '=', id).executeTakeFirst();
}

export function listAttachmentsById(scope: OwnerScope, ids: string[]): Promise<Attachment[]> {
  return selectAttachments(scope).where('id', '=', matchAny(ids)).execute();
}

export function listAttachmentsOfDebt(scope: OwnerScope, debtId: string): Promise<Attachment[]> {
  return selectAttachments(scope).where('debtId', '=', debtId).orderBy('createdAt').execute();
}

/** Returns the attachment's id, or undefined when `values.id` is taken. */
export async function insertAttachment(
  { database, ownerId, now }: OwnerScope,
  values: StoredFile & { id?: string; debtId: string },
): Promise<string | undefined> {
  const row = await database
    .insertInto('attachments')
    .values({ ...values, ownerId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row?.id;
}

export async function deleteAttachmentRow(
  { database, ownerId }: OwnerScope,
  id: string,
): Promise<void> {
  await database
    .deleteFrom('attachments')
    .where('ownerId', '=', ownerId)
    .where('id', '=', id)
    .execute();
}
