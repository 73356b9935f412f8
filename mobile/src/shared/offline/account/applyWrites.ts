import {
  ApiError,
  type Debt,
  type Debtor,
  type ErrorCode,
  type RuleContext,
} from '@dueleaf/domain';

import type { Account, AccountChanges } from './account';
import { copyTable, type TableName, updateTable } from '../cache/recordsSlice';
import { resolveEqualConflict } from '../queue/conflicts';
import { findDependentWrites } from '../queue/writeDependencies';
import type { QueuedWrite, SubmittedWrite } from '../queue/writes';
import { getCreatedIds, getWriteType, isAlreadyDeleted } from '../writeTypes/writeTypes';

/** The server reads `debtorName` from the debtor's row, so no rule updates it. */
function listRenamedDebts(account: Account, debtor: Debtor): Debt[] {
  return Object.values(account.debts)
    .filter((debt) => debt.debtorId === debtor.id)
    .map((debt) => ({ ...debt, debtorName: debtor.name }));
}

/**
 * The app's counterpart of the server's `saveChanges`. It mutates `account`, and copies a table
 * that is still shared with `baseAccount` before its first change.
 */
function storeChanges(account: Account, baseAccount: Account, changes: AccountChanges): void {
  function storeRecords<Name extends TableName>(
    tableName: Name,
    changedItems: Account[Name][string][] = [],
    deletedIds: string[] = [],
  ): void {
    const hasChanges = changedItems.length > 0 || deletedIds.length > 0;
    if (hasChanges && account[tableName] === baseAccount[tableName]) {
      account[tableName] = copyTable(baseAccount[tableName]);
    }
    updateTable<{ id: string }>(account[tableName], changedItems, deletedIds);
  }

  const { newDebtors = [], updatedDebtors = [], newSeries = [], updatedSeries = [] } = changes;
  const { newDebts = [], updatedDebts = [], newPayments = [], updatedPayments = [] } = changes;
  const renamedDebtors = updatedDebtors.filter(
    ({ id, name }) => account.debtors[id]?.name !== name,
  );

  storeRecords('debtors', [...newDebtors, ...updatedDebtors], changes.deletedDebtorIds);
  storeRecords('series', [...newSeries, ...updatedSeries], changes.deletedSeriesIds);
  storeRecords('debts', [...newDebts, ...updatedDebts], changes.deletedDebtIds);
  storeRecords('payments', [...newPayments, ...updatedPayments], changes.deletedPaymentIds);
  storeRecords('attachments', changes.newAttachments, changes.deletedAttachmentIds);
  renamedDebtors.forEach((debtor) => storeRecords('debts', listRenamedDebts(account, debtor)));
  account.user = changes.user ?? account.user;
}

function hasRecord({ debtors, debts, payments, attachments }: Account, id: string): boolean {
  return [debtors, debts, payments, attachments].some((table) => id in table);
}

/** Returns what the server is expected to store for `write`, or only the code of its refusal. */
export function predictChanges(
  account: Account,
  write: SubmittedWrite,
  context: RuleContext,
): AccountChanges & { refusalCode?: ErrorCode } {
  const writeType = getWriteType(write);

  // The records already include a write whose response was lost.
  if (getCreatedIds(write).some((id) => hasRecord(account, id))) {
    return {};
  }

  try {
    return writeType.applyRule(write, account, context);
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    const resolvedWrite = resolveEqualConflict(write, account);
    return resolvedWrite
      ? predictChanges(account, resolvedWrite, context)
      : { refusalCode: error.code };
  }
}

interface Prediction {
  account: Account;
  /** The writes that their rule refuses, which `account` does not include. */
  refusalCodes: Map<QueuedWrite, ErrorCode>;
  /** The writes that those refusals would block, which `account` does not include either. */
  blockedWrites: Set<QueuedWrite>;
}

/** Predicts the account after `writes`. Unchanged tables and records keep their identity. */
export function applyWrites(
  baseAccount: Account,
  writes: readonly QueuedWrite[],
  context: RuleContext,
): Prediction {
  const account = { ...baseAccount };
  const refusalCodes = new Map<QueuedWrite, ErrorCode>();
  const blockedWrites = new Set<QueuedWrite>();

  for (const write of writes) {
    if (blockedWrites.has(write)) {
      continue;
    }

    const writeContext = { ...context, now: write.submittedAt, writeKey: write.idempotencyKey };
    const { refusalCode, ...changes } = predictChanges(account, write, writeContext);
    storeChanges(account, baseAccount, changes);
    if (refusalCode && write.status === 'pending' && !isAlreadyDeleted(write, refusalCode)) {
      refusalCodes.set(write, refusalCode);
      findDependentWrites(writes, [write]).forEach((item) => blockedWrites.add(item));
    }
  }
  return { account, refusalCodes, blockedWrites };
}
