import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';

import type { OverlayState } from './Overlay';

/** Returns the props for a sheet or dialog, and the function that opens it. */
export function useOverlay(): [OverlayState, () => void] {
  const [isVisible, setIsVisible] = useState(false);
  // `navigation` is undefined inside another overlay, which renders outside the navigator.
  const navigation = use(NavigationContext);

  // Close on `blur`, because a link or a notification can navigate while the overlay is open.
  useEffect(() => navigation?.addListener('blur', () => setIsVisible(false)), [navigation]);

  return [{ isVisible, onClose: () => setIsVisible(false) }, () => setIsVisible(true)];
}
