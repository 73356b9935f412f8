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
import { hasSentReminder } from './reminderRepository';
import { HOUR_MS, isWithinDuration } from '../../time/instants';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import type { UserRow } from '../accounts/userRepository';
import { findDebtor } from '../debtors/debtorRepository';
import { type DebtRow, getDebtRow } from '../debts/debtRepository';
import { reserveMessage } from '../recipients/dailyLimits';
import { findOrInsertRecipient, type Recipient } from '../recipients/recipientRepository';
import { getNextDayWindowStart, getNextWindowStart, isInSendWindow } from '../schedule/sendWindow';

/** Everything that is needed to write one message and to record its result. */
export interface PreparedReminder {
  delivery: Delivery;
  lender: UserRow;
  debtor: Debtor;
  debt: DebtRow;
  address: string;
  recipient: Recipient;
  /** The lender's local date, whose daily limits the message counts towards. */
  localDate: CalendarDate;
  /** No message about `debt` has reached `address` before. */
  isFirstNotice: boolean;
  /** Other deliveries to the same debtor and channel are due. */
  hasMore: boolean;
}

/** After downtime, the lender's own send must not surprise the debtor at night either. */
const WINDOW_EXEMPTION_MS = HOUR_MS;

function canSendNow({ now, lender }: LenderTransaction, delivery: Delivery): boolean {
  const isExempt =
    delivery.isImmediate && isWithinDuration(delivery.sendAt, WINDOW_EXEMPTION_MS, now);
  return isExempt || isInSendWindow(now, lender.timeZone);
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

  const delivery = deliveries.find((candidate) => canSendNow(transaction, candidate));
  if (!delivery) {
    const sendAt = getNextWindowStart(now, lender.timeZone);
    await postponeDeliveries(transaction, deliveries, { sendAt });
    return null;
  }

  const recipient = await findOrInsertRecipient(transaction, target.channel, address);
  const deferral = await reserveMessage(transaction, recipient.id);
  if (deferral) {
    const sendAt = getNextDayWindowStart(now, lender.timeZone);
    await postponeDeliveries(transaction, deliveries, { sendAt, deferral });
    return null;
  }

  const { debtId } = delivery;
  return {
    delivery,
    lender,
    debtor,
    debt: await getDebtRow(transaction, debtId),
    address,
    recipient,
    localDate: today,
    isFirstNotice: !(await hasSentReminder(transaction, debtId, recipient.id)),
    hasMore: deliveries.length > 1,
  };
}
