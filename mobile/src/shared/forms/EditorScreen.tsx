import type { PropsWithChildren, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RefusalNotice } from '../offline/components/RefusalNotice';
import type { QueuedWrite } from '../offline/queue/writes';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/controls/Button';
import { Header } from '../ui/layout/Header';
import { Screen } from '../ui/layout/Screen';
import { ScrollContent } from '../ui/layout/ScrollContent';

interface EditorScreenProps<Values extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  saveLabel?: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** The refused write that this editor corrects. */
  refusedWrite?: QueuedWrite;
  onSave: (values: Output) => void;
  /** Replaces the Save button. */
  renderSaveControls?: (submitForm: () => void) => ReactNode;
}

/** A scrolling form with Save fixed above the keyboard. */
export function EditorScreen<Values extends FieldValues, Output>({
  title,
  saveLabel,
  form,
  refusedWrite,
  onSave,
  renderSaveControls,
  children,
}: EditorScreenProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  // The footer reports errors too, because the invalid field may be outside the viewport.
  const hasErrors = Object.keys(form.formState.errors).length > 0;

  function submitForm(): void {
    void form.handleSubmit(onSave)();
  }

  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <>
          {hasErrors && (
            <AppText variant="label" color="error" isCentered>
              {t('common.checkFields')}
            </AppText>
          )}
          {renderSaveControls ? (
            renderSaveControls(submitForm)
          ) : (
            <Button icon="checkmark" label={saveLabel ?? t('common.save')} onPress={submitForm} />
          )}
        </>
      }
    >
      <ScrollContent>
        <RefusalNotice write={refusedWrite} />
        {children}
      </ScrollContent>
    </Screen>
  );
}
