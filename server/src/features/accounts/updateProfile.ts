import {
  applyPaymentMethodChange,
  applyUserEdit,
  NOTIFICATION_TYPES,
  type PaymentMethodChange,
  type UpdateUserRequest,
  type User,
} from '@dueleaf/domain';

import { updateUserRow } from './userRepository';
import { getUser, serializeUser } from './userResponse';
import { validateTimeZone } from './validateTimeZone';
import type { LenderTransaction } from '../../database/lenderTransaction';
import { getTimeZone } from '../../time/timeZones';
import { rescheduleForTimeZone } from '../debts/rescheduleForTimeZone';

export async function updateProfile(
  transaction: LenderTransaction,
  request: UpdateUserRequest,
): Promise<User> {
  const { lender, now } = transaction;
  const user = applyUserEdit(serializeUser(lender, now), request);
  const { displayName, homeCurrency, timeZone, locale, pushToken } = user;
  validateTimeZone(timeZone);

  await updateUserRow(transaction, {
    displayName,
    homeCurrency,
    timeZone,
    locale,
    pushToken,
    paymentMethods: JSON.stringify(user.paymentMethods),
    alertEmailsEnabled: user.alertEmailsEnabled,
    disabledNotificationTypes: NOTIFICATION_TYPES.filter(
      (type) => !user.notificationSettings[type],
    ),
  });

  if (timeZone !== lender.timeZone) {
    await rescheduleForTimeZone(transaction, getTimeZone(timeZone));
  }
  return getUser(transaction);
}

export function changePaymentMethod(
  transaction: LenderTransaction,
  change: PaymentMethodChange,
): Promise<User> {
  const paymentMethods = applyPaymentMethodChange(transaction.lender.paymentMethods, change);
  return updateProfile(transaction, { paymentMethods });
}
