import type { ReceiptWithDebts, SplitReceiptRequest } from '@dueleaf/domain';

import { findReceipt, findReceiptRow, markReceiptUsed } from './receiptRepository';
import type { OwnerScope } from '../../database/connection';
import { ApiError, throwNotFound } from '../../http/ApiError';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { addAttachment } from '../attachments/attachments';
import { getDebtor } from '../debtors/debtorRepository';
import { createDebts } from '../debts/createDebts';
import { listDebtsOfReceipt } from '../debts/debtResponseRepository';

/** Stores the edited items, and creates each debt with the receipt's image attached. */
export async function splitReceipt(
  transaction: LenderTransaction,
  id: string,
  { debts, ...content }: SplitReceiptRequest,
): Promise<string> {
  const receipt = (await findReceiptRow(transaction, id)) ?? throwNotFound('receipt', id);
  for (const debtorId of new Set(content.items.flatMap((item) => item.debtorIds))) {
    await getDebtor(transaction, debtorId);
  }
  if (receipt.expiresAt === null) {
    throw new ApiError('invalid_status', `receipt ${id} has already been split into debts`);
  }
  await markReceiptUsed(transaction, id, content);

  const { fileName, mimeType, sizeBytes, storageKey } = receipt;
  const requests = debts.map((request) => ({ ...request, receiptId: id }));
  for (const debtId of await createDebts(transaction, requests)) {
    await addAttachment(transaction, debtId, { fileName, mimeType, sizeBytes, storageKey });
  }
  return id;
}

export async function findReceiptWithDebts(
  scope: OwnerScope,
  id: string,
): Promise<ReceiptWithDebts | undefined> {
  const receipt = await findReceipt(scope, id);
  return receipt && { ...receipt, debts: await listDebtsOfReceipt(scope, id) };
}
