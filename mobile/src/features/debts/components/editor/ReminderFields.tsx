import { type Channel, REMINDER_INTERVALS_DAYS } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServerConfig } from '../../../../shared/api/useServerConfig';
import { ChipField } from '../../../../shared/forms/ChipField';
import { Field } from '../../../../shared/forms/Field';
import { Checkbox } from '../../../../shared/ui/controls/Checkbox';
import { Chip } from '../../../../shared/ui/controls/Chip';
import { Row } from '../../../../shared/ui/Stack';
import { useProGate } from '../../../plans/hooks/useProGate';
import type { DebtForm } from '../../hooks/useDebtForm';

export function ReminderFields({ form: { control } }: { form: DebtForm }): ReactNode {
  const { t } = useTranslation();
  const isSmsAvailable = useServerConfig()?.smsAvailable;
  const { isLocked, runWithPro } = useProGate('sms');
  const intervalField = useController({ control, name: 'reminderIntervalDays' }).field;
  const channels = useController({ control, name: 'channels' });
  const pauseField = useController({ control, name: 'remindersPaused' }).field;
  const selectedChannels = channels.field.value;
  const isSmsSelected = selectedChannels.includes('sms');

  function toggleChannel(channel: Channel): void {
    const otherChannels = selectedChannels.filter((selected) => selected !== channel);
    channels.field.onChange(
      selectedChannels.includes(channel) ? otherChannels : [...otherChannels, channel],
    );
  }

  return (
    <>
      <ChipField
        label={t('reminders.interval')}
        options={REMINDER_INTERVALS_DAYS.map((count) => ({
          value: count,
          label: t('reminders.days', { count }),
        }))}
        value={intervalField.value}
        onChange={intervalField.onChange}
      />

      <Field label={t('reminders.sendBy')} error={channels.fieldState.error?.message}>
        <Row isWrapping>
          <Chip
            role="checkbox"
            isStretched
            icon="mail-outline"
            label={t('reminders.channels.email')}
            isSelected={selectedChannels.includes('email')}
            onPress={() => toggleChannel('email')}
          />
          {(isSmsAvailable || isSmsSelected) && (
            <Chip
              role="checkbox"
              isStretched
              icon={isLocked ? 'lock-closed-outline' : 'chatbox-outline'}
              label={t('reminders.channels.sms')}
              isSelected={isSmsSelected}
              onPress={() =>
                isSmsSelected ? toggleChannel('sms') : runWithPro(() => toggleChannel('sms'))
              }
            />
          )}
        </Row>
      </Field>
      <Checkbox
        label={t('reminders.pause')}
        isChecked={pauseField.value}
        onChange={pauseField.onChange}
      />
    </>
  );
}
