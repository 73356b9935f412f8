import { createEmptySplit, LENDER_ID } from '@dueleaf/domain';

import { applyDraftEdit, createDrafts } from '../draftDebts';
import { changeCurrency, replaceParticipant, toggleParticipant } from '../splitEdits';
import { createSplitState } from '../splitState';
import { buildSplitWrite, restoreSplitState } from '../splitWrites';

const CONTEXT = { plan: 'pro', today: '2027-03-01', createLinkToken: () => '' };
const DEBTORS = {
  ana: {
    id: 'ana',
    name: 'Ana',
    email: 'ana@example.com',
    phone: null,
    optedOutChannels: [],
    refusedChannels: [],
  },
  ben: {
    id: 'ben',
    name: 'Ben',
    email: null,
    phone: null,
    optedOutChannels: [],
    refusedChannels: [],
  },
};
const RECORDS = { debtors: DEBTORS, debtsByDebtorId: new Map() };
const ITEM_SPLIT = {
  ...createEmptySplit('EUR'),
  mode: 'items',
  tipMinor: 100,
  participantIds: ['ana', 'ben', LENDER_ID],
  items: [
    { id: '0', label: 'Tea', amountMinor: 400, participantIds: ['ana'] },
    { id: '1', label: 'Pie', amountMinor: 600, participantIds: ['ben', LENDER_ID] },
  ],
};
const STATE = { ...createSplitState('2027-03-01', 'EUR', 'friendly'), split: ITEM_SPLIT };

function getDebts(state, records = {}) {
  return createDrafts(state, { ...RECORDS, ...records }, CONTEXT).map((draft) => draft.fields);
}

function editFirstDraft(fields) {
  const [draft] = createDrafts(STATE, RECORDS, CONTEXT);
  return applyDraftEdit(STATE, draft, { ...draft.fields, ...fields });
}

function buildWrite(state, refusedWrite?) {
  const drafts = createDrafts(state, RECORDS, CONTEXT);
  return buildSplitWrite(state, drafts, { refusedWrite, generateUuid: () => 'new' });
}

describe('the drafts of a split', () => {
  it('leave the reminders of a debtor without an email to the lender', () => {
    expect(getDebts(STATE)).toMatchObject([
      { channels: ['email'], remindersPaused: false },
      { channels: [], remindersPaused: true },
    ]);
  });

  it('email no debtor who has opted out', () => {
    const debtors = { ...DEBTORS, ana: { ...DEBTORS.ana, optedOutChannels: ['email'] } };

    expect(getDebts(STATE, { debtors })[0].channels).toEqual([]);
  });

  it.each([
    [undefined, []],
    ['dueleaf', ['email']],
  ])(
    'with sender %s, have channels %j after a debt that the lender reminds',
    (sender, channels) => {
      const state = { ...STATE, settings: { ...STATE.settings, sender } };
      const debtsByDebtorId = new Map([['ana', [{ channels: [], remindersPaused: true }]]]);

      expect(getDebts(state, { debtsByDebtorId })[0].channels).toEqual(channels);
    },
  );

  it("keep one debtor's due date when the common one changes", () => {
    const state = editFirstDraft({ dueDate: '2027-05-01' });

    const debts = getDebts({ ...state, settings: { ...state.settings, dueDate: '2027-04-01' } });

    expect(debts.map((debt) => debt.dueDate)).toEqual(['2027-05-01', '2027-04-01']);
  });

  it('replace an edited amount when its share changes', () => {
    const state = editFirstDraft({ amountMinor: 900 });

    const [debt] = getDebts({ ...state, split: { ...ITEM_SPLIT, tipMinor: 0 } });

    expect(debt.amountMinor).toBe(400);
  });
});

describe('a refused split', () => {
  it('reopens with its mode, tip and assignments', () => {
    expect(restoreSplitState(buildWrite(STATE), RECORDS, CONTEXT).split).toEqual(ITEM_SPLIT);
  });

  it("reopens with each debtor's edit", () => {
    const write = buildWrite(editFirstDraft({ amountMinor: 900, dueDate: '2027-05-01' }));

    expect(getDebts(restoreSplitState(write, RECORDS, CONTEXT))).toMatchObject([
      { amountMinor: 900, dueDate: '2027-05-01' },
      { amountMinor: 330, dueDate: '2027-03-15' },
    ]);
  });

  it('keeps the ids of its debts when it is saved again', () => {
    const { debts } = buildWrite(STATE, { debts: [{ id: 'old', debtorId: 'ben' }] });

    expect(debts.map((debt) => debt.id)).toEqual(['new', 'old']);
  });
});

describe('editing a split', () => {
  it('transfers the items of a replaced participant', () => {
    const split = replaceParticipant(ITEM_SPLIT, 'ana', 'cleo');

    expect(getDebts({ ...STATE, split })[0]).toMatchObject({ debtorId: 'cleo', amountMinor: 440 });
  });

  it('unassigns the items of a removed participant', () => {
    expect(toggleParticipant(ITEM_SPLIT, 'ana').items[0].participantIds).toEqual([]);
  });

  it('rescales the amounts for a currency without minor units', () => {
    expect(changeCurrency(ITEM_SPLIT, 'JPY')).toMatchObject({
      tipMinor: 1,
      items: [{ amountMinor: 4 }, { amountMinor: 6 }],
    });
  });
});
