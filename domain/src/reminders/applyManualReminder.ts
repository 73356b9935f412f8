import { findChannelRestriction } from './findChannelRestriction';
import { queueReminder } from './reminderSchedule';
import { ApiError, throwInvalidStatus } from '../api/ApiError';
import type { Instant } from '../dates/calendarDate';
import { addMilliseconds, DAY_MS, getElapsedMs } from '../dates/instants';
import type { Debtor } from '../debtors/debtorSchemas';
import type { DebtActionRequest } from '../debts/debtRequestSchemas';
import type { Debt } from '../debts/debtSchemas';
import type { Changes } from '../rules/changes';
import { checkExpectedValues } from '../rules/expectedValues';
import type { RuleContext } from '../rules/ruleContext';

const MANUAL_REMINDER_COOLDOWN_MS = DAY_MS;

/** Returns when "Send now" is allowed again, or null if it has not been used. */
export function getCooldownEnd({ lastManualReminderAt }: Debt): Instant | null {
  return lastManualReminderAt && addMilliseconds(lastManualReminderAt, MANUAL_REMINDER_COOLDOWN_MS);
}

function checkUsableChannel({ channels }: Debt, debtor: Debtor, context: RuleContext): void {
  if (channels.length === 0) {
    throw new ApiError('invalid_status', 'remind is not allowed while channels is empty');
  }

  const restrictions = channels.map((channel) => findChannelRestriction(debtor, channel, context));
  if (restrictions[0] && !restrictions.includes(null)) {
    const message = `channels ${channels.join(', ')} cannot be used: ${restrictions.join(', ')}`;
    throw new ApiError(restrictions[0], message);
  }
}

function checkCooldown(debt: Debt, { now }: RuleContext): void {
  const cooldownEnd = getCooldownEnd(debt);
  if (cooldownEnd && now < cooldownEnd) {
    throw new ApiError('reminder_cooldown', `remind is allowed again at ${cooldownEnd}`, {
      retryAfterMs: getElapsedMs(now, cooldownEnd),
    });
  }
}

/** The lender's "Send now". It replaces the debt's queued deliveries. */
export function applyManualReminder(
  { debt, debtor }: { debt: Debt; debtor: Debtor },
  { expected }: DebtActionRequest,
  context: RuleContext,
): Changes {
  checkExpectedValues(debt, expected);
  if (debt.status !== 'active') {
    throwInvalidStatus('remind', debt.status);
  }
  checkUsableChannel(debt, debtor, context);
  checkCooldown(debt, context);

  const remindedDebt = { ...debt, deliveries: [], lastManualReminderAt: context.now };
  const queuedDebt = queueReminder(remindedDebt, debt.channels, context);
  const deliveries = queuedDebt.deliveries.map((delivery) => ({
    ...delivery,
    ignoresRefusal: true,
    isCooldownPending: true,
  }));
  return { updatedDebts: [{ ...queuedDebt, deliveries }] };
}
