import { type Debt, getCooldownEnd, getLocalDate, isInSendWindow } from '@dueleaf/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useChannelProblems } from './useChannelProblems';
import { showFailureToast } from '../../../shared/api/failureMessages';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { selectTimeZone } from '../../../shared/offline/account/accountSelectors';
import { useRuleContext } from '../../../shared/offline/account/useRuleContext';
import { selectUnsentWrites } from '../../../shared/offline/queue/queueSelectors';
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
import { useConfirmation } from '../../../shared/ui/overlays/useConfirmation';
import { useSendReminderMutation } from '../api/remindersApi';
import { getShownBalance } from '../model/shownValues';

interface SendNowAction {
  /** The translated reason why the action is disabled, or null if it is enabled. */
  disabledReason: string | null;
  isSending: boolean;
  requestSend: () => void;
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
  const { clock, generateUuid, syncEngine } = useServices();
  const { formatTime, formatInstant } = useFormatters();
  const getRuleContext = useRuleContext();
  const timeZone = useAppSelector(selectTimeZone);
  const requestConfirmation = useConfirmation();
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

  function requestSend(): void {
    const now = clock.getNow().toISOString();
    if (isInSendWindow(now, timeZone)) {
      void sendReminder(generateUuid());
      return;
    }
    requestConfirmation({
      title: t('reminders.sendNow.outsideWindow.title', { time: formatTime(now) }),
      message: t('reminders.sendNow.outsideWindow.message', { name: debt.debtorName }),
      confirmLabel: t('reminders.sendNow.outsideWindow.confirm'),
      onConfirm: () => void sendReminder(generateUuid()),
    });
  }

  return { disabledReason: useDisabledReason(debt), isSending, requestSend };
}
