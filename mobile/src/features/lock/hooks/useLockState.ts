import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Keyboard } from 'react-native';

import { useServices } from '../../../shared/services/useServices';
import { useAppSelector } from '../../../shared/store/storeHooks';

/** Picking a photo or copying an IBAN leaves the app briefly, and must not lock it. */
const LOCK_DELAY_MS = 60_000;

interface LockState {
  isLocked: boolean;
  /** Also true in the background, so that the iOS app switcher shows no amounts. */
  isCovered: boolean;
  requestUnlock: () => void;
}

export function useLockState(): LockState {
  const { t } = useTranslation();
  const { clock, deviceLock } = useServices();
  const isEnabled = useAppSelector((state) => state.preferences.isLockEnabled);
  // The lock outlasts an expired session, because a provider's sign-in may take only one tap.
  const isProtectingAccount = useAppSelector((state) => state.session !== null) && isEnabled;
  const [needsUnlock, setNeedsUnlock] = useState(isEnabled);
  const [isInForeground, setIsInForeground] = useState(true);
  const isLocked = isProtectingAccount && needsUnlock;

  function requestUnlock(): void {
    // Removing the phone's passcode requires that passcode, so `unavailable` unlocks too.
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

  // Android can take its thumbnail before the cover is drawn.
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
    isCovered: isLocked || (isProtectingAccount && !isInForeground),
    requestUnlock,
  };
}
