import type { CalendarDate } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CalendarField } from '../../../../shared/forms/CalendarField';
import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { useLocalTime } from '../../../../shared/time/useLocalTime';
import { Checkbox } from '../../../../shared/ui/controls/Checkbox';
import type { PaymentFormState } from '../../hooks/usePaymentForm';

export interface PaidDateFieldProps {
  form: PaymentFormState;
  /** Absent if the form cannot change a `loanDate`. */
  isBeforeLoan?: (paidDate: CalendarDate) => boolean;
}

/** For a `paidDate` before the loan, it offers to make that date the debt's `loanDate`. */
export function PaidDateField({ form: { control }, isBeforeLoan }: PaidDateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { today } = useLocalTime();
  const { field, fieldState } = useController({ control, name: 'paidDate' });
  const loanDateField = useController({
    control,
    name: 'movesLoanDate',
    rules: { deps: 'paidDate' },
  }).field;
  const kind = useWatch({ control, name: 'kind' });
  const paidDate = field.value ?? today;

  return (
    <>
      <CalendarField
        label={t(kind === 'money' ? 'payments.paidDate' : 'payments.date')}
        error={fieldState.error?.message}
        value={paidDate}
        maximumDate={today}
        onSelect={field.onChange}
      />
      {isBeforeLoan?.(paidDate) && (
        <Checkbox
          label={t('payments.moveLoanDate', { date: formatDay(paidDate) })}
          isChecked={loanDateField.value}
          onChange={loanDateField.onChange}
        />
      )}
    </>
  );
}
