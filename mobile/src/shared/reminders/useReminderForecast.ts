import {
  type Changes,
  type Debt,
  type ExpectedReminder,
  type Instant,
  isDue,
  isOpenStatus,
  isRemindedByLender,
} from '@dueleaf/domain';
import { useTranslation } from 'react-i18next';

import {
  forecastNextMessages,
  type ForecastOptions,
  forecastSendTimes,
  getUpdatedDebt,
  selectForecastRecords,
} from './forecastSendTimes';
import { useFormatters } from '../i18n/useFormatters';
import { useRuleContext } from '../offline/account/useRuleContext';
import { selectIsOffline } from '../offline/sync/syncStatusSlice';
import { useAppSelector } from '../store/storeHooks';

interface ReminderForecast {
  getSendTimes: (debt: Debt, options?: ForecastOptions) => Instant[];
  getNextMessages: (debt: Debt, changes?: Changes) => ExpectedReminder[];
  /** Returns the time of the next reminder after `changes`, or the reason why there is none. */
  describeNextReminder: (debt: Debt, changes?: Changes) => string;
}

export function useReminderForecast(): ReminderForecast {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const getRuleContext = useRuleContext();
  const records = useAppSelector(selectForecastRecords);
  const serverDebts = useAppSelector((state) => state.cache.records.debts);
  const isOffline = useAppSelector(selectIsOffline);

  function getSendTimes(debt: Debt, options?: ForecastOptions): Instant[] {
    return forecastSendTimes(records, debt, getRuleContext(), options);
  }

  function getNextMessages(debt: Debt, changes?: Changes): ExpectedReminder[] {
    return forecastNextMessages(records, debt, getRuleContext(), changes);
  }

  function describeMissingReminder({ status, channels, remindersPaused }: Debt): string {
    if (remindersPaused && isOpenStatus(status)) {
      return t(`reminders.next.${isRemindedByLender({ channels }) ? 'byLender' : 'paused'}`);
    }
    return t(
      `reminders.next.${status === 'active' || status === 'scheduled' ? 'stopped' : status}`,
    );
  }

  function describeNextReminder(storedDebt: Debt, changes: Changes = {}): string {
    const debt = getUpdatedDebt(storedDebt, changes);
    const [sendAt] = getSendTimes(debt, { changes });
    if (!sendAt) {
      return describeMissingReminder(debt);
    }
    if (!isDue(sendAt, getRuleContext().now)) {
      return formatInstant(sendAt);
    }

    const needsConnection = isOffline && debt !== serverDebts[debt.id];
    return t(needsConnection ? 'reminders.next.unsent' : 'reminders.next.now');
  }

  return { getSendTimes, getNextMessages, describeNextReminder };
}
