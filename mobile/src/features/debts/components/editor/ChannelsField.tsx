import { addChannel, type Channel, removeChannels } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerConfig } from '../../../../shared/api/useServerConfig';
import { Field } from '../../../../shared/forms/Field';
import { Chip } from '../../../../shared/ui/controls/Chip';
import { Row } from '../../../../shared/ui/Stack';
import { useProGate } from '../../../plans/hooks/useProGate';

interface ChannelsFieldProps {
  value: Channel[];
  error: string | undefined;
  onChange: (channels: Channel[]) => void;
}

export function ChannelsField({ value, error, onChange }: ChannelsFieldProps): ReactNode {
  const { t } = useTranslation();
  const isSmsAvailable = useServerConfig()?.smsAvailable;
  const { isLocked, runWithPro } = useProGate('sms');
  const isSmsSelected = value.includes('sms');

  function toggleChannel(channel: Channel): void {
    onChange(
      value.includes(channel) ? removeChannels(value, [channel]) : addChannel(value, channel),
    );
  }

  return (
    <Field label={t('reminders.sendBy')} error={error}>
      <Row isWrapping>
        <Chip
          role="checkbox"
          isStretched
          icon="mail-outline"
          label={t('reminders.channels.email')}
          isSelected={value.includes('email')}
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
  );
}
