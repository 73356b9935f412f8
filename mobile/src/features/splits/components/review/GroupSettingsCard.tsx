import { debtFieldsSchema, REMINDER_INTERVALS_DAYS } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CalendarField } from '../../../../shared/forms/CalendarField';
import { ChipField } from '../../../../shared/forms/ChipField';
import { TextField } from '../../../../shared/forms/TextField';
import { useLocalTime } from '../../../../shared/time/useLocalTime';
import { Card } from '../../../../shared/ui/Card';
import { advanceDates } from '../../../debts/model/debtFormValues';
import { useFormListener } from '../../hooks/useFormListener';
import type { SplitFlow } from '../../hooks/useSplitFlow';
import type { GroupSettings } from '../../model/splitState';

const SENDERS = ['dueleaf', 'lender'] as const;

export function GroupSettingsCard({ flow }: { flow: SplitFlow }): ReactNode {
  const { t } = useTranslation();
  const { today } = useLocalTime();
  const settings = advanceDates(flow.state.settings, today);
  const titleForm = useForm({ defaultValues: { title: settings.title } });

  function updateSettings(changes: Partial<GroupSettings>): void {
    flow.updateState({ settings: { ...settings, ...changes } });
  }

  useFormListener(titleForm, updateSettings);

  return (
    <Card>
      <TextField
        control={titleForm.control}
        name="title"
        label={t('splits.title')}
        placeholder={flow.defaultTitle}
        maxLength={debtFieldsSchema.shape.title.maxLength ?? undefined}
        enterKeyHint="done"
      />
      <CalendarField
        label={t('debts.dueDate')}
        value={settings.dueDate}
        minimumDate={settings.startDate}
        onSelect={(dueDate) => updateSettings({ dueDate })}
      />
      <ChipField
        label={t('reminders.sender.label')}
        options={SENDERS.map((value) => ({ value, label: t(`reminders.sender.${value}`) }))}
        value={settings.sender}
        onChange={(sender) => updateSettings({ sender })}
      />
      {settings.sender === 'dueleaf' && (
        <ChipField
          label={t('reminders.interval')}
          options={REMINDER_INTERVALS_DAYS.map((count) => ({
            value: count,
            label: t('reminders.days', { count }),
          }))}
          value={settings.reminderIntervalDays}
          onChange={(reminderIntervalDays) => updateSettings({ reminderIntervalDays })}
        />
      )}
    </Card>
  );
}
