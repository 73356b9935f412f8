import { type Attachment, MAX_ATTACHMENTS_PER_DEBT } from '@dueleaf/domain';

import {
  deleteAttachmentRow,
  findAttachment,
  insertAttachment,
  listAttachmentsOfDebt,
} from './attachmentRepository';
import type { OwnerScope } from '../../database/connection';
import { ApiError, throwIdTaken, throwNotFound } from '../../http/ApiError';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { insertAuditEvent } from '../activity/activityRepository';
import { getDebtRow } from '../debts/debtRepository';
import type { StoredFile } from '../files/validateUpload';

export async function getAttachment(scope: OwnerScope, id: string): Promise<Attachment> {
  return (await findAttachment(scope, id)) ?? throwNotFound('attachment', id);
}

/** It is allowed in every status, because a queued upload can arrive after a queued payment. */
export async function addAttachment(
  transaction: LenderTransaction,
  debtId: string,
  file: StoredFile & { id?: string },
): Promise<string> {
  const debt = await getDebtRow(transaction, debtId);
  const attachments = await listAttachmentsOfDebt(transaction, debtId);
  if (attachments.length >= MAX_ATTACHMENTS_PER_DEBT) {
    throw new ApiError(
      'attachment_limit_reached',
      `debt ${debtId} already has ${MAX_ATTACHMENTS_PER_DEBT} attachments`,
    );
  }

  const id = (await insertAttachment(transaction, { ...file, debtId })) ?? throwIdTaken(file.id);
  await insertAuditEvent(transaction, debt, {
    type: 'attachment_added',
    actor: 'lender',
    detail: file.fileName,
  });
  return id;
}

export async function deleteAttachment(transaction: LenderTransaction, id: string): Promise<void> {
  const attachment = await getAttachment(transaction, id);
  await deleteAttachmentRow(transaction, attachment.id);
}
