import { type Debt, getConfirmedAmountMinor } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../../shared/i18n/useFormatters';
import { MIN_TOUCH_SIZE, SPACING } from '../../../shared/theme/metrics';
import { useTheme } from '../../../shared/theme/theme';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { Button } from '../../../shared/ui/controls/Button';
import { ButtonRow } from '../../../shared/ui/controls/ButtonRow';
import { Tappable } from '../../../shared/ui/controls/Tappable';
import { Icon } from '../../../shared/ui/Icon';
import { Column } from '../../../shared/ui/Stack';
import { useDebtActions } from '../hooks/useDebtActions';

interface ClaimCardProps {
  debt: Debt;
  hasDebtLink?: boolean;
}

export function ClaimCard({ debt, hasDebtLink }: ClaimCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backgroundColor = useTheme().palette.warningContainer;
  const { formatMoney } = useFormatters();
  const { changeStatus } = useDebtActions(debt);
  const amount = formatMoney(getConfirmedAmountMinor(debt), debt.currency);

  return (
    <Card style={{ backgroundColor }}>
      <Column gap="xs">
        {hasDebtLink && (
          <Tappable
            onPress={() => navigation.navigate('DebtDetail', { debtId: debt.id })}
            style={styles.link}
          >
            <AppText variant="label" numberOfLines={1} style={styles.linkLabel}>
              {debt.title}
            </AppText>
            <Icon name="chevron-forward" size={16} color="text" />
          </Tappable>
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

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -SPACING.md,
    marginBottom: -SPACING.sm,
  },
  linkLabel: { flex: 1 },
});
