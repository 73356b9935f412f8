import {
  applyNoticeResult,
  NO_NOTICE,
  type Payment,
  type PaymentWithDebt,
  planPaymentNotice,
  sortByKey,
} from '@dueleaf/domain';

import { getMessageSender, type PreparedMessage } from './preparedMessage';
import { upsertRecipient } from './recipientRepository';
import { renderNoticeEmail } from './renderEmails';
import type { OwnerScope } from '../../database/connection';
import type { LenderTransaction } from '../../database/lenderTransaction';
import type { SendResult } from '../../sending/attemptSend';
import { findDebtor } from '../debts/repositories/debtorRepository';
import { listDebtsById } from '../debts/repositories/debtRepository';
import { listPaymentsById, listPaymentsOfDebtor } from '../debts/repositories/paymentRepository';
import { saveChanges } from '../debts/saveChanges';

async function loadDebtsOfPayments(
  scope: OwnerScope,
  payments: Payment[],
): Promise<PaymentWithDebt[]> {
  if (payments.length === 0) {
    return [];
  }

  const debts = await listDebtsById(
    scope,
    payments.map(({ debtId }) => debtId),
  );
  const debtsById = new Map(debts.map((debt) => [debt.id, debt]));
  return sortByKey(payments, ({ createdAt, id }) => `${createdAt} ${id}`).flatMap((payment) => {
    const debt = debtsById.get(payment.debtId);
    return debt ? [{ payment, debt }] : [];
  });
}

async function saveNoticeResult(
  transaction: LenderTransaction,
  paymentIds: string[],
  sendResult: SendResult,
): Promise<void> {
  const payments = await listPaymentsById(transaction, paymentIds);
  const items = await loadDebtsOfPayments(transaction, payments);
  await saveChanges(transaction, applyNoticeResult(items, sendResult, transaction));
}

/** Returns the payment notice to a debtor, or null if none may be sent now. */
export async function prepareNotice(
  transaction: LenderTransaction,
  debtorId: string,
): Promise<PreparedMessage | null> {
  const payments = await listPaymentsOfDebtor(transaction, debtorId);
  const pendingItems = await loadDebtsOfPayments(
    transaction,
    payments.filter(({ noticeAt }) => noticeAt !== null),
  );

  // A debtor without open debts can be deleted, or lose their address, while a notice waits.
  const debtor = await findDebtor(transaction, debtorId);
  const address = debtor?.email;
  if (!address) {
    const updatedPayments = pendingItems.map(({ payment }) => ({ ...payment, ...NO_NOTICE }));
    await saveChanges(transaction, { updatedPayments });
    return null;
  }

  const recipient = await upsertRecipient(transaction, 'email', address, debtor.language);
  const { id: recipientId, unsubscribeToken } = recipient;
  const { coveredItems: items, updatedPayments } = planPaymentNotice(
    { debtor, pendingItems, messageCounts: recipient },
    transaction,
  );
  await saveChanges(transaction, { updatedPayments });
  if (items.length === 0) {
    return null;
  }

  const notice = { lender: getMessageSender(transaction), debtor, items, unsubscribeToken };
  const paymentIds = items.map(({ payment }) => payment.id);
  const messageKey = [recipientId, ...paymentIds].join();

  return {
    recipientId,
    canClearRefusal: debtor.refusedChannels.includes('email'),
    sendMessage: ({ emailSender, getPublicUrl }) =>
      emailSender.sendEmail({ ...renderNoticeEmail(address, notice, getPublicUrl()), messageKey }),
    saveResult: (resultTransaction, sendResult) =>
      saveNoticeResult(resultTransaction, paymentIds, sendResult),
  };
}
