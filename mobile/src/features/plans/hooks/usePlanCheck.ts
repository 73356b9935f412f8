import { type DebtFields, findAddedProFeature } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';

import { useAppSelector } from '../../../shared/store/storeHooks';
import { selectIsAtDebtLimit, selectIsPro } from '../model/planSelectors';

/**
 * Returns a function that tells whether the plan allows saving `fields`, and opens the paywall if
 * not. `previousFields` is absent for a new debt.
 */
export function usePlanCheck(): (fields: DebtFields, previousFields?: DebtFields) => boolean {
  const navigation = useNavigation();
  const isPro = useAppSelector(selectIsPro);
  const isAtDebtLimit = useAppSelector(selectIsAtDebtLimit);

  return (fields, previousFields) => {
    const reason =
      isAtDebtLimit && !previousFields ? 'debtLimit' : findAddedProFeature(fields, previousFields);
    if (isPro || !reason) {
      return true;
    }
    navigation.navigate('Paywall', { reason });
    return false;
  };
}
