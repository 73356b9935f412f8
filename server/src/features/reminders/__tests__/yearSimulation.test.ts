import { beforeAll, describe, expect, it } from 'vitest';

import { testDatabaseUrl } from '../../../../test/createTestServer';
import { runSimulation } from '../../../../test/simulation/runSimulation';

const SEED = Number(process.env.SIMULATION_SEED ?? 2027);
const SIMULATION_TIMEOUT_MS = 300_000;
const FIRST_NOTICE_PATTERN = /has made a note of what you owe/;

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

it('loses no reminder and no payment notice', () => {
  expect(result.observations.filter(({ attemptCount }) => attemptCount === 0)).toEqual([]);
});

it('starts no scheduled send outside the window', () => {
  const sendsOutsideWindow = result.observations.filter(
    ({ isInWindow, expectedKind }) => !isInWindow && expectedKind !== 'immediate',
  );

  expect(sendsOutsideWindow).toEqual([]);
});

it('sends no reminder for a debt that is not active', () => {
  const reminders = result.observations.filter(({ messageType }) => messageType === 'reminder');

  expect(reminders.filter(({ status }) => status !== 'active')).toEqual([]);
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

function listDeliveredMessages(pattern: string, type: string) {
  return result.observations.filter(
    ({ paymentPattern, messageType, hasFailed }) =>
      paymentPattern === pattern && messageType === type && !hasFailed,
  );
}

/** Lists the reminders after the first notice. */
function listReminders(pattern: string) {
  return listDeliveredMessages(pattern, 'reminder').filter(
    ({ text }) => !FIRST_NOTICE_PATTERN.test(text),
  );
}

describe('a loan in 12 installments that is paid on time', () => {
  it('gets one first notice', () => {
    const messages = listDeliveredMessages('onTime', 'reminder');

    expect(messages.filter(({ text }) => FIRST_NOTICE_PATTERN.test(text))).toHaveLength(1);
  });

  it('gets one reminder per installment', () => {
    const installmentIndexes = listReminders('onTime').map(({ paymentCount }) => paymentCount);

    expect(installmentIndexes).toEqual([...new Set(installmentIndexes)]);
    // Downtime can last from a reminder's date until the payment.
    expect(installmentIndexes.length).toBeGreaterThanOrEqual(9);
  });

  it('is asked for one installment in each reminder', () => {
    const texts = listReminders('onTime').map(({ text }) => text);

    expect(texts.filter((text) => !/(?<!Instalments of )€250\.00/.test(text))).toEqual([]);
  });

  it('gets a notice of each payment with what is left', () => {
    const notices = listDeliveredMessages('onTime', 'paymentNotice');

    expect(notices.map(({ text }) => /(\S+) left to pay/.exec(text)?.[1])).toEqual([
      '€2,750.00',
      '€2,500.00',
      '€2,250.00',
      '€2,000.00',
      '€1,750.00',
      '€1,500.00',
      '€1,250.00',
      '€1,000.00',
      '€750.00',
      '€500.00',
      '€250.00',
      'Nothing',
    ]);
  });

  it('ends with a thank-you', () => {
    const messages = result.observations.filter(
      ({ paymentPattern }) => paymentPattern === 'onTime',
    );

    expect(messages.at(-1)?.text).toContain('Thank you!');
  });
});

describe('a loan in 12 installments', () => {
  it('gets no reminder if it is paid early', () => {
    expect(listReminders('early')).toEqual([]);
  });

  it.each(['late', 'inPart'])('gets reminders for its arrears with the pattern %s', (pattern) => {
    expect(listReminders(pattern).length).toBeGreaterThan(24);
  });
});
