import { z } from 'zod';

import { isValidIban } from './iban';
import type { Currency } from '../money/currencies';
import { allowBlank, multilineTextSchema, singleLineTextSchema } from '../text/textSchemas';

export const PAYMENT_METHOD_TYPES = [
  'bank_transfer',
  'paypal',
  'venmo',
  'cash_app',
  'revolut',
  'upi',
  'other',
] as const;
export type PaymentMethodType = (typeof PAYMENT_METHOD_TYPES)[number];

/** A type that is not listed supports every currency. */
// prettier-ignore
const SUPPORTED_CURRENCIES: Partial<Record<PaymentMethodType, readonly Currency[]>> = {
  paypal: [
    'AUD', 'BRL', 'CAD', 'CHF', 'CNY', 'CZK', 'DKK', 'EUR', 'GBP', 'HKD', 'HUF', 'ILS',
    'JPY', 'MXN', 'MYR', 'NOK', 'NZD', 'PHP', 'PLN', 'SEK', 'SGD', 'THB', 'TWD', 'USD',
  ],
  venmo: ['USD'],
  cash_app: ['USD'],
  revolut: [
    'AUD', 'CAD', 'CHF', 'CZK', 'DKK', 'EUR', 'GBP', 'HKD', 'HUF', 'ILS', 'JPY',
    'MXN', 'NOK', 'NZD', 'PLN', 'RON', 'SEK', 'SGD', 'THB', 'TRY', 'USD', 'ZAR',
  ],
  upi: ['INR'],
};

export function supportsCurrency(type: PaymentMethodType, currency: Currency): boolean {
  return SUPPORTED_CURRENCIES[type]?.includes(currency) ?? true;
}

const pastedTextSchema = z.string().overwrite((text) =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim(),
);

/** Removes a pasted label such as "IBAN:", and grouping. */
const bankCodeSchema = pastedTextSchema
  .toUpperCase()
  .overwrite((text) => text.replace(/^(IBAN|BIC|SWIFT)[:\s]|[\s.\p{Pd}]/gu, ''));

const HANDLE_PATTERN = /^\w[\w.-]{0,49}$/;

/** A bare host, or the first path segment of a payment, invitation, QR code or settings link. */
const NON_PROFILE_PATTERN = /^(p|r|my|app|qr|pay|account|code|\w+\.(me|com|app))$/i;

/** Accepts a handle, with or without "@" or "$", or a URL that starts with one of `urlPrefixes`. */
function createHandleSchema(...urlPrefixes: string[]): z.ZodString {
  return pastedTextSchema
    .overwrite((text) => {
      const urlWithoutScheme = text.replace(/^(https?:\/\/)?(www\.)?/i, '');
      const prefix = urlPrefixes.find((candidate) =>
        urlWithoutScheme.toLowerCase().startsWith(candidate),
      );
      const handle = prefix ? urlWithoutScheme.slice(prefix.length).replace(/[/?#].*/, '') : text;
      return handle.replace(/^([@$]|%24|%40)/, '');
    })
    .refine(
      (handle) => HANDLE_PATTERN.test(handle) && !NON_PROFILE_PATTERN.test(handle),
      'must be a user name or the URL of a profile',
    );
}

const upiIdSchema = pastedTextSchema
  .toLowerCase()
  .overwrite((text) => /^upi:.*[?&]pa=([^&]+)/.exec(text)?.[1]?.replace('%40', '@') ?? text)
  .regex(/^[\w.-]{2,100}@[a-z][a-z\d]{1,49}$/, 'must be a UPI ID, such as name@bank');

export const paymentMethodSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('bank_transfer'),
    accountHolder: singleLineTextSchema.min(1).max(70),
    iban: bankCodeSchema.refine(isValidIban, 'must be an IBAN with valid check digits'),
    bic: allowBlank(
      bankCodeSchema.regex(
        /^[A-Z\d]{4}[A-Z]{2}[A-Z\d]{2}([A-Z\d]{3})?$/,
        'must be a BIC of 8 or 11 characters',
      ),
    ).default(null),
  }),
  z.object({
    type: z.literal('paypal'),
    handle: createHandleSchema('paypal.me/', 'paypal.com/paypalme/'),
  }),
  z.object({
    type: z.literal('venmo'),
    handle: createHandleSchema('account.venmo.com/u/', 'venmo.com/u/', 'venmo.com/'),
  }),
  z.object({ type: z.literal('cash_app'), handle: createHandleSchema('cash.app/') }),
  z.object({ type: z.literal('revolut'), handle: createHandleSchema('revolut.me/') }),
  z.object({ type: z.literal('upi'), handle: upiIdSchema }),
  z.object({ type: z.literal('other'), text: multilineTextSchema.min(1).max(500) }),
]);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const paymentMethodsSchema = z
  .array(paymentMethodSchema)
  .refine(
    (methods) => new Set(methods.map(({ type }) => type)).size === methods.length,
    'must have at most one method of each type',
  );
