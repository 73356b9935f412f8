import { ATTACHMENT_CREATION, ATTACHMENT_DELETION } from './attachmentWriteTypes';
import { DEBT_BATCH, RECEIPT_SPLIT } from './debtBatchWriteTypes';
import { DEBT_CREATION } from './debtCreationWriteTypes';
import { DEBTOR_CREATION, DEBTOR_DELETION, DEBTOR_EDIT, DEBTOR_MERGE } from './debtorWriteTypes';
import { DEBT_DELETION, DEBT_EDIT, DISPUTE_DISMISSAL, STATUS_ACTION } from './debtWriteTypes';
import { LUMP_SUM_CREATION } from './lumpSumWriteType';
import { PAYMENT_CREATION, PAYMENT_DELETION } from './paymentWriteTypes';
import { DEBT_SHARE, FAILURE_DISMISSAL, REMINDER_START } from './reminderWriteTypes';
import { SERIES_EDIT } from './seriesWriteTypes';
import { PAYMENT_METHOD_CHANGE, USER_EDIT } from './userWriteTypes';
import type { WriteType } from './WriteType';
import type { FailureCode } from '../../api/requestResult';
import type { Account } from '../account/account';
import type { QueuedWrite, Write } from '../queue/writes';

const WRITE_TYPES: { [Type in Write['type']]: WriteType<Type> } = {
  createDebtor: DEBTOR_CREATION,
  updateDebtor: DEBTOR_EDIT,
  mergeDebtors: DEBTOR_MERGE,
  deleteDebtor: DEBTOR_DELETION,
  createDebt: DEBT_CREATION,
  createDebtBatch: DEBT_BATCH,
  createReceiptDebts: RECEIPT_SPLIT,
  startReminders: REMINDER_START,
  updateDebt: DEBT_EDIT,
  changeDebtStatus: STATUS_ACTION,
  dismissDispute: DISPUTE_DISMISSAL,
  shareDebt: DEBT_SHARE,
  dismissFailure: FAILURE_DISMISSAL,
  deleteDebt: DEBT_DELETION,
  createPayment: PAYMENT_CREATION,
  createLumpSum: LUMP_SUM_CREATION,
  deletePayment: PAYMENT_DELETION,
  createAttachment: ATTACHMENT_CREATION,
  deleteAttachment: ATTACHMENT_DELETION,
  updateSeries: SERIES_EDIT,
  updateUser: USER_EDIT,
  changePaymentMethod: PAYMENT_METHOD_CHANGE,
};

export function getWriteType<Type extends Write['type']>(write: { type: Type }): WriteType<Type> {
  return WRITE_TYPES[write.type];
}

export function isCreation(write: Write): boolean {
  return getWriteType(write).kind === 'create';
}

export function isEdit(write: Write): boolean {
  return getWriteType(write).kind === 'edit';
}

export function isDeletion(write: Write): boolean {
  return getWriteType(write).kind === 'delete';
}

/** A deletion that fails with `not_found` counts as accepted. */
export function isAlreadyDeleted(write: Write, code: FailureCode): boolean {
  return isDeletion(write) && code === 'not_found';
}

export function getCreatedIds(write: Write): string[] {
  return getWriteType(write).getIds(write).created ?? [];
}

/** Returns the ids of the records that `write` creates, changes or deletes. */
export function getChangedIds(write: Write): string[] {
  const { created = [], changed = [] } = getWriteType(write).getIds(write);
  return [...created, ...changed];
}

export function getReferencedIds(write: Write): string[] {
  const { required = [] } = getWriteType(write).getIds(write);
  return [...getChangedIds(write), ...required];
}

/** Returns what the queue stores about the record of `write`, which may later be deleted. */
export function summarizeRecord(
  write: Write,
  account: Account,
): Pick<QueuedWrite, 'subject' | 'snapshot'> {
  const { getSubject, getSnapshot } = getWriteType(write);
  return { subject: getSubject(write, account), snapshot: getSnapshot?.(write, account) };
}
