import { isOpenStatus } from '@dueleaf/domain';

import { deletePaymentRow, findPayment } from './paymentRepository';
import { throwInvalidStatus, throwNotFound } from '../../http/ApiError';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { insertAuditEvent } from '../activity/activityRepository';
import { getDebtRow } from '../debts/debtRepository';

export async function deletePayment(transaction: LenderTransaction, id: string): Promise<void> {
  const { debtId, amountMinor } =
    (await findPayment(transaction, id)) ?? throwNotFound('payment', id);
  const debt = await getDebtRow(transaction, debtId);
  if (!isOpenStatus(debt.status)) {
    throwInvalidStatus('deleting a payment', debt.status);
  }

  await deletePaymentRow(transaction, id);
  await insertAuditEvent(transaction, debt, {
    type: 'payment_deleted',
    actor: 'lender',
    amountMinor,
  });
}
