import {
  type AuditEvent,
  type Balance,
  type ConvertedTotal,
  type Currency,
  formatAmount,
} from '@dueleaf/domain';
import type { TFunction } from 'i18next';
import moment from 'moment';

import { formatDateTime } from '../../../shared/i18n/formatDateTime';
import type { WidgetSnapshot } from '../../../shared/services/HomeWidget';
import { mergeRelatedEvents } from '../../activity/model/activityEntries';
import { describeEvent } from '../../activity/model/describeEvent';
import { EVENT_APPEARANCE, isKnownEvent } from '../../activity/model/eventAppearance';

const WIDGET_EVENT_COUNT = 3;

export interface WidgetData {
  homeCurrency: Currency;
  total: ConvertedTotal;
  /** Newest first. */
  events: AuditEvent[];
}

interface SnapshotOptions {
  updatedAt: Date;
  t: TFunction;
  locale: string;
}

export function createWidgetSnapshot(
  { homeCurrency, total, events }: WidgetData,
  { updatedAt, t, locale }: SnapshotOptions,
): WidgetSnapshot {
  function formatMoney({ amountMinor, currency }: Balance): string {
    return formatAmount(amountMinor, currency, locale);
  }

  /** Appends the balances without a rate in their own currencies: `≈ €97.24 + AED 50.00`. */
  function formatTotal(): string {
    const { totalMinor, excludedBalances, isApproximate } = total;
    const excludedAmounts = excludedBalances.map(formatMoney);
    if (totalMinor === 0 && excludedAmounts.length > 0) {
      return excludedAmounts.join(' + ');
    }
    const amount = formatMoney({ amountMinor: totalMinor, currency: homeCurrency });
    const totalText = isApproximate ? t('widget.approximateTotal', { amount }) : amount;
    return [totalText, ...excludedAmounts].join(' + ');
  }

  /**
   * Formats `instant` in the device's time zone. Uses no relative day, because a snapshot can be
   * displayed for several days.
   */
  function formatInstant(instant: Date | string, style: 'day' | 'time'): string {
    return formatDateTime(moment(instant).format(moment.HTML5_FMT.DATETIME_LOCAL), style, locale);
  }

  return {
    heading: t('home.balance'),
    total: formatTotal(),
    updateTime: t('widget.updated', {
      day: formatInstant(updatedAt, 'day'),
      time: formatInstant(updatedAt, 'time'),
    }),
    events: mergeRelatedEvents(events.filter(isKnownEvent))
      .slice(0, WIDGET_EVENT_COUNT)
      .map(({ event }) => ({
        text: describeEvent(event, formatMoney(event), t),
        day: formatInstant(event.at, 'day'),
        tone: EVENT_APPEARANCE[event.type].tone,
      })),
    message: t('activity.empty.title'),
  };
}

export function createSignedOutSnapshot(t: TFunction): WidgetSnapshot {
  return {
    heading: t('common.appName'),
    total: '',
    updateTime: '',
    events: [],
    message: t('widget.signedOut'),
  };
}

export function createLockedSnapshot(t: TFunction): WidgetSnapshot {
  return { ...createSignedOutSnapshot(t), message: t('widget.locked') };
}
