import { applyOptOut } from '@dueleaf/domain';

import type { LenderTransaction } from '../../database/lenderTransaction';
import { listOpenDebts } from '../debts/repositories/debtRepository';
import { saveChanges } from '../debts/saveChanges';
import {
  listDebtorIdsOfRecipient,
  type Recipient,
  updateOptOut,
} from '../reminders/recipientRepository';

/** Stops or resumes the lender's reminders to `recipient`. The send job enforces the stored state. */
export async function setOptOut(
  transaction: LenderTransaction,
  recipient: Recipient,
  isOptedOut: boolean,
): Promise<void> {
  const hasChanged = await updateOptOut(transaction, recipient.id, isOptedOut);
  if (!hasChanged) {
    return;
  }

  for (const debtorId of await listDebtorIdsOfRecipient(transaction, recipient)) {
    const debts = await listOpenDebts(transaction, debtorId);
    const { channel } = recipient;
    await saveChanges(transaction, applyOptOut(debts, { channel, isOptedOut }, transaction));
  }
}
