import { type Debt, isOpenStatus } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { selectSeries } from '../../../../shared/offline/accountSelectors';
import { useAppSelector } from '../../../../shared/store/storeHooks';
import { joinDetails } from '../../../../shared/text/joinDetails';
import { AppText } from '../../../../shared/ui/AppText';
import { LabeledRow } from '../../../../shared/ui/lists/LabeledRow';
import { LinkRow } from '../../../../shared/ui/lists/LinkRow';
import { ListRow } from '../../../../shared/ui/lists/ListRow';
import { Panel } from '../../../../shared/ui/lists/Panel';
import { Column } from '../../../../shared/ui/Stack';
import { useChannelProblems } from '../../hooks/useChannelProblems';

export function DebtFacts({ debt }: { debt: Debt }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay, formatInstant } = useFormatters();
  const { hasUsableChannel } = useChannelProblems(debt);
  const series = useAppSelector((state) => selectSeries(state, debt.parentSeriesId));

  function describeNextReminder(): string {
    if (debt.remindersPaused && isOpenStatus(debt.status)) {
      return t('reminders.next.paused');
    }
    if (debt.status !== 'active') {
      return t(`reminders.next.${debt.status}`, { date: formatDay(debt.startDate) });
    }
    if (!hasUsableChannel) {
      return t('reminders.next.stopped');
    }
    return debt.nextReminderAt ? formatInstant(debt.nextReminderAt) : t('reminders.next.unsent');
  }

  return (
    <Panel>
      <LabeledRow icon="flag-outline" label={t('debts.dueDate')} value={formatDay(debt.dueDate)} />
      <LabeledRow
        icon="calendar-outline"
        label={t('debts.startDate')}
        value={formatDay(debt.startDate)}
      />
      {debt.loanDate && (
        <LabeledRow
          icon="time-outline"
          label={t('debts.loanDate')}
          value={formatDay(debt.loanDate)}
        />
      )}
      <LabeledRow
        icon="alarm-outline"
        label={t('reminders.next.label')}
        value={describeNextReminder()}
      />
      {isOpenStatus(debt.status) && (
        <LabeledRow
          icon="paper-plane-outline"
          label={t('reminders.title')}
          value={joinDetails([
            t('reminders.everyDays', { count: debt.reminderIntervalDays }),
            ...debt.channels.map((channel) => t(`reminders.channels.${channel}`)),
          ])}
        />
      )}
      {debt.recurrence !== 'none' && (
        <LinkRow
          icon="repeat-outline"
          label={t('series.repeat')}
          value={t(
            series?.active === false ? 'series.off' : `series.recurrences.${debt.recurrence}`,
          )}
          onPress={() => navigation.navigate('SeriesList')}
        />
      )}
      <LabeledRow
        icon="eye-outline"
        label={t('debts.lastViewed')}
        value={debt.lastViewedAt ? formatInstant(debt.lastViewedAt) : t('debts.notViewed')}
      />
      {debt.notes && (
        <ListRow>
          <Column isFlexible gap="xs">
            <AppText variant="label" color="secondaryText">
              {t('debts.notes')}
            </AppText>
            <AppText selectable>{debt.notes}</AppText>
          </Column>
        </ListRow>
      )}
    </Panel>
  );
}
