import type { Debt } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../../../shared/theme/theme';
import { AppText } from '../../../../shared/ui/AppText';
import { Card } from '../../../../shared/ui/Card';
import { Button } from '../../../../shared/ui/controls/Button';
import { ButtonRow } from '../../../../shared/ui/controls/ButtonRow';
import { Column } from '../../../../shared/ui/Stack';
import { useDebtActions } from '../../hooks/useDebtActions';

export function ClaimCard({ debt }: { debt: Debt }): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = useTheme().palette.warningContainer;
  const { changeStatus } = useDebtActions(debt);

  return (
    <Card style={{ backgroundColor }}>
      <Column gap="xs">
        <AppText variant="strongBody" color="warning" role="heading">
          {t('debts.claim.title', { name: debt.debtorName })}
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
