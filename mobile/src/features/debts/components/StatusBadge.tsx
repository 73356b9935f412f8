import type { Debt } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectDebtor } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { useLocalTime } from '../../../shared/time/useLocalTime';
import { Badge } from '../../../shared/ui/Badge';
import { getSettlementStatus, selectKindSums } from '../model/paymentKinds';
import { getStatusAppearance } from '../model/statusAppearance';

export function StatusBadge({ debt }: { debt: Debt }): ReactNode {
  const { t } = useTranslation();
  const { today } = useLocalTime();
  const debtor = useAppSelector((state) => selectDebtor(state, debt.debtorId));
  const { status, icon, tone } = getStatusAppearance(debt, debtor, today);
  const labelKey = useAppSelector((state) =>
    status === 'paid' ? getSettlementStatus(selectKindSums(state, debt)) : status,
  );

  return <Badge icon={icon} tone={tone} label={t(`debts.statuses.${labelKey}`)} />;
}
