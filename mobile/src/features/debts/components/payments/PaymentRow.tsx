import {
  type Debt,
  isUnpaidStatus,
  listDeletedShares,
  type Payment,
  sumAmounts,
} from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { listLumpSumShares } from '../../../../shared/offline/account/account';
import { selectAccount } from '../../../../shared/offline/account/accountSelectors';
import { useSubmitWrite } from '../../../../shared/offline/queue/useSubmitWrite';
import { useAppSelector, useAppStore } from '../../../../shared/store/storeHooks';
import { joinDetails } from '../../../../shared/text/joinDetails';
import { AppText } from '../../../../shared/ui/AppText';
import { SquareButton } from '../../../../shared/ui/controls/SquareButton';
import { IconTile } from '../../../../shared/ui/IconTile';
import { ListRow } from '../../../../shared/ui/lists/ListRow';
import { useConfirmation } from '../../../../shared/ui/overlays/useConfirmation';
import { Column } from '../../../../shared/ui/Stack';

export function PaymentRow({ payment, debt }: { payment: Payment; debt: Debt }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatRelativeDay } = useFormatters();
  const requestConfirmation = useConfirmation();
  const submitWrite = useSubmitWrite();
  const store = useAppStore();
  const isPending = useAppSelector((state) => !(payment.id in state.cache.records.payments));
  const amount = formatMoney(payment.amountMinor, payment.currency);

  function confirmDeletion(): void {
    const shares = listLumpSumShares(selectAccount(store.getState()), payment.id);
    const deletedPayments = listDeletedShares(shares, payment.id).map((share) => share.payment);
    const values = {
      name: debt.debtorName,
      amount: formatMoney(sumAmounts(deletedPayments), payment.currency),
    };

    requestConfirmation({
      title: t('payments.deleteDialog.title'),
      message: t(
        `payments.deleteDialog.${deletedPayments.length > 1 ? 'severalDebts' : 'message'}`,
        values,
      ),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () =>
        submitWrite({ type: 'deletePayment', recordId: payment.id, debtId: debt.id }),
    });
  }

  return (
    <ListRow>
      {isPending ? (
        <IconTile icon="time-outline" tone="neutral" />
      ) : (
        <IconTile icon="arrow-down-outline" tone="success" />
      )}
      <Column isFlexible>
        <AppText
          variant="smallAmount"
          color={isPending ? 'secondaryText' : 'success'}
          maxFontSizeMultiplier={1.4}
        >
          {amount}
        </AppText>
        <AppText variant="subtitle" color="secondaryText">
          {joinDetails([
            formatRelativeDay(payment.paidDate),
            payment.note,
            isPending && t('sync.pending'),
          ])}
        </AppText>
      </Column>
      {isUnpaidStatus(debt.status) && (
        <SquareButton
          icon="trash-outline"
          label={t('payments.delete', { amount })}
          onPress={confirmDeletion}
        />
      )}
    </ListRow>
  );
}
