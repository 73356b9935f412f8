import { type CalendarDate, type Debtor, getChannelAddress } from '@dueleaf/domain';

import {
  deleteDeliveries,
  deleteObsoleteDeliveries,
  type Delivery,
  listDueDeliveries,
  postponeDeliveries,
  type SendTarget,
} from './deliveryRepository';
import { findChannelRestriction } from './findChannelRestriction';
import { listMessageDebts, type MessageDebt } from './reminderRepository';
import { throwNotFound } from '../../http/ApiError';
import { HOUR_MS, isWithinDuration } from '../../time/instants';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import type { UserRow } from '../accounts/userRepository';
import { findDebtor } from '../debtors/debtorRepository';
import { reserveMessage } from '../recipients/dailyLimits';
import { type Recipient, upsertRecipient } from '../recipients/recipientRepository';
import { getNextDayWindowStart, getNextWindowStart, isInSendWindow } from '../schedule/sendWindow';

interface ReminderItem {
  delivery: Delivery;
  debt: MessageDebt;
}

/** Everything that is needed to write one message and to record its result. */
export interface PreparedReminder {
  items: ReminderItem[];
  lender: UserRow;
  debtor: Debtor;
  address: string;
  recipient: Recipient;
  /** The lender's local date, whose daily limits the message counts towards. */
  localDate: CalendarDate;
  /** Other deliveries to the same debtor and channel are due. */
  hasMore: boolean;
}

/** An immediate delivery that downtime delays for longer is subject to the send window. */
const WINDOW_EXEMPTION_MS = HOUR_MS;

/** Gmail cuts off a longer email, and a longer SMS has too many segments. */
const MAX_DIGEST_SIZES = { email: 100, sms: 8 };

/** Returns the deliveries of the next message: one that the lender started, or a digest. */
function selectDeliveries(
  { now, lender }: LenderTransaction,
  { channel }: SendTarget,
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

async function loadItems(
  transaction: LenderTransaction,
  deliveries: Delivery[],
  recipientId: string,
): Promise<ReminderItem[]> {
  const debtIds = deliveries.map(({ debtId }) => debtId);
  const debts = await listMessageDebts(transaction, debtIds, recipientId);
  return deliveries.map((delivery) => ({
    delivery,
    debt: debts.find(({ id }) => id === delivery.debtId) ?? throwNotFound('debt', delivery.debtId),
  }));
}

/**
 * Selects the next message for `target`. Returns null when none may leave now, in which case every
 * due delivery has been deleted or postponed.
 */
export async function prepareReminder(
  transaction: LenderTransaction,
  target: SendTarget,
): Promise<PreparedReminder | null> {
  const { lender, now, today } = transaction;
  await deleteObsoleteDeliveries(transaction, target.debtorId);
  const deliveries = await listDueDeliveries(transaction, target);
  if (deliveries.length === 0) {
    return null;
  }

  const debtor = await findDebtor(transaction, target.debtorId);
  const address = debtor && getChannelAddress(debtor, target.channel);
  if (!address || findChannelRestriction(transaction, debtor, target.channel)) {
    await deleteDeliveries(transaction, deliveries);
    return null;
  }

  const selectedDeliveries = selectDeliveries(transaction, target, deliveries);
  if (selectedDeliveries.length === 0) {
    const sendAt = getNextWindowStart(now, lender.timeZone);
    await postponeDeliveries(transaction, deliveries, { sendAt });
    return null;
  }

  const recipient = await upsertRecipient(transaction, address, {
    channel: target.channel,
    language: debtor.language,
  });
  const deferral = await reserveMessage(transaction, recipient.id);
  if (deferral) {
    const sendAt = getNextDayWindowStart(now, lender.timeZone);
    await postponeDeliveries(transaction, deliveries, { sendAt, deferral });
    return null;
  }

  const items = await loadItems(transaction, selectedDeliveries, recipient.id);
  const hasMore = deliveries.length > items.length;
  return { items, lender, debtor, address, recipient, localDate: today, hasMore };
}
