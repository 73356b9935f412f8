import {
  type CalendarDate,
  type Debt,
  type Debtor,
  type DebtStatus,
  isDebtOverdue,
  isRemindedByLender,
} from '@dueleaf/domain';

import { listAcceptedChannels } from './attention';
import type { Tone } from '../../../shared/theme/palette';
import type { IconName } from '../../../shared/ui/Icon';

type DisplayedStatus = DebtStatus | 'overdue';

interface StatusAppearance {
  icon: IconName;
  tone: Tone;
}

const STATUS_APPEARANCE: Record<Exclude<DisplayedStatus, 'active'>, StatusAppearance> = {
  scheduled: { icon: 'calendar-outline', tone: 'info' },
  overdue: { icon: 'alert-circle-outline', tone: 'error' },
  claimed: { icon: 'chatbubble-ellipses-outline', tone: 'warning' },
  paid: { icon: 'checkmark', tone: 'neutral' },
  cancelled: { icon: 'close', tone: 'neutral' },
};

/** Shows who sends the reminders: the lender, Dueleaf or nobody. */
function getActiveIcon(debt: Debt, debtor: Debtor | undefined): IconName {
  if (isRemindedByLender(debt)) {
    return 'person-outline';
  }
  const hasReminders = !debt.remindersPaused && listAcceptedChannels(debt, debtor).length > 0;
  return hasReminders ? 'notifications-outline' : 'notifications-off-outline';
}

export function getStatusAppearance(
  debt: Debt,
  debtor: Debtor | undefined,
  today: CalendarDate,
): StatusAppearance & { status: DisplayedStatus } {
  const status = isDebtOverdue(debt, today) ? 'overdue' : debt.status;

  return status === 'active'
    ? { status, icon: getActiveIcon(debt, debtor), tone: 'success' }
    : { status, ...STATUS_APPEARANCE[status] };
}
