import type { Debt, LenderStatusAction } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared/i18n/useFormatters';
import { selectSeries } from '../../../shared/offline/accountSelectors';
import { getActionAmountMinor } from '../../../shared/offline/predictDebt';
import { useSubmitWrite } from '../../../shared/offline/useSubmitWrite';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { useConfirmation } from '../../../shared/ui/overlays/ConfirmationProvider';

interface DebtActions {
  editDebt: () => void;
  togglePause: () => void;
  /** Asks for confirmation first, as does `deleteDebt`. */
  changeStatus: (action: LenderStatusAction) => void;
  deleteDebt: () => void;
}

export function useDebtActions(debt: Debt): DebtActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatDay } = useFormatters();
  const requestConfirmation = useConfirmation();
  const submitWrite = useSubmitWrite();
  const nextCycleDate = useAppSelector(
    (state) => selectSeries(state, debt.parentSeriesId)?.nextCycleDate,
  );

  function askBefore(action: LenderStatusAction | 'delete', onConfirm: () => void): void {
    const amountMinor = getActionAmountMinor(debt, action);
    const isPartial = amountMinor < debt.outstandingMinor;
    const values = { name: debt.debtorName, amount: formatMoney(amountMinor, debt.currency) };
    requestConfirmation({
      title: t(`debts.dialogs.${action}.title`, values),
      message: t(
        isPartial ? 'debts.dialogs.confirmPart' : `debts.dialogs.${action}.message`,
        values,
      ),
      warning:
        nextCycleDate && (action === 'cancel' || action === 'delete')
          ? t('debts.dialogs.seriesContinues', { date: formatDay(nextCycleDate) })
          : undefined,
      confirmLabel: t(`debts.dialogs.${action}.confirm`),
      cancelLabel: t('debts.dialogs.goBack'),
      isDestructive: action !== 'mark-paid' && action !== 'confirm',
      onConfirm,
    });
  }

  return {
    editDebt: () => navigation.navigate('DebtEditor', { debtId: debt.id }),
    togglePause: () =>
      submitWrite({
        type: 'updateDebt',
        recordId: debt.id,
        fields: { remindersPaused: !debt.remindersPaused },
      }),
    changeStatus: (action) =>
      askBefore(action, () => submitWrite({ type: 'changeDebtStatus', recordId: debt.id, action })),
    deleteDebt: () =>
      askBefore('delete', () => {
        if (submitWrite({ type: 'deleteDebt', recordId: debt.id })) {
          navigation.goBack();
        }
      }),
  };
}
