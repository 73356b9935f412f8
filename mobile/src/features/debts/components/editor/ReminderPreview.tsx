import type { Debt } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { selectUser } from '../../../../shared/offline/account/accountSelectors';
import { useServices } from '../../../../shared/services/useServices';
import { useAppSelector } from '../../../../shared/store/storeHooks';
import { joinDetails } from '../../../../shared/text/joinDetails';
import { Notice } from '../../../../shared/ui/feedback/Notice';
import type { DebtForm } from '../../hooks/useDebtForm';
import { previewReminderDates } from '../../model/previewReminderDates';

interface ReminderPreviewProps {
  form: DebtForm;
  debt: Debt | undefined;
}

export function ReminderPreview({ form: { control }, debt }: ReminderPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatRelativeDay } = useFormatters();
  const { utcOffsetMinutes } = useAppSelector(selectUser);
  const [startDate, reminderIntervalDays, channels, remindersPaused] = useWatch({
    control,
    name: ['startDate', 'reminderIntervalDays', 'channels', 'remindersPaused'],
  });

  if (remindersPaused) {
    return <Notice tone="info" message={t('reminders.pausedHint')} />;
  }
  if (channels.length === 0 || debt?.status === 'claimed') {
    return null;
  }
  const dates = previewReminderDates(
    { startDate, reminderIntervalDays, channels },
    { now: clock.getNow().toISOString(), utcOffsetMinutes, debt },
  );

  return (
    <Notice
      tone="info"
      message={t('reminders.preview', { dates: joinDetails(dates.map(formatRelativeDay)) })}
    />
  );
}
