import { stringify as formatQuery } from 'node:querystring';

import {
  type Debt,
  formatDecimalAmount,
  formatIban,
  isSepaIban,
  type PaymentMethod,
  type PaymentMethodType,
  supportsCurrency,
} from '@dueleaf/domain';

import { createEpcPayload } from './epcPayload';
import { truncateToBytes } from './truncateToBytes';

interface PayableDebt extends Pick<Debt, 'outstandingMinor' | 'currency' | 'title'> {
  lenderName: string;
  paymentMethods: PaymentMethod[];
}

/** A payment method with the debt's amount and title filled in. */
export interface PaymentOption {
  type: PaymentMethodType;
  /** Shown as text too, because a link or QR code may not work in the debtor's app. */
  details: Record<string, string | null>;
  url?: string;
  qrPayload?: string;
}

/** Keeps the QR code of a UPI link small enough to scan. */
const MAX_UPI_TEXT_BYTES = 50;

function createPaymentOption(
  method: PaymentMethod,
  debt: PayableDebt,
): Omit<PaymentOption, 'type'> {
  const { outstandingMinor, currency, title, lenderName } = debt;
  const amount = formatDecimalAmount(outstandingMinor, currency);

  switch (method.type) {
    case 'bank_transfer':
      return {
        details: {
          accountHolder: method.accountHolder,
          iban: formatIban(method.iban),
          bic: method.bic,
          reference: title,
        },
        qrPayload:
          currency === 'EUR' && isSepaIban(method.iban)
            ? createEpcPayload(method, amount, title)
            : undefined,
      };
    case 'paypal':
      return {
        details: { handle: `paypal.me/${method.handle}` },
        url: `https://paypal.me/${method.handle}/${amount}${currency}`,
      };
    case 'venmo':
      return {
        details: { handle: `@${method.handle}` },
        url: `https://venmo.com/${method.handle}?${formatQuery({ txn: 'pay', amount, note: title })}`,
      };
    case 'cash_app':
      return {
        details: { handle: `$${method.handle}` },
        url: `https://cash.app/$${method.handle}/${amount}`,
      };
    case 'revolut':
      return {
        details: { handle: `@${method.handle}` },
        url: `https://revolut.me/${method.handle}?amount=${outstandingMinor}&currency=${currency}`,
      };
    case 'upi': {
      const query = {
        pn: truncateToBytes(lenderName, MAX_UPI_TEXT_BYTES),
        am: amount,
        cu: currency,
        tn: truncateToBytes(title, MAX_UPI_TEXT_BYTES),
      };
      const url = `upi://pay?pa=${method.handle}&${formatQuery(query)}`;
      return { details: { upiId: method.handle }, url, qrPayload: url };
    }
    case 'other':
      return { details: { instructions: method.text } };
  }
}

/** Lists the lender's payment methods that support the debt's currency. */
export function listPaymentOptions(debt: PayableDebt): PaymentOption[] {
  return debt.paymentMethods
    .filter((method) => supportsCurrency(method.type, debt.currency))
    .map((method) => ({ type: method.type, ...createPaymentOption(method, debt) }));
}
