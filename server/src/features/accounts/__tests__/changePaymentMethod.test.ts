import { expect, it } from 'vitest';

import { setUpLender } from '../../../../test/fixtures';

const PAYPAL = { type: 'paypal', handle: 'lena' };
const NEW_PAYPAL = { type: 'paypal', handle: 'lena2' };
const VENMO = { type: 'venmo', handle: 'lena' };
const OTHER = { type: 'other', text: 'Cash' };

async function sendChange(change: object) {
  const { lender } = await setUpLender();
  await lender.patch('/me', { paymentMethods: [PAYPAL, VENMO] });
  return (await lender.patch('/me/payment-methods', change)).body;
}

it.each([
  ['appends a new method', { type: 'other', method: OTHER }, [PAYPAL, VENMO, OTHER]],
  [
    'replaces a method in its position',
    { type: 'paypal', method: NEW_PAYPAL, expected: { method: PAYPAL } },
    [NEW_PAYPAL, VENMO],
  ],
  ['removes a method', { type: 'paypal', method: null }, [VENMO]],
])('%s', async (_title, change, expectedMethods) => {
  expect((await sendChange(change)).paymentMethods).toEqual(expectedMethods);
});

it.each([
  [{ type: 'paypal', method: NEW_PAYPAL, expected: { method: null } }, 'record_changed'],
  [{ type: 'venmo', method: NEW_PAYPAL }, 'invalid_input'],
])('refuses %j with %s', async (change, code) => {
  expect((await sendChange(change)).code).toBe(code);
});
