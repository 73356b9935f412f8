import type { Debt } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared/i18n/useFormatters';
import { getActionAmountMinor } from '../../../shared/offline/predictDebt';
import { useTheme } from '../../../shared/theme/theme';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { Button } from '../../../shared/ui/controls/Button';
import { ButtonRow } from '../../../shared/ui/controls/ButtonRow';
import { Column } from '../../../shared/ui/Stack';
import { useDebtActions } from '../hooks/useDebtActions';

interface ClaimCardProps {
  debt: Debt;
  hasDebtTitle?: boolean;
}

export function ClaimCard({ debt, hasDebtTitle }: ClaimCardProps): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = useTheme().palette.warningContainer;
  const { formatMoney } = useFormatters();
  const { changeStatus } = useDebtActions(debt);
  const amount = formatMoney(getActionAmountMinor(debt, 'confirm'), debt.currency);

  return (
    <Card style={{ backgroundColor }}>
      <Column gap="xs">
        {hasDebtTitle && (
          <AppText variant="label" numberOfLines={1}>
            {debt.title}
          </AppText>
        )}
        <AppText variant="strongBody" color="warning" role="heading">
          {t('debts.claim.title', { name: debt.debtorName, amount })}
        </AppText>
        <AppText variant="small">
          {debt.claimMessage
            ? t('common.quotation', { text: debt.claimMessage })
            : t('debts.claim.message')}
        </AppText>
      </Column>
      <ButtonRow>
        <Button
          variant="destructive"
          label={t('debts.claim.reject')}
          onPress={() => changeStatus('reject')}
        />
        <Button label={t('debts.claim.confirm')} onPress={() => changeStatus('confirm')} />
      </ButtonRow>
    </Card>
  );
}
