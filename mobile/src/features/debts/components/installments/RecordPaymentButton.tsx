import type { Debt } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../shared/ui/controls/Button';
import { useOverlay } from '../../../../shared/ui/overlays/useOverlay';
import { PaymentDialog } from '../payments/PaymentDialog';

export function RecordPaymentButton({ debt }: { debt: Debt }): ReactNode {
  const { t } = useTranslation();
  const [dialog, openDialog] = useOverlay();

  return (
    <>
      <Button label={t('debts.installments.recordPayment')} onPress={openDialog} />
      <PaymentDialog {...dialog} debt={debt} />
    </>
  );
}
