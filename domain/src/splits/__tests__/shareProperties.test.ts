import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { CURRENCIES, type Currency, getMaxAmountMinor } from '../../money/currencies';
import { type BillSplit, LENDER_ID, SPLIT_MODES } from '../billSplit';
import { computeShares } from '../computeShares';

const DEBTOR_IDS = ['a', 'b', 'c', 'd', 'e', 'f', 'g'];

function getSum(values: number[]) {
  return values.reduce((sum, value) => sum + value, 0);
}

function createSplitArbitrary(mode: BillSplit['mode'], currency: Currency) {
  const amount = fc.integer({ min: 1, max: Math.floor(getMaxAmountMinor(currency) / 10) });

  return fc.subarray([...DEBTOR_IDS, LENDER_ID], { minLength: 1 }).chain((participantIds) =>
    fc.record({
      mode: fc.constant(mode),
      currency: fc.constant(currency),
      participantIds: fc.constant(participantIds),
      totalMinor: amount,
      chargesMinor: fc.oneof(fc.constant(0), amount),
      tipMinor: fc.oneof(fc.constant(0), amount),
      shareCounts: fc.dictionary(
        fc.constantFrom(...participantIds),
        fc.integer({ min: 1, max: 99 }),
      ),
      exactAmounts: fc.dictionary(fc.constantFrom(...DEBTOR_IDS), amount),
      sharesCharges: fc.boolean(),
      sharesDifference: fc.boolean(),
      items: fc.array(
        fc.record({
          id: fc.constant(''),
          label: fc.constant(''),
          amountMinor: amount,
          participantIds: fc.subarray(participantIds),
        }),
        { minLength: 1 },
      ),
    }),
  );
}

function getExactItemShare(split: BillSplit, debtorId: string) {
  const itemSum = getSum(split.items.map((item) => item.amountMinor));
  const ownItems = split.items.filter((item) => item.participantIds.includes(debtorId));
  const ownSum = getSum(ownItems.map((item) => item.amountMinor / item.participantIds.length));
  const charges = split.sharesCharges ? split.chargesMinor + split.tipMinor : 0;
  const difference = split.sharesDifference ? split.totalMinor! - itemSum - split.chargesMinor : 0;

  return (ownSum / itemSum) * Math.max(itemSum + charges + difference, 0);
}

/** Computes the unrounded share in floating point, independently of `computeShares`. */
function getExactShare(split: BillSplit, debtorId: string) {
  const total = split.totalMinor! + split.tipMinor;
  const getCount = (id: string) => split.shareCounts[id] ?? 1;

  switch (split.mode) {
    case 'even':
      return total / split.participantIds.length;
    case 'shares':
      return (total * getCount(debtorId)) / getSum(split.participantIds.map(getCount));
    case 'exact':
      return split.exactAmounts[debtorId] ?? 0;
    case 'items':
      return getExactItemShare(split, debtorId);
  }
}

describe.each(SPLIT_MODES)('in mode %s and every currency', (mode) => {
  function assertProperty(checkSplit: (split: BillSplit) => void) {
    CURRENCIES.forEach((currency, seed) =>
      fc.assert(fc.property(createSplitArbitrary(mode, currency), checkSplit), {
        seed,
        numRuns: 20,
      }),
    );
  }

  it("the debts and the lender's share add up to the total", () => {
    assertProperty((split) => {
      const { debtorShares, lenderMinor } = computeShares(split);

      const debtSum = getSum(debtorShares.map((share) => share.amountMinor));
      expect(debtSum + lenderMinor).toBe(split.totalMinor! + split.tipMinor);
    });
  });

  it('each share is within one minor unit of its exact value', () => {
    assertProperty((split) => {
      const { debtorShares, lenderMinor } = computeShares(split);

      const exactShares = debtorShares.map((share) => getExactShare(split, share.debtorId));
      const exactLenderShare = split.totalMinor! + split.tipMinor - getSum(exactShares);
      const roundingErrors = [
        ...debtorShares.map((share, index) => share.amountMinor - exactShares[index]!),
        lenderMinor - exactLenderShare,
      ];
      expect(Math.max(...roundingErrors.map(Math.abs))).toBeLessThan(1);
    });
  });
});
