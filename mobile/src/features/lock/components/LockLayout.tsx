import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { BackHandler } from 'react-native';

import { LockScreen } from './LockScreen';
import { Column } from '../../../shared/ui/Stack';
import { useLockState } from '../hooks/useLockState';

function exitApp(): boolean {
  BackHandler.exitApp();
  return true;
}

/** Covers its children while the app is locked. They stay mounted, so an open form is kept. */
export function LockLayout({ children }: PropsWithChildren): ReactNode {
  const { isLocked, isCovered, requestUnlock } = useLockState();

  // Android's back button must not navigate the screens behind the cover.
  useEffect(() => {
    if (isLocked) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', exitApp);
      return () => subscription.remove();
    }
  }, [isLocked]);

  return (
    <>
      <Column isFlexible collapsable={false} aria-hidden={isCovered}>
        {children}
      </Column>
      {isCovered && <LockScreen isLocked={isLocked} onUnlock={requestUnlock} />}
    </>
  );
}
