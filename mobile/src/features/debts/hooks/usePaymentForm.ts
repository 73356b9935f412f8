import {
  type CalendarDate,
  createPaymentSchema,
  type Debt,
  isPaidBeforeLoan,
} from '@dueleaf/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useActionConfirmation } from './useActionConfirmation';
import { TRANSLATED_ERROR_TYPE } from '../../../shared/forms/TextField';
import { useAmountInput } from '../../../shared/forms/useAmountInput';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { useRuleContext } from '../../../shared/offline/account/useRuleContext';
import { useSubmitWrite } from '../../../shared/offline/queue/useSubmitWrite';
import type { QueuedWrite, Write } from '../../../shared/offline/queue/writes';
import { useServices } from '../../../shared/services/useServices';
import { useLocalTime } from '../../../shared/time/useLocalTime';
import { getPaymentValues } from '../model/shownValues';

/** The `claimDebtId` of a payment that answers no claim. */
export const NO_CLAIM_ID = 'none';

const formSchema = z.object({
  amountText: z.string(),
  /** Null means the date on which Save is pressed. */
  paidDate: z.string().nullable(),
  /** Whether a `paidDate` before the loan becomes the debt's `loanDate`. */
  movesLoanDate: z.boolean(),
  /** The id of the debt whose claim the payment answers. Empty until the lender has chosen. */
  claimDebtId: z.string(),
  note: createPaymentSchema.shape.note.unwrap(),
});

type PaymentValues = z.output<typeof formSchema>;
export type PaymentFormState = UseFormReturn<z.input<typeof formSchema>, unknown, PaymentValues>;

interface PaymentFormOptions {
  debt: Debt;
  /** One debt for each waiting claim that the payment could answer. */
  claims: Debt[];
  refusedWrite?: QueuedWrite & { type: 'createPayment' };
  onSaved: () => void;
}

export function usePaymentForm({ debt, claims, refusedWrite, onSaved }: PaymentFormOptions): {
  form: PaymentFormState;
  isBeforeLoan: (paidDate: CalendarDate | null) => boolean;
  submitPayment: (values: PaymentValues) => void;
} {
  const { t } = useTranslation();
  const { generateUuid } = useServices();
  const { getToday } = useLocalTime();
  const { formatMoney } = useFormatters();
  const { getInitialText, readAmount } = useAmountInput();
  const getRuleContext = useRuleContext();
  const submitWrite = useSubmitWrite();
  const requestActionConfirmation = useActionConfirmation(debt);
  const isSavedRef = useRef(false);

  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      amountText: getInitialText(refusedWrite?.fields.amountMinor ?? 0, debt.currency),
      paidDate: refusedWrite?.fields.paidDate ?? null,
      movesLoanDate: false,
      claimDebtId: claims.length > 0 ? '' : NO_CLAIM_ID,
      note: refusedWrite?.fields.note ?? '',
    },
  });

  function isBeforeLoan(paidDate: CalendarDate | null): boolean {
    return paidDate !== null && isPaidBeforeLoan(debt, paidDate, getRuleContext());
  }

  function showError(name: keyof PaymentValues, message: string): void {
    form.setError(name, { type: TRANSLATED_ERROR_TYPE, message });
  }

  function submitPayment(values: PaymentValues): void {
    const amountMinor = readAmount(form, debt.currency);
    if (amountMinor === null) {
      return;
    }

    if (amountMinor > debt.outstandingMinor) {
      const amount = formatMoney(debt.outstandingMinor, debt.currency);
      showError('amountText', t('payments.tooLarge', { amount }));
    } else if (!values.claimDebtId) {
      showError('claimDebtId', t('payments.claim.required'));
    } else if (isBeforeLoan(values.paidDate) && !values.movesLoanDate) {
      showError('paidDate', t('errors.paid_date_before_loan'));
    } else if (amountMinor === debt.outstandingMinor) {
      requestActionConfirmation('mark-paid', () => savePayment(amountMinor, values));
    } else {
      savePayment(amountMinor, values);
    }
  }

  function savePayment(amountMinor: number, { paidDate, claimDebtId, note }: PaymentValues): void {
    const payment: Write = {
      type: 'createPayment',
      recordId: refusedWrite?.recordId ?? generateUuid(),
      debtId: debt.id,
      fields: { amountMinor, paidDate: paidDate ?? getToday(), note },
      claimedAt: claims.find(({ id }) => id === claimDebtId)?.claimedAt,
      expected: getPaymentValues(debt, amountMinor),
    };
    const loanDateEdit: Write = {
      type: 'updateDebt',
      recordId: debt.id,
      fields: { loanDate: paidDate },
      expected: { loanDate: debt.loanDate },
    };

    // The first write takes the queue position of `refusedWrite`, so the edit precedes the payment.
    const replacedKey = refusedWrite?.idempotencyKey;
    isSavedRef.current ||= isBeforeLoan(paidDate)
      ? submitWrite(loanDateEdit, replacedKey) && submitWrite(payment)
      : submitWrite(payment, replacedKey);
    if (isSavedRef.current) {
      onSaved();
    }
  }

  return { form, isBeforeLoan, submitPayment };
}
