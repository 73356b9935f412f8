import type { Debt } from '@dueleaf/domain';
import { useTranslation } from 'react-i18next';

import { usePaymentNoticeLabel } from './usePaymentNoticeLabel';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { selectSeries } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { useConfirmation } from '../../../shared/ui/overlays/useConfirmation';

type RequestActionConfirmation = (
  action: 'mark-paid' | 'cancel' | 'delete',
  onConfirm: (answer: { applyToSeries: boolean; notifyDebtor?: boolean }) => void,
) => void;

/**
 * Returns a function that explains what an action does to `debt`, and asks for confirmation. Before
 * a cycle of an active series is cancelled or deleted, it also asks whether the series ends.
 */
export function useActionConfirmation(debt: Debt): RequestActionConfirmation {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useFormatters();
  const requestConfirmation = useConfirmation();
  const noticeLabel = usePaymentNoticeLabel([debt]);
  const series = useAppSelector((state) => selectSeries(state, debt.parentSeriesId));

  return (action, onConfirm) => {
    const values = {
      name: debt.debtorName,
      amount: formatMoney(debt.outstandingMinor, debt.currency),
    };
    const isDestructive = action !== 'mark-paid';
    const nextCycleDate = isDestructive ? series?.nextCycleDate : null;

    requestConfirmation({
      title: t(`debts.dialogs.${action}.title`, values),
      message: t(`debts.dialogs.${action}.message`, values),
      confirmLabel: t(`debts.dialogs.${action}.confirm`),
      cancelLabel: t('debts.dialogs.goBack'),
      isDestructive,
      checkboxLabel: action === 'mark-paid' ? noticeLabel : undefined,
      onConfirm: ({ isChecked }) => onConfirm({ applyToSeries: false, notifyDebtor: isChecked }),
      ...(nextCycleDate && {
        warning: t('series.scope.endWarning', { date: formatDay(nextCycleDate) }),
        confirmLabel: t('series.scope.thisDebt'),
        alternative: {
          label: t('series.scope.futureDebts'),
          onConfirm: () => onConfirm({ applyToSeries: true }),
        },
      }),
    });
  };
}
