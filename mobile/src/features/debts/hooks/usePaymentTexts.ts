import {
  type Currency,
  type Debt,
  isolateText,
  type Payment,
  PAYMENT_KINDS,
} from '@dueleaf/domain';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared/i18n/useFormatters';
import { joinDetails } from '../../../shared/text/joinDetails';
import type { KindSums } from '../model/paymentKinds';

type PaymentOrigin = Pick<Payment, 'kind' | 'receivedAmountMinor' | 'receivedCurrency'>;

interface PaymentTexts {
  /** "Offset", "Forgiven" or "Arrived as $20.00". Null for money in the debt's currency. */
  describeKind: (payment: PaymentOrigin) => string | null;
  /** "€30.00 repaid · €20.00 forgiven". Empty if all sums are 0. */
  describeKindSums: (sums: KindSums, currency: Currency) => string;
  /** "Pizza, Taxi, Rent and 2 more". */
  formatTitles: (debts: readonly Debt[]) => string;
}

const MAX_TITLE_COUNT = 3;

export function usePaymentTexts(): PaymentTexts {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  return {
    describeKind({ kind, receivedAmountMinor, receivedCurrency }) {
      if (kind !== 'money') {
        return t(`payments.kinds.${kind}`);
      }
      return receivedAmountMinor && receivedCurrency
        ? t('payments.received.summary', {
            amount: formatMoney(receivedAmountMinor, receivedCurrency),
          })
        : null;
    },

    describeKindSums: (sums, currency) =>
      joinDetails(
        PAYMENT_KINDS.filter((kind) => sums[kind] > 0).map((kind) =>
          t(`payments.kindSums.${kind}`, { amount: formatMoney(sums[kind], currency) }),
        ),
      ),

    formatTitles(debts) {
      const titles = debts
        .slice(0, MAX_TITLE_COUNT)
        .map(({ title }) => isolateText(title))
        .join(', ');
      const omittedCount = debts.length - MAX_TITLE_COUNT;
      return omittedCount > 0 ? t('payments.moreTitles', { titles, count: omittedCount }) : titles;
    },
  };
}
