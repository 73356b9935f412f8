import {
  addDays,
  type AuditEvent,
  type Debt,
  findEarliestInstant,
  forecastReminders,
  getAdvanceTime,
  getNextDeliveryTime,
  REMINDER_INTERVALS_DAYS,
  type RuleContext,
} from '@dueleaf/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createTestServer } from '../../../../test/createTestServer';
import {
  createDebt,
  createDebtor,
  createLender,
  type TestLender,
} from '../../../../test/factories';
import { fetchAllItems, reloadDebt } from '../../../../test/queries';
import type { TestServer } from '../../../../test/startTestServer';
import { runLenderTransaction } from '../../../database/lenderTransaction';

const debtOptionsArbitrary = fc.record({
  startDate: fc.nat(4).map((dayCount) => addDays('2027-03-20', dayCount)),
  reminderIntervalDays: fc.constantFrom(7, 7, ...REMINDER_INTERVALS_DAYS.slice(1)),
  channels: fc.subarray(['email' as const, 'sms' as const], { minLength: 1 }),
  installmentPlan: fc.constantFrom(null, null, {
    amountMinor: 1000,
    cadence: 'weekly' as const,
    firstDueDate: '2027-03-30',
  }),
});

const scenarioArbitrary = fc.record({
  // Berlin's clocks change on 28 March.
  startTime: fc.constantFrom(
    '2027-03-20T05:00:00Z',
    '2027-03-20T14:30:00Z',
    '2027-03-20T21:00:00Z',
  ),
  debtOptions: fc.array(debtOptionsArbitrary, { minLength: 1, maxLength: 3 }),
  hasPromise: fc.boolean(),
});

/** Runs the jobs at each time at which one of the lender's debts has work, up to `endTime`. */
async function runSchedulerUntil(
  server: TestServer,
  lender: TestLender,
  endTime: string,
  { timeZone }: RuleContext,
) {
  for (;;) {
    const debts = await fetchAllItems<Debt>(lender, '/debts');
    const time = findEarliestInstant(
      debts.flatMap((debt) => [getAdvanceTime(debt, timeZone), getNextDeliveryTime(debt)]),
    );
    if (!time || time > endTime) {
      return;
    }
    await server.runJobsAt(time);
  }
}

it('predicts the time and channel of what the scheduler sends', async () => {
  const server = await createTestServer();

  const property = fc.asyncProperty(
    scenarioArbitrary,
    async ({ startTime, debtOptions, hasPromise }) => {
      server.setTime(startTime);
      const lender = await createLender(server, { plan: 'pro', timeZone: 'Europe/Berlin' });
      const debtor = await createDebtor(lender);
      const [firstDebt, ...otherDebts] = await Promise.all(
        debtOptions.map((options) => createDebt(lender, { ...options, debtorId: debtor.id })),
      );
      if (hasPromise && firstDebt.status === 'active') {
        await server.submitForm(`/d/${firstDebt.viewToken}/promise`, {
          promisedDate: '2027-03-29',
        });
      }
      const debt = await reloadDebt(lender, firstDebt);
      const context = (await runLenderTransaction(
        server.context,
        lender.id,
        async (transaction) => transaction,
      ))!;
      const forecast = forecastReminders({ debt, debtor, otherDebts }, 3, context);

      await runSchedulerUntil(server, lender, forecast.at(-1)!.sendAt, context);

      const events = await fetchAllItems<AuditEvent>(
        lender,
        `/activity?type=reminder_sent&debtId=${debt.id}`,
      );
      await lender.delete('/me');
      expect(events.map(({ at, detail }) => `${at} ${detail}`).sort()).toEqual(
        forecast.map(({ sendAt, channel }) => `${sendAt} ${channel}`),
      );
    },
  );

  await fc.assert(property, { seed: 2027, numRuns: 12, unbiased: true, endOnFailure: true });
});
