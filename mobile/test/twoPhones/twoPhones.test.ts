import { addDays } from '@dueleaf/domain';
import fc from 'fast-check';
import { AppState } from 'react-native';

import {
  checkNextReminder,
  checkPayments,
  checkTypedTexts,
  synchronizeAndCheckPrediction,
} from './invariants';
import { enqueueLenderWrite, WRITE_BUILDERS } from './lenderWrites';
import { RESOLUTIONS, resolveRefusedWrite } from './resolutions';
import { getRuleContext, pickItem, startSimulation } from './simulation';
import { sortByNewest } from '../../src/shared/offline/account/sortRecords';
import { startTestRuntime } from '../runtime';
import { callServer, runDueJobs } from '../server';

const STEP_COUNT = Number(process.env.STEP_COUNT ?? 200);
const SEED = Number(process.env.SEED ?? 1);

function connectPhone(phone) {
  phone.isConnected = true;
  phone.device.network.injectFaults(() => 'none');
}

function disconnectPhone(phone) {
  phone.isConnected = false;
  phone.device.network.disconnect();
}

/** Posts a form of the debtor's page. A reply that the page refuses changes nothing. */
async function postReply({ serverRecords }, { targetIndex }, path, form) {
  const debt = pickItem(
    sortByNewest(serverRecords.debts).filter(({ status }) => status === 'active'),
    targetIndex,
  );
  if (debt) {
    await callServer(
      'POST',
      `/d/${debt.viewToken}/${path}`,
      new URLSearchParams(form).toString(),
    ).catch((error) => expect(error.status).toBeLessThan(500));
  }
}

const OTHER_OPERATIONS = {
  disconnect: (_simulation, phone) => disconnectPhone(phone),
  reconnect: (_simulation, phone) => connectPhone(phone),
  async loseResponse(_simulation, phone) {
    phone.device.network.injectFaults(() => 'lostResponse');
    await phone.runtime.synchronize();
    disconnectPhone(phone);
  },
  async restart(_simulation, phone) {
    await phone.runtime.stop();
    phone.runtime = await startTestRuntime(phone.device);
  },
  claim: (simulation, _phone, step) =>
    postReply(simulation, step, 'claim', { amount: String(step.amountMinor / 100) }),
  promise: (simulation, phone, step) =>
    postReply(simulation, step, 'promise', {
      promisedDate: addDays(getRuleContext(phone).today, 10),
    }),
  dispute: (simulation, _phone, step) =>
    postReply(simulation, step, 'dispute', { message: 'The amount is wrong' }),
  async awaitReminder(simulation, phone) {
    connectPhone(phone);
    await synchronizeAndCheckPrediction(simulation, phone);
    await runDueJobs();
    await phone.runtime.synchronize();
    await checkNextReminder(simulation, phone);
  },
};

const stepArbitrary = fc.record({
  operation: fc.oneof(
    { weight: 8, arbitrary: fc.constantFrom(...Object.keys(WRITE_BUILDERS)) },
    { weight: 3, arbitrary: fc.constantFrom('editNotes', 'recordPayment') },
    { weight: 4, arbitrary: fc.constantFrom(...Object.keys(RESOLUTIONS)) },
    { weight: 4, arbitrary: fc.constantFrom(...Object.keys(OTHER_OPERATIONS)) },
    { weight: 1, arbitrary: fc.constant('reconnect') },
  ),
  phoneIndex: fc.nat(1),
  targetIndex: fc.nat(2),
  amountMinor: fc.integer({ min: 1, max: 40 }).map((amount) => amount * 100),
});

async function runStep(simulation, step) {
  const phone = simulation.phones[step.phoneIndex];
  if (step.operation in WRITE_BUILDERS) {
    enqueueLenderWrite(simulation, phone, step);
  } else if (step.operation in RESOLUTIONS) {
    resolveRefusedWrite(simulation, phone, step);
  } else {
    await OTHER_OPERATIONS[step.operation](simulation, phone, step);
    await simulation.fetchServerRecords();
  }

  await (phone.isConnected
    ? synchronizeAndCheckPrediction(simulation, phone)
    : phone.runtime.synchronize());
}

it(
  `keeps payments, predictions, reminders and typed texts correct over ${STEP_COUNT} random steps`,
  async () => {
    // In the background no timer polls, so only the steps decide when a phone synchronizes.
    AppState.currentState = 'background';
    const simulation = await startSimulation();

    for (const step of fc.sample(stepArbitrary, {
      seed: SEED,
      numRuns: STEP_COUNT,
      unbiased: true,
    })) {
      await runStep(simulation, step);
      checkPayments(simulation);
      checkTypedTexts(simulation);
    }

    expect(Object.entries(simulation.checkCounts).filter(([, count]) => count === 0)).toEqual([]);
  },
  120_000 + STEP_COUNT * 500,
);
