import type { PaymentMethod } from './paymentMethodSchemas';
import { truncateToBytes } from '../text/displayText';

const MAX_PAYLOAD_BYTES = 331;

/** Returns the content of a SEPA transfer QR code (EPC069-12, version 002). `amount` is in euros. */
export function createEpcPayload(
  { accountHolder, iban, bic }: Extract<PaymentMethod, { type: 'bank_transfer' }>,
  amount: string,
  reference: string,
): string {
  // The two empty lines are the purpose code and the structured reference.
  const lines = [
    'BCD',
    '002',
    '1',
    'SCT',
    bic ?? '',
    accountHolder,
    iban,
    `EUR${amount}`,
    '',
    '',
    reference,
  ];
  // Everything before the reference always fits.
  return truncateToBytes(lines.join('\n'), MAX_PAYLOAD_BYTES);
}
