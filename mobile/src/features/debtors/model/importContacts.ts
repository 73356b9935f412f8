import type { DebtorFields } from '@dueleaf/domain';

import { findMatchingDebtor } from './findMatchingDebtor';
import { selectDebtors } from '../../../shared/offline/account/accountSelectors';
import { enqueueWrite } from '../../../shared/offline/queue/enqueueWrite';
import type { AddressBookEntry } from '../../../shared/services/AddressBook';
import type { AppThunk } from '../../../shared/store/rootState';

export interface ContactChoice {
  contact: AddressBookEntry;
  fields: DebtorFields;
}

interface ImportResult {
  /** One id per imported choice. Shorter than `choices` if the write queue became full. */
  debtorIds: string[];
  createdCount: number;
}

/**
 * Queues a `createDebtor` write for each choice that matches no debtor. Debtors queued for earlier
 * `choices` count as matches.
 */
export function importContacts(choices: readonly ContactChoice[]): AppThunk<ImportResult> {
  return (dispatch, getState, { services }) => {
    const result: ImportResult = { debtorIds: [], createdCount: 0 };

    for (const { contact, fields } of choices) {
      const debtor = findMatchingDebtor(selectDebtors(getState()), contact);
      if (debtor) {
        result.debtorIds.push(debtor.id);
        continue;
      }
      const recordId = services.generateUuid();
      if (!dispatch(enqueueWrite({ type: 'createDebtor', recordId, fields }))) {
        break;
      }
      result.debtorIds.push(recordId);
      result.createdCount += 1;
    }
    return result;
  };
}
