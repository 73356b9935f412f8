import {
  ApiError,
  type ReceiptWithDebts,
  type SplitReceiptRequest,
  throwNotFound,
} from '@dueleaf/domain';

import { findReceipt, findReceiptRow, markReceiptUsed } from './receiptRepository';
import type { OwnerScope } from '../../database/connection';
import type { LenderTransaction } from '../../database/lenderTransaction';
import { addAttachment } from '../attachments/attachments';
import { createDebtBatch } from '../debts/debtWrites';
import { getDebtor } from '../debts/repositories/debtorRepository';
import { listDebtsOfReceipt } from '../debts/repositories/debtRepository';

/** Stores the edited items, and creates each debt with the receipt's image attached. */
export async function splitReceipt(
  transaction: LenderTransaction,
  id: string,
  { debts, debtors, groupTitle, ...content }: SplitReceiptRequest,
): Promise<ReceiptWithDebts | undefined> {
  const receipt = (await findReceiptRow(transaction, id)) ?? throwNotFound('receipt', id);
  if (receipt.expiresAt === null) {
    throw new ApiError('invalid_status', `receipt ${id} has already been split into debts`);
  }
  await markReceiptUsed(transaction, id, content);

  const { fileName, mimeType, sizeBytes, storageKey } = receipt;
  const batch = await createDebtBatch(transaction, { debtors, debts, groupTitle, receiptId: id });
  for (const debtorId of new Set(content.items.flatMap((item) => item.debtorIds))) {
    await getDebtor(transaction, debtorId);
  }

  for (const debt of batch.debts) {
    await addAttachment(transaction, debt.id, { fileName, mimeType, sizeBytes, storageKey });
  }
  return findReceiptWithDebts(transaction, id);
}

export async function findReceiptWithDebts(
  scope: OwnerScope,
  id: string,
): Promise<ReceiptWithDebts | undefined> {
  const receipt = await findReceipt(scope, id);
  return receipt && { ...receipt, debts: await listDebtsOfReceipt(scope, id) };
}
