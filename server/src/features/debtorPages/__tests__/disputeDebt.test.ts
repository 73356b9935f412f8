import { expect, it } from 'vitest';

import { setUpDebt } from '../../../../test/fixtures';
import { reloadDebt } from '../../../../test/queries';

async function setUpDispute(firstMessage = 'It was 40') {
  const fixture = await setUpDebt({ now: '2027-03-01T10:00:00Z' });
  const submitDispute = (message: string) =>
    fixture.server.submitForm(`/d/${fixture.debt.viewToken}/dispute`, { message });
  return { ...fixture, submitDispute, response: await submitDispute(firstMessage) };
}

it('stores the message and keeps the status', async () => {
  const { lender, debt } = await setUpDispute('It was 40');

  expect(await reloadDebt(lender, debt)).toMatchObject({
    status: 'active',
    disputedAt: '2027-03-01T10:00:00.000Z',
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

it('refuses the sixth report of a day and shows its text', async () => {
  const { submitDispute } = await setUpDispute('First');
  for (const message of ['Second', 'Third', 'Fourth', 'Fifth']) {
    await submitDispute(message);
  }

  const response = await submitDispute('Sixth');

  expect(response).toMatchObject({
    status: 429,
    body: expect.stringMatching(/today’s limit.*Sixth/s),
  });
});

it.each(['dismiss-dispute', 'cancel'])('is cleared by %s', async (action) => {
  const { lender, debt } = await setUpDispute();

  const response = await lender.post(`/debts/${debt.id}/${action}`);

  expect(response.body).toMatchObject({ disputedAt: null, disputeMessage: null });
});
