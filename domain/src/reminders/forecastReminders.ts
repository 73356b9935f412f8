import { advanceDebts, getAdvanceTime } from './advanceDebts';
import { applySendResult } from './applySendResult';
import type { DailyMessageCounts, MessageCounts } from './dailyLimits';
import { findDelivery, getNextDeliveryTime } from './deliveries';
import { findChannelRestriction } from './findChannelRestriction';
import { planReminder } from './planReminder';
import { isHeldByRefusal } from './refusals';
import { type Channel, CHANNELS } from './reminderSettings';
import type { CalendarDate, Instant } from '../dates/calendarDate';
import { findEarliestInstant, getLatestInstant, isDue } from '../dates/instants';
import { getLocalDate, type TimeZone } from '../dates/localTime';
import type { Debtor } from '../debtors/debtorSchemas';
import type { Debt } from '../debts/debtSchemas';
import { applyNextCycle } from '../recurrence/cycles';
import type { Series } from '../recurrence/seriesSchemas';
import type { Changes } from '../rules/changes';
import type { RuleContext } from '../rules/ruleContext';

export interface ForecastInput {
  debt: Debt;
  debtor: Pick<Debtor, 'id' | 'optedOutChannels' | 'refusedChannels'>;
  /** The debtor's other debts, whose reminders can include `debt`. */
  otherDebts: Debt[];
  /** The debtor's series. The first reminder of a future cycle can include `debt` too. */
  series?: Series[];
  messageCounts?: DailyMessageCounts;
}

export interface ExpectedReminder {
  sendAt: Instant;
  channel: Channel;
  /** The debts that the message covers, in their state at `sendAt`. */
  debts: Debt[];
}

interface SchedulerRun {
  debts: Debt[];
  reminders: ExpectedReminder[];
}

/** Bounds the work for a debt whose next reminder is far ahead. Later runs have only `debt`. */
const MAX_RUNS_WITH_OTHER_DEBTS = 60;

/** Spans three reminders at the longest interval, with the shortest cadence. */
const FUTURE_CYCLE_COUNT = 3;

function replaceDebts(debts: Debt[], { updatedDebts = [] }: Changes): Debt[] {
  const updatedDebtsById = new Map(updatedDebts.map((debt) => [debt.id, debt]));
  return debts.map((debt) => updatedDebtsById.get(debt.id) ?? debt);
}

function getNextRunTime(debts: Debt[], timeZone: TimeZone): Instant | null {
  return findEarliestInstant(
    debts.flatMap((debt) => [getAdvanceTime(debt, timeZone), getNextDeliveryTime(debt)]),
  );
}

/** Returns the next cycles of `series` as scheduled debts, which start when a cycle would be created. */
function listFutureCycles(series: Series, debtorName: string, context: RuleContext): Debt[] {
  const debts: Debt[] = [];
  let currentSeries: Series | undefined = series;
  while (currentSeries?.active && debts.length < FUTURE_CYCLE_COUNT) {
    const cycleContext = { ...context, writeKey: `forecast/${debts.length}` };
    const changes = applyNextCycle(currentSeries, { name: debtorName }, cycleContext);
    debts.push(...(changes.newDebts ?? []));
    currentSeries = changes.updatedSeries?.[0];
  }
  return debts;
}

function hasFutureReminder(
  debt: Debt,
  debtor: ForecastInput['debtor'],
  context: RuleContext,
): boolean {
  const hasUsableChannel = debt.channels.some(
    (channel) =>
      !findChannelRestriction(debtor, channel, context) &&
      !isHeldByRefusal(debtor, channel, findDelivery(debt, channel)),
  );
  return hasUsableChannel && getNextRunTime([debt], context.timeZone) !== null;
}

function getMessageCounts(
  { debtor, messageCounts }: ForecastInput,
  channel: Channel,
  date: CalendarDate,
): MessageCounts {
  const counts = messageCounts?.date === date ? messageCounts : undefined;
  const address = counts?.addresses.find(
    (item) => item.debtorId === debtor.id && item.channel === channel,
  );
  return {
    addressMessageCount: address?.messageCount ?? 0,
    lenderMessageCount: counts?.lenderMessageCount ?? 0,
  };
}

/** Simulates the server's jobs at `context.now`, and assumes that every send succeeds. */
function simulateRun(
  initialDebts: Debt[],
  input: ForecastInput,
  context: RuleContext,
): SchedulerRun {
  const { now } = context;
  const reminders: ExpectedReminder[] = [];
  let debts = replaceDebts(initialDebts, advanceDebts(initialDebts, context));

  for (const channel of CHANNELS) {
    const dueDebts = debts.filter((debt) => isDue(findDelivery(debt, channel)?.sendAt, now));
    const messageCounts = getMessageCounts(input, channel, context.today);
    const plan = planReminder({ debtor: input.debtor, channel, dueDebts, messageCounts }, context);

    if (plan.canSend) {
      const composedDebts = plan.coveredDebts;
      reminders.push({ sendAt: now, channel, debts: composedDebts });
      debts = replaceDebts(
        debts,
        applySendResult(composedDebts, { composedDebts, channel, result: 'sent' }, context),
      );
    } else {
      debts = replaceDebts(debts, plan);
    }
  }
  return { debts, reminders };
}

/**
 * Runs the scheduler's rules ahead of time, and returns the messages about `input.debt` on its next
 * `dayCount` reminder days.
 */
export function forecastReminders(
  input: ForecastInput,
  dayCount: number,
  context: RuleContext,
): ExpectedReminder[] {
  const { debt, debtor, otherDebts, series = [] } = input;
  const { timeZone } = context;

  const reminders: ExpectedReminder[] = [];
  const reminderDates = new Set<CalendarDate>();
  const futureCycles = series.flatMap((item) => listFutureCycles(item, debt.debtorName, context));
  // `debts[0]` is always the simulated state of `debt`.
  let debts = [debt, ...otherDebts, ...futureCycles];

  for (
    let runIndex = 0;
    reminderDates.size < dayCount && hasFutureReminder(debts[0] ?? debt, debtor, context);
    runIndex += 1
  ) {
    const now = getLatestInstant(context.now, getNextRunTime(debts, timeZone) ?? context.now);
    const today = getLocalDate(now, timeZone);
    const run = simulateRun(debts, input, { ...context, now, today });

    for (const reminder of run.reminders.filter((item) =>
      item.debts.some(({ id }) => id === debt.id),
    )) {
      reminders.push(reminder);
      reminderDates.add(today);
    }
    debts = runIndex < MAX_RUNS_WITH_OTHER_DEBTS ? run.debts : run.debts.slice(0, 1);
  }
  return reminders;
}
