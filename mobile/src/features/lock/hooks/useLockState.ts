import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Keyboard } from 'react-native';

import { useServices } from '../../../shared/services/useServices';
import { useAppSelector } from '../../../shared/store/storeHooks';

/**
 * The time in the background after which the app locks. Permits a short switch to another app, such
 * as the photo picker.
 */
const LOCK_DELAY_MS = 60_000;

interface LockState {
  isLocked: boolean;
  /** Also true in the background, so that the iOS app switcher shows no amounts. */
  isContentHidden: boolean;
  requestUnlock: () => void;
}

export function useLockState(): LockState {
  const { t } = useTranslation();
  const { clock, deviceLock } = useServices();
  const isEnabled = useAppSelector((state) => state.preferences.isLockEnabled);
  // `isEnabled` stays true when a session expires, because a provider sign-in can succeed without a
  // password.
  const isLockActive = useAppSelector((state) => state.session !== null) && isEnabled;
  const [needsUnlock, setNeedsUnlock] = useState(isEnabled);
  const [isInForeground, setIsInForeground] = useState(true);
  const isLocked = isLockActive && needsUnlock;

  function requestUnlock(): void {
    // `unavailable` also unlocks: the device passcode was removed, which required entering it.
    void deviceLock
      .authenticateUser(t('lock.prompt'))
      .then((result) => setNeedsUnlock(result === 'refused'));
  }

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    let backgroundTimeMs: number | null = null;
    const subscription = AppState.addEventListener('change', (appState) => {
      setIsInForeground(appState === 'active');
      if (appState === 'background') {
        backgroundTimeMs ??= clock.getNow().getTime();
      } else if (appState === 'active' && backgroundTimeMs !== null) {
        if (Math.abs(clock.getNow().getTime() - backgroundTimeMs) >= LOCK_DELAY_MS) {
          setNeedsUnlock(true);
        }
        backgroundTimeMs = null;
      }
    });
    return () => {
      subscription.remove();
      setIsInForeground(true);
    };
  }, [clock, isEnabled]);

  // Android can capture the recent-apps thumbnail before `LockScreen` is rendered.
  useEffect(() => {
    if (isEnabled) {
      return deviceLock.hideAppThumbnail();
    }
  }, [deviceLock, isEnabled]);

  const handleLock = useEffectEvent(requestUnlock);
  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
      handleLock();
    }
  }, [isLocked]);

  return {
    isLocked,
    isContentHidden: isLocked || (isLockActive && !isInForeground),
    requestUnlock,
  };
}
