import type { Attachment } from '@dueleaf/domain';
import type { SelectQueryBuilder } from 'kysely';

import type { OwnerScope } from '../../database/connection';
import type { Tables } from '../../database/tables';

function selectAttachments({
  database,
  ownerId,
}: OwnerScope): SelectQueryBuilder<Tables, 'attachments', Attachment> {
  return database.selectFrom('attachments').selectAll().where('ownerId', '=', ownerId);
}

export function findAttachment(scope: OwnerScope, id: string): Promise<Attachment | undefined> {
  return selectAttachments(scope).where('id', '=', id).executeTakeFirst();
}

export function listAttachmentsById(scope: OwnerScope, ids: string[]): Promise<Attachment[]> {
  return selectAttachments(scope).where('id', 'in', ids).execute();
}

export function listAttachmentsOfDebt(scope: OwnerScope, debtId: string): Promise<Attachment[]> {
  return selectAttachments(scope).where('debtId', '=', debtId).orderBy('createdAt').execute();
}
