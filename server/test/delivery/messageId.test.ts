import { expect, it } from 'vitest';

import { runLenderTransaction } from '../../src/database/lenderTransaction';
import { prepareReminder } from '../../src/features/reminders/prepareReminder';
import { setUpDebt, setUpRemindedDebt } from '../fixtures';

it('repeats a message whose result was not recorded with the same Message-ID', async () => {
  const { server, debt } = await setUpDebt();
  const message = await runLenderTransaction(server.context, debt.ownerId, (transaction) =>
    prepareReminder(transaction, debt.debtorId, 'email'),
  );
  const { providerMessageId } = await message!.sendMessage(server.context);

  await server.runJobsAt('2027-03-01T10:01:00Z');

  expect(server.emails.map(({ headers }) => headers['message-id'])).toEqual([
    providerMessageId,
    providerMessageId,
  ]);
});

it("gives a debt's next reminder another Message-ID", async () => {
  const { server } = await setUpRemindedDebt();

  await server.runJobsAt('2027-03-04T10:00:00Z');

  expect(new Set(server.emails.map(({ headers }) => headers['message-id'])).size).toBe(2);
});

it("builds the Message-ID from a hash and the sender's domain", async () => {
  const { server } = await setUpRemindedDebt();

  expect(server.emails[0].headers['message-id']).toMatch(/^<[\da-f]{32}@dueleaf\.example>$/);
});
