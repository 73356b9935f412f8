import type { Debtor } from '@dueleaf/domain';

import { type ContactChoice, getMissingAddresses, matchChoice } from './contactChoice';
import { getPreviousValues } from '../../../shared/forms/getChangedFields';
import { selectDebtors } from '../../../shared/offline/account/accountSelectors';
import { enqueueWrite } from '../../../shared/offline/queue/enqueueWrite';
import type { Write, WriteOfType } from '../../../shared/offline/queue/writes';
import type { AppThunk } from '../../../shared/store/rootState';

interface ImportResult {
  /** One id per imported choice. Shorter than `choices` if the write queue became full. */
  debtorIds: string[];
  createdCount: number;
  updatedCount: number;
}

function buildAddressEdit(debtor: Debtor, choice: ContactChoice): WriteOfType<'updateDebtor'> {
  const fields = getMissingAddresses(debtor, choice.fields);
  return {
    type: 'updateDebtor',
    recordId: debtor.id,
    fields,
    expected: getPreviousValues(fields, debtor),
  };
}

/**
 * Queues a `createDebtor` write for each choice that matches no debtor, and an `updateDebtor` write
 * for each that adds a missing address. Debtors queued for earlier `choices` count as matches.
 */
export function importContacts(choices: readonly ContactChoice[]): AppThunk<ImportResult> {
  return (dispatch, getState, { services }) => {
    const result: ImportResult = { debtorIds: [], createdCount: 0, updatedCount: 0 };

    for (const choice of choices) {
      const match = matchChoice(selectDebtors(getState()), choice);
      const debtor = match?.isSamePerson ? match.debtor : undefined;
      const recordId = debtor?.id ?? services.generateUuid();
      const write: Write & { fields: object } = debtor
        ? buildAddressEdit(debtor, choice)
        : { type: 'createDebtor', recordId, fields: choice.fields };

      if (Object.keys(write.fields).length > 0) {
        if (!dispatch(enqueueWrite(write))) {
          break;
        }
        result[debtor ? 'updatedCount' : 'createdCount'] += 1;
      }
      result.debtorIds.push(recordId);
    }
    return result;
  };
}
