import { expect, it } from 'vitest';

import { setUpProduction } from './processFixtures';
import { startProductionProcess } from './productionProcess';

const RECOVERY_TIMEOUT_MS = 120_000;

it('loses no reminder and repeats only the message in flight after a restart', async () => {
  const { production, lender, createDebtFor, startHangingSend, waitForEvent } =
    await setUpProduction();
  await waitForEvent(await createDebtFor('sent@example.com'), 'reminder_sent');
  const pendingDebts = [
    await startHangingSend('in-flight@example.com'),
    await createDebtFor('pending-1@example.com'),
    await createDebtFor('pending-2@example.com'),
  ];

  await production.terminate('SIGKILL');
  const restarted = await startProductionProcess(lender.token);
  await Promise.all(pendingDebts.map((debt) => waitForEvent(debt, 'reminder_sent')));

  expect([...production.smtp.recipients, ...restarted.smtp.recipients].sort()).toEqual([
    'in-flight@example.com',
    'in-flight@example.com',
    'pending-1@example.com',
    'pending-2@example.com',
    'sent@example.com',
  ]);
});

// This waits for the scheduler's next run, which takes up to a minute of real time.
it(
  "resumes a killed worker's send on a running worker within two minutes",
  { timeout: RECOVERY_TIMEOUT_MS + 60_000 },
  async () => {
    const { production, lender, createDebtFor } = await setUpProduction();
    const workers = [production, await startProductionProcess(lender.token)];
    const [sendingWorker] = await Promise.all([
      Promise.race(workers.map((worker) => worker.smtp.hangAfterNextEmail().then(() => worker))),
      createDebtFor('sam@example.com'),
    ]);
    const otherWorker = workers.find((worker) => worker !== sendingWorker)!;

    await sendingWorker.terminate('SIGKILL');

    await expect
      .poll(() => otherWorker.smtp.recipients, { timeout: RECOVERY_TIMEOUT_MS })
      .toEqual(['sam@example.com']);
  },
);
