import type {
  CalendarDate,
  Debt,
  DebtFields,
  DebtorFields,
  Series,
  UpdateSeriesRequest,
  UpdateUserRequest,
  User,
} from '@dueleaf/domain';

import { predictCreation, predictEdit, predictPayment, predictStatusAction } from './predictDebt';
import type { RecordTables } from '../cache/recordsSlice';
import type { QueuedWrite } from '../queue/writes';

export interface Account extends RecordTables {
  user: User;
  today: CalendarDate;
}

function replaceRecord<Item>(
  table: Record<string, Item>,
  id: string,
  getReplacement: (item: Item) => Item,
): void {
  const item = table[id];
  if (item) {
    table[id] = getReplacement(item);
  }
}

function editDebtor(account: Account, debtorId: string, fields: Partial<DebtorFields>): void {
  replaceRecord(account.debtors, debtorId, (debtor) => ({ ...debtor, ...fields }));
  if (fields.name) {
    for (const debt of Object.values(account.debts)) {
      if (debt.debtorId === debtorId) {
        account.debts[debt.id] = { ...debt, debtorName: fields.name };
      }
    }
  }
}

function addDebt(
  account: Account,
  fields: DebtFields & Pick<Debt, 'id' | 'receiptId'>,
  { ownerId, submittedAt: createdAt, subject }: QueuedWrite,
): void {
  const debtorName = account.debtors[fields.debtorId]?.name ?? subject.name;
  account.debts[fields.id] ??= predictCreation(
    { ...fields, ownerId, debtorName, createdAt },
    account.today,
  );
}

function editDebt(account: Account, debtId: string, fields: Partial<DebtFields>): void {
  replaceRecord(account.debts, debtId, (debt) => ({
    ...predictEdit(debt, fields, account.today),
    debtorName: account.debtors[fields.debtorId ?? debt.debtorId]?.name ?? debt.debtorName,
  }));
}

function addPayment(account: Account, write: QueuedWrite & { type: 'createPayment' }): void {
  const { recordId: id, debtId, fields, submittedAt: createdAt } = write;
  const debt = account.debts[debtId];
  if (debt && !account.payments[id]) {
    account.payments[id] = { ...fields, id, debtId, currency: debt.currency, createdAt };
    account.debts[debtId] = predictPayment(debt, fields.amountMinor);
  }
}

/** The server assigns the id of the action's payment. Until then, the idempotency key is its id. */
function changeDebtStatus(
  account: Account,
  write: QueuedWrite & { type: 'changeDebtStatus' },
): void {
  const { recordId: debtId, idempotencyKey: id, submittedAt: createdAt } = write;
  const debt = account.debts[debtId];
  if (!debt) {
    return;
  }
  const changedDebt = predictStatusAction(debt, write.action);
  const amountMinor = debt.outstandingMinor - changedDebt.outstandingMinor;
  account.debts[debtId] = changedDebt;
  if (amountMinor > 0) {
    account.payments[id] = {
      id,
      debtId,
      amountMinor,
      currency: debt.currency,
      paidDate: account.today,
      note: null,
      createdAt,
    };
  }
}

function removePayment(account: Account, paymentId: string): void {
  const payment = account.payments[paymentId];
  if (payment) {
    delete account.payments[paymentId];
    replaceRecord(account.debts, payment.debtId, (debt) => ({
      ...debt,
      outstandingMinor: debt.outstandingMinor + payment.amountMinor,
    }));
  }
}

function editSeries(series: Series, { active, ...template }: UpdateSeriesRequest): Series {
  return {
    ...series,
    active: active ?? series.active,
    template: { ...series.template, ...template },
  };
}

function editUser(user: User, fields: UpdateUserRequest): User {
  const notificationSettings = { ...user.notificationSettings, ...fields.notificationSettings };
  return { ...user, ...fields, notificationSettings };
}

/** Idempotent, because the records already include a write whose response was lost. */
function applyWrite(account: Account, write: QueuedWrite): void {
  const { recordId: id, ownerId, submittedAt: createdAt } = write;

  switch (write.type) {
    case 'createDebtor':
      account.debtors[id] ??= { ...write.fields, id, ownerId, optedOutChannels: [], createdAt };
      break;
    case 'updateDebtor':
      editDebtor(account, id, write.fields);
      break;
    case 'deleteDebtor':
      delete account.debtors[id];
      break;
    case 'createDebt':
      addDebt(account, { ...write.fields, id, receiptId: null }, write);
      break;
    case 'createReceiptDebts':
      write.debts.forEach((fields) => addDebt(account, { ...fields, receiptId: id }, write));
      break;
    case 'updateDebt':
      editDebt(account, id, write.fields);
      break;
    case 'changeDebtStatus':
      changeDebtStatus(account, write);
      break;
    case 'dismissDispute':
      replaceRecord(account.debts, id, (debt) => ({ ...debt, disputedAt: null }));
      break;
    case 'deleteDebt':
      delete account.debts[id];
      break;
    case 'createPayment':
      addPayment(account, write);
      break;
    case 'deletePayment':
      removePayment(account, id);
      break;
    case 'createAttachment':
      account.attachments[id] ??= {
        ...write.file,
        id,
        debtId: write.debtId,
        storageKey: '',
        createdAt,
      };
      break;
    case 'deleteAttachment':
      delete account.attachments[id];
      break;
    case 'updateSeries':
      replaceRecord(account.series, id, (series) => editSeries(series, write.fields));
      break;
    case 'updateUser':
      account.user = editUser(account.user, write.fields);
      break;
  }
}

/** Predicts the account after `writes`. Records that no write touches keep their identity. */
export function applyWrites(account: Account, writes: readonly QueuedWrite[]): Account {
  if (writes.length === 0) {
    return account;
  }
  const predictedAccount: Account = {
    ...account,
    debtors: { ...account.debtors },
    debts: { ...account.debts },
    series: { ...account.series },
    payments: { ...account.payments },
    attachments: { ...account.attachments },
  };
  writes.forEach((write) => applyWrite(predictedAccount, write));
  return predictedAccount;
}
