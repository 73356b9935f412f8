import type { Debt } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { Notice } from '../../../../shared/ui/feedback/Notice';
import { useOverlay } from '../../../../shared/ui/overlays/useOverlay';
import { isDisputed } from '../../model/attention';
import { AnswerDialog } from '../replies/AnswerDialog';
import { ClaimCard } from '../replies/ClaimCard';

/** The debtor's open claim, dispute and promise. */
export function DebtorReplies({ debt }: { debt: Debt }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const [answerDialog, openAnswerDialog] = useOverlay();
  const isClaimed = debt.status === 'claimed';
  const name = debt.debtorName;

  return (
    <>
      {isClaimed && <ClaimCard debt={debt} />}
      {isDisputed(debt) && (
        <Notice
          tone="warning"
          // `ClaimCard` already quotes `disputeMessage`.
          message={
            isClaimed
              ? t('debts.dispute.unanswered', { name })
              : t('debts.dispute.message', { name, text: debt.disputeMessage })
          }
          action={{ label: t('debts.dispute.answer'), onPress: openAnswerDialog }}
        />
      )}
      {debt.status === 'active' && debt.promisedDate && (
        <Notice
          tone="info"
          message={t('debts.promise', { name, date: formatDay(debt.promisedDate) })}
        />
      )}
      <AnswerDialog {...answerDialog} debt={debt} answerType="dispute" />
    </>
  );
}
