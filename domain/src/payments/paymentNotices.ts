import type { Debtor } from '../debtors/debtorSchemas';
import type { Debt } from '../debts/debtSchemas';
import { findChannelRestriction } from '../reminders/findChannelRestriction';
import type { RuleContext } from '../rules/ruleContext';

/** Only a debt that Dueleaf reminds by email gets payment notices. */
export function allowsPaymentNotice({ channels, remindersPaused }: Debt): boolean {
  return channels.includes('email') && !remindersPaused;
}

/** Whether a payment on `debt` with `notifyDebtor` leads to a notice. */
export function canSendPaymentNotice(debt: Debt, debtor: Debtor, context: RuleContext): boolean {
  return (
    allowsPaymentNotice(debt) &&
    debtor.email !== null &&
    !findChannelRestriction(debtor, 'email', context)
  );
}
