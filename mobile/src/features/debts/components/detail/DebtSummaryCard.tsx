import { type Debt, isOpenStatus } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { selectDebtor } from '../../../../shared/offline/account/accountSelectors';
import { PendingBadge } from '../../../../shared/offline/components/PendingBadge';
import { selectIsRecordPending } from '../../../../shared/offline/queue/queueSelectors';
import { useAppSelector } from '../../../../shared/store/storeHooks';
import { SPACING } from '../../../../shared/theme/metrics';
import { useLocalTime } from '../../../../shared/time/useLocalTime';
import { AppText } from '../../../../shared/ui/AppText';
import { Avatar } from '../../../../shared/ui/Avatar';
import { Icon } from '../../../../shared/ui/Icon';
import { LargeAmount } from '../../../../shared/ui/LargeAmount';
import { LabeledRow } from '../../../../shared/ui/lists/LabeledRow';
import { ListRow } from '../../../../shared/ui/lists/ListRow';
import { Panel } from '../../../../shared/ui/lists/Panel';
import { RowText } from '../../../../shared/ui/lists/RowText';
import { Column, Row } from '../../../../shared/ui/Stack';
import { formatMainAddress } from '../../../debtors/model/formatMainAddress';
import { useClosureText } from '../../hooks/useClosureText';
import { getDisplayedAmountMinor } from '../../model/debtAmounts';
import { InstallmentProgress } from '../installments/InstallmentProgress';
import { NextInstallment } from '../installments/NextInstallment';
import { RepaymentProgress } from '../payments/RepaymentProgress';
import { StatusBadge } from '../StatusBadge';

export function DebtSummaryCard({ debt }: { debt: Debt }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatDay } = useFormatters();
  const localTime = useLocalTime();
  const debtor = useAppSelector((state) => selectDebtor(state, debt.debtorId));
  const closureText = useClosureText(debt);
  const isPending = useAppSelector((state) => selectIsRecordPending(state, debt.id));
  const isOpen = isOpenStatus(debt.status);
  const hasOpenPlan = isOpen && debt.installmentPlan !== null;

  return (
    <Panel>
      <ListRow
        onPress={debtor && (() => navigation.navigate('DebtorDetail', { debtorId: debtor.id }))}
      >
        <Avatar name={debt.debtorName} />
        <RowText title={debt.debtorName} subtitle={debtor && formatMainAddress(debtor)} />
        {debtor && <Icon name="chevron-forward" size={16} />}
      </ListRow>
      <Column gap="sm" style={styles.amount}>
        <Column>
          <AppText variant="strongBody">{debt.title}</AppText>
          <LargeAmount text={formatMoney(getDisplayedAmountMinor(debt), debt.currency)} />
        </Column>
        {hasOpenPlan ? (
          <InstallmentProgress debt={debt} />
        ) : (
          <RepaymentProgress debt={debt} hasCaption />
        )}
        {closureText && (
          <AppText variant="subtitle" color="secondaryText">
            {closureText}
          </AppText>
        )}
        <Row isWrapping>
          <StatusBadge debt={debt} />
          {isPending && <PendingBadge />}
          {hasOpenPlan && <NextInstallment debt={debt} />}
          {isOpen && !hasOpenPlan && (
            <AppText variant="label" color="secondaryText">
              {t('debts.dueOn', { date: formatDay(debt.dueDate) })}
            </AppText>
          )}
        </Row>
      </Column>
      {debt.acknowledgedAt && (
        <LabeledRow
          icon="checkmark-done-outline"
          label={t('debts.acknowledged')}
          value={formatDay(localTime.getLocalDate(debt.acknowledgedAt))}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  amount: { padding: SPACING.lg },
});
