import {
  addChannel,
  applySendResult,
  buildReminderContent,
  canClearRefusal,
  type Channel,
  composeReminderSms,
  findDelivery,
  getChannelAddress,
  linksToStatement,
  planReminder,
  type ReminderSubject,
  removeDelivery,
} from '@dueleaf/domain';

import { listDueDebts } from './deliveryRepository';
import { getMessageSender, type PreparedMessage } from './preparedMessage';
import { upsertRecipient } from './recipientRepository';
import { insertReminders } from './reminderRepository';
import { renderReminderEmail } from './renderEmails';
import { insertSmsReport } from './smsReportRepository';
import type { LenderTransaction } from '../../database/lenderTransaction';
import type { SendResult } from '../../sending/attemptSend';
import { getDebtor } from '../debts/repositories/debtorRepository';
import { listDebtsById } from '../debts/repositories/debtRepository';
import { saveChanges } from '../debts/saveChanges';

function createEmailSendOperation(
  to: string,
  subject: ReminderSubject,
): PreparedMessage['sendMessage'] {
  const messageKey = subject.debts
    .map((debt) => `${debt.viewToken}/${findDelivery(debt, 'email')?.queuedAt}`)
    .sort()
    .join();

  return ({ emailSender, getPublicUrl }) => {
    const email = renderReminderEmail(to, buildReminderContent(subject, getPublicUrl()));
    return emailSender.sendEmail({ ...email, messageKey });
  };
}

function createSmsSendOperation(
  to: string,
  subject: ReminderSubject,
  reportToken: string,
): PreparedMessage['sendMessage'] {
  return ({ smsSender, getPublicUrl }) => {
    if (!smsSender) {
      throw new Error('channel is sms, but smsSender is null');
    }
    const text = composeReminderSms(buildReminderContent(subject, getPublicUrl()));
    return smsSender.sendSms({ to, text }, `${getPublicUrl()}/sms-reports/${reportToken}`);
  };
}

async function saveReminderResult(
  transaction: LenderTransaction,
  { debts: composedDebts, channel }: ReminderSubject,
  recipientId: string,
  { providerMessageId, error, result, jitter }: SendResult,
): Promise<void> {
  const debts = await listDebtsById(
    transaction,
    composedDebts.map((debt) => debt.id),
  );
  const changes = applySendResult(debts, { composedDebts, channel, result, jitter }, transaction);

  await insertReminders(transaction, changes, { channel, recipientId, providerMessageId, error });
  await saveChanges(transaction, changes);
}

async function recordStatementLink(
  transaction: LenderTransaction,
  subject: ReminderSubject,
): Promise<void> {
  const { debtor, channel } = subject;
  if (linksToStatement(subject) && !debtor.statementSentChannels.includes(channel)) {
    const statementSentChannels = addChannel(debtor.statementSentChannels, channel);
    await saveChanges(transaction, { updatedDebtors: [{ ...debtor, statementSentChannels }] });
  }
}

/** Returns the next reminder to a debtor, or null if none may be sent now. */
export async function prepareReminder(
  transaction: LenderTransaction,
  debtorId: string,
  channel: Channel,
): Promise<PreparedMessage | null> {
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
  const { id: recipientId, unsubscribeToken } = recipient;
  const plan = planReminder({ debtor, channel, dueDebts, messageCounts: recipient }, transaction);
  if (!plan.canSend) {
    await saveChanges(transaction, { updatedDebts: plan.updatedDebts });
    return null;
  }

  const debts = plan.coveredDebts;
  const lender = getMessageSender(transaction);
  const subject = { lender, debtor, channel, debts, today: transaction.today, unsubscribeToken };
  await recordStatementLink(transaction, subject);

  return {
    recipientId,
    canClearRefusal: canClearRefusal(subject),
    sendMessage:
      channel === 'email'
        ? createEmailSendOperation(address, subject)
        : createSmsSendOperation(
            address,
            subject,
            await insertSmsReport(transaction, recipientId, debts),
          ),
    saveResult: (resultTransaction, sendResult) =>
      saveReminderResult(resultTransaction, subject, recipientId, sendResult),
  };
}
