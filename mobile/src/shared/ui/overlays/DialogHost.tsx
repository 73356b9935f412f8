import { type PropsWithChildren, type ReactNode, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmationButtons } from './ConfirmationButtons';
import { Dialog } from './Dialog';
import { OverlayHost } from './OverlayHost';
import {
  type Confirmation,
  ConfirmationContext,
  type RequestConfirmation,
} from './useConfirmation';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Checkbox } from '../controls/Checkbox';
import { Notice } from '../feedback/Notice';

/** An `OverlayHost` with the confirmation dialog, which screens and other overlays can open. */
export function DialogHost({ children }: PropsWithChildren): ReactNode {
  // `confirmation` stays set when `isVisible` is false, so the text remains during the fade-out.
  const [confirmation, setConfirmation] = useState<Confirmation>();
  const [isVisible, setIsVisible] = useState(false);
  const [isChecked, setIsChecked] = useState(false);
  const isAnsweredRef = useRef(false);

  const requestConfirmation = useCallback<RequestConfirmation>((requestedConfirmation) => {
    setConfirmation(requestedConfirmation);
    setIsVisible(true);
    setIsChecked(requestedConfirmation.checkboxLabel !== undefined);
    isAnsweredRef.current = false;
  }, []);

  function closeDialog(): void {
    isAnsweredRef.current = true;
    setIsVisible(false);
  }

  function handleAnswer(answer: Pick<Confirmation, 'onConfirm'>): void {
    // The second tap of a double tap can arrive before the dialog has rendered as closed.
    if (!isAnsweredRef.current) {
      closeDialog();
      answer.onConfirm({ isChecked });
    }
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      <OverlayHost>
        {children}
        {confirmation && (
          <Dialog
            title={confirmation.title}
            isVisible={isVisible}
            onClose={closeDialog}
            footer={
              <ConfirmationButtons
                confirmation={confirmation}
                onAnswer={handleAnswer}
                onCancel={closeDialog}
              />
            }
          >
            <AppText color="secondaryText">{confirmation.message}</AppText>
            {confirmation.warning && <Notice tone="warning" message={confirmation.warning} />}
            {confirmation.checkboxLabel && (
              <View style={styles.checkbox}>
                <Checkbox
                  label={confirmation.checkboxLabel}
                  isChecked={isChecked}
                  onChange={setIsChecked}
                />
              </View>
            )}
          </Dialog>
        )}
      </OverlayHost>
    </ConfirmationContext>
  );
}

const styles = StyleSheet.create({
  // Keeps the whole touch target of `Checkbox` inside the scroll view.
  checkbox: { paddingVertical: SPACING.sm },
});
