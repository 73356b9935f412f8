import type { CalendarDate } from '@dueleaf/domain';

import { clearRefusal } from './clearRefusal';
import type { DueMessage } from './deliveryRepository';
import { addToMessageCount } from './messageCountRepository';
import type { PreparedMessage } from './preparedMessage';
import { prepareNotice } from './prepareNotice';
import { prepareReminder } from './prepareReminder';
import { updateRefusal } from './recipientRepository';
import { type LenderTransaction, runLenderTransaction } from '../../database/lenderTransaction';
import { attemptSend, type SendResult } from '../../sending/attemptSend';
import type { ServerContext } from '../../services';

interface CountedMessage extends PreparedMessage {
  /** The date to whose daily limits the message was added. */
  countedDate: CalendarDate;
}

async function prepareMessage(
  transaction: LenderTransaction,
  { kind, debtorId, channel }: DueMessage,
): Promise<CountedMessage | null> {
  const message =
    kind === 'notice'
      ? await prepareNotice(transaction, debtorId)
      : await prepareReminder(transaction, debtorId, channel);
  if (!message) {
    return null;
  }

  // Counted before the send, so that concurrent email and SMS jobs cannot exceed a daily limit.
  await addToMessageCount(transaction, message.recipientId, transaction.today, 1);
  return { ...message, countedDate: transaction.today };
}

async function recordSendResult(
  transaction: LenderTransaction,
  { recipientId, countedDate, canClearRefusal, saveResult }: CountedMessage,
  sendResult: SendResult,
): Promise<void> {
  await saveResult(transaction, sendResult);

  if (sendResult.result === 'refused') {
    await updateRefusal(transaction, recipientId, true);
  } else if (sendResult.result !== 'sent') {
    await addToMessageCount(transaction, recipientId, countedDate, -1);
  } else if (canClearRefusal) {
    await clearRefusal(transaction, recipientId);
  }
}

/**
 * Rechecks, sends and records one message. The lender is not locked during the send. The message
 * stays due until its result is recorded, so a crash can repeat it but cannot lose it.
 */
export async function sendDueMessage(
  context: ServerContext,
  ownerId: string,
  dueMessage: DueMessage,
): Promise<SendResult | null> {
  const message = await runLenderTransaction(context, ownerId, (transaction) =>
    prepareMessage(transaction, dueMessage),
  );
  if (!message) {
    return null;
  }

  const sendResult = await attemptSend(context.logger, { ownerId, ...dueMessage }, () =>
    message.sendMessage(context),
  );

  await runLenderTransaction(context, ownerId, (transaction) =>
    recordSendResult(transaction, message, sendResult),
  );
  return sendResult;
}
