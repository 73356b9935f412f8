import type { Debt, DebtFields, Debtor } from '@dueleaf/domain';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useInputLocale } from '../../../shared/i18n/useInputLocale';
import { selectAccount } from '../../../shared/offline/account/accountSelectors';
import { selectPaymentsOfDebt } from '../../../shared/offline/account/debtChildSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { useLocalTime } from '../../../shared/time/useLocalTime';
import { advanceDates, createDebtFormValues, type DebtFormValues } from '../model/debtFormValues';
import { validateDebtForm } from '../model/validateDebtForm';

export type DebtForm = UseFormReturn<DebtFormValues, unknown, DebtFields>;

/** `newDebtor` is the debt's debtor, if it is not among the account's records yet. */
export function useDebtForm(
  initialFields: DebtFields,
  storedDebt?: Debt,
  newDebtor?: Debtor,
): DebtForm {
  const { t } = useTranslation();
  const locale = useInputLocale();
  const { today, getToday } = useLocalTime();
  const previousStartDate = storedDebt?.startDate;
  const debtors = useAppSelector((state) => selectAccount(state).debtors);

  const payments = useAppSelector((state) => selectPaymentsOfDebt(state, storedDebt?.id));
  const form = useForm<DebtFormValues, unknown, DebtFields>({
    defaultValues: createDebtFormValues(initialFields, locale, today),
    resolver: (values) => {
      const submittedDate = getToday();
      const isStoredDate = values.startDate === previousStartDate;
      return validateDebtForm(isStoredDate ? values : advanceDates(values, submittedDate), {
        debtors: newDebtor ? { [newDebtor.id]: newDebtor } : debtors,
        locale,
        t,
        submittedDate,
        previous: storedDebt,
        payments,
      });
    },
  });

  // Displays the advanced dates when `today` changes. `resetField` keeps the form from becoming dirty.
  const { getValues, resetField } = form;
  useEffect(() => {
    const values = getValues();
    if (values.startDate === previousStartDate) {
      return;
    }
    const advancedValues = advanceDates(values, today);
    for (const name of ['startDate', 'dueDate'] as const) {
      if (advancedValues[name] !== values[name]) {
        resetField(name, { defaultValue: advancedValues[name] });
      }
    }
  }, [today, previousStartDate, getValues, resetField]);

  // Revalidate `channels` when `debtors` changes, because a missing address is added on another
  // screen.
  const {
    trigger,
    formState: { isSubmitted },
  } = form;
  useEffect(() => {
    if (isSubmitted) {
      void trigger('channels');
    }
  }, [debtors, isSubmitted, trigger]);

  return form;
}
