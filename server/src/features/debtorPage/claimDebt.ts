import { getNextStatus, parseAmount } from '@dueleaf/domain';

import type { LinkedDebt } from './debtLinkRepository';
import { FormError, parseMessage, type ReplyForm } from './replyForm';
import { addMilliseconds, DAY_MS } from '../../time/instants';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { insertAuditEvent } from '../activity/activityRepository';
import { setDebtStatus } from '../debts/setDebtStatus';
import { notifyLender } from '../notifications/notifyLender';

const UNANSWERED_ALERT_DELAY_MS = 3 * DAY_MS;

/** A blank amount claims all that is outstanding. */
function parseClaimedAmount(debt: LinkedDebt, { amount }: ReplyForm): number {
  if (!amount?.trim()) {
    return debt.outstandingMinor;
  }
  const result = parseAmount(amount, debt.currency, debt.locale);
  if (!result.ok) {
    throw new FormError('amount', result.reason);
  }
  if (result.amountMinor > debt.outstandingMinor) {
    throw new FormError('amount', 'too_large');
  }
  return result.amountMinor;
}

/** The debtor's "I've paid". A repeated or outdated submission changes nothing. */
export async function claimDebt(
  transaction: LenderTransaction,
  debt: LinkedDebt,
  form: ReplyForm,
): Promise<void> {
  if (!getNextStatus(debt.status, 'claim')) {
    return;
  }
  const amountMinor = parseClaimedAmount(debt, form);
  const message = parseMessage(form);

  await setDebtStatus(transaction, debt, 'claimed', {
    claimedAt: transaction.now,
    claimedAmountMinor: amountMinor,
    claimMessage: message,
    claimAlertAt: addMilliseconds(transaction.now, UNANSWERED_ALERT_DELAY_MS),
  });
  await insertAuditEvent(transaction, debt, {
    type: 'claimed_paid',
    actor: 'debtor',
    detail: message,
    amountMinor,
  });
  await notifyLender(transaction, debt.id, { type: 'claimed_paid' });
}
