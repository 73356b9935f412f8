import storedState from './fixtures/storedState.json';
import { createDrafts } from '../../src/features/splits/model/draftDebts';
import { replaceParticipant } from '../../src/features/splits/model/splitEdits';
import { restoreSplitState } from '../../src/features/splits/model/splitWrites';

const CONTEXT = { plan: 'pro', today: '2027-03-01' };
const RECORDS = { debtors: {}, debtsByDebtorId: new Map() };

it('lets the lender replace the deleted debtor of a split that the release queued', () => {
  const writes = JSON.parse(JSON.parse(storedState.asyncStorage['persist:writeQueue']).writes);
  const write = writes.find(({ type }) => type === 'createReceiptDebts');
  const state = restoreSplitState(write, RECORDS, CONTEXT);

  const split = replaceParticipant(state.split, write.debts[0].debtorId, 'cleo');

  expect(createDrafts({ ...state, split }, RECORDS, CONTEXT)).toMatchObject([
    { fields: { debtorId: 'cleo', title: 'Lunch', amountMinor: 900, dueDate: '2027-06-01' } },
  ]);
});
