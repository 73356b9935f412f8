import type { UpdateUserRequest, User } from './userSchemas';
import { checkNewPaymentMethods } from '../payments/validatePaymentMethods';
import { checkExpectedValues } from '../rules/expectedValues';

export function applyUserEdit(user: User, { expected, ...fields }: UpdateUserRequest): User {
  checkExpectedValues(user, expected);
  checkNewPaymentMethods(fields.paymentMethods ?? [], user.paymentMethods);

  const notificationSettings = { ...user.notificationSettings, ...fields.notificationSettings };
  return { ...user, ...fields, notificationSettings };
}
