import { z } from 'zod';

import {
  PAYMENT_METHOD_TYPES,
  type PaymentMethod,
  paymentMethodSchema,
} from './paymentMethodSchemas';
import { checkNewPaymentMethods } from './validatePaymentMethods';
import { createFieldError } from '../api/ApiError';
import { checkExpectedValues, expectedValueSchema } from '../rules/expectedValues';

export const paymentMethodChangeSchema = z.object({
  type: z.enum(PAYMENT_METHOD_TYPES),
  method: paymentMethodSchema.nullable().describe('Null removes the method of this type'),
  expected: z
    .object({ method: expectedValueSchema })
    .optional()
    .describe(
      'The change is refused unless this is the stored method of the type, or null for none',
    ),
});
export type PaymentMethodChange = z.infer<typeof paymentMethodChangeSchema>;

/** Adds, replaces or removes the method of one type. A replaced method keeps its position. */
export function applyPaymentMethodChange(
  methods: PaymentMethod[],
  { type, method, expected }: PaymentMethodChange,
): PaymentMethod[] {
  const storedMethod = methods.find((candidate) => candidate.type === type) ?? null;
  checkExpectedValues({ method: storedMethod }, expected);

  if (!method) {
    return methods.filter((candidate) => candidate !== storedMethod);
  }
  if (method.type !== type) {
    throw createFieldError(
      'invalid_input',
      'method',
      `method has type ${method.type}, expected ${type}`,
    );
  }
  checkNewPaymentMethods([method], methods);

  return storedMethod
    ? methods.map((candidate) => (candidate === storedMethod ? method : candidate))
    : [...methods, method];
}
