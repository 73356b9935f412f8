import type { Debt } from '@dueleaf/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClaimChoiceField } from './ClaimChoiceField';
import { PaidDateField } from './PaidDateField';
import { AmountField } from '../../../../shared/forms/AmountField';
import { DialogForm } from '../../../../shared/forms/DialogForm';
import { TextField } from '../../../../shared/forms/TextField';
import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { selectDebtsOfDebtor } from '../../../../shared/offline/account/accountSelectors';
import { RefusalNotice } from '../../../../shared/offline/components/RefusalNotice';
import type { QueuedWrite } from '../../../../shared/offline/queue/writes';
import { useAppSelector } from '../../../../shared/store/storeHooks';
import { usePaymentForm } from '../../hooks/usePaymentForm';
import { listWaitingClaims } from '../../model/claimSummary';

interface PaymentFormProps {
  debt: Debt;
  refusedWrite?: QueuedWrite & { type: 'createPayment' };
  onClose: () => void;
}

export function PaymentForm({
  debt: currentDebt,
  refusedWrite,
  onClose,
}: PaymentFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const debtorDebts = useAppSelector((state) => selectDebtsOfDebtor(state, currentDebt.debtorId));
  // Both are fixed at mount, so that a poll cannot change the meaning of what has been entered.
  const [debt] = useState(currentDebt);
  const [claims] = useState(() =>
    listWaitingClaims(debtorDebts).filter(({ currency }) => currency === debt.currency),
  );
  const { form, isBeforeLoan, submitPayment } = usePaymentForm({
    debt,
    claims,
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
      />
      {claims.length > 0 && (
        <ClaimChoiceField form={form} debtorName={debt.debtorName} claims={claims} />
      )}
      <PaidDateField form={form} isBeforeLoan={isBeforeLoan} />
      <TextField
        control={form.control}
        name="note"
        label={t('payments.note')}
        invalidMessage={t('payments.invalidNote')}
      />
    </DialogForm>
  );
}
