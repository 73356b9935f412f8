import { signOut } from '../../src/features/auth/api/signOut';
import { selectRefusedWrites } from '../../src/shared/offline/queue/queueSelectors';
import { writeDiscarded } from '../../src/shared/offline/queue/writeQueueSlice';
import { createDevice } from '../device';
import { createJpegFile } from '../fakes/files';
import { buildDebtCreation, startTestRuntime } from '../runtime';
import { createLender, generateEmail, getEmailsTo, runDueJobs } from '../server';

/** Queues a debt of €1,000.00 while disconnected. */
async function queueDebtOffline() {
  const lender = await createLender();
  const debtor = await lender.createDebtor();
  const device = await createDevice(lender);
  const runtime = await startTestRuntime(device);
  await runtime.synchronize();
  device.network.disconnect();
  const creation = buildDebtCreation({ debtorId: debtor.id, amountMinor: 100000 });
  runtime.enqueue(creation);

  async function reconnectAndListEmails({ address = debtor.email, activeRuntime = runtime } = {}) {
    device.network.reconnect();
    await activeRuntime.synchronize();
    await runDueJobs();
    return getEmailsTo(address);
  }

  return { lender, debtor, device, runtime, recordId: creation.recordId, reconnectAndListEmails };
}

describe('the first reminder of a debt with further queued changes', () => {
  it('has the corrected amount', async () => {
    const { runtime, recordId, reconnectAndListEmails } = await queueDebtOffline();

    runtime.enqueue({ type: 'updateDebt', recordId, fields: { amountMinor: 10000 } });

    expect(await reconnectAndListEmails()).toMatchObject([
      { text: expect.stringContaining('€100.00') },
    ]);
  });

  it('is not sent while the edit of its debtor fails', async () => {
    const { debtor, device, runtime } = await queueDebtOffline();
    runtime.enqueue({
      type: 'updateDebtor',
      recordId: debtor.id,
      fields: { email: generateEmail() },
    });

    device.network.injectFaults(({ method }) => (method === 'PATCH' ? 'serverError' : 'none'));
    await runtime.synchronize();
    await runDueJobs();

    expect(await getEmailsTo(debtor.email)).toEqual([]);
  });

  it('is sent to the corrected address', async () => {
    const { debtor, runtime, reconnectAndListEmails } = await queueDebtOffline();
    const email = generateEmail();

    runtime.enqueue({ type: 'updateDebtor', recordId: debtor.id, fields: { email } });

    expect(await reconnectAndListEmails({ address: email })).toHaveLength(1);
  });

  it.each([{ type: 'changeDebtStatus', action: 'mark-paid' }, { type: 'deleteDebt' }])(
    'is not sent after $type',
    async (write) => {
      const { runtime, recordId, reconnectAndListEmails } = await queueDebtOffline();

      runtime.enqueue({ ...write, recordId });

      expect(await reconnectAndListEmails()).toEqual([]);
    },
  );

  it('is held while a refused edit awaits its correction', async () => {
    const { runtime, recordId, reconnectAndListEmails } = await queueDebtOffline();

    runtime.enqueue({ type: 'updateDebt', recordId, fields: { title: '' } });

    expect(await reconnectAndListEmails()).toEqual([]);
  });

  it('is sent after the refused edit is discarded', async () => {
    const { runtime, recordId, reconnectAndListEmails } = await queueDebtOffline();
    runtime.enqueue({ type: 'updateDebt', recordId, fields: { title: '' } });
    await reconnectAndListEmails();

    runtime.dispatch(writeDiscarded(runtime.select(selectRefusedWrites)[0].idempotencyKey));

    expect(await reconnectAndListEmails()).toHaveLength(1);
  });

  it('is released when signing out discards the refused edit', async () => {
    const { debtor, runtime, recordId, reconnectAndListEmails } = await queueDebtOffline();
    runtime.enqueue({ type: 'updateDebt', recordId, fields: { title: '' } });
    await reconnectAndListEmails();

    await runtime.dispatch(signOut());
    await runDueJobs();

    expect(await getEmailsTo(debtor.email)).toHaveLength(1);
  });

  it.each(['droppedRequest', 'lostResponse'])(
    'is sent once after a %s of the release and a restart',
    async (fault) => {
      const { device, runtime, recordId, reconnectAndListEmails } = await queueDebtOffline();
      runtime.enqueue({ type: 'updateDebt', recordId, fields: { amountMinor: 10000 } });
      device.network.injectFaults(({ url }) =>
        url.endsWith('/release-reminders') ? fault : 'none',
      );
      await runtime.synchronize();

      await runtime.stop();
      const activeRuntime = await startTestRuntime(device);

      expect(await reconnectAndListEmails({ activeRuntime })).toHaveLength(1);
    },
  );
});

it("sends one email for a debtor's debts if an edit is queued after startReminders", async () => {
  const lender = await createLender();
  const { id: debtorId, email } = await lender.createDebtor();
  const device = await createDevice(lender);
  const runtime = await startTestRuntime(device);
  await runtime.synchronize();
  device.network.disconnect();
  const creations = [2500, 1000].map((amountMinor) =>
    buildDebtCreation({ debtorId, amountMinor, channels: [], remindersPaused: true }),
  );
  const items = creations.map(({ recordId: id }) => ({ id, debtorId, channel: 'email' }));
  creations.forEach((creation) => runtime.enqueue(creation));
  runtime.enqueue({ type: 'startReminders', recordId: device.services.generateUuid(), items });
  runtime.enqueue({ type: 'updateDebt', recordId: items[1].id, fields: { amountMinor: 1200 } });

  device.network.reconnect();
  await runtime.synchronize();
  await runDueJobs();

  expect(await getEmailsTo(email)).toMatchObject([{ text: expect.stringContaining('€37.00') }]);
});

describe('a debt with only a queued photo', () => {
  it('is sent without the header Queued-Changes', async () => {
    const { device, runtime, recordId } = await queueDebtOffline();
    const attachmentId = device.services.generateUuid();
    const file = createJpegFile();
    await device.services.fileStore.saveCopy(attachmentId, file);
    runtime.enqueue({ type: 'createAttachment', recordId: attachmentId, debtId: recordId, file });
    const headerValues = [];

    device.network.injectFaults(({ url, headers }) => {
      if (url === '/debts') {
        headerValues.push(headers['queued-changes']);
      }
      return 'none';
    });
    await runtime.synchronize();

    expect(headerValues).toStrictEqual([undefined]);
  });
});
