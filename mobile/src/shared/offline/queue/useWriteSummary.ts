import { useTranslation } from 'react-i18next';

import type { QueuedWrite } from './writes';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../text/joinDetails';

interface WriteSummary {
  action: string;
  title: string;
  subtitle: string;
}

export function useWriteSummary(): {
  summarizeWrite: (write: QueuedWrite) => WriteSummary;
  /** Returns `introduction`, followed by one line for each of `writes`. */
  formatWriteList: (introduction: string, writes: QueuedWrite[]) => string;
} {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  function summarizeWrite(write: QueuedWrite): WriteSummary {
    const { name, title, amount } = write.subject;
    const action = t(
      `sync.actions.${write.type === 'changeDebtStatus' ? write.action : write.type}`,
    );
    return {
      action,
      title: joinDetails([action, title]),
      subtitle: joinDetails([amount && formatMoney(amount.amountMinor, amount.currency), name]),
    };
  }

  function formatWriteList(introduction: string, writes: QueuedWrite[]): string {
    const lines = writes
      .map(summarizeWrite)
      .map(({ title, subtitle }) => `• ${joinDetails([title, subtitle])}`);
    return [introduction, '', ...lines].join('\n');
  }

  return { summarizeWrite, formatWriteList };
}
