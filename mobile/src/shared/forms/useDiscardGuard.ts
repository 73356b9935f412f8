import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../ui/overlays/useConfirmation';

/**
 * Asks before a back button or gesture discards a changed form, or calls `showPreviousStep` instead
 * if it is given. Returns a function that runs `saveForm` and, if that succeeds, `leaveScreen`
 * without the question. After a successful save it does nothing, so a double tap cannot save twice.
 */
export function useDiscardGuard(
  isDirty: boolean,
  showPreviousStep?: () => void,
): (saveForm: () => boolean, leaveScreen: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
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
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
      onConfirm: () => navigation.dispatch(data.action),
    });
  });

  return (saveForm, leaveScreen) => {
    if (!isSavedRef.current && saveForm()) {
      isSavedRef.current = true;
      leaveScreen();
    }
  };
}
