import type { Debt } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ClaimAnswers } from './ClaimAnswers';
import { ClaimDetails } from './ClaimDetails';
import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { getStatusActionRecords } from '../../../../shared/offline/account/account';
import { selectAccount } from '../../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../../shared/store/storeHooks';
import { joinDetails } from '../../../../shared/text/joinDetails';
import { MIN_TOUCH_SIZE, SPACING } from '../../../../shared/theme/metrics';
import { useTheme } from '../../../../shared/theme/theme';
import { useLocalTime } from '../../../../shared/time/useLocalTime';
import { AppText } from '../../../../shared/ui/AppText';
import { Card } from '../../../../shared/ui/Card';
import { Tappable } from '../../../../shared/ui/controls/Tappable';
import { Icon } from '../../../../shared/ui/Icon';
import { Column } from '../../../../shared/ui/Stack';
import { summarizeClaim } from '../../model/claimSummary';

interface ClaimCardProps {
  debt: Debt;
  hasDebtLink?: boolean;
}

export function ClaimCard({ debt, hasDebtLink }: ClaimCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backgroundColor = useTheme().palette.warningContainer;
  const { formatMoney } = useFormatters();
  const { today } = useLocalTime();
  const account = useAppSelector(selectAccount);
  const claim = summarizeClaim(getStatusActionRecords(account, debt.id), today);
  const amount = formatMoney(claim.claimedMinor, debt.currency);

  return (
    <Card style={{ backgroundColor }}>
      <Column gap="xs">
        {hasDebtLink && (
          <Tappable
            onPress={() => navigation.navigate('DebtDetail', { debtId: debt.id })}
            style={styles.link}
          >
            <AppText variant="label" numberOfLines={1} style={styles.linkLabel}>
              {joinDetails(claim.shares.map((share) => share.debt.title))}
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
      <ClaimDetails debt={debt} claim={claim} />
      <ClaimAnswers debt={debt} claim={claim} />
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
