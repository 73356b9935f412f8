import { type Debt, isUnpaidStatus, sortPaymentsByDate } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentDialog } from './PaymentDialog';
import { PaymentRow } from './PaymentRow';
import { selectPaymentsOfDebt } from '../../../../shared/offline/account/debtChildSelectors';
import { useAppSelector } from '../../../../shared/store/storeHooks';
import { ActionRow } from '../../../../shared/ui/lists/ActionRow';
import { Panel } from '../../../../shared/ui/lists/Panel';
import { useOverlay } from '../../../../shared/ui/overlays/useOverlay';
import { SectionTitle } from '../../../../shared/ui/SectionTitle';

export function PaymentsPanel({ debt }: { debt: Debt }): ReactNode {
  const { t } = useTranslation();
  const payments = useAppSelector((state) => selectPaymentsOfDebt(state, debt.id));
  const [dialog, openDialog] = useOverlay();
  const isEditable = isUnpaidStatus(debt.status);

  return (
    <>
      {payments.length > 0 && <SectionTitle icon="cash-outline" title={t('payments.title')} />}
      {(isEditable || payments.length > 0) && (
        <Panel>
          {sortPaymentsByDate(payments).map((payment) => (
            <PaymentRow key={payment.id} payment={payment} debt={debt} />
          ))}
          {isEditable && <ActionRow label={t('payments.record')} onPress={openDialog} />}
        </Panel>
      )}
      <PaymentDialog {...dialog} debt={debt} />
    </>
  );
}
