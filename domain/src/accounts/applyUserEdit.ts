import type { UpdateUserRequest, User } from './userSchemas';

export function applyUserEdit(user: User, request: UpdateUserRequest): User {
  const notificationSettings = { ...user.notificationSettings, ...request.notificationSettings };
  return { ...user, ...request, notificationSettings };
}
