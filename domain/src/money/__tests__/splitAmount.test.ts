import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { splitAmountEvenly, splitAmountProportionally } from '../splitAmount';

describe('splitAmountEvenly', () => {
  it.each([
    [1000, 3, [334, 333, 333]],
    [10000, 7, [1429, 1429, 1429, 1429, 1428, 1428, 1428]],
    [2, 3, [1, 1, 0]],
  ])('splits %i into %i shares', (totalMinor, shareCount, expected) => {
    expect(splitAmountEvenly(totalMinor, shareCount)).toEqual(expected);
  });

  it('rejects a shareCount of zero', () => {
    expect(() => splitAmountEvenly(100, 0)).toThrow('shareCount must be a positive integer');
  });
});

describe('splitAmountProportionally', () => {
  it('gives the extra minor unit to the largest remainder', () => {
    expect(splitAmountProportionally(7700, [3000, 1000, 2000])).toEqual([3850, 1283, 2567]);
  });

  it('returns a share of 0 for a weight of 0', () => {
    expect(splitAmountProportionally(101, [0, 1, 1])).toEqual([0, 51, 50]);
  });

  it('rejects weights that sum to zero', () => {
    expect(() => splitAmountProportionally(100, [0, 0])).toThrow('received [0, 0]');
  });

  it('returns shares that add up to the total', () => {
    const amountArbitrary = fc.integer({ min: 1, max: 1_000_000_000 });

    fc.assert(
      fc.property(
        amountArbitrary,
        fc.array(amountArbitrary, { minLength: 1 }),
        (totalMinor, weights) => {
          const shares = splitAmountProportionally(totalMinor, weights);

          expect(shares.reduce((sum, share) => sum + share)).toBe(totalMinor);
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});
