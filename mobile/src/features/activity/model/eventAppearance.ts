import type { AuditEvent, AuditEventType } from '@dueleaf/domain';

import type { Tone } from '../../../shared/theme/palette';
import type { IconName } from '../../../shared/ui/Icon';

export const EVENT_APPEARANCE: Record<AuditEventType, { icon: IconName; tone: Tone }> = {
  created: { icon: 'add-circle-outline', tone: 'success' },
  edited: { icon: 'create-outline', tone: 'neutral' },
  reminder_sent: { icon: 'paper-plane-outline', tone: 'info' },
  reminder_failed: { icon: 'alert-circle-outline', tone: 'error' },
  viewed: { icon: 'eye-outline', tone: 'neutral' },
  claimed_paid: { icon: 'chatbubble-ellipses-outline', tone: 'warning' },
  paid: { icon: 'checkmark-circle-outline', tone: 'success' },
  claim_rejected: { icon: 'arrow-undo-outline', tone: 'error' },
  cancelled: { icon: 'close-circle-outline', tone: 'neutral' },
  attachment_added: { icon: 'attach-outline', tone: 'neutral' },
  payment_recorded: { icon: 'arrow-down-outline', tone: 'success' },
  payment_deleted: { icon: 'trash-outline', tone: 'neutral' },
  promised: { icon: 'calendar-outline', tone: 'info' },
  disputed: { icon: 'flag-outline', tone: 'warning' },
  opted_out: { icon: 'notifications-off-outline', tone: 'warning' },
  opted_in: { icon: 'notifications-outline', tone: 'info' },
  claim_withdrawn: { icon: 'arrow-undo-outline', tone: 'neutral' },
  dispute_answered: { icon: 'chatbubble-outline', tone: 'info' },
  acknowledged: { icon: 'thumbs-up-outline', tone: 'success' },
  shared: { icon: 'share-outline', tone: 'info' },
  attachment_removed: { icon: 'trash-outline', tone: 'neutral' },
  notice_sent: { icon: 'mail-outline', tone: 'info' },
  notice_failed: { icon: 'alert-circle-outline', tone: 'error' },
};

/** A newer server may report an event type that this version cannot describe. */
export function isKnownEvent(event: AuditEvent): boolean {
  return event.type in EVENT_APPEARANCE;
}
