import type { CalendarDate, Debt } from '@dueleaf/domain';

import {
  addToMessageCounts,
  type CountedMessage,
  listMessageCounts,
  type MessageCounts,
} from './messageCountRepository';
import type { AddressedRecipient } from './recipientRepository';
import type { LenderBatch } from '../accounts/lenderBatch';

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

function addReservations(
  stored: CountedMessage & MessageCounts,
  reservations: CountedMessage[],
): MessageCounts {
  const ofLender = reservations.filter(({ ownerId }) => ownerId === stored.ownerId);
  const ofRecipient = ofLender.filter(({ recipientId }) => recipientId === stored.recipientId);
  return {
    recipientMessageCount: stored.recipientMessageCount + ofRecipient.length,
    lenderMessageCount: stored.lenderMessageCount + ofLender.length,
  };
}

function describeMessage(recipient: AddressedRecipient, localDate: CalendarDate): CountedMessage {
  return { ownerId: recipient.ownerId, recipientId: recipient.id, localDate };
}

/**
 * Counts one message to each of `recipients` towards today's limits. Returns, in the same order, the
 * limit that forbids the message, or null. Counting before the send keeps concurrent jobs within
 * the limits.
 */
export async function reserveMessages(
  batch: LenderBatch,
  recipients: AddressedRecipient[],
): Promise<ReachedLimit[]> {
  const messages = recipients.map((recipient) =>
    describeMessage(recipient, batch.getTransaction(recipient).today),
  );
  const reservations: CountedMessage[] = [];
  const reachedLimits: ReachedLimit[] = [];

  for (const message of await listMessageCounts(batch, messages)) {
    const isEmailVerified = batch.getTransaction(message).lender.emailVerifiedAt !== null;
    const counts = addReservations(message, reservations);
    const reachedLimit = findReachedLimit(counts, isEmailVerified);
    reachedLimits.push(reachedLimit);
    if (!reachedLimit) {
      reservations.push(message);
    }
  }
  await addToMessageCounts(batch, reservations, 1);
  return reachedLimits;
}

/** Undoes `reserveMessages` for messages that could not be sent. */
export function releaseMessages(
  batch: LenderBatch,
  failedSends: { recipient: AddressedRecipient; localDate: CalendarDate }[],
): Promise<void> {
  const messages = failedSends.map(({ recipient, localDate }) =>
    describeMessage(recipient, localDate),
  );
  return addToMessageCounts(batch, messages, -1);
}
