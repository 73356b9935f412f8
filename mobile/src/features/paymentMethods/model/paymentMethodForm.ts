import {
  formatIban,
  hasInvalidPayPalHandle,
  lacksRequiredBic,
  type PaymentMethod,
  paymentMethodSchema,
} from '@dueleaf/domain';
import { z } from 'zod';

/** The fields of every type. The server's schema keeps those of `type` and normalizes them. */
export interface PaymentMethodFormValues extends Record<
  'accountHolder' | 'iban' | 'bic' | 'handle' | 'text',
  string
> {
  type: PaymentMethod['type'];
}

export const paymentMethodFormSchema = z.preprocess(
  (values: PaymentMethodFormValues) => values,
  paymentMethodSchema
    .refine((method) => !lacksRequiredBic(method), { path: ['bic'] })
    .refine((method) => !hasInvalidPayPalHandle(method), { path: ['handle'] }),
);

export function createPaymentMethodFormValues(
  type: PaymentMethod['type'],
  method: PaymentMethod | undefined,
  displayName: string,
): PaymentMethodFormValues {
  const emptyValues = { type, accountHolder: displayName, iban: '', bic: '', handle: '', text: '' };
  return method?.type === 'bank_transfer'
    ? { ...emptyValues, ...method, iban: formatIban(method.iban), bic: method.bic ?? '' }
    : { ...emptyValues, ...method };
}
