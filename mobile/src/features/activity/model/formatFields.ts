import type {
  CalendarDate,
  Currency,
  Debtor,
  Instant,
  NotificationType,
  PaymentMethod,
} from '@dueleaf/domain';
import type { TFunction } from 'i18next';

import { LANGUAGE_NAMES } from '../../../shared/i18n/languageNames';
import type { Formatters } from '../../../shared/i18n/useFormatters';
import type { FieldName, FieldValues } from '../../../shared/offline/writeTypes/fieldValues';
import { joinDetails } from '../../../shared/text/joinDetails';
import { summarizePaymentMethod } from '../../paymentMethods/model/paymentMethodDisplay';

export interface FormatContext extends Pick<
  Formatters,
  'formatMoney' | 'formatDay' | 'formatInstant'
> {
  t: TFunction;
  debtors: Record<string, Pick<Debtor, 'name'>>;
  /** The currency of the amounts in values that have no `currency`. */
  currency: Currency;
}

type Formatter<Value> = (value: Value, context: FormatContext, values: FieldValues) => string;

const formatText: Formatter<string> = (text) => text;
const formatDate: Formatter<CalendarDate> = (date, { formatDay }) => formatDay(date);
const formatTime: Formatter<Instant> = (instant, { formatInstant }) => formatInstant(instant);
const formatFlag: Formatter<boolean> = (isSet, { t }) =>
  t(isSet ? 'sync.values.yes' : 'sync.values.no');
const formatMinorAmount: Formatter<number> = (amountMinor, { formatMoney, currency }) =>
  formatMoney(amountMinor, currency);

const formatMethod: Formatter<PaymentMethod> = (method, { t }) =>
  joinDetails([
    t(`paymentMethods.types.${method.type}`),
    summarizePaymentMethod(method),
    ...(method.type === 'bank_transfer' ? [method.bic, method.accountHolder] : []),
  ]);

/** Excludes the fields that the device sets, and `receivedCurrency`, which its amount shows. */
export type VisibleFieldName = Exclude<FieldName, 'contactRef' | 'pushToken' | 'receivedCurrency'>;

/** In display order. */
const FORMATTERS: { [Name in VisibleFieldName]: Formatter<NonNullable<FieldValues[Name]>> } = {
  groupTitle: formatText,
  title: formatText,
  debtorId: (id, { debtors, t }) => debtors[id]?.name ?? t('sync.values.missingDebtor'),
  status: (status, { t }) => t(`debts.statuses.${status}`),
  amountMinor: formatMinorAmount,
  outstandingMinor: formatMinorAmount,
  claimedAmountMinor: formatMinorAmount,
  totalMinor: formatMinorAmount,
  currency: formatText,
  items: (items, { formatMoney, currency }) =>
    items
      .map(({ label, amountMinor }) => joinDetails([label, formatMoney(amountMinor, currency)]))
      .join('\n'),
  receivedAmountMinor: (amountMinor, { formatMoney, currency }, { receivedCurrency }) =>
    formatMoney(amountMinor, receivedCurrency ?? currency),
  kind: (kind, { t }) => t(`sync.values.kinds.${kind}`),
  reason: (reason, { t }) => t(`sync.values.reasons.${reason}`),
  notes: formatText,
  note: formatText,
  message: formatText,
  reminderMessage: formatText,
  disputeMessage: formatText,
  claimedAt: formatTime,
  disputedAt: formatTime,
  paidDate: formatDate,
  loanDate: formatDate,
  startDate: formatDate,
  dueDate: formatDate,
  dueOffsetDays: (count, { t }) => t('reminders.days', { count }),
  installmentPlan: (
    { amountMinor, cadence, firstDueDate },
    { t, formatMoney, formatDay, currency },
  ) =>
    t(`sync.values.plans.${cadence}`, {
      amount: formatMoney(amountMinor, currency),
      date: formatDay(firstDueDate),
    }),
  active: formatFlag,
  alertEmailsEnabled: formatFlag,
  recurrence: (recurrence, { t }) => t(`series.recurrences.${recurrence}`),
  cadence: (cadence, { t }) => t(`series.recurrences.${cadence}`),
  channels: (channels, { t }) =>
    channels.map((channel) => t(`reminders.channels.${channel}`)).join(', '),
  reminderIntervalDays: (count, { t }) => t('reminders.everyDays', { count }),
  remindersPaused: formatFlag,
  reminderTone: (tone, { t }) => t(`sync.values.tones.${tone}`),
  notifyDebtor: formatFlag,
  name: formatText,
  email: formatText,
  phone: formatText,
  language: (language) => LANGUAGE_NAMES[language],
  displayName: formatText,
  homeCurrency: formatText,
  timeZone: formatText,
  locale: formatText,
  method: formatMethod,
  paymentMethods: (methods, context, values) =>
    methods.map((method) => formatMethod(method, context, values)).join('\n'),
  notificationSettings: (settings, context, values) =>
    (Object.entries(settings) as [NotificationType, boolean][])
      .map(([type, isOn]) =>
        joinDetails([
          context.t(`settings.notifications.${type}`),
          formatFlag(isOn, context, values),
        ]),
      )
      .join('\n'),
};

export function listVisibleFields(values: FieldValues): VisibleFieldName[] {
  return (Object.keys(FORMATTERS) as VisibleFieldName[]).filter(
    (name) => values[name] !== undefined,
  );
}

export function formatField<Name extends VisibleFieldName>(
  name: Name,
  values: FieldValues,
  context: FormatContext,
): string {
  const value = values[name];
  const currency = values.currency ?? context.currency;
  const text =
    value === null || value === undefined
      ? ''
      : FORMATTERS[name](value, { ...context, currency }, values);
  return text || context.t('sync.values.none');
}
