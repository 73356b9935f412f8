import { randomUUID } from 'node:crypto';

import {
  ApiError,
  type Attachment,
  checkStorageQuota,
  MAX_ATTACHMENTS_PER_DEBT,
  throwNotFound,
} from '@dueleaf/domain';

import { findAttachment, listAttachmentsOfDebt } from './attachmentRepository';
import type { OwnerScope } from '../../database/connection';
import type { LenderTransaction } from '../../database/lenderTransaction';
import { deleteRows, insertRows } from '../../database/writeRows';
import type { StoredFile } from '../../files/validateUpload';
import { insertAuditEvents } from '../debts/repositories/activityRepository';
import { getDebt } from '../debts/repositories/debtRepository';

export async function getAttachment(scope: OwnerScope, id: string): Promise<Attachment> {
  return (await findAttachment(scope, id)) ?? throwNotFound('attachment', id);
}

/** Allowed in every debt status, because a queued upload can arrive after a queued payment. */
export async function addAttachment(
  transaction: LenderTransaction,
  debtId: string,
  { id = randomUUID(), ...file }: StoredFile & { id?: string },
): Promise<Attachment> {
  const debt = await getDebt(transaction, debtId);
  const attachments = await listAttachmentsOfDebt(transaction, debtId);
  if (attachments.length >= MAX_ATTACHMENTS_PER_DEBT) {
    throw new ApiError(
      'attachment_limit_reached',
      `debt ${debtId} already has ${MAX_ATTACHMENTS_PER_DEBT} attachments`,
    );
  }

  const attachment = { ...file, id, debtId, createdAt: transaction.now };
  await insertRows(transaction, 'attachments', [{ ...attachment, ownerId: transaction.ownerId }]);
  await insertAuditEvents(transaction, [
    { type: 'attachment_added', actor: 'lender', debt, detail: file.fileName },
  ]);
  return attachment;
}

/** Like `addAttachment`, for a `file` that `storedBytes` does not include yet. */
export function addUploadedAttachment(
  transaction: LenderTransaction,
  debtId: string,
  file: StoredFile & { id?: string },
): Promise<Attachment> {
  checkStorageQuota(transaction.lender, file.sizeBytes);
  return addAttachment(transaction, debtId, file);
}

export async function deleteAttachment(transaction: LenderTransaction, id: string): Promise<void> {
  const attachment = await getAttachment(transaction, id);
  const debt = await getDebt(transaction, attachment.debtId);

  await deleteRows(transaction, 'attachments', [id]);
  await insertAuditEvents(transaction, [
    { type: 'attachment_removed', actor: 'lender', debt, detail: attachment.fileName },
  ]);
}
