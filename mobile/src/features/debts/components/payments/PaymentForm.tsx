import type { Debt } from '@dueleaf/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClaimChoiceField } from './ClaimChoiceField';
import { PaymentDetailFields } from './PaymentDetailFields';
import { PaymentNoticeField } from './PaymentNoticeField';
import { AmountField } from '../../../../shared/forms/AmountField';
import { DialogForm } from '../../../../shared/forms/DialogForm';
import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { RefusalNotice } from '../../../../shared/offline/components/RefusalNotice';
import type { QueuedWrite } from '../../../../shared/offline/queue/writes';
import { useDebtPayment } from '../../hooks/useDebtPayment';

export interface PaymentFormProps {
  debt: Debt;
  initialAmountMinor?: number;
  refusedWrite?: QueuedWrite & { type: 'createPayment' };
  onClose: () => void;
}

export function PaymentForm({
  debt: currentDebt,
  initialAmountMinor,
  refusedWrite,
  onClose,
}: PaymentFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  // Fixed at mount, so that a poll cannot change the meaning of what has been entered.
  const [debt] = useState(currentDebt);
  const { form, claims, noticeLabel, isBeforeLoan, submitPayment } = useDebtPayment({
    debt,
    initialAmountMinor,
    refusedWrite,
    onSaved: onClose,
  });

  return (
    <DialogForm
      isDirty={form.formState.isDirty}
      onCancel={onClose}
      onSave={() => void form.handleSubmit(submitPayment)()}
    >
      <RefusalNotice write={refusedWrite} />
      <AmountField
        control={form.control}
        name="amountText"
        label={t('money.amount')}
        hint={t('payments.stillOwed', {
          amount: formatMoney(debt.outstandingMinor, debt.currency),
        })}
        currency={debt.currency}
        autoFocus
        selectTextOnFocus
      />
      {claims.length > 0 && (
        <ClaimChoiceField form={form} debtorName={debt.debtorName} claims={claims} />
      )}
      {noticeLabel && <PaymentNoticeField form={form} label={noticeLabel} />}
      <PaymentDetailFields form={form} isBeforeLoan={isBeforeLoan} />
    </DialogForm>
  );
}
