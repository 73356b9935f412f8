import {
  type CalendarDate,
  type Debt,
  type DebtFields,
  getInitialStatus,
  getNextStatus,
  isUnpaidStatus,
  type LenderStatusAction,
} from '@dueleaf/domain';

type NewDebt = DebtFields & Pick<Debt, 'id' | 'ownerId' | 'debtorName' | 'receiptId' | 'createdAt'>;

export function predictCreation(debt: NewDebt, today: CalendarDate): Debt {
  return {
    ...debt,
    outstandingMinor: debt.amountMinor,
    status: getInitialStatus(debt.startDate, today),
    parentSeriesId: null,
    nextReminderAt: null,
    lastManualReminderAt: null,
    failedChannels: [],
    reminderDeferral: null,
    viewToken: '',
    lastViewedAt: null,
    claimedAt: null,
    claimedAmountMinor: null,
    claimMessage: null,
    promisedDate: null,
    disputedAt: null,
    disputeMessage: null,
    updatedAt: debt.createdAt,
  };
}

export function predictEdit(debt: Debt, fields: Partial<DebtFields>, today: CalendarDate): Debt {
  const editedDebt = { ...debt, ...fields };
  editedDebt.outstandingMinor += editedDebt.amountMinor - debt.amountMinor;

  if (fields.startDate && (debt.status === 'scheduled' || debt.status === 'active')) {
    editedDebt.status = getInitialStatus(fields.startDate, today);
  }
  return editedDebt;
}

/** A payment also answers a claim. */
export function predictPayment(debt: Debt, amountMinor: number): Debt {
  if (!isUnpaidStatus(debt.status)) {
    return debt;
  }
  const outstandingMinor = Math.max(debt.outstandingMinor - amountMinor, 0);
  return { ...debt, outstandingMinor, status: outstandingMinor === 0 ? 'paid' : 'active' };
}

export function predictStatusAction(debt: Debt, action: LenderStatusAction): Debt {
  const status = getNextStatus(debt.status, action);
  if (status !== 'paid') {
    return status ? { ...debt, status, nextReminderAt: null } : debt;
  }
  return predictPayment(debt, getActionAmountMinor(debt, action));
}

/** Returns the amount that `action` settles: the claimed amount for a confirmation, else all. */
export function getActionAmountMinor(debt: Debt, action: LenderStatusAction | 'delete'): number {
  const claimedMinor = action === 'confirm' ? debt.claimedAmountMinor : null;
  return Math.min(claimedMinor ?? Infinity, debt.outstandingMinor);
}
