import { useTranslation } from 'react-i18next';

import { selectUnsentWrites } from '../../../shared/offline/queue/queueSelectors';
import { useAppDispatch, useAppSelector } from '../../../shared/store/storeHooks';
import { useConfirmation } from '../../../shared/ui/overlays/useConfirmation';
import { signOut } from '../../auth/api/signOut';

/** Returns a function that signs out, after confirmation if that would discard unsent writes. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const unsentCount = useAppSelector((state) => selectUnsentWrites(state).length);

  return () => {
    if (unsentCount === 0) {
      void dispatch(signOut());
      return;
    }
    requestConfirmation({
      title: t('settings.signOutDialog.title'),
      message: t('settings.signOutDialog.message', { count: unsentCount }),
      confirmLabel: t('settings.signOutDialog.confirm'),
      isDestructive: true,
      onConfirm: () => void dispatch(signOut()),
    });
  };
}
