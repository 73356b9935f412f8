import { debtFieldsSchema } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CalendarField } from '../../../../shared/forms/CalendarField';
import { TextField } from '../../../../shared/forms/TextField';
import { useLocalTime } from '../../../../shared/time/useLocalTime';
import { Card } from '../../../../shared/ui/Card';
import { IntervalField } from '../../../debts/components/editor/IntervalField';
import { SenderField } from '../../../debts/components/editor/SenderField';
import { advanceDates } from '../../../debts/model/debtFormValues';
import { useFormListener } from '../../hooks/useFormListener';
import type { SplitFlow } from '../../hooks/useSplitFlow';
import { getGroupSender } from '../../model/draftDebts';
import type { GroupSettings } from '../../model/splitState';

export function GroupSettingsCard({ flow }: { flow: SplitFlow }): ReactNode {
  const { t } = useTranslation();
  const { today } = useLocalTime();
  const settings = advanceDates(flow.state.settings, today);
  const selectedSender =
    settings.sender ?? getGroupSender(flow.getDrafts().map(({ fields }) => fields));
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
      <SenderField value={selectedSender} onChange={(sender) => updateSettings({ sender })} />
      {selectedSender === 'dueleaf' && (
        <IntervalField
          label={t('reminders.interval')}
          value={settings.reminderIntervalDays}
          onChange={(reminderIntervalDays) => updateSettings({ reminderIntervalDays })}
        />
      )}
    </Card>
  );
}
