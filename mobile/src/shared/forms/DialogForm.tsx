import { use, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DirtyStateContext } from './FormDialog';
import { SPACING } from '../theme/metrics';
import { Button } from '../ui/controls/Button';
import { ButtonRow } from '../ui/controls/ButtonRow';
import { ScrollContent } from '../ui/layout/ScrollContent';

interface DialogFormProps extends PropsWithChildren {
  isDirty: boolean;
  saveLabel?: string;
  /** Stays visible above the buttons while the fields scroll. */
  summary?: ReactNode;
  onCancel: () => void;
  onSave: () => void;
}

/** The content of a `FormDialog`: scrolling fields, with the buttons fixed above the keyboard. */
export function DialogForm({
  isDirty,
  saveLabel,
  summary,
  onCancel,
  onSave,
  children,
}: DialogFormProps): ReactNode {
  const { t } = useTranslation();
  const reportDirtyState = use(DirtyStateContext);

  useEffect(() => reportDirtyState?.(isDirty), [reportDirtyState, isDirty]);

  return (
    <>
      <ScrollContent style={styles.scrollView} contentContainerStyle={styles.fields}>
        {children}
      </ScrollContent>
      {summary}
      <ButtonRow>
        <Button variant="outline" label={t('common.cancel')} onPress={onCancel} />
        <Button label={saveLabel ?? t('common.save')} onPress={onSave} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  fields: { gap: SPACING.lg, paddingHorizontal: 0, paddingTop: 0, paddingBottom: SPACING.sm },
});
