import type { UpdateUserRequest, User } from './userSchemas';
import { checkNewPaymentMethods } from '../payments/validatePaymentMethods';

export function applyUserEdit(user: User, request: UpdateUserRequest): User {
  checkNewPaymentMethods(request.paymentMethods ?? [], user.paymentMethods);

  const notificationSettings = { ...user.notificationSettings, ...request.notificationSettings };
  return { ...user, ...request, notificationSettings };
}
