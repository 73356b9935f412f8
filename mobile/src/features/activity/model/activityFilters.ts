import type { AuditEventType } from '@dueleaf/domain';

/** The event types of each filter. The keys are in display order. */
export const EVENT_TYPES_BY_FILTER = {
  all: undefined,
  payments: ['paid', 'payment_recorded', 'payment_deleted'],
  replies: [
    'claimed_paid',
    'claim_withdrawn',
    'claim_rejected',
    'promised',
    'disputed',
    'dispute_answered',
    'acknowledged',
  ],
  sent: ['reminder_sent', 'shared', 'notice_sent'],
  viewed: ['viewed'],
  failed: ['reminder_failed', 'notice_failed'],
  created: ['created'],
  edited: ['edited'],
  cancelled: ['cancelled'],
  optOuts: ['opted_out', 'opted_in'],
  files: ['attachment_added', 'attachment_removed'],
} satisfies Record<string, AuditEventType[] | undefined>;

export type EventFilter = keyof typeof EVENT_TYPES_BY_FILTER;

export const EVENT_FILTERS = Object.keys(EVENT_TYPES_BY_FILTER) as EventFilter[];
