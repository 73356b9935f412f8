import {
  createPaymentSchema,
  type Currency,
  currencySchema,
  type Debt,
  parseAmount,
  type PaymentFields,
  paymentKindSchema,
} from '@dueleaf/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { formatAmountError } from '../../../shared/forms/amountText';
import { TRANSLATED_ERROR_TYPE } from '../../../shared/forms/TextField';
import { useAmountInput } from '../../../shared/forms/useAmountInput';
import { useInputLocale } from '../../../shared/i18n/useInputLocale';
import { selectUser } from '../../../shared/offline/account/accountSelectors';
import type { WriteOfType } from '../../../shared/offline/queue/writes';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { useLocalTime } from '../../../shared/time/useLocalTime';
import { listWaitingClaims } from '../model/claimSummary';

/** The `claimDebtId` of a payment that answers no claim. */
export const NO_CLAIM_ID = 'none';

const formSchema = z.object({
  amountText: z.string(),
  kind: paymentKindSchema,
  hasReceivedAmount: z.boolean(),
  receivedAmountText: z.string(),
  receivedCurrency: currencySchema,
  /** Null means the date on which Save is pressed. */
  paidDate: z.string().nullable(),
  /** Whether a `paidDate` before the loan becomes the debt's `loanDate`. */
  movesLoanDate: z.boolean(),
  /** The id of the debt whose claim the payment answers. Empty until the lender has chosen. */
  claimDebtId: z.string(),
  note: createPaymentSchema.shape.note.unwrap(),
  notifyDebtor: z.boolean(),
});

export type PaymentValues = z.output<typeof formSchema>;
export type PaymentFormState = UseFormReturn<z.input<typeof formSchema>, unknown, PaymentValues>;
export type EnteredPayment = Pick<WriteOfType<'createPayment'>, 'fields' | 'claimedAt'>;

interface PaymentFormOptions {
  currency: Currency;
  /** The debtor's debts, which are searched for waiting claims. */
  debtorDebts: Debt[];
  initialFields: Partial<PaymentFields>;
}

/** The fields that a payment on one debt and a lump sum have in common. */
export function usePaymentForm({ currency, debtorDebts, initialFields }: PaymentFormOptions): {
  form: PaymentFormState;
  /** One debt for each waiting claim that the payment could answer. */
  claims: Debt[];
  showError: (name: keyof PaymentValues, message: string) => void;
  /** Shows the first error and returns null if `values` are invalid. */
  readPayment: (values: PaymentValues, canNotify: boolean) => EnteredPayment | null;
} {
  const { t } = useTranslation();
  const { getToday } = useLocalTime();
  const { getInitialText, readAmount } = useAmountInput();
  const locale = useInputLocale();
  const { homeCurrency } = useAppSelector(selectUser);
  const foreignCurrency = homeCurrency === 'EUR' ? 'USD' : 'EUR';
  const initialReceivedCurrency =
    initialFields.receivedCurrency ?? (currency === homeCurrency ? foreignCurrency : homeCurrency);

  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      amountText: getInitialText(initialFields.amountMinor ?? 0, currency),
      kind: initialFields.kind ?? 'money',
      hasReceivedAmount: Boolean(initialFields.receivedAmountMinor),
      receivedAmountText: getInitialText(
        initialFields.receivedAmountMinor ?? 0,
        initialReceivedCurrency,
      ),
      receivedCurrency: initialReceivedCurrency,
      paidDate: initialFields.paidDate ?? null,
      movesLoanDate: false,
      claimDebtId: '',
      note: initialFields.note ?? '',
      notifyDebtor: initialFields.notifyDebtor ?? true,
    },
  });

  const isWriteOff = useWatch({ control: form.control, name: 'kind' }) === 'write_off';
  const claims = isWriteOff
    ? []
    : listWaitingClaims(debtorDebts).filter((debt) => debt.currency === currency);

  function showError(name: keyof PaymentValues, message: string): void {
    form.setError(name, { type: TRANSLATED_ERROR_TYPE, message });
  }

  function readReceivedAmount({
    kind,
    hasReceivedAmount,
    receivedAmountText,
    receivedCurrency,
  }: PaymentValues): Pick<PaymentFields, 'receivedAmountMinor' | 'receivedCurrency'> | null {
    if (kind !== 'money' || !hasReceivedAmount) {
      return {};
    }

    const amount = parseAmount(receivedAmountText, receivedCurrency, locale);
    if (amount.ok && receivedCurrency !== currency) {
      return { receivedAmountMinor: amount.amountMinor, receivedCurrency };
    }

    showError(
      'receivedAmountText',
      amount.ok
        ? t('payments.received.sameCurrency', { currency })
        : formatAmountError(amount, receivedCurrency, t),
    );
    return null;
  }

  function readPayment(values: PaymentValues, canNotify: boolean): EnteredPayment | null {
    const amountMinor = readAmount(form, currency);
    const receivedAmount = readReceivedAmount(values);
    if (amountMinor === null || receivedAmount === null) {
      return null;
    }

    const claim = claims.find(({ id }) => id === values.claimDebtId);
    if (claims.length > 0 && !claim && values.claimDebtId !== NO_CLAIM_ID) {
      showError('claimDebtId', t('payments.claim.required'));
      return null;
    }

    return {
      fields: {
        amountMinor,
        ...receivedAmount,
        kind: values.kind,
        paidDate: values.paidDate ?? getToday(),
        note: values.note,
        notifyDebtor: canNotify && values.notifyDebtor,
      },
      claimedAt: claim?.claimedAt,
    };
  }

  return { form, claims, showError, readPayment };
}
