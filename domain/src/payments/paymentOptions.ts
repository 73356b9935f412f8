import { createEpcPayload } from './epcPayload';
import { formatIban, isSepaIban } from './iban';
import {
  type PaymentMethod,
  type PaymentMethodType,
  supportsCurrency,
} from './paymentMethodSchemas';
import { formatSepaReference } from './sepaReference';
import { lacksRequiredBic } from './validatePaymentMethods';
import type { Balance } from '../money/balances';
import type { Currency } from '../money/currencies';
import { formatDecimalAmount } from '../money/formatAmount';
import { truncateToBytes } from '../text/displayText';

/** What the debtor is asked to pay. */
export interface PaymentRequest extends Balance {
  /** The reference of the transfer. */
  title: string;
  lenderName: string;
  paymentMethods: PaymentMethod[];
}

/** A payment method with the request's amount and title filled in. */
export interface PaymentOption {
  type: PaymentMethodType;
  /** Shown as text too, because a link or QR code may not work in the debtor's app. */
  details: Record<string, string | null>;
  url?: string;
  qrPayload?: string;
}

/** Keeps the QR code of a UPI link small enough to scan. */
const MAX_UPI_TEXT_BYTES = 50;

function formatQuery(parameters: Record<string, string>): string {
  return Object.entries(parameters)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
}

/** PayPal refuses decimals in these currencies. */
const PAYPAL_INTEGER_CURRENCIES: readonly Currency[] = ['HUF', 'JPY', 'TWD'];

/** Omits an `amount` that PayPal would refuse, because rounding would change what is requested. */
function createPayPalUrl(handle: string, amount: string, currency: Currency): string {
  const profileUrl = `https://paypal.me/${handle}`;
  if (!PAYPAL_INTEGER_CURRENCIES.includes(currency)) {
    return `${profileUrl}/${amount}${currency}`;
  }
  const amountMajor = Number(amount);
  return Number.isInteger(amountMajor) ? `${profileUrl}/${amountMajor}${currency}` : profileUrl;
}

function createPaymentOption(
  method: PaymentMethod,
  request: PaymentRequest,
): Omit<PaymentOption, 'type'> {
  const { amountMinor, currency, title, lenderName } = request;
  const amount = formatDecimalAmount(amountMinor, currency);

  switch (method.type) {
    case 'bank_transfer': {
      const isSepa = isSepaIban(method.iban);
      const reference = isSepa ? formatSepaReference(title) : title;
      return {
        details: {
          accountHolder: method.accountHolder,
          iban: formatIban(method.iban),
          bic: method.bic,
          reference,
        },
        qrPayload:
          currency === 'EUR' && isSepa && !lacksRequiredBic(method)
            ? createEpcPayload(method, amount, reference)
            : undefined,
      };
    }
    case 'paypal':
      return {
        details: { handle: `paypal.me/${method.handle}` },
        url: createPayPalUrl(method.handle, amount, currency),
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
        url: `https://revolut.me/${method.handle}?amount=${amountMinor}&currency=${currency}`,
      };
    case 'upi': {
      const query = {
        pn: truncateToBytes(lenderName, MAX_UPI_TEXT_BYTES),
        am: amount,
        cu: currency,
        tn: truncateToBytes(title, MAX_UPI_TEXT_BYTES),
      };
      // UPI apps decline a link to a personal ID, but accept its QR code.
      const qrPayload = `upi://pay?pa=${method.handle}&${formatQuery(query)}`;
      return { details: { upiId: method.handle }, qrPayload };
    }
    case 'other':
      return { details: { instructions: method.text } };
  }
}

/** Lists the lender's payment methods that support the request's currency. */
export function listPaymentOptions(request: PaymentRequest): PaymentOption[] {
  return request.paymentMethods
    .filter((method) => supportsCurrency(method.type, request.currency))
    .map((method) => ({ type: method.type, ...createPaymentOption(method, request) }));
}
