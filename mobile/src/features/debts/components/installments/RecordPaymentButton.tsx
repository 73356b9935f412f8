import type { Debt } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDialog } from '../../../../shared/forms/FormDialog';
import { Button } from '../../../../shared/ui/controls/Button';
import { useOverlay } from '../../../../shared/ui/overlays/useOverlay';
import { PaymentForm } from '../payments/PaymentForm';

export function RecordPaymentButton({ debt }: { debt: Debt }): ReactNode {
  const { t } = useTranslation();
  const [dialog, openDialog] = useOverlay();

  return (
    <>
      <Button label={t('debts.installments.recordPayment')} onPress={openDialog} />
      <FormDialog {...dialog} title={t('payments.record')}>
        <PaymentForm debt={debt} onClose={dialog.onClose} />
      </FormDialog>
    </>
  );
}
