import { buildDebt } from '../../../../../test/records';
import { listWaitingClaims, summarizeClaim } from '../claimSummary';

function buildClaimedDebt(fields) {
  return buildDebt({
    status: 'claimed',
    claimedAt: '2027-03-01T10:00:00.000Z',
    claimTotalMinor: 7000,
    ...fields,
  });
}

describe('a claim that covers two debts', () => {
  const claimedDebts = [
    buildClaimedDebt({ title: 'Pizza', amountMinor: 1500, claimedAmountMinor: 2000 }),
    buildClaimedDebt({ title: 'Rent', amountMinor: 5000, claimedAmountMinor: 5000 }),
  ];

  it('is listed once', () => {
    expect(listWaitingClaims(claimedDebts)).toMatchObject([{ title: 'Pizza' }]);
  });

  it("is listed beside another debtor's claim with the same time and total", () => {
    const otherDebt = buildClaimedDebt({ title: 'Taxi', debtorId: 'debtor-2' });

    expect(listWaitingClaims([...claimedDebts, otherDebt])).toMatchObject([
      { title: 'Pizza' },
      { title: 'Taxi' },
    ]);
  });

  it('sums what Confirm records on both', () => {
    const records = { debt: claimedDebts[0], claimedDebts, debtorPayments: [] };

    expect(summarizeClaim(records, '2027-03-01')).toMatchObject({
      claimedMinor: 7000,
      confirmedMinor: 6500,
      excessMinor: 500,
    });
  });
});
