import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDiscardConfirmation } from './useDiscardConfirmation';

/**
 * Asks before a back button or gesture discards a changed form, or calls `showPreviousStep` instead
 * if it is given. Returns a function that runs `saveForm` and, if that succeeds, `leaveScreen`
 * without the question. After a successful save it does nothing, so a double tap cannot save twice.
 */
export function useDiscardGuard(
  isDirty: boolean,
  showPreviousStep?: () => void,
): (saveForm: () => boolean, leaveScreen: () => void) => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isSavedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    if (showPreviousStep) {
      showPreviousStep();
      return;
    }
    confirmDiscard(() => navigation.dispatch(data.action));
  });

  return (saveForm, leaveScreen) => {
    if (!isSavedRef.current && saveForm()) {
      isSavedRef.current = true;
      leaveScreen();
    }
  };
}
