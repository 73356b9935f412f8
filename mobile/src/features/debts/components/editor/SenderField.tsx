import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipField } from '../../../../shared/forms/ChipField';
import type { ReminderSender } from '../../model/reminderChoice';

const SENDERS: ReminderSender[] = ['dueleaf', 'lender'];

interface SenderFieldProps {
  value: ReminderSender;
  onChange: (sender: ReminderSender) => void;
}

export function SenderField({ value, onChange }: SenderFieldProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ChipField
      label={t('reminders.sender.label')}
      hint={value === 'lender' ? t('reminders.sender.lenderHint') : undefined}
      options={SENDERS.map((sender) => ({ value: sender, label: t(`reminders.sender.${sender}`) }))}
      value={value}
      onChange={onChange}
    />
  );
}
