import { beforeAll, describe, expect, it } from 'vitest';

import { testDatabaseUrl } from '../../../../test/createTestServer';
import { runSimulation } from '../../../../test/simulation/runSimulation';

const SEED = Number(process.env.SIMULATION_SEED ?? 2027);
const SIMULATION_TIMEOUT_MS = 300_000;

let result: Awaited<ReturnType<typeof runSimulation>>;

beforeAll(async () => {
  result = await runSimulation(testDatabaseUrl, SEED);
}, SIMULATION_TIMEOUT_MS);

it.each(['scheduled', 'immediate', 'retry'])('includes more than 50 %s sends', (kind) => {
  const sends = result.observations.filter(({ expectedKind }) => expectedKind === kind);

  expect(sends.length).toBeGreaterThan(50);
});

it('sends no duplicate and nothing early', () => {
  const extraSends = result.observations.filter(
    ({ expectedKind, attemptCount }) => !expectedKind || attemptCount > 1,
  );

  expect(extraSends).toEqual([]);
});

it('loses no reminder', () => {
  expect(result.observations.filter(({ attemptCount }) => attemptCount === 0)).toEqual([]);
});

it('starts no scheduled send outside the window', () => {
  const sendsOutsideWindow = result.observations.filter(
    ({ isInWindow, expectedKind }) => !isInWindow && expectedKind !== 'immediate',
  );

  expect(sendsOutsideWindow).toEqual([]);
});

it('sends nothing for a debt that is not active', () => {
  expect(result.observations.filter(({ status }) => status !== 'active')).toEqual([]);
});

it('alerts the lender once per failed retry', () => {
  const failedRetries = result.observations.filter(
    ({ expectedKind, hasFailed }) => expectedKind === 'retry' && hasFailed,
  );

  expect(result.pushes.filter(({ type }) => type === 'reminder_failed')).toHaveLength(
    failedRetries.length,
  );
});

it('creates twelve debts of each monthly series', () => {
  expect(result.cyclesPerLender.map((cycles) => cycles.length)).toEqual([12, 12, 12, 12, 12]);
});

describe('a loan in 12 installments', () => {
  /** Lists the reminders after the first notice, without their retries. */
  function listReminders(pattern: string) {
    return result.observations.filter(
      ({ paymentPattern, expectedKind }) =>
        paymentPattern === pattern && expectedKind !== 'immediate' && expectedKind !== 'retry',
    );
  }

  it('gets one reminder per installment if it is paid on time', () => {
    const installmentIndexes = listReminders('onTime').map(({ paymentCount }) => paymentCount);

    expect(installmentIndexes).toEqual([...new Set(installmentIndexes)]);
    // Downtime can last from a reminder's date until the payment.
    expect(installmentIndexes.length).toBeGreaterThanOrEqual(9);
  });

  it('gets no reminder if it is paid early', () => {
    expect(listReminders('early')).toEqual([]);
  });

  it.each(['late', 'inPart'])('gets reminders for its arrears with the pattern %s', (pattern) => {
    expect(listReminders(pattern).length).toBeGreaterThan(24);
  });
});
