import { expect, it } from 'vitest';

import { setUpDebt, setUpLender } from '../../../../test/fixtures';

it('merges a partial update with the stored settings', async () => {
  const { lender } = await setUpLender();
  await lender.patch('/me', { notificationSettings: { viewed: false } });

  const response = await lender.patch('/me', { notificationSettings: { claimed_paid: false } });

  expect(response.body.notificationSettings).toMatchObject({
    viewed: false,
    claimed_paid: false,
    reminder_failed: true,
  });
});

it('sends no push of a type that is off', async () => {
  const { server, lender, debt } = await setUpDebt();
  await lender.patch('/me', { notificationSettings: { viewed: false } });

  await server.get(`/d/${debt.viewToken}`);
  await server.submitForm(`/d/${debt.viewToken}/claim`);

  expect(server.pushes).toMatchObject([{ type: 'claimed_paid' }]);
});
