import { ApiError, type Debtor, type RuleContext } from '@dueleaf/domain';

import type { Account, AccountChanges } from './account';
import { updateTable } from '../cache/recordsSlice';
import type { QueuedWrite, SubmittedWrite } from '../queue/writes';
import { getCreatedIds, getWriteType } from '../writeTypes/writeTypes';

function copyAccount(account: Account): Account {
  return {
    user: account.user,
    debtors: { ...account.debtors },
    debts: { ...account.debts },
    series: { ...account.series },
    payments: { ...account.payments },
    attachments: { ...account.attachments },
  };
}

/** The server reads `debtorName` from the debtor's row, so no rule updates it. */
function copyDebtorName(account: Account, debtor: Debtor): void {
  for (const debt of Object.values(account.debts)) {
    if (debt.debtorId === debtor.id && debt.debtorName !== debtor.name) {
      account.debts[debt.id] = { ...debt, debtorName: debtor.name };
    }
  }
}

/** The app's counterpart of the server's `saveChanges`. It mutates `account`. */
function storeChanges(account: Account, changes: AccountChanges): void {
  const { newDebtors = [], updatedDebtors = [], newSeries = [], updatedSeries = [] } = changes;
  const { newDebts = [], updatedDebts = [] } = changes;

  updateTable(account.debtors, [...newDebtors, ...updatedDebtors], changes.deletedDebtorIds);
  updateTable(account.series, [...newSeries, ...updatedSeries], changes.deletedSeriesIds);
  updateTable(account.debts, [...newDebts, ...updatedDebts], changes.deletedDebtIds);
  updateTable(account.payments, changes.newPayments, changes.deletedPaymentIds);
  updateTable(account.attachments, changes.newAttachments, changes.deletedAttachmentIds);
  updatedDebtors.forEach((debtor) => copyDebtorName(account, debtor));
  account.user = changes.user ?? account.user;
}

function hasRecord({ debtors, debts, payments, attachments }: Account, id: string): boolean {
  return [debtors, debts, payments, attachments].some((table) => id in table);
}

/** Returns what the server is expected to store for `write`: nothing, if its rule refuses it. */
export function predictChanges(
  account: Account,
  write: SubmittedWrite,
  context: RuleContext,
): AccountChanges {
  const writeType = getWriteType(write);

  // The records already include a write whose response was lost.
  if (getCreatedIds(write).some((id) => hasRecord(account, id))) {
    return {};
  }

  try {
    return writeType.applyRule(write, account, context);
  } catch (error) {
    if (error instanceof ApiError) {
      return {};
    }
    throw error;
  }
}

/** Predicts the account after `writes`. Records that no write changes keep their identity. */
export function applyWrites(
  account: Account,
  writes: readonly QueuedWrite[],
  context: RuleContext,
): Account {
  if (writes.length === 0) {
    return account;
  }

  const predictedAccount = copyAccount(account);
  for (const write of writes) {
    const writeContext = { ...context, now: write.submittedAt, writeKey: write.idempotencyKey };
    storeChanges(predictedAccount, predictChanges(predictedAccount, write, writeContext));
  }
  return predictedAccount;
}
