import { type Debt, isOpenStatus } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { useReminderForecast } from '../../../../shared/reminders/useReminderForecast';
import { joinDetails } from '../../../../shared/text/joinDetails';
import { ActionRow } from '../../../../shared/ui/lists/ActionRow';
import { LabeledRow } from '../../../../shared/ui/lists/LabeledRow';
import { Panel } from '../../../../shared/ui/lists/Panel';
import { SectionTitle } from '../../../../shared/ui/SectionTitle';
import { useShareActions } from '../../hooks/useShareActions';

export function ReminderSection({ debt }: { debt: Debt }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { describeNextReminder } = useReminderForecast();
  const shareActions = useShareActions(debt);

  return (
    <>
      <SectionTitle icon="notifications-outline" title={t('reminders.title')} />
      <Panel>
        <LabeledRow
          icon="alarm-outline"
          label={t('reminders.next.label')}
          value={describeNextReminder(debt)}
        />
        {isOpenStatus(debt.status) && (
          <LabeledRow
            icon="paper-plane-outline"
            label={t('reminders.everyDays', { count: debt.reminderIntervalDays })}
            value={joinDetails(debt.channels.map((channel) => t(`reminders.channels.${channel}`)))}
          />
        )}
        <LabeledRow
          icon="eye-outline"
          label={t('debts.lastViewed')}
          value={debt.lastViewedAt ? formatInstant(debt.lastViewedAt) : t('debts.notViewed')}
        />
        {shareActions.map((action) => (
          <ActionRow key={action.label} {...action} />
        ))}
      </Panel>
    </>
  );
}
