import type { Debtor } from '@dueleaf/domain';

import type { DebtForm } from './useDebtForm';
import { selectRuleContext } from '../../../shared/offline/account/accountSelectors';
import { useAppStore } from '../../../shared/store/storeHooks';
import { listUsableChannels, selectInitialChoice } from '../model/reminderChoice';

/**
 * Returns a function that adapts the reminder fields of `form` to a newly selected debtor. Call it
 * before `debtorId` is set.
 */
export function useAdaptToDebtor(form: DebtForm, isNewDebt: boolean): (debtor: Debtor) => void {
  const store = useAppStore();

  function keepUsableChannels(debtor: Debtor): void {
    const selectedChannels = form.getValues('channels');
    const usableChannels = listUsableChannels(debtor, selectRuleContext(store.getState()));
    const keptChannels = selectedChannels.filter((channel) => usableChannels.includes(channel));

    if (selectedChannels.length > 0 && usableChannels.length > 0) {
      form.setValue(
        'channels',
        keptChannels.length > 0 ? keptChannels : usableChannels.slice(0, 1),
      );
    }
  }

  return (debtor) => {
    if (debtor.id === form.getValues('debtorId')) {
      return;
    }

    const initialChoice = selectInitialChoice(store.getState(), debtor.id);
    if (isNewDebt && initialChoice && !form.getFieldState('channels').isTouched) {
      form.setValue('channels', initialChoice.channels);
      form.setValue('remindersPaused', initialChoice.remindersPaused);
    } else {
      keepUsableChannels(debtor);
    }

    // The server clears a stored `reminderMessage` when `debtorId` changes.
    if (!isNewDebt) {
      const { debtorId, reminderMessage = '' } = form.formState.defaultValues ?? {};
      form.setValue('reminderMessage', debtor.id === debtorId ? reminderMessage : '');
    }
  };
}
