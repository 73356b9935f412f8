import { type Debt, isOpenStatus, isRemindedByLender } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { SquareButton } from '../../../../shared/ui/controls/SquareButton';
import { Header } from '../../../../shared/ui/layout/Header';
import { MenuSheet } from '../../../../shared/ui/overlays/MenuSheet';
import { useOverlay } from '../../../../shared/ui/overlays/useOverlay';
import { useDebtActions } from '../../hooks/useDebtActions';
import { useMarkPaid } from '../../hooks/useMarkPaid';
import { useRecordExport } from '../../hooks/useRecordExport';
import { PaymentDialog } from '../payments/PaymentDialog';

export function DebtHeader({ debt }: { debt: Debt }): ReactNode {
  const { t } = useTranslation();
  const { editDebt, togglePause, cancelDebt, deleteDebt } = useDebtActions(debt);
  const { markPaid, paymentDialog } = useMarkPaid(debt);
  const [menu, openMenu] = useOverlay();
  const { isExporting, exportRecord } = useRecordExport(debt.debtorId);
  const isOpen = isOpenStatus(debt.status);
  const hasMarkPaidItem =
    debt.status === 'claimed' || (debt.status === 'active' && debt.installmentPlan !== null);

  return (
    <Header title={t('debts.debt')}>
      {isExporting && <ActivityIndicator size={18} aria-label={t('debtors.record.title')} />}
      <SquareButton
        icon="create-outline"
        label={t(isOpen ? 'debts.edit' : 'debts.editNotes')}
        onPress={editDebt}
      />
      <SquareButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={openMenu} />
      <MenuSheet
        {...menu}
        title={debt.title}
        items={[
          hasMarkPaidItem && {
            icon: 'checkmark-circle-outline',
            label: t('debts.markPaid'),
            onPress: markPaid,
          },
          isOpen &&
            !isRemindedByLender(debt) && {
              icon: debt.remindersPaused ? 'play-circle-outline' : 'pause-circle-outline',
              label: t(debt.remindersPaused ? 'reminders.resume' : 'reminders.pause'),
              onPress: togglePause,
            },
          !isExporting && {
            icon: 'document-text-outline',
            label: t('debtors.record.title'),
            onPress: () => exportRecord(debt.id),
          },
          isOpen && {
            icon: 'close-circle-outline',
            label: t('debts.cancel'),
            onPress: cancelDebt,
          },
          {
            icon: 'trash-outline',
            label: t('debts.delete'),
            isDestructive: true,
            onPress: deleteDebt,
          },
        ]}
      />
      <PaymentDialog {...paymentDialog} />
    </Header>
  );
}
