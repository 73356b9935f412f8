import type { Debt } from './debtSchemas';
import { type DebtStatus, isOpenStatus } from './debtStatus';
import type { RuleContext } from '../rules/ruleContext';

const NO_CLAIM = {
  claimedAt: null,
  claimedAmountMinor: null,
  claimMessage: null,
  claimAlertAt: null,
} satisfies Partial<Debt>;

export const NO_DISPUTE = { disputedAt: null, disputeMessage: null } satisfies Partial<Debt>;

export const NO_REPLIES = {
  ...NO_DISPUTE,
  lastDisputedAt: null,
  claimMessage: null,
  promisedDate: null,
  firstPromisedDate: null,
} satisfies Partial<Debt>;

export const NO_VIEWS = { lastViewedAt: null, lastViewPushAt: null } satisfies Partial<Debt>;

/** The values of a new debt that do not depend on the request. */
export const INITIAL_DEBT_STATE = {
  ...NO_CLAIM,
  ...NO_REPLIES,
  ...NO_VIEWS,
  status: 'scheduled',
  parentSeriesId: null,
  receiptId: null,
  nextReminderAt: null,
  intervalStartAt: null,
  lastManualReminderAt: null,
  deliveries: [],
  reminderDeferral: null,
  sentChannels: [],
  failedChannels: [],
} satisfies Partial<Debt>;

/** Every change of a debt goes through this function, which keeps dependent fields consistent. */
export function updateDebt(debt: Debt, values: Partial<Debt>, { now }: RuleContext): Debt {
  const updatedDebt = { ...debt, ...values };
  const { status, channels } = updatedDebt;
  const deliveries = updatedDebt.deliveries.filter(
    ({ channel }) => status === 'active' && channels.includes(channel),
  );

  return {
    ...updatedDebt,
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
    ...(isOpenStatus(status) ? {} : NO_DISPUTE),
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
