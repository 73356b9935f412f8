import { expect, it } from 'vitest';
import { z } from 'zod';

import { EXTREME_VALUES } from './extremeValues';
import { applyMutation, listPaths } from './mutations';
import { listRoutes } from './routeList';
import { decodeCursor, encodeCursor } from '../../../src/database/pagination';
import { createDebts } from '../../factories';
import { setUpLender } from '../../fixtures';

const listUrls = (await listRoutes())
  .filter((route) => route.queryFields.includes('cursor'))
  .map((route) => route.url);

/** Every list of the lender has at least two items. */
async function setUpLists() {
  const { server, lender } = await setUpLender({ lender: { plan: 'pro' } });
  const debts = await createDebts(lender, 2, { recurrence: 'monthly' });
  for (const { viewToken } of debts) {
    await server.get(`/d/${viewToken}`);
    await lender.post(`/debts/${debts[0].id}/payments`, { amountMinor: 1 });
  }
  return { lender, debtId: debts[0].id };
}

/** Replaces the content of `cursor`, and each value in it, with each extreme value. */
function forgeCursors(cursor: string) {
  const wrapper = { content: decodeCursor(cursor, z.unknown()) };
  return listPaths(wrapper).flatMap((path) =>
    EXTREME_VALUES.map((value) =>
      encodeCursor(applyMutation(wrapper, { path, value }).content ?? null),
    ),
  );
}

it.each(listUrls)('never responds to a forged cursor of %s with 5xx', async (urlPattern) => {
  const { lender, debtId } = await setUpLists();
  const url = `${urlPattern.replace(':id', debtId)}?limit=1`;
  const { body } = await lender.get(url);
  const cursors = forgeCursors(body.nextCursor ?? body.cursor);

  const responses = await Promise.all(
    cursors.map((cursor) => lender.get(`${url}&cursor=${cursor}`)),
  );

  expect(cursors.filter((_cursor, index) => responses[index].status >= 500)).toEqual([]);
});
