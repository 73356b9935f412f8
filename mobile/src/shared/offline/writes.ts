import type {
  Balance,
  DebtFields,
  DebtorFields,
  Instant,
  LenderStatusAction,
  UpdateSeriesRequest,
  UpdateUserRequest,
} from '@dueleaf/domain';
import type { AxiosRequestConfig } from 'axios';

import type { FailureCode } from '../api/requestResult';

/** A change to one record. It is persisted, so changing its shape needs a storage migration. */
export type Write = { recordId: string } & (
  | { type: 'createDebtor'; fields: DebtorFields }
  | { type: 'updateDebtor'; fields: Partial<DebtorFields> }
  | { type: 'deleteDebtor' }
  | { type: 'createDebt'; fields: DebtFields }
  | { type: 'updateDebt'; fields: Partial<DebtFields> }
  | { type: 'changeDebtStatus'; action: LenderStatusAction }
  | { type: 'deleteDebt' }
  | { type: 'updateSeries'; fields: UpdateSeriesRequest }
  | { type: 'updateUser'; fields: UpdateUserRequest }
);

/** Names a write in the list of unsent changes, even after its record is gone. */
export interface WriteSubject {
  name: string;
  title?: string;
  amount?: Balance;
}

export type QueuedWrite = Write & {
  idempotencyKey: string;
  ownerId: string;
  submittedAt: Instant;
  subject: WriteSubject;
  /**
   * An accepted write stays applied until the next pull delivers the server's version of its
   * record. A refused write is never sent again and stays until it is corrected or dismissed.
   */
  status: 'pending' | 'accepted' | 'refused';
  refusalCode?: FailureCode;
};

export function getWriteRequest(write: QueuedWrite): AxiosRequestConfig {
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
      return { method: 'POST', url: `/debts/${id}/${write.action}`, data: {} };
    case 'deleteDebt':
      return { method: 'DELETE', url: `/debts/${id}` };
    case 'updateSeries':
      return { method: 'PATCH', url: `/series/${id}`, data: write.fields };
    case 'updateUser':
      return { method: 'PATCH', url: '/me', data: write.fields };
  }
}

export function isCreation(write: Write): boolean {
  return write.type.startsWith('create');
}

export function isDeletion(write: Write): boolean {
  return write.type.startsWith('delete');
}
