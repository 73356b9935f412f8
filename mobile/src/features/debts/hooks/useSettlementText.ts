import { type Debt, getPaidMinor } from '@dueleaf/domain';
import { shallowEqual } from 'react-redux';

import { usePaymentTexts } from './usePaymentTexts';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { selectKindSums } from '../model/paymentKinds';

/** Returns the sum of each payment kind of `debt`, or null if it has only payments of money. */
export function useSettlementText(debt: Debt): string | null {
  const { describeKindSums } = usePaymentTexts();
  const sums = useAppSelector((state) => selectKindSums(state, debt), shallowEqual);

  return sums.money < getPaidMinor(debt) ? describeKindSums(sums, debt.currency) : null;
}
