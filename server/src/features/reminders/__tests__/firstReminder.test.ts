import { describe, expect, it } from 'vitest';

import { createDebt } from '../../../../test/factories';
import { setUpDebt, setUpLender, setUpRemindedDebt } from '../../../../test/fixtures';
import { fetchEventTypes, fetchLatestEvent } from '../../../../test/queries';

const TIME_OUTSIDE_WINDOW = '2027-03-01T22:00:00Z';

describe('a debt saved as active', () => {
  it('is emailed by a running worker without waiting for the scheduler', async () => {
    const { server, lender } = await setUpLender();
    server.jobRunner.start();

    await createDebt(lender);

    await expect
      .poll(() => server.emails, { timeout: 10_000 })
      .toMatchObject([{ to: 'sam@example.com' }]);
  });

  it('audits the reminder with its channel', async () => {
    const { lender } = await setUpRemindedDebt();

    expect(await fetchLatestEvent(lender)).toMatchObject({
      type: 'reminder_sent',
      actor: 'system',
      detail: 'email',
    });
  });

  it("stores the reminder with the provider's message id", async () => {
    const { server } = await setUpRemindedDebt();

    expect(await server.database.selectFrom('reminders').selectAll().execute()).toMatchObject([
      {
        channel: 'email',
        result: 'sent',
        providerMessageId: server.emails[0].headers['message-id'],
      },
    ]);
  });

  it('is emailed outside the send window', async () => {
    const { server } = await setUpRemindedDebt({
      now: TIME_OUTSIDE_WINDOW,
      lender: { plan: 'pro' },
      debt: { channels: ['email', 'sms'] },
    });

    expect(server.emails).toMatchObject([{ sentAt: '2027-03-01T22:00:00.000Z' }]);
  });

  it('postpones its SMS to the send window', async () => {
    const { server } = await setUpRemindedDebt({
      now: TIME_OUTSIDE_WINDOW,
      lender: { plan: 'pro' },
      debt: { channels: ['email', 'sms'] },
    });

    await server.runJobsAt('2027-03-02T09:00:00Z');

    expect(server.sms).toMatchObject([{ sentAt: '2027-03-02T09:00:00.000Z' }]);
  });

  it('shows the next 09:00 as its next reminder when it has only SMS at night', async () => {
    const { debt } = await setUpDebt({
      now: TIME_OUTSIDE_WINDOW,
      lender: { plan: 'pro' },
      debt: { channels: ['sms'] },
    });

    expect(debt.nextReminderAt).toBe('2027-03-02T09:00:00.000Z');
  });

  it('is not emailed at night after hours of downtime', async () => {
    const { server } = await setUpDebt({ now: '2027-03-01T19:00:00Z' });

    await server.runJobsAt('2027-03-02T03:00:00Z');

    expect(server.emails).toEqual([]);
  });
});

describe('a debt that was queued offline', () => {
  const debtOptions = { submittedAt: '2027-03-01T09:54:00Z' };

  it('is emailed 5 minutes after it arrives', async () => {
    const { server } = await setUpRemindedDebt({ now: '2027-03-01T10:00:00Z', debt: debtOptions });

    await server.runJobsAt('2027-03-01T10:04:59Z');
    await server.runJobsAt('2027-03-01T10:05:00Z');

    expect(server.emails).toMatchObject([{ sentAt: '2027-03-01T10:05:00.000Z' }]);
  });

  it('waits for the send window', async () => {
    const { debt } = await setUpDebt({ now: TIME_OUTSIDE_WINDOW, debt: debtOptions });

    expect(debt.nextReminderAt).toBe('2027-03-02T09:00:00.000Z');
  });

  it('is not emailed when a queued payment follows it', async () => {
    const { server, lender, debt } = await setUpRemindedDebt({ debt: debtOptions });
    await lender.post(`/debts/${debt.id}/mark-paid`);

    await server.runJobsAt('2027-03-01T10:05:00Z');

    expect(await fetchEventTypes(lender)).toEqual(['created', 'paid']);
  });
});
