import { isUnpaidStatus } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDialog } from '../../../shared/forms/FormDialog';
import { selectDebt } from '../../../shared/offline/account/accountSelectors';
import type { QueuedWrite } from '../../../shared/offline/queue/writes';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { Button } from '../../../shared/ui/controls/Button';
import { useOverlay } from '../../../shared/ui/overlays/useOverlay';
import { PaymentForm } from '../../debts/components/payments/PaymentForm';

export function CorrectPaymentButton({
  write,
}: {
  write: QueuedWrite & { type: 'createPayment' };
}): ReactNode {
  const { t } = useTranslation();
  const debt = useAppSelector((state) => selectDebt(state, write.debtId));
  const [dialog, openDialog] = useOverlay();

  if (write.status !== 'refused' || !debt || !isUnpaidStatus(debt.status)) {
    return null;
  }
  return (
    <>
      <Button variant="outline" label={t('sync.correct')} onPress={openDialog} />
      <FormDialog {...dialog} title={t('payments.record')}>
        <PaymentForm debt={debt} refusedWrite={write} onClose={dialog.onClose} />
      </FormDialog>
    </>
  );
}
