import { type Debt, getNextDueDate, hasCurrentPromise } from '@dueleaf/domain';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared/i18n/useFormatters';
import { joinDetails } from '../../../shared/text/joinDetails';
import { useLocalTime } from '../../../shared/time/useLocalTime';
import type { AttentionReason } from '../model/attention';

/** Returns a function that describes `reason` for one debtor's `debts`, of which the first is due first. */
export function useAttentionText(): (
  reason: AttentionReason,
  debts: readonly [Debt, ...Debt[]],
) => string {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { today } = useLocalTime();

  return (reason, debts) => {
    const [debt] = debts;
    const missedDate = reason === 'promiseMissed' ? debt.promisedDate : null;
    const promisedDate = debts.find((item) => hasCurrentPromise(item, today))?.promisedDate;

    return joinDetails([
      t(`debts.attention.${reason}`, { date: formatDay(missedDate ?? getNextDueDate(debt)) }),
      reason !== 'claimed' &&
        promisedDate &&
        t('debts.attention.promise', { date: formatDay(promisedDate) }),
    ]);
  };
}
