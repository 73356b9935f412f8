import type { Debt } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { useReminderForecast } from '../../../../shared/reminders/useReminderForecast';
import { joinDetails } from '../../../../shared/text/joinDetails';
import { useLocalTime } from '../../../../shared/time/useLocalTime';
import { Notice } from '../../../../shared/ui/feedback/Notice';
import type { DebtForm } from '../../hooks/useDebtForm';
import { useSavedDebt } from '../../hooks/useSavedDebt';

const PREVIEW_DAY_COUNT = 3;

interface ReminderPreviewProps {
  form: DebtForm;
  /** The edited debt as it was when the editor opened. */
  debt: Debt | undefined;
}

export function ReminderPreview({ form, debt }: ReminderPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const localTime = useLocalTime();
  const { getSendTimes, describeNextReminder } = useReminderForecast();
  const savedDebt = useSavedDebt(form, debt);

  if (savedDebt.remindersPaused) {
    return <Notice tone="info" message={t('reminders.pausedHint')} />;
  }
  if (savedDebt.channels.length === 0) {
    return null;
  }

  const dates = getSendTimes(savedDebt, { dayCount: PREVIEW_DAY_COUNT }).map((sendAt) =>
    formatRelativeDay(localTime.getLocalDate(sendAt)),
  );
  const message =
    dates.length > 0
      ? t('reminders.preview', { dates: joinDetails([...new Set(dates)]) })
      : t('reminders.next.summary', { time: describeNextReminder(savedDebt) });

  return <Notice tone="info" message={message} />;
}
