import { type Debt, getCooldownEnd, getLocalDate } from '@dueleaf/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useChannelProblems } from './useChannelProblems';
import { useEditScope } from './useEditScope';
import { showFailureToast } from '../../../shared/api/failureMessages';
import { getChangedFields } from '../../../shared/forms/getChangedFields';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { selectTimeZone } from '../../../shared/offline/account/accountSelectors';
import { useRuleContext } from '../../../shared/offline/account/useRuleContext';
import { selectUnsentWrites } from '../../../shared/offline/queue/queueSelectors';
import { useSubmitWrite } from '../../../shared/offline/queue/useSubmitWrite';
import { selectIsOffline } from '../../../shared/offline/sync/syncStatusSlice';
import { getReferencedIds } from '../../../shared/offline/writeTypes/writeTypes';
import {
  forecastSendTimes,
  selectForecastRecords,
} from '../../../shared/reminders/forecastSendTimes';
import { useServices } from '../../../shared/services/useServices';
import { useAppSelector, useAppStore } from '../../../shared/store/storeHooks';
import { useClockValue } from '../../../shared/time/useClockValue';
import { showToast } from '../../../shared/ui/feedback/showToast';
import { useSendReminderMutation } from '../api/remindersApi';
import { getExpectedEditValues, getShownBalance } from '../model/shownValues';

export type Wording = Pick<Debt, 'reminderTone' | 'reminderMessage'>;

interface SendNowAction {
  /** The translated reason why the action is disabled, or null if it is enabled. */
  disabledReason: string | null;
  isSending: boolean;
  /** Saves `wording` on the debt if it has changed, and then sends the reminder. */
  sendNow: (wording: Wording) => void;
}

function useDisabledReason(debt: Debt): string | null {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const isOffline = useAppSelector(selectIsOffline);
  const { hasUsableChannel } = useChannelProblems(debt);
  const cooldownEnd = getCooldownEnd(debt);
  const isInCooldown = useClockValue((now) => cooldownEnd !== null && now < cooldownEnd);

  if (isOffline) {
    return t('reminders.sendNow.offline');
  }
  if (!hasUsableChannel) {
    return t('reminders.sendNow.noChannel');
  }
  return cooldownEnd && isInCooldown
    ? t('reminders.sendNow.cooldown', { time: formatInstant(cooldownEnd) })
    : null;
}

export function useSendNow(debt: Debt): SendNowAction {
  const { t } = useTranslation();
  const { generateUuid, syncEngine } = useServices();
  const { formatInstant } = useFormatters();
  const getRuleContext = useRuleContext();
  const timeZone = useAppSelector(selectTimeZone);
  const requestEditScope = useEditScope();
  const submitWrite = useSubmitWrite();
  const store = useAppStore();
  const [postReminder] = useSendReminderMutation();
  const [isSending, setIsSending] = useState(false);

  function hasUnsentChanges(): boolean {
    return selectUnsentWrites(store.getState()).some(
      (write) => getReferencedIds(write).includes(debt.id) || write.recordId === debt.debtorId,
    );
  }

  function describeQueuedReminder(remindedDebt: Debt): string {
    const context = getRuleContext();
    const [sendAt] = forecastSendTimes(
      selectForecastRecords(store.getState()),
      remindedDebt,
      context,
    );

    // A daily limit defers to a later date. Comparing dates tolerates a device clock that is behind.
    return sendAt && getLocalDate(sendAt, timeZone) > context.today
      ? t('reminders.sendNow.deferred', { time: formatInstant(sendAt) })
      : t('reminders.sendNow.accepted');
  }

  async function sendReminder(idempotencyKey: string): Promise<void> {
    setIsSending(true);
    // Send queued writes first, so that the reminder uses the displayed amount and address.
    await syncEngine.synchronize();
    if (hasUnsentChanges()) {
      showToast({ tone: 'error', message: t('reminders.sendNow.unsentChanges') });
      setIsSending(false);
      return;
    }

    const expected = getShownBalance(debt);
    const { data, error } = await postReminder({ debtId: debt.id, idempotencyKey, expected });
    if (error) {
      showFailureToast(error, t, () => void sendReminder(idempotencyKey));
    } else {
      showToast({ tone: 'success', message: describeQueuedReminder(data) });
    }
    await syncEngine.synchronize({ needsFollowUp: true });
    setIsSending(false);
  }

  function sendNow(wording: Wording): void {
    const fields = getChangedFields(wording, debt);
    const expected = getExpectedEditValues(fields, debt);

    requestEditScope({ type: 'updateDebt', recordId: debt.id, fields, expected }, (edit) => {
      if (submitWrite(edit)) {
        void sendReminder(generateUuid());
      }
    });
  }

  return { disabledReason: useDisabledReason(debt), isSending, sendNow };
}
