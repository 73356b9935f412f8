import { type CalendarDate, type Debt, getAmountDueMinor, isPaidBeforeLoan } from '@dueleaf/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type EnteredPayment,
  type PaymentFormState,
  type PaymentValues,
  usePaymentForm,
} from './usePaymentForm';
import { usePaymentNoticeLabel } from './usePaymentNoticeLabel';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { selectDebtsOfDebtor } from '../../../shared/offline/account/accountSelectors';
import { useRuleContext } from '../../../shared/offline/account/useRuleContext';
import { useSubmitWrite } from '../../../shared/offline/queue/useSubmitWrite';
import type { QueuedWrite, Write } from '../../../shared/offline/queue/writes';
import { useServices } from '../../../shared/services/useServices';
import { useAppStore } from '../../../shared/store/storeHooks';
import { useLocalTime } from '../../../shared/time/useLocalTime';
import { useConfirmation } from '../../../shared/ui/overlays/useConfirmation';
import { getExpectedPaymentValues } from '../model/shownValues';

interface DebtPaymentOptions {
  debt: Debt;
  /** The default is the amount due of an installment plan, and otherwise an empty field. */
  initialAmountMinor?: number;
  refusedWrite?: QueuedWrite & { type: 'createPayment' };
  onSaved: () => void;
}

/** The form for a payment on one debt. */
export function useDebtPayment({
  debt,
  initialAmountMinor,
  refusedWrite,
  onSaved,
}: DebtPaymentOptions): {
  form: PaymentFormState;
  claims: Debt[];
  noticeLabel: string | undefined;
  isBeforeLoan: (paidDate: CalendarDate) => boolean;
  submitPayment: (values: PaymentValues) => void;
} {
  const { t } = useTranslation();
  const { generateUuid } = useServices();
  const { today } = useLocalTime();
  const { formatMoney } = useFormatters();
  const store = useAppStore();
  const getRuleContext = useRuleContext();
  const submitWrite = useSubmitWrite();
  const requestConfirmation = useConfirmation();
  const noticeLabel = usePaymentNoticeLabel([debt]);
  const isSavedRef = useRef(false);
  // Fixed at mount, so that a poll cannot change which claims the form asks about.
  const [debtorDebts] = useState(() => selectDebtsOfDebtor(store.getState(), debt.debtorId));

  const { form, claims, showError, readPayment } = usePaymentForm({
    currency: debt.currency,
    debtorDebts,
    initialFields: refusedWrite?.fields ?? {
      amountMinor:
        initialAmountMinor ?? (debt.installmentPlan ? getAmountDueMinor(debt, today) : undefined),
    },
  });

  function isBeforeLoan(paidDate: CalendarDate): boolean {
    return isPaidBeforeLoan(debt, paidDate, getRuleContext());
  }

  function submitPayment(values: PaymentValues): void {
    const payment = readPayment(values, noticeLabel !== undefined);
    if (!payment) {
      return;
    }

    const { amountMinor, paidDate } = payment.fields;
    const amount = formatMoney(debt.outstandingMinor, debt.currency);
    if (amountMinor > debt.outstandingMinor) {
      showError('amountText', t('payments.tooLarge', { amount }));
    } else if (isBeforeLoan(paidDate) && !values.movesLoanDate) {
      showError('paidDate', t('errors.paid_date_before_loan'));
    } else if (amountMinor === debt.outstandingMinor) {
      const dialogName = values.kind === 'money' ? 'mark-paid' : values.kind;
      requestConfirmation({
        title: t(`debts.dialogs.${dialogName}.title`),
        message: t(`debts.dialogs.${dialogName}.message`, { name: debt.debtorName, amount }),
        confirmLabel: t(`debts.dialogs.${dialogName}.confirm`),
        cancelLabel: t('debts.dialogs.goBack'),
        onConfirm: () => savePayment(payment),
      });
    } else {
      savePayment(payment);
    }
  }

  function savePayment({ fields, claimedAt }: EnteredPayment): void {
    const payment: Write = {
      type: 'createPayment',
      recordId: refusedWrite?.recordId ?? generateUuid(),
      debtId: debt.id,
      fields,
      claimedAt,
      expected: getExpectedPaymentValues(debt, fields.amountMinor),
    };
    const loanDateEdit: Write = {
      type: 'updateDebt',
      recordId: debt.id,
      fields: { loanDate: fields.paidDate },
      expected: { loanDate: debt.loanDate },
    };

    // The first write takes the queue position of `refusedWrite`, so the edit precedes the payment.
    const replacedKey = refusedWrite?.idempotencyKey;
    isSavedRef.current ||= isBeforeLoan(fields.paidDate)
      ? submitWrite(loanDateEdit, replacedKey) && submitWrite(payment)
      : submitWrite(payment, replacedKey);
    if (isSavedRef.current) {
      onSaved();
    }
  }

  return { form, claims, noticeLabel, isBeforeLoan, submitPayment };
}
