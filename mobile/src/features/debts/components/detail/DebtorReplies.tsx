import { type Debt, isDue } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { useClockValue } from '../../../../shared/time/useClockValue';
import { useLocalTime } from '../../../../shared/time/useLocalTime';
import { Notice } from '../../../../shared/ui/feedback/Notice';
import { useOverlay } from '../../../../shared/ui/overlays/useOverlay';
import { isDisputed } from '../../model/attention';
import { AnswerDialog } from '../replies/AnswerDialog';
import { ClaimCard } from '../replies/ClaimCard';

/** The debtor's open claim, dispute and promise. */
export function DebtorReplies({ debt }: { debt: Debt }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const localTime = useLocalTime();
  const hasHoldEnded = useClockValue((now) => isDue(debt.disputeHoldUntil, now));
  const [answerDialog, openAnswerDialog] = useOverlay();
  const isClaimed = debt.status === 'claimed';
  const name = debt.debtorName;

  function describeDispute(): string {
    // `ClaimCard` already quotes `disputeMessage`.
    if (isClaimed) {
      return t('debts.dispute.unanswered', { name });
    }

    const report = t('debts.dispute.message', { name, text: debt.disputeMessage });
    if (!debt.disputeHoldUntil || hasHoldEnded || debt.remindersPaused) {
      return report;
    }

    const date = formatDay(localTime.getLocalDate(debt.disputeHoldUntil));
    return `${report}\n${t('debts.dispute.hold', { date })}`;
  }

  return (
    <>
      {isClaimed && <ClaimCard debt={debt} />}
      {isDisputed(debt) && (
        <Notice
          tone="warning"
          message={describeDispute()}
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
