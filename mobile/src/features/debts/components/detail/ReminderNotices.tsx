import type { Debt } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubmitWrite } from '../../../../shared/offline/queue/useSubmitWrite';
import { Notice, type NoticeProps } from '../../../../shared/ui/feedback/Notice';
import { useChannelProblems } from '../../hooks/useChannelProblems';
import type { ChannelProblem } from '../../model/reminderAvailability';

/** Explains each reason why a reminder of `debt` is not reaching the debtor. */
export function ReminderNotices({ debt }: { debt: Debt }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { problems } = useChannelProblems(debt);
  const submitWrite = useSubmitWrite();
  const name = debt.debtorName;

  function dismissFailure(): void {
    submitWrite({
      type: 'dismissFailure',
      recordId: debt.id,
      expected: { debtorId: debt.debtorId },
    });
  }

  function getProblemNoticeProps({ channel, cause }: ChannelProblem): NoticeProps {
    switch (cause) {
      case 'optedOut':
        return { tone: 'warning', message: t(`reminders.problems.optedOut.${channel}`, { name }) };
      case 'unavailable':
        return { tone: 'info', message: t('errors.sms_unavailable') };
      case 'needsPro':
        return {
          tone: 'info',
          message: t('reminders.problems.needsPro'),
          action: {
            label: t('plans.upgrade'),
            onPress: () => navigation.navigate('Paywall', { reason: 'sms' }),
          },
        };
      case 'failed':
        return { tone: 'warning', message: t(`reminders.problems.failed.${channel}`, { name }) };
      case 'refused':
        return {
          tone: 'error',
          message: t(`reminders.problems.refused.${channel}`, { name }),
          action: {
            label: t('reminders.problems.checkDetails'),
            onPress: () => navigation.navigate('DebtorEditor', { debtorId: debt.debtorId }),
          },
        };
    }
  }

  return (
    <>
      {problems.map((problem) => (
        <Notice
          key={problem.channel}
          {...getProblemNoticeProps(problem)}
          secondaryAction={
            debt.failedChannels.includes(problem.channel)
              ? { label: t('reminders.problems.dismiss'), onPress: dismissFailure }
              : undefined
          }
        />
      ))}
      {debt.status === 'active' && debt.reminderDeferral && (
        <Notice
          tone="warning"
          message={t(`reminders.deferrals.${debt.reminderDeferral}`, { name })}
        />
      )}
    </>
  );
}
