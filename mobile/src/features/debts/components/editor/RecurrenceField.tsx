import { getCycleDate, RECURRENCES } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipField } from '../../../../shared/forms/ChipField';
import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { useProGate } from '../../../plans/hooks/useProGate';
import type { DebtForm } from '../../hooks/useDebtForm';

interface RecurrenceFieldProps {
  form: DebtForm;
  /**
   * Enables the next cycle hint. For a stored debt, that date depends on its series and not on
   * `startDate`.
   */
  isNewDebt: boolean;
}

export function RecurrenceField({ form: { control }, isNewDebt }: RecurrenceFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { isLocked, runWithPro } = useProGate('recurrence');
  const { value, onChange } = useController({ control, name: 'recurrence' }).field;
  const startDate = useWatch({ control, name: 'startDate' });
  const nextCycleDate = isNewDebt && value !== 'none' && getCycleDate(startDate, value, 1);

  return (
    <ChipField
      label={t('series.repeat')}
      hint={
        nextCycleDate ? t('series.nextCycleHint', { date: formatDay(nextCycleDate) }) : undefined
      }

      options={RECURRENCES.map((recurrence) => ({
        value: recurrence,
        label: t(`series.recurrences.${recurrence}`),
        icon: isLocked && recurrence !== 'none' ? 'lock-closed-outline' : undefined,
      }))}
      value={value}
      onChange={(recurrence) =>
        recurrence === 'none' ? onChange(recurrence) : runWithPro(() => onChange(recurrence))
      }
    />
  );
}
