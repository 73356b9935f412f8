import { applyUserEdit } from '@dueleaf/domain';

import type { WriteType } from './WriteType';

export const USER_EDIT: WriteType<'updateUser'> = {
  // Settings are independent of each other, so a refused one blocks no later one.
  kind: 'action',
  getIds: ({ recordId }) => ({ changed: [recordId] }),
  getRequest: ({ fields }) => ({ method: 'PATCH', url: '/me', data: fields }),
  applyRule: ({ fields }, { user }) => ({ user: applyUserEdit(user, fields) }),
  getSubject: ({ fields }, { user }) => ({ name: fields.displayName ?? user.displayName }),
  getContent: ({ fields }) => [fields],
  getCorrection: () => null,
  getCurrentValues: () => undefined,
};
