import { isOpenStatus, type LumpSum, sortByKey } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { useFormatters } from '../../../shared/i18n/useFormatters';
import { joinPaymentsWithDebts } from '../../../shared/offline/account/account';
import { selectAccount } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { joinDetails } from '../../../shared/text/joinDetails';
import { SPACING } from '../../../shared/theme/metrics';
import { AppText } from '../../../shared/ui/AppText';
import { Button } from '../../../shared/ui/controls/Button';
import { LargeAmount } from '../../../shared/ui/LargeAmount';
import { ListRow } from '../../../shared/ui/lists/ListRow';
import { RowText } from '../../../shared/ui/lists/RowText';
import { BottomSheet } from '../../../shared/ui/overlays/BottomSheet';
import type { OverlayState } from '../../../shared/ui/overlays/Overlay';
import { Column } from '../../../shared/ui/Stack';
import { StatusBadge } from '../../debts/components/StatusBadge';
import { useDeletePayments } from '../../debts/hooks/useDeletePayments';
import { usePaymentTexts } from '../../debts/hooks/usePaymentTexts';

/** Shows how `lumpSum` was allocated, and deletes it. */
export function LumpSumSheet({
  lumpSum,
  ...sheet
}: OverlayState & { lumpSum: LumpSum }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatRelativeDay } = useFormatters();
  const { describeKind } = usePaymentTexts();
  const deletePayments = useDeletePayments();
  const debts = useAppSelector((state) => selectAccount(state).debts);
  const { kind, amountMinor, currency, paidDate, note, payments } = lumpSum;
  const shares = sortByKey(joinPaymentsWithDebts(payments, debts), ({ debt }) => debt.dueDate);

  function openDebt(debtId: string): void {
    sheet.onClose();
    navigation.navigate('DebtDetail', { debtId });
  }

  function confirmDeletion(): void {
    sheet.onClose();
    deletePayments(payments);
  }

  return (
    <BottomSheet {...sheet} title={t(`payments.kinds.${kind}`)}>
      <Column style={styles.section}>
        <LargeAmount text={formatMoney(amountMinor, currency)} />
        <AppText variant="small" color="secondaryText">
          {joinDetails([
            formatRelativeDay(paidDate),
            kind === 'money' && describeKind(lumpSum),
            note,
          ])}
        </AppText>
      </Column>
      <FlatList
        data={shares}
        keyExtractor={({ payment }) => payment.id}
        style={styles.list}
        renderItem={({ item: { payment, debt } }) => (
          <ListRow onPress={() => openDebt(debt.id)}>
            <RowText title={debt.title}>
              <AppText variant="smallAmount">{formatMoney(payment.amountMinor, currency)}</AppText>
              <StatusBadge debt={debt} />
            </RowText>
          </ListRow>
        )}
      />
      <Column style={styles.section}>
        {shares.some(({ debt }) => isOpenStatus(debt.status)) ? (
          <Button
            variant="destructive"
            icon="trash-outline"
            label={t('debtors.ledger.deleteEntry')}
            onPress={confirmDeletion}
          />
        ) : (
          <AppText variant="subtitle" color="secondaryText">
            {t('debtors.ledger.finalEntry')}
          </AppText>
        )}
      </Column>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  list: { flexGrow: 0 },
});
