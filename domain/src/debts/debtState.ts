import type { Debt } from './debtSchemas';
import { type DebtStatus, isOpenStatus } from './debtStatus';
import { getLastInstallmentDate, getPlannedMinor } from '../installments/installments';
import type { RuleContext } from '../rules/ruleContext';

const NO_CLAIM = {
  claimedAt: null,
  claimedAmountMinor: null,
  claimTotalMinor: null,
  claimMessage: null,
  claimAlertAt: null,
} satisfies Partial<Debt>;

export const NO_DISPUTE = {
  disputedAt: null,
  disputeMessage: null,
  disputeHoldUntil: null,
} satisfies Partial<Debt>;

export const NO_PROMISE = {
  promisedDate: null,
  firstPromisedDate: null,
  promiseAlertAt: null,
} satisfies Partial<Debt>;

export const NO_REPLIES = {
  ...NO_DISPUTE,
  ...NO_PROMISE,
  acknowledgedAt: null,
  unsentAnswers: [],
  dailyActionCounts: null,
} satisfies Partial<Debt>;

export const NO_VIEWS = { lastViewedAt: null, lastViewPushAt: null } satisfies Partial<Debt>;

/** The values of a new debt that its request does not set. */
export const INITIAL_DEBT_STATE = {
  ...NO_CLAIM,
  ...NO_REPLIES,
  ...NO_VIEWS,
  status: 'scheduled',
  closedAt: null,
  parentSeriesId: null,
  receiptId: null,
  batchId: null,
  groupTitle: null,
  installmentPlan: null,
  planVersion: 0,
  paidBeforePlanMinor: 0,
  reminderTone: 'friendly',
  reminderMessage: null,
  nextReminderAt: null,
  intervalStartAt: null,
  lastReminderDate: null,
  lastManualReminderAt: null,
  syncHoldUntil: null,
  minDueAlertDate: null,
  deliveries: [],
  reminderDeferral: null,
  sentChannels: [],
  failedChannels: [],
  disclosedAt: null,
  recipientVersion: 0,
} satisfies Partial<Debt>;

/** Every change of a debt goes through this function, which keeps dependent fields consistent. */
export function updateDebt(debt: Debt, values: Partial<Debt>, { now }: RuleContext): Debt {
  const updatedDebt = { ...debt, ...values };
  const { status, channels, installmentPlan, dueDate } = updatedDebt;
  const deliveries = updatedDebt.deliveries.filter(
    ({ channel }) => status === 'active' && channels.includes(channel),
  );

  return {
    ...updatedDebt,
    dueDate: installmentPlan
      ? getLastInstallmentDate(installmentPlan, getPlannedMinor(updatedDebt))
      : dueDate,
    deliveries,
    reminderDeferral: deliveries.find(({ deferral }) => deferral !== null)?.deferral ?? null,
    failedChannels: updatedDebt.failedChannels.filter((channel) => channels.includes(channel)),
    updatedAt: now,
  };
}

/** Also clears the claim and the reminder schedule, which belong to the previous status. */
export function setDebtStatus(debt: Debt, status: DebtStatus, context: RuleContext): Debt {
  const values = {
    ...NO_CLAIM,
    ...(isOpenStatus(status) ? {} : { ...NO_DISPUTE, promiseAlertAt: null, closedAt: context.now }),
    status,
    nextReminderAt: null,
    intervalStartAt: null,
    deliveries: [],
  };
  return updateDebt(debt, values, context);
}

export function getPaidMinor(debt: Pick<Debt, 'amountMinor' | 'outstandingMinor'>): number {
  return debt.amountMinor - debt.outstandingMinor;
}

/** The lender chose "I'll remind them myself". */
export function isRemindedByLender({ channels }: Pick<Debt, 'channels'>): boolean {
  return channels.length === 0;
}
