import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRuleContext } from '../../../../shared/offline/account/useRuleContext';
import { ScrollContent } from '../../../../shared/ui/layout/ScrollContent';
import { MessagePreviews } from '../../../debts/components/preview/MessagePreviews';
import { predictReminderStart, type ReminderCandidate } from '../../model/reminderCandidates';

interface CandidatePreviewProps {
  candidate: ReminderCandidate;
  selectedCandidates: readonly ReminderCandidate[];
}

/** Shows the first message about `candidate`, which also covers the debtor's selected debts. */
export function CandidatePreview({
  candidate,
  selectedCandidates,
}: CandidatePreviewProps): ReactNode {
  const getRuleContext = useRuleContext();
  const otherCandidates = selectedCandidates.filter(
    ({ id, debtor }) => debtor.id === candidate.debtor.id && id !== candidate.id,
  );
  const changes = predictReminderStart([candidate, ...otherCandidates], getRuleContext());

  return (
    <ScrollContent style={styles.scrollView}>
      <MessagePreviews debt={candidate.debt} changes={changes} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
});
