import { type Debt, type DebtStatus, isDebtOverdue } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectDebtor } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import type { Tone } from '../../../shared/theme/palette';
import { useLocalTime } from '../../../shared/time/useLocalTime';
import { Badge } from '../../../shared/ui/Badge';
import type { IconName } from '../../../shared/ui/Icon';
import { listAcceptedChannels } from '../model/attention';
import { getSettlementStatus, selectKindSums } from '../model/paymentKinds';

const STATUS_APPEARANCE: Record<
  DebtStatus | 'overdue' | 'unreminded',
  { icon: IconName; tone: Tone }
> = {
  scheduled: { icon: 'calendar-outline', tone: 'info' },
  active: { icon: 'notifications-outline', tone: 'success' },
  unreminded: { icon: 'notifications-off-outline', tone: 'success' },
  overdue: { icon: 'alert-circle-outline', tone: 'error' },
  claimed: { icon: 'chatbubble-ellipses-outline', tone: 'warning' },
  paid: { icon: 'checkmark', tone: 'neutral' },
  cancelled: { icon: 'close', tone: 'neutral' },
};

export function StatusBadge({ debt }: { debt: Debt }): ReactNode {
  const { t } = useTranslation();
  const { today } = useLocalTime();
  const status = isDebtOverdue(debt, today) ? 'overdue' : debt.status;
  const debtor = useAppSelector((state) => selectDebtor(state, debt.debtorId));
  const labelKey = useAppSelector((state) =>
    status === 'paid' ? getSettlementStatus(selectKindSums(state, debt)) : status,
  );

  const hasReminders = !debt.remindersPaused && listAcceptedChannels(debt, debtor).length > 0;
  const appearance =
    STATUS_APPEARANCE[status === 'active' && !hasReminders ? 'unreminded' : status];

  return <Badge {...appearance} label={t(`debts.statuses.${labelKey}`)} />;
}
