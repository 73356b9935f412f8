import {
  buildDebt,
  type Debt,
  type DebtFields,
  debtFieldsSchema,
  editOpenDebt,
  getLocalDate,
  startFirstReminder,
} from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getChangedFields } from '../../../../shared/forms/getChangedFields';
import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { selectDebt } from '../../../../shared/offline/account/accountSelectors';
import { useRuleContext } from '../../../../shared/offline/account/useRuleContext';
import { useReminderForecast } from '../../../../shared/reminders/useReminderForecast';
import { useAppSelector } from '../../../../shared/store/storeHooks';
import { joinDetails } from '../../../../shared/text/joinDetails';
import { Notice } from '../../../../shared/ui/feedback/Notice';
import type { DebtForm } from '../../hooks/useDebtForm';
import { getDefaultDebtFields } from '../../model/debtFormValues';

const PREVIEW_DAY_COUNT = 3;

interface ReminderPreviewProps {
  form: DebtForm;
  /** The edited debt as it was when the editor opened. */
  debt: Debt | undefined;
}

export function ReminderPreview({ form: { control }, debt }: ReminderPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const { getSendTimes, describeNextReminder } = useReminderForecast();
  const getRuleContext = useRuleContext();
  const currentDebt = useAppSelector((state) => selectDebt(state, debt?.id));
  const [debtorId, startDate, reminderIntervalDays, selectedChannels, remindersPaused] = useWatch({
    control,
    name: ['debtorId', 'startDate', 'reminderIntervalDays', 'channels', 'remindersPaused'],
  });

  if (remindersPaused) {
    return <Notice tone="info" message={t('reminders.pausedHint')} />;
  }
  if (selectedChannels.length === 0) {
    return null;
  }

  const context = getRuleContext();
  const channels = debtFieldsSchema.shape.channels.parse(selectedChannels);
  const fields = { debtorId, startDate, reminderIntervalDays, channels, remindersPaused };
  const newDebt = {
    ...getDefaultDebtFields(context.today, 'EUR'),
    ...fields,
    id: '',
    debtorName: '',
  };
  const savedDebt = debt
    ? editOpenDebt(
        currentDebt ?? debt,
        getChangedFields<Partial<DebtFields>>(fields, debt),
        context,
      )
    : startFirstReminder(buildDebt(newDebt, context), undefined, context);

  const dates = getSendTimes(savedDebt, { dayCount: PREVIEW_DAY_COUNT }).map((sendAt) =>
    formatRelativeDay(getLocalDate(sendAt, context.timeZone)),
  );
  const message =
    dates.length > 0
      ? t('reminders.preview', { dates: joinDetails([...new Set(dates)]) })
      : t('reminders.next.summary', { time: describeNextReminder(savedDebt) });

  return <Notice tone="info" message={message} />;
}
