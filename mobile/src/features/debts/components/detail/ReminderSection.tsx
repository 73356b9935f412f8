import { type Debt, isOpenStatus, isRemindedByLender } from '@dueleaf/domain';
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
  const { shareReminder, copyLink, openPage } = useShareActions(debt);
  const isActive = debt.status === 'active';

  return (
    <>
      <SectionTitle icon="notifications-outline" title={t('reminders.title')} />
      <Panel>
        <LabeledRow
          icon="alarm-outline"
          label={t('reminders.next.label')}
          value={describeNextReminder(debt)}
        />
        {isOpenStatus(debt.status) && !isRemindedByLender(debt) && (
          <LabeledRow
            icon="paper-plane-outline"
            label={
              debt.installmentPlan
                ? t('reminders.beforeEachInstallment')
                : t('reminders.everyDays', { count: debt.reminderIntervalDays })
            }
            value={joinDetails(debt.channels.map((channel) => t(`reminders.channels.${channel}`)))}
          />
        )}
        <LabeledRow
          icon="eye-outline"
          label={t('debts.lastViewed')}
          value={debt.lastViewedAt ? formatInstant(debt.lastViewedAt) : t('debts.notViewed')}
        />
        {isActive && (
          <ActionRow
            icon="share-outline"
            label={t('debts.share.shareReminder')}
            onPress={shareReminder}
          />
        )}
        {isActive && (
          <ActionRow icon="link-outline" label={t('debts.share.copyLink')} onPress={copyLink} />
        )}
        {openPage && (
          <ActionRow icon="open-outline" label={t('debts.share.seePage')} onPress={openPage} />
        )}
      </Panel>
    </>
  );
}
