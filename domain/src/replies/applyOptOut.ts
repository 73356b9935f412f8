import { countAction, isActionLimitReached } from './replyLimits';
import type { Debt } from '../debts/debtSchemas';
import type { Channel } from '../reminders/reminderSettings';
import { type Changes, groupEvents, type NewAuditEvent } from '../rules/changes';
import type { RuleContext } from '../rules/ruleContext';

/** Audits an opt-out or opt-in on `openDebts`, and alerts the lender once about an opt-out. */
export function applyOptOut(
  openDebts: Debt[],
  { channel, isOptedOut }: { channel: Channel; isOptedOut: boolean },
  context: RuleContext,
): Changes {
  const debts = openDebts.filter((debt) => !isActionLimitReached(debt, 'opt_out', context.today));
  const type = isOptedOut ? 'opted_out' : 'opted_in';
  const events = debts.map((debt): NewAuditEvent => ({
    type,
    actor: 'debtor',
    debt,
    detail: channel,
  }));
  const affectedDebt = debts.find(({ channels }) => channels.includes(channel));

  return {
    updatedDebts: debts.map((debt) => countAction(debt, 'opt_out', context)),
    events: groupEvents(events, context),
    alerts: isOptedOut && affectedDebt ? [{ type: 'opted_out', debt: affectedDebt, channel }] : [],
  };
}
