import type { Debt } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MessagePreviews } from './MessagePreviews';
import { WordingFields } from './WordingFields';
import { SPACING } from '../../../../shared/theme/metrics';
import { ScrollContent } from '../../../../shared/ui/layout/ScrollContent';
import type { DebtForm } from '../../hooks/useDebtForm';

interface PreviewContentProps {
  form: DebtForm;
  /** Has the tone and the personal line of `form`. */
  debt: Debt;
}

/** The scrolling part of a preview sheet: the message, and below it the fields that change it. */
export function PreviewContent({ form, debt }: PreviewContentProps): ReactNode {
  return (
    <ScrollContent style={styles.scrollView} contentContainerStyle={styles.content}>
      <MessagePreviews debt={debt} />
      <WordingFields form={form} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { paddingBottom: SPACING.sm },
});
