import type { Debt } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { useSubmitWrite } from '../../../../shared/offline/queue/useSubmitWrite';
import { Notice } from '../../../../shared/ui/feedback/Notice';
import { isDisputed } from '../../model/attention';
import { ClaimCard } from '../ClaimCard';

/** The debtor's open claim, dispute and promise. */
export function DebtorReplies({ debt }: { debt: Debt }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const submitWrite = useSubmitWrite();
  const name = debt.debtorName;

  return (
    <>
      {debt.status === 'claimed' && <ClaimCard debt={debt} />}
      {isDisputed(debt) && (
        <Notice
          tone="warning"
          message={t('debts.dispute.message', { name, text: debt.disputeMessage })}
          action={{
            label: t('debts.dispute.dismiss'),
            onPress: () => submitWrite({ type: 'dismissDispute', recordId: debt.id }),
          }}
        />
      )}
      {debt.status === 'active' && debt.promisedDate && (
        <Notice
          tone="info"
          message={t('debts.promise', { name, date: formatDay(debt.promisedDate) })}
        />
      )}
    </>
  );
}
