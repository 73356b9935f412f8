import { describe, expect, it } from 'vitest';

import {
  createClaimedDebt,
  createContext,
  createSentDebt,
  createTestDebtor,
  getUpdatedDebt,
  START_TIME,
} from '../../../test/builders';
import type { Debt } from '../../debts/debtSchemas';
import { applyDebtorEdit } from '../applyDebtorEdit';
import { applyDebtorMerge } from '../applyDebtorMerge';
import type { Debtor, UpdateDebtorRequest } from '../debtorSchemas';

const NEW_EMAIL = { email: 'new@example.com' };
const NEW_PHONE = { phone: '+442079460999' };

function editAddress(debt: Debt, request: UpdateDebtorRequest) {
  const debtor = createTestDebtor({ statementSentChannels: ['email'] });
  return applyDebtorEdit(
    { debtor, debts: [debt], series: [] },
    request,
    createContext('2027-03-02T21:00'),
  );
}

it('keeps an emailed link when the phone number changes', () => {
  expect(editAddress(createSentDebt(), NEW_PHONE).updatedDebts).toEqual([]);
});

it.each(['active', 'paid'] as const)('replaces the emailed link of a debt that is %s', (status) => {
  expect(getUpdatedDebt(editAddress(createSentDebt({ status }), NEW_EMAIL)).viewToken).toBe(
    'newToken',
  );
});

it.each([
  [{}, '2027-03-03T09:00:00.000Z'],
  [{ remindersPaused: true }, null],
  [{ firstPromisedDate: '2027-03-20' }, '2027-03-20T09:00:00.000Z'],
])('sends the new link of a debt with %j at %s', (fields, expectedTime) => {
  expect(getUpdatedDebt(editAddress(createSentDebt(fields), NEW_EMAIL)).nextReminderAt).toBe(
    expectedTime,
  );
});

it.each([
  [undefined, { status: 'claimed', claimMessage: 'Sent', promisedDate: '2027-03-20' }],
  [true, { status: 'active', claimMessage: null, promisedDate: null }],
])('with wasAddressWrong %s, leaves the replies %j', (wasAddressWrong, expectedReplies) => {
  const debt = createClaimedDebt(500, { promisedDate: '2027-03-20' });

  expect(getUpdatedDebt(editAddress(debt, { ...NEW_EMAIL, wasAddressWrong }))).toMatchObject(
    expectedReplies,
  );
});

it("clears the previous recipient's last view", () => {
  expect(
    getUpdatedDebt(editAddress(createSentDebt({ lastViewedAt: START_TIME }), NEW_EMAIL))
      .lastViewedAt,
  ).toBeNull();
});

it.each([
  [NEW_EMAIL, 'newToken'],
  [NEW_PHONE, 'statementToken'],
])('after %j, an emailed statement has the token %s', (request, statementToken) => {
  expect(editAddress(createSentDebt(), request).updatedDebtors).toMatchObject([{ statementToken }]);
});

describe('a merge', () => {
  function mergeInto(fields: Partial<Debtor>) {
    const source = {
      debtor: createTestDebtor({ optedOutChannels: ['email'] }),
      debts: [createSentDebt()],
      series: [],
    };
    const debtor = createTestDebtor({ id: 'dan', ...fields });
    return applyDebtorMerge({ debtor, source }, { sourceDebtorId: 'ana' }, createContext());
  }

  it.each([
    [{ email: null }, { email: 'ana@example.com', optedOutChannels: ['email'] }],
    [NEW_EMAIL, { email: 'new@example.com', optedOutChannels: [] }],
  ])('into a debtor with %j gives %j', (fields, expectedDebtor) => {
    expect(mergeInto(fields).updatedDebtors).toMatchObject([expectedDebtor]);
  });

  it.each([
    [{ email: null }, 'viewToken'],
    [NEW_EMAIL, 'newToken'],
  ])('into a debtor with %j leaves an emailed debt with %s', (fields, viewToken) => {
    expect(mergeInto(fields).updatedDebts).toMatchObject([{ viewToken }]);
  });
});
