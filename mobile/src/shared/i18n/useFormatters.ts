import {
  type Balance,
  type CalendarDate,
  countDaysBetween,
  type Currency,
  formatAmount,
  type Instant,
} from '@dueleaf/domain';
import { useTranslation } from 'react-i18next';

import { formatCalendarDate, formatDateTime } from './formatDateTime';
import { useLocale } from './useLocale';
import { useLocalTime } from '../time/useLocalTime';

const RELATIVE_DAY_KEYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

export interface Formatters {
  formatMoney: (amountMinor: number, currency: Currency) => string;
  /** "€50.00 + $20.00". Empty if `balances` is empty. */
  formatBalances: (balances: readonly Balance[]) => string;
  /** "Jun 1", with the year unless it is the current one. */
  formatDay: (date: CalendarDate) => string;
  /** "Yesterday", "Today", "Tomorrow", or as `formatDay`. */
  formatRelativeDay: (date: CalendarDate) => string;
  formatTime: (instant: Instant) => string;
  /** "Today, 9:00 AM". */
  formatInstant: (instant: Instant) => string;
}

/** Returns formatters for the app's locale and the lender's time zone. */
export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const locale = useLocale();
  const { today, getLocalDate, getLocalDateTime } = useLocalTime();

  function formatMoney(amountMinor: number, currency: Currency): string {
    return formatAmount(amountMinor, currency, locale);
  }

  function formatDay(date: CalendarDate): string {
    return formatCalendarDate(date, today, locale);
  }

  function formatRelativeDay(date: CalendarDate): string {
    const relativeKey = RELATIVE_DAY_KEYS[countDaysBetween(today, date) + 1];
    return relativeKey ? t(relativeKey) : formatDay(date);
  }

  function formatTime(instant: Instant): string {
    return formatDateTime(getLocalDateTime(instant), 'time', locale);
  }

  return {
    formatMoney,
    formatBalances: (balances) =>
      balances.map(({ amountMinor, currency }) => formatMoney(amountMinor, currency)).join(' + '),
    formatDay,
    formatRelativeDay,
    formatTime,
    formatInstant: (instant) =>
      `${formatRelativeDay(getLocalDate(instant))}, ${formatTime(instant)}`,
  };
}
