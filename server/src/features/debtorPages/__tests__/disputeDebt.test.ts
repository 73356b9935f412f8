import { expect, it } from 'vitest';

import { setUpDebt } from '../../../../test/fixtures';
import { fetchFieldValues, reloadDebt } from '../../../../test/queries';

async function setUpDispute(firstMessage = 'It was 40') {
  const fixture = await setUpDebt({ now: '2027-03-01T10:00:00Z' });
  const submitDispute = (message: string) =>
    fixture.server.submitForm(`/d/${fixture.debt.viewToken}/dispute`, { message });
  return { ...fixture, submitDispute, response: await submitDispute(firstMessage) };
}

it('adds the message and changes nothing else', async () => {
  const { lender, debt } = await setUpDispute('It was 40');

  expect(await reloadDebt(lender, debt)).toEqual({
    ...debt,
    disputedAt: '2027-03-01T10:00:00.000Z',
    lastDisputedAt: '2027-03-01T10:00:00.000Z',
    disputeMessage: 'It was 40',
  });
});

it('alerts the lender', async () => {
  const { server } = await setUpDispute();

  expect(server.pushes).toMatchObject([{ title: 'Sam Carter says something is wrong' }]);
});

it('requires a message', async () => {
  const { response } = await setUpDispute(' ');

  expect(response.status).toBe(400);
});

it('is accepted once per 24 hours', async () => {
  const { server, lender, submitDispute } = await setUpDispute('First');

  for (const time of ['09:59', '10:00']) {
    server.setTime(`2027-03-02T${time}:00Z`);
    await submitDispute(`At ${time}`);
  }

  expect(await fetchFieldValues(lender, '/activity?type=disputed', 'detail')).toEqual([
    'At 10:00',
    'First',
  ]);
});

it('keeps its cooldown after a dismissal', async () => {
  const { lender, debt, submitDispute } = await setUpDispute('First');
  await lender.post(`/debts/${debt.id}/dismiss-dispute`);

  await submitDispute('Second');

  expect(await fetchFieldValues(lender, '/activity?type=disputed', 'detail')).toEqual(['First']);
});

it.each(['dismiss-dispute', 'cancel'])('is cleared by %s', async (action) => {
  const { lender, debt } = await setUpDispute();

  const response = await lender.post(`/debts/${debt.id}/${action}`);

  expect(response.body).toMatchObject({ disputedAt: null, disputeMessage: null });
});
