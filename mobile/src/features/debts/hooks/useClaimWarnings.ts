import type { Debt } from '@dueleaf/domain';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { ClaimSummary } from '../model/claimSummary';

/** Returns one paragraph for the excess and for each dispute of `claim`, or undefined for none. */
export function useClaimWarnings(
  { debtorName, currency }: Debt,
  { confirmedMinor, excessMinor, disputedDebts }: ClaimSummary,
): string | undefined {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  const warnings: string[] = disputedDebts.map(({ disputeMessage }) =>
    t('debts.dispute.message', { name: debtorName, text: disputeMessage }),
  );
  if (excessMinor > 0) {
    const excess = formatMoney(excessMinor, currency);
    warnings.push(
      t('debts.claim.excess', { excess, amount: formatMoney(confirmedMinor, currency) }),
    );
  }

  return warnings.length > 0 ? warnings.join('\n\n') : undefined;
}
