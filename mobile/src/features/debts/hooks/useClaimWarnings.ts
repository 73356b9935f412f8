import type { Debt } from '@dueleaf/domain';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { ClaimSummary } from '../model/claimSummary';

/** Returns one sentence for each dispute of `claim`, and one for its excess. */
export function useClaimWarnings(
  { debtorName, currency }: Debt,
  { confirmedMinor, excessMinor, disputedDebts }: ClaimSummary,
): string[] {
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

  return warnings;
}
