import { getMessageTexts } from './messageTexts';
import type { ReminderContent } from './reminderContent';
import { sumByCurrency } from '../money/balances';
import { formatAmount } from '../money/formatAmount';
import { listPaymentOptions, type PaymentOption } from '../payments/paymentOptions';
import { isolateText } from '../text/displayText';

interface PaymentLine {
  label: string;
  text: string;
  isUrl: boolean;
  details: PaymentOption['details'];
}

/** The sum that is due in one currency, with the ways to pay it. */
export interface EmailTotal {
  label: string;
  amount: string;
  paymentLines: PaymentLine[];
}

export function composeTotals({
  debts,
  locale,
  lenderName,
  debtorName,
  paymentMethods,
}: ReminderContent): EmailTotal[] {
  const texts = getMessageTexts(locale).email;

  return sumByCurrency(debts).map((total) => ({
    label: texts.total,
    amount: formatAmount(total.amountMinor, total.currency, locale),
    paymentLines: listPaymentOptions({
      ...total,
      title: debtorName,
      lenderName,
      paymentMethods,
    }).map(({ type, url, details }) => {
      const text = url ?? isolateText(Object.values(details).filter(Boolean).join(', '));
      return { label: texts.paymentMethods[type], text, isUrl: url !== undefined, details };
    }),
  }));
}
