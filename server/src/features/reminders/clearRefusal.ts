import { releaseHeldDeliveries } from '@dueleaf/domain';

import { listDebtorIdsOfRecipient, updateRefusal } from './recipientRepository';
import type { LenderTransaction } from '../../database/lenderTransaction';
import { listOpenDebts } from '../debts/repositories/debtRepository';
import { saveChanges } from '../debts/saveChanges';

/** Records that a recipient's address works, and schedules the reminders that were held for it. */
export async function clearRefusal(
  transaction: LenderTransaction,
  recipientId: string,
): Promise<void> {
  const recipient = await updateRefusal(transaction, recipientId, false);
  if (!recipient) {
    return;
  }

  for (const debtorId of await listDebtorIdsOfRecipient(transaction, recipient)) {
    const debts = await listOpenDebts(transaction, debtorId);
    await saveChanges(transaction, releaseHeldDeliveries(debts, recipient.channel, transaction));
  }
}
