import {
  addChannel,
  type Channel,
  getChannelAddress,
  linksToStatement,
  planReminder,
  type ReminderSubject,
  removeDelivery,
} from '@dueleaf/domain';

import { listDueDebts } from './deliveryRepository';
import { addToMessageCount, getMessageCounts } from './messageCountRepository';
import { upsertRecipient } from './recipientRepository';
import type { LenderTransaction } from '../../database/lenderTransaction';
import { serializeUser } from '../accounts/userResponse';
import { getDebtor } from '../debts/repositories/debtorRepository';
import { saveChanges } from '../debts/saveChanges';

/** One message: the input of `attemptSend` and `recordSendResult`. */
export interface PreparedReminder extends ReminderSubject {
  address: string;
  recipientId: string;
}

/** Returns the next message to a debtor, or null if none may be sent now. */
export async function prepareReminder(
  transaction: LenderTransaction,
  debtorId: string,
  channel: Channel,
): Promise<PreparedReminder | null> {
  const { now, today } = transaction;
  const dueDebts = await listDueDebts(transaction, debtorId, channel);
  if (dueDebts.length === 0) {
    return null;
  }

  const debtor = await getDebtor(transaction, debtorId);
  const address = getChannelAddress(debtor, channel);
  if (!address) {
    const updatedDebts = dueDebts.map((debt) => removeDelivery(debt, channel, transaction));
    await saveChanges(transaction, { updatedDebts });
    return null;
  }

  const recipient = await upsertRecipient(transaction, channel, address, debtor.language);
  const messageCounts = await getMessageCounts(transaction, recipient.id, today);

  const plan = planReminder({ debtor, channel, dueDebts, messageCounts }, transaction);
  if (!plan.canSend) {
    await saveChanges(transaction, { updatedDebts: plan.updatedDebts });
    return null;
  }

  // Counted before the send, so that concurrent email and SMS jobs cannot exceed a daily limit.
  await addToMessageCount(transaction, recipient.id, today, 1);

  if (
    linksToStatement({ debts: plan.coveredDebts, channel }) &&
    !debtor.statementSentChannels.includes(channel)
  ) {
    const statementSentChannels = addChannel(debtor.statementSentChannels, channel);
    await saveChanges(transaction, { updatedDebtors: [{ ...debtor, statementSentChannels }] });
  }

  return {
    lender: serializeUser(transaction.lender, now),
    debtor,
    channel,
    debts: plan.coveredDebts,
    today,
    address,
    recipientId: recipient.id,
    unsubscribeToken: recipient.unsubscribeToken,
  };
}
