import { type DebtFields, REMINDER_INTERVALS_DAYS } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipField } from '../../../../shared/forms/ChipField';

interface IntervalFieldProps {
  label: string;
  value: DebtFields['reminderIntervalDays'];
  onChange: (intervalDays: DebtFields['reminderIntervalDays']) => void;
}

export function IntervalField(props: IntervalFieldProps): ReactNode {
  const { t } = useTranslation();
  const options = REMINDER_INTERVALS_DAYS.map((count) => ({
    value: count,
    label: t('reminders.days', { count }),
  }));

  return <ChipField {...props} options={options} />;
}
