import { type DebtFields, exceedsOpenDebtLimit, findAddedProFeature } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';

import type { PaywallReason } from '../../../shared/navigation/routeParams';
import { selectOpenDebtCount, selectUser } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';

/** Each function returns whether the plan allows the change, and opens the paywall if not. */
interface PlanCheck {
  checkNewDebts: (debts: readonly DebtFields[]) => boolean;
  checkEdit: (fields: DebtFields, previousFields: DebtFields) => boolean;
}

export function usePlanCheck(): PlanCheck {
  const navigation = useNavigation();
  const { plan } = useAppSelector(selectUser);
  const openDebtCount = useAppSelector(selectOpenDebtCount);

  function checkPlanOrOpenPaywall(reason: PaywallReason | null): boolean {
    if (plan === 'pro' || !reason) {
      return true;
    }
    navigation.navigate('Paywall', { reason });
    return false;
  }

  return {
    checkNewDebts: (debts) =>
      exceedsOpenDebtLimit(plan, openDebtCount + debts.length)
        ? checkPlanOrOpenPaywall('debtLimit')
        : debts.every((fields) => checkPlanOrOpenPaywall(findAddedProFeature(fields))),
    checkEdit: (fields, previousFields) =>
      checkPlanOrOpenPaywall(findAddedProFeature(fields, previousFields)),
  };
}
