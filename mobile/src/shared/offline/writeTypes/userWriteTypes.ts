import { applyPaymentMethodChange, applyUserEdit } from '@dueleaf/domain';

import type { WriteType } from './WriteType';

export const USER_EDIT: WriteType<'updateUser'> = {
  // Settings are independent of each other, so a refused one blocks no later one.
  kind: 'action',
  getIds: ({ recordId }) => ({ changed: [recordId] }),
  getRequest: ({ fields, expected }) => ({
    method: 'PATCH',
    url: '/me',
    data: { ...fields, expected },
  }),
  applyRule: ({ fields, expected }, { user }) => ({
    user: applyUserEdit(user, { ...fields, expected }),
  }),
  getSubject: ({ fields }, { user }) => ({ name: fields.displayName ?? user.displayName }),
  getContent: ({ fields }) => [fields],
  // `displayName` is the only setting that is typed.
  getCorrection: ({ fields }) =>
    fields.displayName ? { action: 'correct', route: { name: 'NameEditor', params: {} } } : null,
  getCurrentValues: (_write, { user }) => user,
};

export const PAYMENT_METHOD_CHANGE: WriteType<'changePaymentMethod'> = {
  kind: 'edit',
  getIds: ({ recordId }) => ({ changed: [recordId] }),
  getRequest: ({ recordId: type, fields, expected }) => ({
    method: 'PATCH',
    url: '/me/payment-methods',
    data: { ...fields, type, expected },
  }),
  applyRule: ({ recordId: type, fields, expected }, { user }) => ({
    user: {
      ...user,
      paymentMethods: applyPaymentMethodChange(user.paymentMethods, { ...fields, type, expected }),
    },
  }),
  getSubject: (_write, { user }) => ({ name: user.displayName }),
  getContent: ({ fields }) => [fields],
  getCorrection: ({ recordId: type, fields }) =>
    fields.method && {
      action: 'correct',
      route: { name: 'PaymentMethodEditor', params: { type } },
    },
  getCurrentValues: ({ recordId }, { user }) => ({
    method: user.paymentMethods.find(({ type }) => type === recordId) ?? null,
  }),
};
