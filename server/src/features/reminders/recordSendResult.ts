import { applySendResult } from '@dueleaf/domain';

import type { SendResult } from './attemptSend';
import { addToMessageCount } from './messageCountRepository';
import type { PreparedReminder } from './prepareReminder';
import { insertReminders } from './reminderRepository';
import type { LenderTransaction } from '../../database/lenderTransaction';
import { listDebtsById } from '../debts/repositories/debtRepository';
import { saveChanges } from '../debts/saveChanges';

/** The lender was not locked during the send, so each debt may have changed or been deleted. */
export async function recordSendResult(
  transaction: LenderTransaction,
  { debts: composedDebts, channel, recipientId, today }: PreparedReminder,
  sendResult: SendResult,
): Promise<void> {
  const { result } = sendResult;
  if (result === 'failed') {
    await addToMessageCount(transaction, recipientId, today, -1);
  }

  const debts = await listDebtsById(
    transaction,
    composedDebts.map((debt) => debt.id),
  );
  if (debts.length === 0) {
    return;
  }

  const reminders = debts.map((debt) => ({ ...sendResult, debtId: debt.id, channel, recipientId }));
  await insertReminders(transaction, reminders);
  await saveChanges(
    transaction,
    applySendResult(debts, { composedDebts, channel, result }, transaction),
  );
}
