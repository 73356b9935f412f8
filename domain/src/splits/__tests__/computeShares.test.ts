import { describe, expect, it } from 'vitest';

import { type BillSplit, createEmptySplit, LENDER_ID } from '../billSplit';
import { computeShares } from '../computeShares';

function buildItem(amountMinor: number, ...participantIds: string[]) {
  return { id: '', label: '', amountMinor, participantIds };
}

function splitBill(fields: Partial<BillSplit>) {
  const split = { ...createEmptySplit('EUR'), participantIds: ['ana', 'ben'], ...fields };
  const { debtorShares, ...sums } = computeShares(split);
  return { amounts: debtorShares.map((share) => share.amountMinor), ...sums };
}

it('gives the remainder of an even split to the first debtors', () => {
  const shares = splitBill({ totalMinor: 1000, participantIds: ['ana', 'ben', LENDER_ID] });

  expect(shares).toEqual({ amounts: [334, 333], lenderMinor: 333, unassignedMinor: 0 });
});

it('counts a couple twice', () => {
  const { amounts } = splitBill({ mode: 'shares', totalMinor: 900, shareCounts: { ana: 2 } });

  expect(amounts).toEqual([600, 300]);
});

describe('exact amounts below the total', () => {
  const bill = { mode: 'exact', totalMinor: 1000, exactAmounts: { ana: 700 } } as const;

  it('leave the remainder unassigned', () => {
    expect(splitBill(bill).unassignedMinor).toBe(300);
  });

  it('leave the remainder to a participating lender', () => {
    const shares = splitBill({ ...bill, participantIds: ['ana', LENDER_ID] });

    expect(shares).toEqual({ amounts: [700], lenderMinor: 300, unassignedMinor: 0 });
  });
});

describe('a split by item', () => {
  const items = [buildItem(400, 'ana'), buildItem(600, 'ben')];

  it('gives equal shares to people who shared everything', () => {
    const participantIds = ['ana', 'ben', 'cleo'];
    const sharedItems = [1000, 1000, 1160, 1160].map((price) =>
      buildItem(price, ...participantIds),
    );

    const { amounts } = splitBill({ mode: 'items', participantIds, items: sharedItems });

    expect(amounts).toEqual([1440, 1440, 1440]);
  });

  it.each([
    ['shares charges by default', { totalMinor: 1200, chargesMinor: 200 }, [480, 720], 0],
    ['shares a typed tip by default', { totalMinor: 1000, tipMinor: 100 }, [440, 660], 0],
    ['lets the lender pay the tip', { tipMinor: 100, sharesCharges: false }, [400, 600], 0],
    ['leaves an unexplained difference unassigned', { totalMinor: 1200 }, [400, 600], 200],
    ['shares a difference on request', { totalMinor: 1200, sharesDifference: true }, [480, 720], 0],
    ['shares an unassigned discount', { items: [...items, buildItem(-100)] }, [360, 540], 0],
    [
      'leaves an unassigned item and its tax unassigned',
      { items: [...items, buildItem(1000)], chargesMinor: 200 },
      [440, 660],
      1100,
    ],
    [
      'gives no negative share for a large discount',
      { items: [...items, buildItem(-500, 'ana')] },
      [0, 500],
      0,
    ],
  ])('%s', (_description, fields, amounts, unassignedMinor) => {
    expect(splitBill({ mode: 'items', items, ...fields })).toMatchObject({
      amounts,
      unassignedMinor,
    });
  });
});
