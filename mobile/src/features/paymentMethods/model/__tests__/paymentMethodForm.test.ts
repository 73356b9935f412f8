import { paymentMethodFormSchema } from '../paymentMethodForm';

const BANK_TRANSFER = { type: 'bank_transfer', accountHolder: 'Lena', bic: '' };

it.each([
  ['bic', { ...BANK_TRANSFER, iban: 'GB82WEST12345698765432' }],
  ['handle', { type: 'paypal', handle: '0151-23456789' }],
  ['handle', { type: 'paypal', handle: 'paypal.de' }],
  ['handle', { type: 'paypal', handle: 'www.paypal.co.uk' }],
])('refuses the %s of %j', (fieldName, values) => {
  expect(paymentMethodFormSchema.safeParse(values).error.issues).toMatchObject([
    { path: [fieldName] },
  ]);
});

it('accepts an IBAN of the EEA without a BIC', () => {
  const values = { ...BANK_TRANSFER, iban: 'DE89370400440532013000' };

  expect(paymentMethodFormSchema.safeParse(values).success).toBe(true);
});
