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
import { createDebt } from '../debts/debtWrites';
import { getDebtor } from '../debts/repositories/debtorRepository';
import { listDebtsOfReceipt } from '../debts/repositories/debtRepository';

/** Stores the edited items, and creates each debt with the receipt's image attached. */
export async function splitReceipt(
  transaction: LenderTransaction,
  id: string,
  { debts, ...content }: SplitReceiptRequest,
): Promise<ReceiptWithDebts | undefined> {
  const receipt = (await findReceiptRow(transaction, id)) ?? throwNotFound('receipt', id);
  for (const debtorId of new Set(content.items.flatMap((item) => item.debtorIds))) {
    await getDebtor(transaction, debtorId);
  }
  if (receipt.expiresAt === null) {
    throw new ApiError('invalid_status', `receipt ${id} has already been split into debts`);
  }
  await markReceiptUsed(transaction, id, content);

  const { fileName, mimeType, sizeBytes, storageKey } = receipt;
  for (const request of debts) {
    const debt = await createDebt(transaction, { ...request, receiptId: id });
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
