import {
  ApiError,
  applyManualReminder,
  type Debt,
  type Debtor,
  type RuleContext,
} from '@dueleaf/domain';

import { getUpdatedDebt } from '../../../shared/reminders/forecastSendTimes';

/** Returns the state of `debt` after "Send now", which is unchanged if the rule refuses it. */
export function predictManualReminder(
  debt: Debt,
  debtor: Debtor | undefined,
  context: RuleContext,
): Debt {
  try {
    return debtor ? getUpdatedDebt(debt, applyManualReminder({ debt, debtor }, {}, context)) : debt;
  } catch (error) {
    if (error instanceof ApiError) {
      return debt;
    }
    throw error;
  }
}
