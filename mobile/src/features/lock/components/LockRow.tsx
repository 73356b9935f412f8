import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { preferencesChanged } from '../../../shared/preferences/preferencesSlice';
import { useServices } from '../../../shared/services/useServices';
import { useAppDispatch, useAppSelector } from '../../../shared/store/storeHooks';
import { showToast } from '../../../shared/ui/feedback/showToast';
import { ToggleRow } from '../../../shared/ui/lists/ToggleRow';

export function LockRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { deviceLock } = useServices();
  const isOn = useAppSelector((state) => state.preferences.isLockEnabled);

  async function setLockEnabled(isLockEnabled: boolean): Promise<void> {
    const result = await deviceLock.authenticateUser(t('lock.prompt'));
    if (result === 'unavailable' && isLockEnabled) {
      showToast({ tone: 'error', message: t('lock.noPasscode') });
    } else if (result !== 'refused') {
      dispatch(preferencesChanged({ isLockEnabled }));
    }
  }

  return (
    <ToggleRow
      icon="lock-closed-outline"
      label={t('lock.setting')}
      isOn={isOn}
      onChange={(value) => void setLockEnabled(value)}
    />
  );
}
