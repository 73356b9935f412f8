import { closesDebt, type Currency } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared/i18n/useFormatters';
import { AppText } from '../../../shared/ui/AppText';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { usePaymentTexts } from '../../debts/hooks/usePaymentTexts';
import type { EnteredAllocation } from '../model/enteredAllocation';

interface AllocationSummaryProps {
  allocation: EnteredAllocation;
  currency: Currency;
  /** A field with an error can be scrolled out of view. */
  hasFieldError: boolean;
}

/** Says why a lump sum cannot be saved, or which debts it closes. */
export function AllocationSummary({
  allocation: { shares, problem },
  currency,
  hasFieldError,
}: AllocationSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { formatTitles } = usePaymentTexts();
  const closedDebts = shares.filter(closesDebt).map(({ debt }) => debt);

  if (problem) {
    const amount = formatMoney(problem.amountMinor, currency);
    return (
      <Notice
        tone="error"
        message={t(`payments.allocation.${problem.type}`, { amount, title: problem.title })}
      />
    );
  }

  if (hasFieldError) {
    return (
      <AppText variant="subtitle" color="error">
        {t('payments.checkFields')}
      </AppText>
    );
  }

  return (
    closedDebts.length > 0 && (
      <AppText variant="subtitle" color="secondaryText" numberOfLines={3}>
        {t('payments.allocation.closes', {
          count: closedDebts.length,
          titles: formatTitles(closedDebts),
        })}
      </AppText>
    )
  );
}
