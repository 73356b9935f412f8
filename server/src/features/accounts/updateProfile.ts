import type { UpdateUserRequest } from '@dueleaf/domain';

import type { LenderTransaction } from './lenderTransaction';
import { updateUserRow } from './userRepository';
import { validateTimeZone } from './validateTimeZone';
import { applyTimeZone } from '../schedule/applyTimeZone';

export async function updateProfile(
  transaction: LenderTransaction,
  request: UpdateUserRequest,
): Promise<string> {
  const { lender } = transaction;
  const timeZone = request.timeZone ?? lender.timeZone;
  validateTimeZone(timeZone);

  await updateUserRow(transaction, { ...request, timeZone });
  if (timeZone !== lender.timeZone) {
    await applyTimeZone(transaction, timeZone);
  }
  return lender.id;
}
