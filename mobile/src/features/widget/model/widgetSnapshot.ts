import { type AuditEvent, type Balance, formatAmount } from '@dueleaf/domain';
import type { TFunction } from 'i18next';
import moment from 'moment';

import { formatDateTime } from '../../../shared/i18n/formatDateTime';
import type { WidgetSnapshot } from '../../../shared/services/HomeWidget';
import { describeEvent } from '../../activity/model/describeEvent';
import { EVENT_APPEARANCE, isKnownEvent } from '../../activity/model/eventAppearance';

export const WIDGET_EVENT_COUNT = 3;

export interface WidgetData {
  balances: Balance[];
  /** The sum in the home currency. Null if that needs exchange rates that are unavailable. */
  total: Balance | null;
  /** Newest first. */
  events: AuditEvent[];
}

interface SnapshotOptions {
  updatedAt: Date;
  t: TFunction;
  locale: string;
}

export function createWidgetSnapshot(
  { balances, total, events }: WidgetData,
  { updatedAt, t, locale }: SnapshotOptions,
): WidgetSnapshot {
  function formatMoney({ amountMinor, currency }: Balance): string {
    return formatAmount(amountMinor, currency, locale);
  }

  function formatTotal(): string {
    if (!total) {
      return balances.map(formatMoney).join(' + ');
    }
    const amount = formatMoney(total);
    const isConverted = balances.some(({ currency }) => currency !== total.currency);
    return isConverted ? t('widget.approximateTotal', { amount }) : amount;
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
    events: events
      .filter(isKnownEvent)
      .slice(0, WIDGET_EVENT_COUNT)
      .map((event) => ({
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
