import { type Debt, type DebtStatus, isDebtOverdue } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../../shared/store/storeHooks';
import type { Tone } from '../../../shared/theme/palette';
import { useLocalTime } from '../../../shared/time/useLocalTime';
import { Badge } from '../../../shared/ui/Badge';
import type { IconName } from '../../../shared/ui/Icon';
import { getSettlementStatus, selectKindSums } from '../model/paymentKinds';

const STATUS_APPEARANCE: Record<DebtStatus | 'overdue', { icon: IconName; tone: Tone }> = {
  scheduled: { icon: 'calendar-outline', tone: 'info' },
  active: { icon: 'notifications-outline', tone: 'success' },
  overdue: { icon: 'alert-circle-outline', tone: 'error' },
  claimed: { icon: 'chatbubble-ellipses-outline', tone: 'warning' },
  paid: { icon: 'checkmark', tone: 'neutral' },
  cancelled: { icon: 'close', tone: 'neutral' },
};

export function StatusBadge({ debt }: { debt: Debt }): ReactNode {
  const { t } = useTranslation();
  const { today } = useLocalTime();
  const status = isDebtOverdue(debt, today) ? 'overdue' : debt.status;
  const labelKey = useAppSelector((state) =>
    status === 'paid' ? getSettlementStatus(selectKindSums(state, debt)) : status,
  );

  return <Badge {...STATUS_APPEARANCE[status]} label={t(`debts.statuses.${labelKey}`)} />;
}
