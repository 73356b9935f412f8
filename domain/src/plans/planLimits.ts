import { z } from 'zod';

import type { Recurrence } from '../recurrence/cycleDates';
import type { Channel } from '../reminders/reminderSettings';

export const planSchema = z.enum(['free', 'pro']);
export type Plan = z.infer<typeof planSchema>;

export const FREE_OPEN_DEBT_LIMIT = 5;

export type ProFeature = 'recurrence' | 'sms';

interface PlanDependentSettings {
  recurrence: Recurrence;
  channels: readonly Channel[];
}

export function hasOpenDebtLimit(plan: Plan): boolean {
  return plan === 'free';
}

/** Returns how many more open debts `plan` allows, which is `Infinity` without a limit. */
export function getDebtCapacity(plan: Plan, openDebtCount: number): number {
  return hasOpenDebtLimit(plan) ? Math.max(0, FREE_OPEN_DEBT_LIMIT - openDebtCount) : Infinity;
}

export function exceedsOpenDebtLimit(plan: Plan, openDebtCount: number): boolean {
  return hasOpenDebtLimit(plan) && openDebtCount > FREE_OPEN_DEBT_LIMIT;
}

/**
 * Returns a PRO feature that `settings` enable and `previousSettings` did not. A debt saved
 * before a downgrade therefore stays editable on the free plan.
 */
export function findAddedProFeature(
  settings: PlanDependentSettings,
  previousSettings?: PlanDependentSettings,
): ProFeature | null {
  if (settings.recurrence !== 'none' && settings.recurrence !== previousSettings?.recurrence) {
    return 'recurrence';
  }
  if (settings.channels.includes('sms') && !previousSettings?.channels.includes('sms')) {
    return 'sms';
  }
  return null;
}
