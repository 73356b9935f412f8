import type { Changes, Channel, Debt } from '@dueleaf/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageCard } from './MessageCard';
import { useServerConfig } from '../../../../shared/api/useServerConfig';
import { selectDebtor, selectUser } from '../../../../shared/offline/account/accountSelectors';
import { composePreview } from '../../../../shared/reminders/composePreview';
import { useReminderForecast } from '../../../../shared/reminders/useReminderForecast';
import { useAppSelector } from '../../../../shared/store/storeHooks';
import { ChipGroup } from '../../../../shared/ui/controls/ChipGroup';

/** Shows the next message about `debt` after `changes`, with a choice among its channels. */
export function MessagePreviews({ debt, changes }: { debt: Debt; changes?: Changes }): ReactNode {
  const { t } = useTranslation();
  const { getNextMessages } = useReminderForecast();
  const publicUrl = useServerConfig()?.publicUrl ?? '';
  const lender = useAppSelector(selectUser);
  const debtor = useAppSelector((state) => selectDebtor(state, debt.debtorId));
  const [selectedChannel, setSelectedChannel] = useState<Channel>('email');

  const reminders = getNextMessages(debt, changes);
  const reminder = reminders.find(({ channel }) => channel === selectedChannel) ?? reminders[0];
  if (!debtor || !reminder) {
    return null;
  }

  return (
    <>
      {reminders.length > 1 && (
        <ChipGroup
          isStretched
          label={t('reminders.sendBy')}
          options={reminders.map(({ channel }) => ({
            value: channel,
            label: t(`reminders.channels.${channel}`),
          }))}
          value={reminder.channel}
          onChange={setSelectedChannel}
        />
      )}
      <MessageCard preview={composePreview(reminder, { lender, debtor, publicUrl })} />
    </>
  );
}
