import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { useRuleContext } from '../../../../shared/offline/account/useRuleContext';
import { useReminderForecast } from '../../../../shared/reminders/useReminderForecast';
import { joinDetails } from '../../../../shared/text/joinDetails';
import { CheckboxIcon } from '../../../../shared/ui/controls/CheckboxIcon';
import { SquareButton } from '../../../../shared/ui/controls/SquareButton';
import { ListRow } from '../../../../shared/ui/lists/ListRow';
import { RowText } from '../../../../shared/ui/lists/RowText';
import type { SelectionOverrides } from '../../hooks/useSelectionOverrides';
import { predictReminderStart, type ReminderCandidate } from '../../model/reminderCandidates';

interface CandidateRowProps {
  candidate: ReminderCandidate;
  isSelected: boolean;
  /** The daily limit defers some first messages, and the server decides which. */
  mayBeDeferred: boolean;
  setSelected: SelectionOverrides['setSelected'];
  onPreview: (candidate: ReminderCandidate) => void;
}

export const CandidateRow = memo(function CandidateRow({
  candidate,
  isSelected,
  mayBeDeferred,
  setSelected,
  onPreview,
}: CandidateRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { describeNextReminder } = useReminderForecast();
  const getRuleContext = useRuleContext();
  const { id, debt, debtor, channel } = candidate;

  const time = describeNextReminder(debt, predictReminderStart([candidate], getRuleContext()));

  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => setSelected([id], !isSelected)}
      trailingControl={
        <SquareButton
          icon="eye-outline"
          label={t('imports.reminders.preview', { name: debtor.name, title: debt.title })}
          onPress={() => onPreview(candidate)}
        />
      }
    >
      <CheckboxIcon isChecked={isSelected} />
      <RowText
        title={debtor.name}
        subtitle={joinDetails([formatMoney(debt.outstandingMinor, debt.currency), debt.title])}
        caption={joinDetails([
          t(`reminders.channels.${channel}`),
          mayBeDeferred ? t('imports.reminders.earliest', { time }) : time,
        ])}
      />
    </ListRow>
  );
});
