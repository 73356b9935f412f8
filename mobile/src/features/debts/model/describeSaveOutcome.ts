import {
  type Channel,
  type Debt,
  type ExpectedReminder,
  type Instant,
  isDue,
  isRemindedByLender,
  truncateText,
} from '@dueleaf/domain';
import type { TFunction } from 'i18next';

const MAX_NAME_LENGTH = 20;

interface SaveForecast {
  debt: Debt;
  debtorName: string;
  /** The next message on each channel. */
  reminders: ExpectedReminder[];
}

interface OutcomeContext {
  now: Instant;
  isOffline: boolean;
  formatInstant: (instant: Instant) => string;
  t: TFunction;
}

/** Returns the first word of `fullName`, unless that is an abbreviation such as "Dr.". */
function getShortName(fullName: string): string {
  const [firstWord = fullName] = fullName.split(' ');
  return truncateText(firstWord.endsWith('.') ? fullName : firstWord, MAX_NAME_LENGTH);
}

function getChannelKey([first, second]: ExpectedReminder[]): Channel | 'both' {
  return first && !second ? first.channel : 'both';
}

function getNoMessageReason(debt: Debt): 'byLender' | 'paused' | 'claimed' | 'stopped' {
  if (isRemindedByLender(debt)) {
    return 'byLender';
  }
  if (debt.remindersPaused) {
    return 'paused';
  }
  return debt.status === 'claimed' ? 'claimed' : 'stopped';
}

/** Returns who gets which message and when, and the label of the Save button. */
export function describeSaveOutcome(
  { debt, debtorName, reminders }: SaveForecast,
  { now, isOffline, formatInstant, t }: OutcomeContext,
): { summary: string; saveLabel: string } {
  const name = getShortName(debtorName);
  const sendTimes = [...new Set(reminders.map(({ sendAt }) => sendAt))];
  const dueReminders = reminders.filter(({ sendAt }) => isDue(sendAt, now));

  function describeMessagesAt(time: Instant): string {
    const channelKey = getChannelKey(reminders.filter(({ sendAt }) => sendAt === time));
    const message = t(`reminders.outcome.messages.${channelKey}`);

    return isDue(time, now)
      ? t(`reminders.outcome.${isOffline ? 'onceOnline' : 'now'}`, { name, message })
      : t('reminders.outcome.later', { name, message, time: formatInstant(time) });
  }

  return {
    summary:
      reminders.length > 0
        ? sendTimes.map(describeMessagesAt).join('\n')
        : t(`reminders.outcome.${getNoMessageReason(debt)}`, { name }),
    saveLabel:
      dueReminders.length > 0
        ? t(`reminders.outcome.save.${getChannelKey(dueReminders)}`, { name })
        : t('common.save'),
  };
}
