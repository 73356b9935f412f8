import { CHANNELS, REMINDER_INTERVALS_DAYS } from '@dueleaf/domain';
import fc from 'fast-check';

const MAX_STEP_COUNT = 10_000;

const channelsArbitrary = fc.subarray([...CHANNELS], { minLength: 1 });

const stepArbitrary = fc.record({
  elapsedMinutes: fc.oneof(
    { weight: 60, arbitrary: fc.integer({ min: 1, max: 360 }) },
    // Downtime of up to four days.
    { weight: 1, arbitrary: fc.integer({ min: 12 * 60, max: 96 * 60 }) },
  ),
  failingChannels: fc.oneof(
    { weight: 4, arbitrary: fc.constant([]) },
    { weight: 1, arbitrary: channelsArbitrary },
  ),
  action: fc.oneof(
    { weight: 12, arbitrary: fc.constant('none') },
    { weight: 8, arbitrary: fc.constantFrom('create', 'edit', 'reject') },
    { weight: 4, arbitrary: fc.constantFrom('claim', 'confirm', 'pay-part', 'remind') },
    { weight: 1, arbitrary: fc.constantFrom('mark-paid', 'cancel') },
  ),
  lenderIndex: fc.nat(),
  debtIndex: fc.nat(),
  answersClaim: fc.boolean(),
  startDelayDays: fc.constantFrom(0, 0, 1, 5),
  settings: fc.record({
    channels: channelsArbitrary,
    reminderIntervalDays: fc.constantFrom(...REMINDER_INTERVALS_DAYS),
    remindersPaused: fc.constantFrom(false, false, false, false, true),
    title: fc.constantFrom('Rent', 'Dinner', 'Tickets'),
  }),
});

export type SimulationStep = ReturnType<typeof generateSteps>[number];

/** Each step is a user's action at the instant `at`, followed by one scheduler run per worker. */
export function generateSteps(seed: number, startTime: string, endTime: string) {
  let timeMs = Date.parse(startTime);
  return fc
    .sample(fc.noBias(stepArbitrary), { seed, numRuns: MAX_STEP_COUNT })
    .map((step) => {
      timeMs += step.elapsedMinutes * 60_000;
      return { ...step, at: new Date(timeMs).toISOString() };
    })
    .filter((step) => step.at < endTime);
}
