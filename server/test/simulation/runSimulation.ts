import type { Channel } from '@dueleaf/domain';

import { isInWindow, predictAttempts, startDueReminders } from './debtModel';
import { createSimulatedLender, type LenderProfile, type SimulatedLender } from './simulatedLender';
import { generateSteps, type SimulationStep } from './simulationSteps';
import { startTestServer } from '../startTestServer';

const START_TIME = '2027-01-01T00:00:00.000Z';
const END_TIME = '2028-01-05T00:00:00.000Z';
const LENDER_PROFILES: LenderProfile[] = [
  { timeZone: 'Europe/Berlin', paymentPattern: 'onTime' },
  { timeZone: 'America/Los_Angeles', paymentPattern: 'late' },
  { timeZone: 'Asia/Kolkata', paymentPattern: 'early' },
  { timeZone: 'America/Santiago', paymentPattern: 'inPart' },
  { timeZone: 'Pacific/Auckland', paymentPattern: 'late' },
];

/** In-memory senders that record every attempt and refuse those on `failingChannels`. */
function createProviders() {
  const state = {
    failingChannels: [] as readonly Channel[],
    attempts: [] as { channel: Channel; text: string }[],
  };

  async function sendMessage(channel: Channel, { text }: { text: string }) {
    state.attempts.push({ channel, text });
    if (state.failingChannels.includes(channel)) {
      throw new Error(`Simulated ${channel} failure`);
    }
    return { providerMessageId: null };
  }

  const services = {
    emailSender: {
      connectionCount: 1,
      sendEmail: (message) => sendMessage('email', message),
      close() {},
    },
    smsSender: { sendSms: (message) => sendMessage('sms', message) },
  };
  return { state, services };
}

/** Returns one observation per debt and channel with an expected or actual attempt in `step`. */
function compareWithModel(
  lender: SimulatedLender,
  step: SimulationStep,
  attempts: { channel: Channel; text: string }[],
) {
  const wallTime = lender.getCurrentWallTime();
  startDueReminders(lender.models, wallTime);
  return lender.models.flatMap((model) => {
    const expected = predictAttempts(model, wallTime, step.failingChannels);
    const actual = attempts.filter(({ text }) => text.includes(model.viewToken));
    const channels = new Set([...expected, ...actual].map(({ channel }) => channel));
    return Array.from(channels, (channel) => ({
      at: step.at,
      debtId: model.id,
      channel,
      status: model.status,
      paymentPattern: model.loan?.paymentPattern,
      paymentCount: model.loan?.paymentCount,
      isInWindow: isInWindow(wallTime),
      hasFailed: step.failingChannels.includes(channel),
      expectedKind: expected.find((attempt) => attempt.channel === channel)?.kind,
      attemptCount: actual.filter((attempt) => attempt.channel === channel).length,
    }));
  });
}

/** Simulates a year of five lenders on two workers that share the database at `databaseUrl`. */
export async function runSimulation(databaseUrl: string, seed: number) {
  const { state, services } = createProviders();
  const options = { now: START_TIME, services };
  const workers = [
    await startTestServer(databaseUrl, options),
    await startTestServer(databaseUrl, options),
  ];

  try {
    const lenders = await Promise.all(
      LENDER_PROFILES.map((profile) => createSimulatedLender(workers[0], profile)),
    );
    const observations = [];
    for (const step of generateSteps(seed, START_TIME, END_TIME)) {
      state.attempts = [];
      state.failingChannels = step.failingChannels;
      workers.forEach((worker) => worker.setTime(step.at));

      await Promise.all(lenders.map((lender) => lender.recordDueLoanPayment()));
      await lenders[step.lenderIndex % lenders.length].applyAction(step);
      await Promise.all(workers.map((worker) => worker.runDueJobs()));

      for (const lender of lenders) {
        await lender.trackNewCycle();
        observations.push(...compareWithModel(lender, step, state.attempts));
      }
    }

    return {
      observations,
      pushes: workers.flatMap((worker) => worker.pushes),
      cyclesPerLender: await Promise.all(lenders.map((lender) => lender.fetchCycles())),
    };
  } finally {
    await Promise.all(workers.map((worker) => worker.close()));
  }
}
