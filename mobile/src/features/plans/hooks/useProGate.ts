import type { ProFeature } from '@dueleaf/domain';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useAppSelector } from '../../../shared/store/storeHooks';
import { selectIsPro } from '../model/planSelectors';

interface ProGate {
  isLocked: boolean;
  /** Runs `action` at once on PRO. Otherwise opens the paywall, and runs it after a purchase. */
  runWithPro: (action: () => void) => void;
}

export function useProGate(feature: ProFeature): ProGate {
  const navigation = useNavigation();
  const isPro = useAppSelector(selectIsPro);
  const deferredActionRef = useRef<() => void>(null);

  useFocusEffect(
    useCallback(() => {
      if (isPro) {
        deferredActionRef.current?.();
      }
      deferredActionRef.current = null;
    }, [isPro]),
  );

  function runWithPro(action: () => void): void {
    if (isPro) {
      action();
    } else {
      deferredActionRef.current = action;
      navigation.navigate('Paywall', { reason: feature });
    }
  }

  return { isLocked: !isPro, runWithPro };
}
