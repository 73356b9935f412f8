import type { Channel } from '@dueleaf/domain';

import {
  type DebtModel,
  isInWindow,
  predictReminderAttempts,
  startDueReminders,
} from './debtModel';
import { predictNoticeAttempts } from './paymentNoticeModel';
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

const PAYMENT_NOTICE_PATTERN = /has recorded your (last )?payment/;
const PREDICTORS = { reminder: predictReminderAttempts, paymentNotice: predictNoticeAttempts };

type MessageType = keyof typeof PREDICTORS;

interface SendAttempt {
  messageType: MessageType;
  channel: Channel;
  text: string;
}

interface StepResult extends Pick<SimulationStep, 'at' | 'failingChannels'> {
  attempts: SendAttempt[];
}

/** In-memory senders that record every attempt and refuse those on `failingChannels`. */
function createProviders() {
  const state = {
    failingChannels: [] as readonly Channel[],
    attempts: [] as SendAttempt[],
  };

  async function sendMessage(channel: Channel, { text }: { text: string }) {
    const messageType = PAYMENT_NOTICE_PATTERN.test(text) ? 'paymentNotice' : 'reminder';
    state.attempts.push({ messageType, channel, text });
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

/** Returns one observation per channel with an expected or actual attempt of `messageType`. */
function compareWithModel(
  model: DebtModel,
  messageType: MessageType,
  wallTime: number,
  { at, failingChannels, attempts }: StepResult,
) {
  const expected = PREDICTORS[messageType](model, wallTime, failingChannels);
  const actual = attempts.filter(
    (attempt) => attempt.messageType === messageType && attempt.text.includes(model.viewToken),
  );

  const channels = new Set([...expected, ...actual].map(({ channel }) => channel));
  return Array.from(channels, (channel) => ({
    at,
    debtId: model.id,
    messageType,
    channel,
    status: model.status,
    paymentPattern: model.loan?.paymentPattern,
    paymentCount: model.loan?.paymentCount,
    isInWindow: isInWindow(wallTime),
    hasFailed: failingChannels.includes(channel),
    expectedKind: expected.find((attempt) => attempt.channel === channel)?.kind,
    attemptCount: actual.filter((attempt) => attempt.channel === channel).length,
    text: actual.find((attempt) => attempt.channel === channel)?.text ?? '',
  }));
}

function listObservations(lender: SimulatedLender, stepResult: StepResult) {
  const wallTime = lender.getCurrentWallTime();
  startDueReminders(lender.models, wallTime);

  return lender.models.flatMap((model) => [
    ...compareWithModel(model, 'reminder', wallTime, stepResult),
    ...compareWithModel(model, 'paymentNotice', wallTime, stepResult),
  ]);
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
        observations.push(...listObservations(lender, { ...step, attempts: state.attempts }));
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
