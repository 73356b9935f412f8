import { sumByCurrency } from '@dueleaf/domain';

import { writeEnqueued } from './writeQueueSlice';
import type { QueuedWrite, Write, WriteSubject } from './writes';
import type { AppThunk } from '../../store/rootState';
import { selectAccount } from '../account/accountSelectors';
import type { Account } from '../account/applyWrites';
import { getStoredByteCount, MAX_STORED_VALUE_BYTES } from '../cache/storedSize';

/** Leaves space for the refusal code that each write may gain. */
const MAX_QUEUE_BYTES = MAX_STORED_VALUE_BYTES * 0.85;

function getDebtSubject(write: Write, account: Account): WriteSubject {
  const series = account.series[write.recordId];
  const { debtorId, debtorName, title, amountMinor, currency } = {
    ...(series && { ...series.template, debtorId: series.debtorId }),
    ...account.debts['debtId' in write ? write.debtId : write.recordId],
    ...account.payments[write.recordId],
    ...('fields' in write && write.fields),
  };
  return {
    name: account.debtors[debtorId ?? '']?.name ?? debtorName ?? '',
    title: write.type === 'createAttachment' ? write.file.fileName : title,
    amount: amountMinor && currency ? { amountMinor, currency } : undefined,
  };
}

function getSubject(write: Write, account: Account): WriteSubject {
  const storedName = account.debtors[write.recordId]?.name ?? '';

  switch (write.type) {
    case 'createDebtor':
    case 'updateDebtor':
      return { name: write.fields.name ?? storedName };
    case 'deleteDebtor':
      return { name: storedName };
    case 'createReceiptDebts':
      return {
        name: write.debts.map((debt) => account.debtors[debt.debtorId]?.name).join(', '),
        amount: sumByCurrency(write.debts)[0],
      };
    case 'updateUser':
      return { name: write.fields.displayName ?? account.user.displayName };
    default:
      return getDebtSubject(write, account);
  }
}

/**
 * Adds `write` to the queue, in place of the refused write with `replacedKey` if one is given.
 * Returns false, and changes nothing, when the queue has reached its storage limit.
 */
export function enqueueWrite(write: Write, replacedKey?: string): AppThunk<boolean> {
  return (dispatch, getState, { services }) => {
    const account = selectAccount(getState());
    const queuedWrite: QueuedWrite = {
      ...write,
      idempotencyKey: services.generateUuid(),
      ownerId: account.user.id,
      submittedAt: services.clock.getNow().toISOString(),
      subject: getSubject(write, account),
      status: 'pending',
    };

    const byteCount = [...getState().writeQueue.writes, queuedWrite]
      .filter(({ idempotencyKey }) => idempotencyKey !== replacedKey)
      .reduce((sum, item) => sum + getStoredByteCount(item), 0);
    if (byteCount > MAX_QUEUE_BYTES) {
      return false;
    }

    dispatch(writeEnqueued({ write: queuedWrite, replacedKey }));
    return true;
  };
}
