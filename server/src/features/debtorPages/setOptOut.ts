import type { LenderTransaction } from '../../database/lenderTransaction';
import { insertAuditEvents } from '../debts/repositories/activityRepository';
import { listOpenDebts } from '../debts/repositories/debtRepository';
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

  const type = isOptedOut ? 'opted_out' : 'opted_in';
  for (const debtorId of await listDebtorIdsOfRecipient(transaction, recipient)) {
    const debts = await listOpenDebts(transaction, debtorId);
    await insertAuditEvents(
      transaction,
      debts.map((debt) => ({ type, actor: 'debtor', debt, detail: recipient.channel })),
    );
  }
}
