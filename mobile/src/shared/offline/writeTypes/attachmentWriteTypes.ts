import { getDebtSubject } from './getDebtSubject';
import type { WriteType } from './WriteType';

export const ATTACHMENT_CREATION: WriteType<'createAttachment'> = {
  kind: 'create',
  getIds: ({ recordId, debtId }) => ({ created: [recordId], required: [debtId] }),
  // `sendUpload` adds the multipart body.
  getRequest: ({ debtId }) => ({ method: 'POST', url: `/debts/${debtId}/attachments` }),
  applyRule: ({ recordId: id, debtId, file, submittedAt }) => ({
    newAttachments: [{ ...file, id, debtId, storageKey: '', createdAt: submittedAt }],
  }),
  getSubject: ({ debtId }, account) => getDebtSubject(account, account.debts[debtId]),
  getContent: () => [],
  getCorrection: () => ({ action: 'attachElsewhere' }),
  getCurrentValues: () => undefined,
};

export const ATTACHMENT_DELETION: WriteType<'deleteAttachment'> = {
  kind: 'delete',
  getIds: ({ recordId, debtId }) => ({ changed: [recordId], required: [debtId] }),
  getRequest: ({ recordId }) => ({ method: 'DELETE', url: `/attachments/${recordId}` }),
  applyRule: ({ recordId }) => ({ deletedAttachmentIds: [recordId] }),
  getSubject: ({ debtId }, account) => getDebtSubject(account, account.debts[debtId]),
  getContent: () => [],
  getCorrection: () => null,
  getCurrentValues: () => undefined,
};
