import type { Debt } from '@dueleaf/domain';
import { useEffect } from 'react';

import type { DebtForm } from './useDebtForm';
import { useInputLocale } from '../../../shared/i18n/useInputLocale';
import { getReplacementFirstDate } from '../model/planFormValues';

const TERM_FIELDS = ['plan.basis', 'plan.amountText', 'plan.cadence'];

/** Applies `getReplacementFirstDate` to `form` whenever one of `TERM_FIELDS` changes. */
export function useReplacementFirstDate(
  { subscribe, setValue }: DebtForm,
  originalDebt: Debt | undefined,
): void {
  const locale = useInputLocale();

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name = '', values }) => {
          if (originalDebt && TERM_FIELDS.includes(name)) {
            setValue(
              'plan.firstDueDate',
              getReplacementFirstDate(values.plan, originalDebt, locale),
            );
          }
        },
      }),
    [subscribe, setValue, originalDebt, locale],
  );
}
