import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { BackHandler } from 'react-native';

import { LockScreen } from './LockScreen';
import { Column } from '../../../shared/ui/Stack';
import { useLockState } from '../hooks/useLockState';

function exitApp(): boolean {
  BackHandler.exitApp();
  return true;
}

/**
 * Renders `LockScreen` over `children`, which stay mounted so that an open form keeps its input.
 */
export function LockLayout({ children }: PropsWithChildren): ReactNode {
  const { isLocked, isContentHidden, requestUnlock } = useLockState();

  // Android's back button must not navigate the screens under `LockScreen`.
  useEffect(() => {
    if (isLocked) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', exitApp);
      return () => subscription.remove();
    }
  }, [isLocked]);

  return (
    <>
      <Column isFlexible collapsable={false} aria-hidden={isContentHidden}>
        {children}
      </Column>
      {isContentHidden && <LockScreen isLocked={isLocked} onUnlock={requestUnlock} />}
    </>
  );
}
