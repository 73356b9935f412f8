import type { CalendarDate, Debt } from '@dueleaf/domain';

import { addToMessageCount, type MessageCounts } from './recipientRepository';
import type { LenderTransaction } from '../accounts/lenderTransaction';

type ReachedLimit = Debt['reminderDeferral'];

const ADDRESS_DAILY_LIMIT = 10;
const LENDER_DAILY_LIMIT = 500;
const UNVERIFIED_LENDER_DAILY_LIMIT = 30;

function findReachedLimit(counts: MessageCounts, isEmailVerified: boolean): ReachedLimit {
  if (counts.recipientMessageCount >= ADDRESS_DAILY_LIMIT) {
    return 'address_limit';
  }
  if (!isEmailVerified && counts.lenderMessageCount >= UNVERIFIED_LENDER_DAILY_LIMIT) {
    return 'unverified_limit';
  }
  return counts.lenderMessageCount >= LENDER_DAILY_LIMIT ? 'lender_limit' : null;
}

/**
 * Counts one message towards today's limits, or returns the limit that forbids it. Counting before
 * the send keeps concurrent jobs within the limits.
 */
export async function reserveMessage(
  transaction: LenderTransaction,
  recipientId: string,
): Promise<ReachedLimit> {
  const { lender, today } = transaction;
  const counts = await addToMessageCount(transaction, recipientId, today, 1);
  const reachedLimit = findReachedLimit(counts, lender.emailVerifiedAt !== null);
  if (reachedLimit) {
    await releaseMessage(transaction, recipientId, today);
  }
  return reachedLimit;
}

/** Undoes `reserveMessage` for a message of `localDate` that could not be sent. */
export async function releaseMessage(
  transaction: LenderTransaction,
  recipientId: string,
  localDate: CalendarDate,
): Promise<void> {
  await addToMessageCount(transaction, recipientId, localDate, -1);
}
