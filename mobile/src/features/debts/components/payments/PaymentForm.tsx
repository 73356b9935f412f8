import { createPaymentSchema, type Debt } from '@dueleaf/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AmountField } from '../../../../shared/forms/AmountField';
import { CalendarField } from '../../../../shared/forms/CalendarField';
import { DialogForm } from '../../../../shared/forms/DialogForm';
import { TextField, TRANSLATED_ERROR_TYPE } from '../../../../shared/forms/TextField';
import { useAmountInput } from '../../../../shared/forms/useAmountInput';
import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { RefusalNotice } from '../../../../shared/offline/components/RefusalNotice';
import { useSubmitWrite } from '../../../../shared/offline/queue/useSubmitWrite';
import type { QueuedWrite } from '../../../../shared/offline/queue/writes';
import { useServices } from '../../../../shared/services/useServices';
import { useLocalTime } from '../../../../shared/time/useLocalTime';
import { useActionConfirmation } from '../../hooks/useActionConfirmation';

const formSchema = z.object({
  amountText: z.string(),
  /** Null means the date on which Save is pressed. */
  paidDate: z.string().nullable(),
  note: createPaymentSchema.shape.note.unwrap(),
});

interface PaymentFormProps {
  debt: Debt;
  refusedWrite?: QueuedWrite & { type: 'createPayment' };
  onClose: () => void;
}

export function PaymentForm({ debt, refusedWrite, onClose }: PaymentFormProps): ReactNode {
  const { t } = useTranslation();
  const { generateUuid } = useServices();
  const { today, getToday } = useLocalTime();
  const { formatMoney } = useFormatters();
  const { getInitialText, readAmount } = useAmountInput();
  const submitWrite = useSubmitWrite();
  const requestActionConfirmation = useActionConfirmation(debt);
  const isSavedRef = useRef(false);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      amountText: getInitialText(refusedWrite?.fields.amountMinor ?? 0, debt.currency),
      paidDate: refusedWrite?.fields.paidDate ?? null,
      note: refusedWrite?.fields.note ?? '',
    },
  });
  const { value: paidDate, onChange: setPaidDate } = useController({
    control: form.control,
    name: 'paidDate',
  }).field;
  const amount = formatMoney(debt.outstandingMinor, debt.currency);

  function submitPayment({ note }: { note: string | null }): void {
    const amountMinor = readAmount(form, debt.currency);
    if (amountMinor === null) {
      return;
    }
    if (amountMinor > debt.outstandingMinor) {
      form.setError('amountText', {
        type: TRANSLATED_ERROR_TYPE,
        message: t('payments.tooLarge', { amount }),
      });
    } else if (amountMinor === debt.outstandingMinor) {
      requestActionConfirmation('mark-paid', () => savePayment(amountMinor, note));
    } else {
      savePayment(amountMinor, note);
    }
  }

  function savePayment(amountMinor: number, note: string | null): void {
    if (isSavedRef.current) {
      return;
    }
    const recordId = refusedWrite?.recordId ?? generateUuid();
    const fields = { amountMinor, paidDate: paidDate ?? getToday(), note };
    isSavedRef.current = submitWrite(
      { type: 'createPayment', recordId, debtId: debt.id, fields },
      refusedWrite?.idempotencyKey,
    );
    if (isSavedRef.current) {
      onClose();
    }
  }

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
        hint={t('payments.stillOwed', { amount })}
        currency={debt.currency}
        autoFocus
      />
      <CalendarField
        label={t('payments.paidDate')}
        value={paidDate ?? today}
        maximumDate={today}
        onSelect={setPaidDate}
      />
      <TextField
        control={form.control}
        name="note"
        label={t('payments.note')}
        invalidMessage={t('payments.invalidNote')}
      />
    </DialogForm>
  );
}
