import {
  formatAmount,
  formatDate,
  getLocalDate,
  type Installment,
  isolateText,
  type LumpSum,
} from '@dueleaf/domain';

import type { DebtLink } from './linkRepository';
import type { PageContent } from './pageContent';
import { getTranslator } from '../../i18n/translator';
import { getTimeZone } from '../../time/timeZones';

/** One row of the template `rows.eta`. */
export interface ListRow {
  title: string;
  captions: string[];
  amount?: string;
  /** Text that the debtor or lender typed. */
  message?: string | null;
  isOverdue?: boolean;
  url?: string;
}

/** Omits the payment's `note`, which only the lender may see. */
export function buildPaymentRow(payment: LumpSum, locale: string): ListRow {
  const t = getTranslator(locale);
  const { kind, paidDate, amountMinor, currency, receivedAmountMinor, receivedCurrency } = payment;

  const captions = [formatDate(paidDate, locale, 'medium')];
  if (receivedAmountMinor && receivedCurrency) {
    captions.push(
      t('history.receivedAs', {
        amount: formatAmount(receivedAmountMinor, receivedCurrency, locale),
      }),
    );
  }
  return {
    title: t(`history.paymentKinds.${kind}`),
    captions,
    amount: formatAmount(amountMinor, currency, locale),
  };
}

/** Lists the debtor's replies and the lender's answers, newest first. */
export function listReplyRows({ link: { lender, locale }, events }: PageContent): ListRow[] {
  const t = getTranslator(locale);
  const timeZone = getTimeZone(lender.timeZone);

  return events.flatMap(({ type, at, detail, reason, amountMinor, currency }) => {
    if (type === 'payment_recorded' || type === 'paid') {
      return [];
    }

    const textKey = type === 'claim_rejected' ? (reason ?? 'not_received') : type;
    const hasMessage = ['claimed_paid', 'claim_rejected', 'disputed', 'dispute_answered'].includes(
      type,
    );
    return {
      title: t(`history.events.${textKey}`, {
        lenderName: isolateText(lender.displayName),
        amount: formatAmount(amountMinor, currency, locale),
        date: type === 'promised' && detail ? formatDate(detail, locale, 'long') : '',
      }),
      captions: [formatDate(getLocalDate(at, timeZone), locale, 'medium')],
      message: hasMessage ? detail : null,
    };
  });
}

export function buildInstallmentRow(
  { index, dueDate, amountMinor, unpaidMinor }: Installment,
  {
    link: {
      debts: [{ currency }],
      locale,
    },
    today,
  }: PageContent<DebtLink>,
): ListRow {
  const t = getTranslator(locale);
  const isOverdue = unpaidMinor > 0 && dueDate < today;

  const captions: string[] = [t('history.installmentNumber', { number: index + 1 })];
  if (isOverdue) {
    captions.push(t('page.debt.statuses.overdue'));
  }
  if (unpaidMinor === 0) {
    captions.push(t('page.debt.statuses.settled'));
  } else if (unpaidMinor < amountMinor) {
    captions.push(t('history.amountLeft', { amount: formatAmount(unpaidMinor, currency, locale) }));
  }

  const amount = formatAmount(amountMinor, currency, locale);
  return { title: formatDate(dueDate, locale, 'medium'), captions, amount, isOverdue };
}
