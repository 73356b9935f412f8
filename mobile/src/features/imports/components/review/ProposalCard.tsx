import type { ImportPreview } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { AppText } from '../../../../shared/ui/AppText';
import { Card } from '../../../../shared/ui/Card';
import { Notice } from '../../../../shared/ui/feedback/Notice';
import { Column } from '../../../../shared/ui/Stack';

/** Shows the net balances from which the debts of a Splitwise export are proposed. */
export function ProposalCard({ netBalances }: Pick<ImportPreview, 'netBalances'>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  return (
    <Card>
      <Notice tone="warning" message={t('imports.proposal.message')} />
      <Column gap="xs">
        {netBalances
          .filter(({ amountMinor }) => amountMinor !== 0)
          .map(({ name, amountMinor, currency }, index) => (
            <AppText key={index} variant="small">
              {t(`imports.proposal.${amountMinor > 0 ? 'creditor' : 'debtor'}`, {
                name,
                amount: formatMoney(Math.abs(amountMinor), currency),
              })}
            </AppText>
          ))}
      </Column>
    </Card>
  );
}
