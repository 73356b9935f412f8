import type { Channel } from '@dueleaf/domain';

import { type DebtModel, getSendAfterFailure, isSendDue } from './debtModel';

// A reference model of payment notices, for a debtor with at most one pending notice. Times are
// local wall-clock times, as in debtModel.ts.

const NOTICE_DELAY_MS = 10 * 60 * 1000;

export function queuePaymentNotice(model: DebtModel, wallTime: number) {
  model.pendingPaymentNotice = { earliestTime: wallTime + NOTICE_DELAY_MS, kind: 'scheduled' };
}

/** Returns the notices that a scheduler run must attempt for `model`, and applies their results. */
export function predictNoticeAttempts(
  model: DebtModel,
  wallTime: number,
  failingChannels: readonly Channel[],
) {
  const send = model.pendingPaymentNotice;
  if (!send || !isSendDue(send, wallTime)) {
    return [];
  }

  const channel: Channel = 'email';
  const hasFailed = failingChannels.includes(channel);
  model.pendingPaymentNotice = hasFailed ? getSendAfterFailure(send, wallTime) : null;
  return [{ ...send, channel }];
}
