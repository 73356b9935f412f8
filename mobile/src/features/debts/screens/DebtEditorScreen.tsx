import { isOpenStatus } from '@dueleaf/domain';
import { type ReactNode, useState } from 'react';

import type { ScreenProps } from '../../../shared/navigation/routeParams';
import { selectDebt } from '../../../shared/offline/account/accountSelectors';
import { MissingRecordScreen } from '../../../shared/offline/components/MissingRecordScreen';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { ClosedDebtEditor } from '../components/editor/ClosedDebtEditor';
import { OpenDebtEditor } from '../components/editor/OpenDebtEditor';

export function DebtEditorScreen(props: ScreenProps<'DebtEditor'>): ReactNode {
  const { debtId, refusedKey } = props.route.params;
  // Fixed when the editor opens, so that a poll cannot replace the form while it is being filled.
  const [debt] = useState(useAppSelector((state) => selectDebt(state, debtId)));

  if (debtId && !debt) {
    return <MissingRecordScreen />;
  }
  if (debt && !isOpenStatus(debt.status)) {
    return <ClosedDebtEditor debt={debt} refusedKey={refusedKey} />;
  }
  return <OpenDebtEditor {...props} />;
}
