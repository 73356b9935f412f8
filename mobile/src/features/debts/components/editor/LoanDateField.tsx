import { addDays } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CalendarField } from '../../../../shared/forms/CalendarField';
import { useLocalTime } from '../../../../shared/time/useLocalTime';
import { Chip } from '../../../../shared/ui/controls/Chip';
import { Row } from '../../../../shared/ui/Stack';
import type { DebtForm } from '../../hooks/useDebtForm';

/** Lets an older loan be entered with its date, which allows a due date in the past. */
export function LoanDateField({ form: { control } }: { form: DebtForm }): ReactNode {
  const { t } = useTranslation();
  const { today } = useLocalTime();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'loanDate', rules: { deps: 'dueDate' } });

  return (
    <>
      <Row>
        <Chip
          role="checkbox"
          icon="time-outline"
          label={t('debts.editor.olderLoan')}
          isSelected={value !== null}
          onPress={() => onChange(value ? null : addDays(today, -1))}
        />
      </Row>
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
