import {
  buildDebt,
  type Debt,
  editOpenDebt,
  forecastReminders,
  getLocalDate,
  startFirstReminder,
} from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { useRuleContext } from '../../../../shared/offline/account/useRuleContext';
import { joinDetails } from '../../../../shared/text/joinDetails';
import { Notice } from '../../../../shared/ui/feedback/Notice';
import type { DebtForm } from '../../hooks/useDebtForm';
import { getDefaultDebtFields } from '../../model/debtFormValues';

interface ReminderPreviewProps {
  form: DebtForm;
  debt: Debt | undefined;
}

export function ReminderPreview({ form: { control }, debt }: ReminderPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const getRuleContext = useRuleContext();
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
  const context = getRuleContext();
  const fields = { startDate, reminderIntervalDays, channels, remindersPaused };
  const newDebt = {
    ...getDefaultDebtFields(context.today, 'EUR'),
    ...fields,
    id: '',
    debtorName: '',
  };
  const savedDebt = debt
    ? editOpenDebt(debt, fields, context)
    : startFirstReminder(buildDebt(newDebt, context), undefined, context);
  const input = { debt: savedDebt, debtor: { id: '', optedOutChannels: [] }, otherDebts: [] };
  const reminders = forecastReminders(input, 3, context);
  const dates = [...new Set(reminders.map(({ sendAt }) => getLocalDate(sendAt, context.timeZone)))];

  return (
    <Notice
      tone="info"
      message={t('reminders.preview', { dates: joinDetails(dates.map(formatRelativeDay)) })}
    />
  );
}
