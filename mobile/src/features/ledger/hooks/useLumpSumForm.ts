import {
  type Currency,
  type Debt,
  isPaidBeforeLoan,
  listPayableDebts,
  parseAmount,
} from '@dueleaf/domain';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type AllocationState, useAllocation } from './useAllocation';
import { useInputLocale } from '../../../shared/i18n/useInputLocale';
import { useRuleContext } from '../../../shared/offline/account/useRuleContext';
import { useSubmitWrite } from '../../../shared/offline/queue/useSubmitWrite';
import type { QueuedWrite, Write } from '../../../shared/offline/queue/writes';
import { useServices } from '../../../shared/services/useServices';
import {
  type PaymentFormState,
  type PaymentValues,
  usePaymentForm,
} from '../../debts/hooks/usePaymentForm';
import { usePaymentNoticeLabel } from '../../debts/hooks/usePaymentNoticeLabel';
import { getExpectedPaymentValues } from '../../debts/model/shownValues';

interface LumpSumOptions {
  debtorId: string;
  /** The debtor's open debts as the form shows them. */
  debts: Debt[];
  currency: Currency;
  refusedWrite?: QueuedWrite & { type: 'createLumpSum' };
  onSaved: () => void;
}

export function useLumpSumForm({
  debtorId,
  debts,
  currency,
  refusedWrite,
  onSaved,
}: LumpSumOptions): {
  form: PaymentFormState;
  claims: Debt[];
  payableDebts: Debt[];
  allocation: AllocationState;
  noticeLabel: string | undefined;
  submitLumpSum: (values: PaymentValues) => void;
} {
  const { t } = useTranslation();
  const { generateUuid } = useServices();
  const locale = useInputLocale();
  const getRuleContext = useRuleContext();
  const submitWrite = useSubmitWrite();
  const isSavedRef = useRef(false);

  const { form, claims, showError, readPayment } = usePaymentForm({
    currency,
    debtorDebts: debts,
    initialFields: refusedWrite?.fields ?? {},
  });
  const amountText = useWatch({ control: form.control, name: 'amountText' });
  const amount = parseAmount(amountText, currency, locale);

  const payableDebts = listPayableDebts(debts, currency);
  const allocation = useAllocation(payableDebts, amount.ok ? amount.amountMinor : 0, refusedWrite);
  const coveredDebts = allocation.shares.map(({ debt }) => debt);
  const noticeLabel = usePaymentNoticeLabel(coveredDebts.length > 0 ? coveredDebts : payableDebts);

  function submitLumpSum(values: PaymentValues): void {
    const payment = readPayment(values, noticeLabel !== undefined);
    // `AllocationSummary` already shows `allocation.problem`.
    if (!payment || allocation.problem) {
      return;
    }

    const context = getRuleContext();
    const laterDebt = coveredDebts.find((debt) =>
      isPaidBeforeLoan(debt, payment.fields.paidDate, context),
    );
    if (laterDebt) {
      showError('paidDate', t('payments.allocation.beforeLoan', { title: laterDebt.title }));
      return;
    }

    const write: Write = {
      type: 'createLumpSum',
      recordId: refusedWrite?.recordId ?? generateUuid(),
      debtorId,
      fields: { ...payment.fields, currency },
      claimedAt: payment.claimedAt,
      allocations: allocation.shares.map(({ debt, amountMinor }) => ({
        debtId: debt.id,
        title: debt.title,
        amountMinor,
        expected: getExpectedPaymentValues(debt, amountMinor),
      })),
      isAllocationCustom: allocation.isCustom,
    };

    isSavedRef.current ||= submitWrite(write, refusedWrite?.idempotencyKey);
    if (isSavedRef.current) {
      onSaved();
    }
  }

  return { form, claims, payableDebts, allocation, noticeLabel, submitLumpSum };
}
