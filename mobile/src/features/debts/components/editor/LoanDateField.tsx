import { addDays } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CalendarField } from '../../../../shared/forms/CalendarField';
import { useLocalTime } from '../../../../shared/time/useLocalTime';
import { Checkbox } from '../../../../shared/ui/controls/Checkbox';
import type { DebtForm } from '../../hooks/useDebtForm';

/** Edits the optional `loanDate`. Setting it permits a `dueDate` before `startDate`. */
export function LoanDateField({ form: { control } }: { form: DebtForm }): ReactNode {
  const { t } = useTranslation();
  const { today } = useLocalTime();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({
    control,
    name: 'loanDate',
    rules: { deps: ['dueDate', 'repaidText', 'plan'] },
  });

  return (
    <>
      <Checkbox
        label={t('debts.editor.olderLoan')}
        isChecked={value !== null}
        onChange={(isChecked) => onChange(isChecked ? addDays(today, -1) : null)}
      />
      {value && (
        <CalendarField
          label={t('debts.loanDate')}
          hint={t('debts.editor.loanDateHint')}
          error={fieldState.error?.message}
          value={value}
          maximumDate={today}
          onSelect={onChange}
        />
      )}
    </>
  );
}
