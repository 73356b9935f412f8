import { formatIban, type PaymentMethod } from '@dueleaf/domain';

import type { IconName } from '../../../shared/ui/Icon';

export const PAYMENT_METHOD_ICONS: Record<PaymentMethod['type'], IconName> = {
  bank_transfer: 'business-outline',
  paypal: 'logo-paypal',
  venmo: 'logo-venmo',
  cash_app: 'logo-usd',
  revolut: 'card-outline',
  upi: 'qr-code-outline',
  other: 'chatbox-outline',
};

export function summarizePaymentMethod(method: PaymentMethod): string {
  switch (method.type) {
    case 'bank_transfer':
      return formatIban(method.iban);
    case 'other':
      return method.text;
    default:
      return method.handle;
  }
}
