import { expect, it } from 'vitest';

import { checkNewPaymentMethods } from '../validatePaymentMethods';

const INVALID_METHOD = { type: 'paypal', handle: 'paypal.de' } as const;

it('refuses a new PayPal handle that is a host', () => {
  expect(() => checkNewPaymentMethods([INVALID_METHOD], [])).toThrow('PayPal user name');
});

it('accepts that handle if it is already stored', () => {
  expect(() => checkNewPaymentMethods([INVALID_METHOD], [{ ...INVALID_METHOD }])).not.toThrow();
});
