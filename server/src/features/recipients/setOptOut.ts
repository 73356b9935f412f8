import { listDebtorIdsOfRecipient, type Recipient, updateOptOut } from './recipientRepository';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { insertAuditEvent } from '../activity/activityRepository';
import { listOpenDebtRows } from '../debts/debtRepository';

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
    for (const debt of await listOpenDebtRows(transaction, debtorId)) {
      await insertAuditEvent(transaction, debt, {
        type,
        actor: 'debtor',
        detail: recipient.channel,
      });
    }
  }
}
