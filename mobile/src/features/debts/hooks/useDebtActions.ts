import type { Debt } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';

import { useActionConfirmation } from './useActionConfirmation';
import { useEditScope } from './useEditScope';
import { useSubmitWrite } from '../../../shared/offline/queue/useSubmitWrite';
import { getExpectedDeletionValues, getShownBalance, getShownReplies } from '../model/shownValues';

interface DebtActions {
  editDebt: () => void;
  togglePause: () => void;
  cancelDebt: () => void;
  deleteDebt: () => void;
}

/** Each write carries the values of the `debt` that its dialog showed, even after a later poll. */
export function useDebtActions(debt: Debt): DebtActions {
  const navigation = useNavigation();
  const requestActionConfirmation = useActionConfirmation(debt);
  const requestEditScope = useEditScope();
  const submitWrite = useSubmitWrite();
  const recordId = debt.id;

  function togglePause(): void {
    // `expected` omits `remindersPaused`, because its only other value is the requested one.
    const expected = { debtorId: debt.debtorId };
    const fields = { remindersPaused: !debt.remindersPaused };
    requestEditScope({ type: 'updateDebt', recordId, fields, expected }, submitWrite);
  }

  function submitCancellation({ applyToSeries }: { applyToSeries: boolean }): void {
    const expected = { ...getShownBalance(debt), ...getShownReplies(debt) };
    submitWrite({ type: 'changeDebtStatus', recordId, action: 'cancel', applyToSeries, expected });
  }

  function submitDeletion({ applyToSeries }: { applyToSeries: boolean }): void {
    const expected = getExpectedDeletionValues(debt);
    if (submitWrite({ type: 'deleteDebt', recordId, applyToSeries, expected })) {
      navigation.goBack();
    }
  }

  return {
    editDebt: () => navigation.navigate('DebtEditor', { debtId: debt.id }),
    togglePause,
    cancelDebt: () => requestActionConfirmation('cancel', submitCancellation),
    deleteDebt: () => requestActionConfirmation('delete', submitDeletion),
  };
}
