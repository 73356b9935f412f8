import { NOTIFICATION_TYPES, type UpdateUserRequest, type User } from '@dueleaf/domain';

import { updateUserRow } from './userRepository';
import { getNotificationSettings, getUser } from './userResponse';
import { validateTimeZone } from './validateTimeZone';
import type { LenderTransaction } from '../../database/lenderTransaction';
import { getTimeZone } from '../../time/timeZones';
import { rescheduleForTimeZone } from '../debts/rescheduleForTimeZone';

export async function updateProfile(
  transaction: LenderTransaction,
  { notificationSettings, ...fields }: UpdateUserRequest,
): Promise<User> {
  const { lender } = transaction;
  const timeZone = fields.timeZone ?? lender.timeZone;
  validateTimeZone(timeZone);

  const settings = { ...getNotificationSettings(lender), ...notificationSettings };
  const disabledNotificationTypes = NOTIFICATION_TYPES.filter((type) => !settings[type]);

  const paymentMethods = JSON.stringify(fields.paymentMethods ?? lender.paymentMethods);

  await updateUserRow(transaction, { ...fields, disabledNotificationTypes, paymentMethods });
  if (timeZone !== lender.timeZone) {
    await rescheduleForTimeZone(transaction, getTimeZone(timeZone));
  }
  return getUser(transaction);
}
