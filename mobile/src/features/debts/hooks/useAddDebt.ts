import { useNavigation } from '@react-navigation/native';

import { useAppSelector } from '../../../shared/store/storeHooks';
import { selectIsAtDebtLimit } from '../../plans/model/planSelectors';

/**
 * Returns a function that opens DebtEditor for a new debt, or Paywall first if the plan's open debt
 * limit is reached.
 */
export function useAddDebt(debtorId?: string): () => void {
  const navigation = useNavigation();
  const isAtDebtLimit = useAppSelector(selectIsAtDebtLimit);

  return () => {
    if (isAtDebtLimit) {
      navigation.navigate('Paywall', { reason: 'debtLimit', nextEditorParams: { debtorId } });
    } else {
      navigation.navigate('DebtEditor', { debtorId });
    }
  };
}
