import { type Debt, isOpenStatus } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RepaymentProgress } from './payments/RepaymentProgress';
import { StatusBadge } from './StatusBadge';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { RecordAvatar } from '../../../shared/offline/components/RecordAvatar';
import { selectIsRecordPending } from '../../../shared/offline/queue/queueSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { AppText } from '../../../shared/ui/AppText';
import { useIsNarrowScreen } from '../../../shared/ui/layout/useIsNarrowScreen';
import { ListRow } from '../../../shared/ui/lists/ListRow';
import { RowText } from '../../../shared/ui/lists/RowText';
import { Column } from '../../../shared/ui/Stack';
import { useCancellationText } from '../hooks/useCancellationText';
import { getDisplayedAmountMinor } from '../model/debtAmounts';

interface DebtRowProps {
  debt: Debt;
  /** Omits the name and avatar, in a list of one debtor's debts. */
  isDebtorHidden?: boolean;
}

export const DebtRow = memo(function DebtRow({ debt, isDebtorHidden }: DebtRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatDay } = useFormatters();
  const isPending = useAppSelector((state) => selectIsRecordPending(state, debt.id));
  const cancellationText = useCancellationText(debt);
  const hasAvatar = !useIsNarrowScreen() && !isDebtorHidden;

  return (
    <ListRow onPress={() => navigation.navigate('DebtDetail', { debtId: debt.id })}>
      {(isPending || hasAvatar) && <RecordAvatar name={debt.debtorName} isPending={isPending} />}
      <RowText
        title={isDebtorHidden ? debt.title : debt.debtorName}
        subtitle={isDebtorHidden ? null : debt.title}
        caption={cancellationText ?? t('debts.dueOn', { date: formatDay(debt.dueDate) })}
      />
      <Column gap="xs" style={styles.trailing}>
        <AppText
          variant="smallAmount"
          color={isOpenStatus(debt.status) && !isPending ? 'accentText' : 'secondaryText'}
          maxFontSizeMultiplier={1.4}
        >
          {formatMoney(getDisplayedAmountMinor(debt), debt.currency)}
        </AppText>
        <RepaymentProgress debt={debt} />
        <StatusBadge debt={debt} />
      </Column>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end' },
});
