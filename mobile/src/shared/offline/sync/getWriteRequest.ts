import type { AxiosRequestConfig } from 'axios';

import type { QueuedJsonWrite } from '../queue/writes';

export function getWriteRequest(write: QueuedJsonWrite): AxiosRequestConfig {
  const { recordId: id, submittedAt } = write;

  switch (write.type) {
    case 'createDebtor':
      return { method: 'POST', url: '/debtors', data: { ...write.fields, id } };
    case 'updateDebtor':
      return { method: 'PATCH', url: `/debtors/${id}`, data: write.fields };
    case 'deleteDebtor':
      return { method: 'DELETE', url: `/debtors/${id}` };
    case 'createDebt':
      return { method: 'POST', url: '/debts', data: { ...write.fields, id, submittedAt } };
    case 'updateDebt':
      return { method: 'PATCH', url: `/debts/${id}`, data: { ...write.fields, submittedAt } };
    case 'changeDebtStatus':
      return {
        method: 'POST',
        url: `/debts/${id}/${write.action}`,
        data: { claimedAt: write.claimedAt },
      };
    case 'deleteDebt':
      return { method: 'DELETE', url: `/debts/${id}` };
    case 'dismissDispute':
      return { method: 'POST', url: `/debts/${id}/dismiss-dispute`, data: {} };
    case 'createPayment':
      return {
        method: 'POST',
        url: `/debts/${write.debtId}/payments`,
        data: { ...write.fields, id },
      };
    case 'deletePayment':
      return { method: 'DELETE', url: `/payments/${id}` };
    case 'createReceiptDebts': {
      const debts = write.debts.map((debt) => ({ ...debt, submittedAt }));
      return { method: 'POST', url: `/receipts/${id}/debts`, data: { ...write.receipt, debts } };
    }
    case 'deleteAttachment':
      return { method: 'DELETE', url: `/attachments/${id}` };
    case 'updateSeries':
      return { method: 'PATCH', url: `/series/${id}`, data: write.fields };
    case 'updateUser':
      return { method: 'PATCH', url: '/me', data: write.fields };
  }
}
