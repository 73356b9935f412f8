import type { Payment } from '@dueleaf/domain';
import { useTranslation } from 'react-i18next';

import { usePaymentTexts } from './usePaymentTexts';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { listLumpSumShares } from '../../../shared/offline/account/account';
import { selectAccount } from '../../../shared/offline/account/accountSelectors';
import { useSubmitWrite } from '../../../shared/offline/queue/useSubmitWrite';
import { useAppStore } from '../../../shared/store/storeHooks';
import { useConfirmation } from '../../../shared/ui/overlays/useConfirmation';
import { planPaymentDeletion, sumShares } from '../model/planPaymentDeletion';

/** Returns a function that says what deleting `payments` of one lump sum removes, and then does it. */
export function useDeletePayments(): (payments: Payment[]) => void {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { formatTitles } = usePaymentTexts();
  const requestConfirmation = useConfirmation();
  const submitWrite = useSubmitWrite();
  const store = useAppStore();

  return (payments) => {
    const [payment] = payments;
    if (!payment) {
      return;
    }

    const { deletedShares, keptMinor, writes } = planPaymentDeletion(
      listLumpSumShares(selectAccount(store.getState()), payment.id),
      payments.map(({ id }) => id),
    );
    const debts = deletedShares.map(({ debt }) => debt);
    const wholeMessageKey = debts.length > 1 ? 'severalDebts' : 'message';

    requestConfirmation({
      title: t(`payments.deleteDialog.titles.${payment.kind}`),
      message: t(`payments.deleteDialog.${keptMinor > 0 ? 'part' : wholeMessageKey}`, {
        name: debts[0]?.debtorName,
        titles: formatTitles(debts),
        amount: formatMoney(sumShares(deletedShares), payment.currency),
        kept: formatMoney(keptMinor, payment.currency),
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => writes.forEach((write) => submitWrite(write)),
    });
  };
}
