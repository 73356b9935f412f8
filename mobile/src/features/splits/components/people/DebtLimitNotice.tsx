import { getDebtCapacity, hasOpenDebtLimit } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  selectOpenDebtCount,
  selectUser,
} from '../../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../../shared/store/storeHooks';
import { AppText } from '../../../../shared/ui/AppText';
import { Notice } from '../../../../shared/ui/feedback/Notice';

interface DebtLimitNoticeProps {
  newDebtCount: number;
  onUpgrade: () => void;
}

/** Shows how many debts the plan still allows, as a warning once `newDebtCount` exceeds that. */
export function DebtLimitNotice({ newDebtCount, onUpgrade }: DebtLimitNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { plan } = useAppSelector(selectUser);
  const openDebtCount = useAppSelector(selectOpenDebtCount);

  if (!hasOpenDebtLimit(plan)) {
    return null;
  }

  const remainingCount = getDebtCapacity(plan, openDebtCount);
  const message = t('splits.freeLimit', { count: remainingCount });

  return newDebtCount > remainingCount ? (
    <Notice
      tone="warning"
      message={message}
      action={{ label: t('splits.upgrade'), onPress: onUpgrade }}
    />
  ) : (
    <AppText variant="subtitle" color="secondaryText">
      {message}
    </AppText>
  );
}
