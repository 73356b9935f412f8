import fc from 'fast-check';

import { computeShares } from '../computeShares';
import { createEmptySplit, sumAmounts } from '../receiptSplit';

const PARTICIPANT_IDS = ['a', 'b', 'c'];

/** Each of `items` is an amount and the ids of its participants. */
function buildSplit(totalMinor, items, options = {}) {
  return {
    ...createEmptySplit('EUR'),
    mode: 'items',
    sharesDifference: true,
    participantIds: PARTICIPANT_IDS,
    totalMinor,
    items: items.map(([amountMinor, participantIds]) => ({ amountMinor, participantIds })),
    ...options,
  };
}

function computeAmounts(split) {
  return computeShares(split).map((share) => share.amountMinor);
}

describe('computeShares', () => {
  const items = [
    [3000, ['a']],
    [1000, ['b']],
    [2000, ['c']],
  ];

  it('shares tax in proportion to the items', () => {
    expect(computeAmounts(buildSplit(7700, items))).toEqual([3850, 1283, 2567]);
  });

  it('excludes tax when sharesDifference is false', () => {
    expect(computeAmounts(buildSplit(7700, items, { sharesDifference: false }))).toEqual([
      3000, 1000, 2000,
    ]);
  });

  it('distributes an unassigned discount among all participants', () => {
    expect(computeAmounts(buildSplit(5400, [...items, [-600, []]]))).toEqual([2700, 900, 1800]);
  });

  it('applies an assigned discount only to its participant', () => {
    expect(computeAmounts(buildSplit(5400, [...items, [-600, ['b']]]))).toEqual([3000, 400, 2000]);
  });

  it('does not charge an unassigned item to the others', () => {
    expect(computeAmounts(buildSplit(7000, [...items, [1000, []]]))).toEqual([3000, 1000, 2000]);
  });

  it('returns shares that add up to the total when every item is assigned', () => {
    const amountArbitrary = fc.integer({ min: 1, max: 1_000_000_000 });
    const itemArbitrary = fc.tuple(amountArbitrary, fc.subarray(PARTICIPANT_IDS, { minLength: 1 }));

    fc.assert(
      fc.property(
        amountArbitrary,
        fc.array(itemArbitrary, { minLength: 1 }),
        fc.constantFrom('even', 'items'),
        (totalMinor, randomItems, mode) => {
          expect(sumAmounts(computeShares(buildSplit(totalMinor, randomItems, { mode })))).toBe(
            totalMinor,
          );
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});
