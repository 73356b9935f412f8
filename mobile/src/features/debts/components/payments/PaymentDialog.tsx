import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentForm, type PaymentFormProps } from './PaymentForm';
import { FormDialog } from '../../../../shared/forms/FormDialog';
import type { OverlayState } from '../../../../shared/ui/overlays/Overlay';

export function PaymentDialog({
  debt,
  initialAmountMinor,
  refusedWrite,
  ...dialog
}: OverlayState & PaymentFormProps): ReactNode {
  const { t } = useTranslation();

  return (
    <FormDialog {...dialog} title={t('payments.record')}>
      <PaymentForm
        debt={debt}
        initialAmountMinor={initialAmountMinor}
        refusedWrite={refusedWrite}
        onClose={dialog.onClose}
      />
    </FormDialog>
  );
}
