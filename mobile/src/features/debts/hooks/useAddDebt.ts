import { useNavigation } from '@react-navigation/native';

import { useAppSelector } from '../../../shared/store/storeHooks';
import { selectIsAtDebtLimit } from '../../plans/model/planSelectors';

/** Returns a function that opens the editor for a new debt, by way of the paywall if necessary. */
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
