import type { AuditEvent, Channel, DebtFields } from '@dueleaf/domain';
import type { TFunction } from 'i18next';

function formatChangedFields(detail: string | null, t: TFunction): string {
  const fieldNames = (detail ?? '').split(/,\s*/) as (keyof DebtFields)[];
  const labels = fieldNames.map((name) => t([`activity.fields.${name}`, 'activity.fields.other']));
  return [...new Set(labels)].join(', ');
}

/** Returns one sentence for `event`. `amount` is its formatted amount. */
export function describeEvent(event: AuditEvent, amount: string, t: TFunction): string {
  const values = { name: event.debtorName, amount };

  if (event.paymentKind && event.paymentKind !== 'money') {
    const action = event.type === 'payment_deleted' ? 'deleted' : 'recorded';
    return t(`activity.events.${event.paymentKind}.${action}`, values);
  }

  switch (event.type) {
    case 'created':
      return t(`activity.events.${event.actor === 'system' ? 'cycle_created' : 'created'}`, values);
    case 'edited':
      return t('activity.events.edited', {
        ...values,
        fields: formatChangedFields(event.detail, t),
      });
    case 'reminder_sent':
    case 'reminder_failed':
    case 'opted_out':
    case 'opted_in':
      return t(`activity.events.${event.type}.${event.detail as Channel}`, values);
    case 'attachment_added':
    case 'attachment_removed':
      return t(`activity.events.${event.type}`, { ...values, fileName: event.detail });
    case 'claim_rejected':
      return t(
        `activity.events.${event.reason === 'already_recorded' ? 'claim_already_recorded' : 'claim_rejected'}`,
        values,
      );
    default:
      return t(`activity.events.${event.type}`, values);
  }
}
