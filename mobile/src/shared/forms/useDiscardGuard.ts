import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDiscardConfirmation } from './useDiscardConfirmation';

/**
 * Intercepts back navigation while `isDirty`: calls `showPreviousStep` if given, or else requests a
 * discard confirmation. The returned function calls `saveForm` and, on success, `leaveScreen`
 * without a confirmation. Later calls are ignored, so a double tap saves once.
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
