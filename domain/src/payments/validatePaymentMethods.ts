import isEqual from 'lodash.isequal';

import { requiresBic } from './iban';
import type { PaymentMethod } from './paymentMethodSchemas';
import { createFieldError } from '../api/ApiError';

/** Matches a phone number, or a host such as `paypal.de`. */
const NON_PAYPAL_HANDLE_PATTERN = /^[\d.-]+$|(^|\.)paypal\./i;

export function hasInvalidPayPalHandle(method: PaymentMethod): boolean {
  return method.type === 'paypal' && NON_PAYPAL_HANDLE_PATTERN.test(method.handle);
}

export function lacksRequiredBic(method: PaymentMethod): boolean {
  return method.type === 'bank_transfer' && method.bic === null && requiresBic(method.iban);
}

/**
 * Checks those of `methods` that are not in `storedMethods`. `paymentMethodSchema` omits this
 * check, because stored methods must remain valid.
 */
export function checkNewPaymentMethods(
  methods: PaymentMethod[],
  storedMethods: PaymentMethod[],
): void {
  const newMethods = methods.filter(
    (method) => !storedMethods.some((storedMethod) => isEqual(method, storedMethod)),
  );
  if (newMethods.some(hasInvalidPayPalHandle)) {
    const message = 'handle must be a PayPal user name, not a phone number or a host';
    throw createFieldError('invalid_input', 'handle', message);
  }
}
