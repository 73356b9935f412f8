import { type Debt, findNextInstallment, listInstallments } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Divider } from 'react-native-paper';

import { InstallmentRow } from './InstallmentRow';
import { ActionRow } from '../../../../shared/ui/lists/ActionRow';
import { Panel } from '../../../../shared/ui/lists/Panel';
import { BottomSheet } from '../../../../shared/ui/overlays/BottomSheet';
import { useOverlay } from '../../../../shared/ui/overlays/useOverlay';
import { SectionTitle } from '../../../../shared/ui/SectionTitle';

const VISIBLE_ROW_COUNT = 3;

/** Shows the installments from the next uncovered one. A sheet lists all of them. */
export function ScheduleSection({ debt }: { debt: Debt }): ReactNode {
  const { t } = useTranslation();
  const [sheet, openSheet] = useOverlay();
  const installments = listInstallments(debt);
  if (installments.length === 0 || debt.status === 'cancelled') {
    return null;
  }

  const endIndex = (findNextInstallment(debt)?.index ?? installments.length) + VISIBLE_ROW_COUNT;
  const visibleInstallments = installments.slice(0, endIndex).slice(-VISIBLE_ROW_COUNT);

  return (
    <>
      <SectionTitle icon="calendar-outline" title={t('debts.installments.title')} />
      <Panel>
        {visibleInstallments.map((installment) => (
          <InstallmentRow
            key={installment.index}
            installment={installment}
            currency={debt.currency}
          />
        ))}
        {installments.length > VISIBLE_ROW_COUNT && (
          <ActionRow
            icon="list-outline"
            label={t('debts.installments.showAll', { total: installments.length })}
            onPress={openSheet}
          />
        )}
      </Panel>
      <BottomSheet {...sheet} title={t('debts.installments.title')}>
        <FlatList
          data={installments}
          keyExtractor={({ dueDate }) => dueDate}
          ItemSeparatorComponent={Divider}
          renderItem={({ item }) => <InstallmentRow installment={item} currency={debt.currency} />}
        />
      </BottomSheet>
    </>
  );
}
