import { type Debt, isUnpaidStatus, type Payment } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentForm } from './PaymentForm';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { selectPaymentsOfDebt } from '../../../shared/offline/debtChildSelectors';
import { useSubmitWrite } from '../../../shared/offline/useSubmitWrite';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { joinDetails } from '../../../shared/text/joinDetails';
import { AppText } from '../../../shared/ui/AppText';
import { SquareButton } from '../../../shared/ui/controls/SquareButton';
import { IconTile } from '../../../shared/ui/IconTile';
import { AddRow } from '../../../shared/ui/lists/AddRow';
import { ListRow } from '../../../shared/ui/lists/ListRow';
import { Panel } from '../../../shared/ui/lists/Panel';
import { Dialog } from '../../../shared/ui/overlays/Dialog';
import { useConfirmation } from '../../../shared/ui/overlays/useConfirmation';
import { useOverlay } from '../../../shared/ui/overlays/useOverlay';
import { Column } from '../../../shared/ui/Stack';

export function PaymentsPanel({ debt }: { debt: Debt }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatRelativeDay } = useFormatters();
  const requestConfirmation = useConfirmation();
  const submitWrite = useSubmitWrite();
  const payments = useAppSelector((state) => selectPaymentsOfDebt(state, debt.id));
  const [dialog, openDialog] = useOverlay();
  const isEditable = isUnpaidStatus(debt.status);

  function confirmDeletion({ id, amountMinor }: Payment): void {
    requestConfirmation({
      title: t('payments.deleteDialog.title'),
      message: t('payments.deleteDialog.message', {
        name: debt.debtorName,
        amount: formatMoney(amountMinor, debt.currency),
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => submitWrite({ type: 'deletePayment', recordId: id, debtId: debt.id }),
    });
  }

  function renderPayment(payment: Payment): ReactNode {
    const amount = formatMoney(payment.amountMinor, payment.currency);
    return (
      <ListRow key={payment.id}>
        <IconTile icon="arrow-down-outline" tone="success" />
        <Column isFlexible>
          <AppText variant="mediumAmount" color="success">
            {amount}
          </AppText>
          <AppText variant="subtitle" color="secondaryText">
            {joinDetails([formatRelativeDay(payment.paidDate), payment.note])}
          </AppText>
        </Column>
        {isEditable && (
          <SquareButton
            icon="trash-outline"
            label={t('payments.delete', { amount })}
            onPress={() => confirmDeletion(payment)}
          />
        )}
      </ListRow>
    );
  }

  return (
    <>
      {(isEditable || payments.length > 0) && (
        <Panel>
          {payments.map(renderPayment)}
          {isEditable && <AddRow label={t('payments.record')} onPress={openDialog} />}
        </Panel>
      )}
      <Dialog {...dialog} title={t('payments.record')}>
        <PaymentForm debt={debt} onClose={dialog.onClose} />
      </Dialog>
    </>
  );
}
