import { type Debt, getConfirmedAmountMinor, type LenderStatusAction } from '@dueleaf/domain';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared/i18n/useFormatters';
import { selectSeries } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { useConfirmation } from '../../../shared/ui/overlays/useConfirmation';

/** Returns a function that explains what an action does to `debt`, and asks for confirmation. */
export function useActionConfirmation(
  debt: Debt,
): (action: LenderStatusAction | 'delete', onConfirm: () => void) => void {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useFormatters();
  const requestConfirmation = useConfirmation();
  const series = useAppSelector((state) => selectSeries(state, debt.parentSeriesId));

  return (action, onConfirm) => {
    const amountMinor =
      action === 'confirm' ? getConfirmedAmountMinor(debt) : debt.outstandingMinor;
    const isPartial = amountMinor < debt.outstandingMinor;
    const values = { name: debt.debtorName, amount: formatMoney(amountMinor, debt.currency) };
    const nextCycleDate = (action === 'cancel' || action === 'delete') && series?.nextCycleDate;

    requestConfirmation({
      title: t(`debts.dialogs.${action}.title`, values),
      message: t(
        isPartial ? 'debts.dialogs.confirmPart' : `debts.dialogs.${action}.message`,
        values,
      ),
      warning: nextCycleDate
        ? t('debts.dialogs.seriesContinues', { date: formatDay(nextCycleDate) })
        : undefined,
      confirmLabel: t(`debts.dialogs.${action}.confirm`),
      cancelLabel: t('debts.dialogs.goBack'),
      isDestructive: action !== 'mark-paid' && action !== 'confirm',
      onConfirm,
    });
  };
}
