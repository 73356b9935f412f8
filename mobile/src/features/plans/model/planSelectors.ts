import { exceedsOpenDebtLimit } from '@dueleaf/domain';

import { selectOpenDebtCount, selectUser } from '../../../shared/offline/account/accountSelectors';
import type { RootState } from '../../../shared/store/rootState';

export function selectIsPro(state: RootState): boolean {
  return selectUser(state).plan === 'pro';
}

export function selectIsAtDebtLimit(state: RootState): boolean {
  return exceedsOpenDebtLimit(selectUser(state).plan, selectOpenDebtCount(state) + 1);
}
