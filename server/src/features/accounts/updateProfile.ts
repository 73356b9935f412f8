import { NOTIFICATION_TYPES, type UpdateUserRequest } from '@dueleaf/domain';

import type { LenderTransaction } from './lenderTransaction';
import { updateUserRow } from './userRepository';
import { getNotificationSettings } from './userResponse';
import { validateTimeZone } from './validateTimeZone';
import { applyTimeZone } from '../schedule/applyTimeZone';

export async function updateProfile(
  transaction: LenderTransaction,
  { notificationSettings, ...fields }: UpdateUserRequest,
): Promise<string> {
  const { lender } = transaction;
  const timeZone = fields.timeZone ?? lender.timeZone;
  validateTimeZone(timeZone);

  const settings = { ...getNotificationSettings(lender), ...notificationSettings };
  const disabledNotificationTypes = NOTIFICATION_TYPES.filter((type) => !settings[type]);

  const paymentMethods = JSON.stringify(fields.paymentMethods ?? lender.paymentMethods);

  await updateUserRow(transaction, { ...fields, disabledNotificationTypes, paymentMethods });
  if (timeZone !== lender.timeZone) {
    await applyTimeZone(transaction, timeZone);
  }
  return lender.id;
}
