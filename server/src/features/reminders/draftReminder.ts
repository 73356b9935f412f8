import { type Channel, type Debtor, getChannelAddress } from '@dueleaf/domain';

import { deleteDeliveries, type Delivery, postponeDeliveries } from './deliveryRepository';
import { findChannelRestriction } from './findChannelRestriction';
import { HOUR_MS, isWithinDuration } from '../../time/instants';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { getNextWindowStart, isInSendWindow } from '../schedule/sendWindow';

/** A message that may leave now, unless a daily limit forbids it. */
export interface ReminderDraft {
  debtor: Debtor;
  channel: Channel;
  address: string;
  /** All that is due for the debtor on the channel. */
  dueDeliveries: Delivery[];
  /** The part of `dueDeliveries` that the message covers. */
  selectedDeliveries: Delivery[];
}

/** An immediate delivery that downtime delays for longer is subject to the send window. */
const WINDOW_EXEMPTION_MS = HOUR_MS;

/** Gmail cuts off a longer email, and a longer SMS has too many segments. */
const MAX_DIGEST_SIZES = { email: 100, sms: 8 };

/** Returns the deliveries of the next message: one that the lender started, or a digest. */
function selectDeliveries(
  { now, lender }: LenderTransaction,
  channel: Channel,
  dueDeliveries: Delivery[],
): Delivery[] {
  const immediateDelivery = dueDeliveries.find(
    ({ isImmediate, sendAt }) => isImmediate && isWithinDuration(sendAt, WINDOW_EXEMPTION_MS, now),
  );
  if (immediateDelivery) {
    return [immediateDelivery];
  }
  return isInSendWindow(now, lender.timeZone)
    ? dueDeliveries.slice(0, MAX_DIGEST_SIZES[channel])
    : [];
}

/**
 * Selects the next message to `debtor`, who is undefined if deleted. Returns null when none may
 * leave now, in which case all `dueDeliveries` have been deleted or postponed.
 */
export async function draftReminder(
  transaction: LenderTransaction,
  debtor: Debtor | undefined,
  channel: Channel,
  dueDeliveries: Delivery[],
): Promise<ReminderDraft | null> {
  if (dueDeliveries.length === 0) {
    return null;
  }

  const address = debtor && getChannelAddress(debtor, channel);
  if (!address || findChannelRestriction(transaction, debtor, channel)) {
    await deleteDeliveries(transaction, dueDeliveries);
    return null;
  }

  const selectedDeliveries = selectDeliveries(transaction, channel, dueDeliveries);
  if (selectedDeliveries.length === 0) {
    const sendAt = getNextWindowStart(transaction.now, transaction.lender.timeZone);
    await postponeDeliveries(transaction, dueDeliveries, { sendAt });
    return null;
  }
  return { debtor, channel, address, dueDeliveries, selectedDeliveries };
}
