import type { Debt, DebtFields } from '@dueleaf/domain';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useInputLocale } from '../../../shared/i18n/useInputLocale';
import { selectAccount } from '../../../shared/offline/account/accountSelectors';
import { selectPaymentsOfDebt } from '../../../shared/offline/account/debtChildSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { useLocalTime } from '../../../shared/time/useLocalTime';
import { createDebtFormValues, type DebtFormValues } from '../model/debtFormValues';
import { validateDebtForm } from '../model/validateDebtForm';

export type DebtForm = UseFormReturn<DebtFormValues, unknown, DebtFields>;

export function useDebtForm(initialFields: DebtFields, storedDebt?: Debt): DebtForm {
  const { t } = useTranslation();
  const locale = useInputLocale();
  const { today } = useLocalTime();
  const debtors = useAppSelector((state) => selectAccount(state).debtors);

  const payments = useAppSelector((state) => selectPaymentsOfDebt(state, storedDebt?.id));
  const form = useForm<DebtFormValues, unknown, DebtFields>({
    defaultValues: createDebtFormValues(initialFields, locale),
    resolver: (values) =>
      validateDebtForm(values, {
        debtors,
        locale,
        t,
        submittedDate: today,
        previous: storedDebt,
        payments,
      }),
  });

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
