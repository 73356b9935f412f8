import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { useFormatters } from '../../../shared/i18n/useFormatters';
import { selectIsOffline } from '../../../shared/offline/sync/syncStatusSlice';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { SPACING } from '../../../shared/theme/metrics';
import { AppText } from '../../../shared/ui/AppText';
import { Button } from '../../../shared/ui/controls/Button';
import { Checkbox } from '../../../shared/ui/controls/Checkbox';
import { CheckboxIcon } from '../../../shared/ui/controls/CheckboxIcon';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { ListRow } from '../../../shared/ui/lists/ListRow';
import { RowText } from '../../../shared/ui/lists/RowText';
import { Column } from '../../../shared/ui/Stack';
import { StatusBadge } from '../../debts/components/StatusBadge';
import { getDisplayedAmountMinor } from '../../debts/model/debtAmounts';
import type { StatementSharing } from '../hooks/useStatementSharing';

interface StatementDebtChoiceProps {
  debtorName: string;
  statement: StatementSharing;
  onClose: () => void;
}

/** The body of a sheet that asks which undisclosed debts to add to the statement. */
export function StatementDebtChoice({
  debtorName,
  statement,
  onClose,
}: StatementDebtChoiceProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isOffline = useAppSelector(selectIsOffline);
  const [checkedById, setCheckedById] = useState<Record<string, boolean>>({});
  const { undisclosedDebts: debts, listedCount } = statement;
  const checkedDebts = debts.filter(({ id }) => checkedById[id]);

  function checkAll(isChecked: boolean): void {
    setCheckedById(Object.fromEntries(debts.map(({ id }) => [id, isChecked])));
  }

  function shareStatement(): void {
    onClose();
    statement.shareStatement(checkedDebts);
  }

  return (
    <>
      <FlatList
        data={debts}
        style={styles.list}
        ListHeaderComponent={
          <Column gap="lg" style={styles.section}>
            <AppText variant="small" color="secondaryText">
              {t('debtors.statement.question', { name: debtorName })}
            </AppText>
            {debts.length > 1 && (
              <Checkbox
                label={t('debtors.statement.selectAll')}
                isChecked={checkedDebts.length === debts.length}
                onChange={checkAll}
              />
            )}
          </Column>
        }
        renderItem={({ item: debt }) => {
          const isChecked = checkedById[debt.id] ?? false;
          return (
            <ListRow
              role="checkbox"
              aria-checked={isChecked}
              onPress={() => setCheckedById({ ...checkedById, [debt.id]: !isChecked })}
            >
              <CheckboxIcon isChecked={isChecked} />
              <RowText
                title={debt.title}
                subtitle={formatMoney(getDisplayedAmountMinor(debt), debt.currency)}
              >
                <StatusBadge debt={debt} />
              </RowText>
            </ListRow>
          );
        }}
      />
      <Column gap="sm" style={styles.section}>
        {isOffline && checkedDebts.length > 0 && (
          <Notice tone="info" message={t('debtors.statement.offline')} />
        )}
        <Button
          icon="share-outline"
          label={t('debtors.statement.confirm')}
          isDisabled={listedCount + checkedDebts.length === 0}
          onPress={shareStatement}
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  section: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
