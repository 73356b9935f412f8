import type { Debt, LenderStatusAction } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';

import { useActionConfirmation } from './useActionConfirmation';
import { useSubmitWrite } from '../../../shared/offline/queue/useSubmitWrite';

interface DebtActions {
  editDebt: () => void;
  togglePause: () => void;
  /** Asks for confirmation first, as does `deleteDebt`. */
  changeStatus: (action: LenderStatusAction) => void;
  deleteDebt: () => void;
}

export function useDebtActions(debt: Debt): DebtActions {
  const navigation = useNavigation();
  const requestActionConfirmation = useActionConfirmation(debt);
  const submitWrite = useSubmitWrite();
  const recordId = debt.id;

  function submitStatusAction(action: LenderStatusAction): void {
    // `claimedAt` identifies the claim, so that a queued confirm or reject cannot apply to a later
    // one.
    const answersClaim = action === 'confirm' || action === 'reject';
    const claimedAt = answersClaim && debt.claimedAt ? debt.claimedAt : undefined;
    submitWrite({ type: 'changeDebtStatus', recordId, action, claimedAt });
  }

  function submitDeletion(): void {
    if (submitWrite({ type: 'deleteDebt', recordId })) {
      navigation.goBack();
    }
  }

  return {
    editDebt: () => navigation.navigate('DebtEditor', { debtId: debt.id }),
    togglePause: () =>
      submitWrite({
        type: 'updateDebt',
        recordId,
        fields: { remindersPaused: !debt.remindersPaused },
      }),
    changeStatus: (action) => requestActionConfirmation(action, () => submitStatusAction(action)),
    deleteDebt: () => requestActionConfirmation('delete', submitDeletion),
  };
}
