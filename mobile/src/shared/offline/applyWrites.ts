import {
  type CalendarDate,
  type Debt,
  type DebtFields,
  type DebtorFields,
  getInitialStatus,
  getNextStatus,
  type LenderStatusAction,
  type Series,
  type UpdateSeriesRequest,
  type User,
} from '@dueleaf/domain';

import type { RecordTables } from './recordsSlice';
import type { QueuedWrite } from './writes';

export interface Account extends RecordTables {
  user: User;
  today: CalendarDate;
}

function addDebt(
  account: Account,
  fields: DebtFields & Pick<Debt, 'id' | 'receiptId'>,
  write: QueuedWrite,
): void {
  account.debts[fields.id] ??= {
    ...fields,
    ownerId: write.ownerId,
    debtorName: account.debtors[fields.debtorId]?.name ?? write.subject.name,
    outstandingMinor: fields.amountMinor,
    status: getInitialStatus(fields.startDate, account.today),
    parentSeriesId: null,
    nextReminderAt: null,
    lastManualReminderAt: null,
    failedChannels: [],
    reminderDeferral: null,
    viewToken: '',
    lastViewedAt: null,
    claimedAt: null,
    claimMessage: null,
    createdAt: write.submittedAt,
    updatedAt: write.submittedAt,
  };
}

function editDebt(
  debt: Debt,
  write: QueuedWrite & { fields: Partial<DebtFields> },
  account: Account,
): Debt {
  const editedDebt = { ...debt, ...write.fields };
  editedDebt.outstandingMinor += editedDebt.amountMinor - debt.amountMinor;
  editedDebt.debtorName = account.debtors[editedDebt.debtorId]?.name ?? debt.debtorName;

  if (write.fields.startDate && (debt.status === 'scheduled' || debt.status === 'active')) {
    editedDebt.status = getInitialStatus(write.fields.startDate, account.today);
  }
  return editedDebt;
}

function changeDebtStatus(debt: Debt, action: LenderStatusAction): Debt {
  const status = getNextStatus(debt.status, action);
  if (!status) {
    return debt;
  }
  const outstandingMinor = status === 'paid' ? 0 : debt.outstandingMinor;
  return { ...debt, status, outstandingMinor, nextReminderAt: null };
}

function editSeries(series: Series, { active, ...template }: UpdateSeriesRequest): Series {
  return {
    ...series,
    active: active ?? series.active,
    template: { ...series.template, ...template },
  };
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
      replaceRecord(account.debts, id, (debt) => editDebt(debt, write, account));
      break;
    case 'changeDebtStatus':
      replaceRecord(account.debts, id, (debt) => changeDebtStatus(debt, write.action));
      break;
    case 'deleteDebt':
      delete account.debts[id];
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
      account.user = {
        ...account.user,
        ...write.fields,
        notificationSettings: {
          ...account.user.notificationSettings,
          ...write.fields.notificationSettings,
        },
      };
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
    attachments: { ...account.attachments },
  };
  writes.forEach((write) => applyWrite(predictedAccount, write));
  return predictedAccount;
}
