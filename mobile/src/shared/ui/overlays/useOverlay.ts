import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';

import type { OverlayState } from './Overlay';

/** Returns the props for a sheet or dialog, and the function that opens it. */
export function useOverlay(): [OverlayState, () => void] {
  const [isVisible, setIsVisible] = useState(false);
  // Absent inside another overlay.
  const navigation = use(NavigationContext);

  // A link or a notification can open another screen, which the overlay must not cover.
  useEffect(() => navigation?.addListener('blur', () => setIsVisible(false)), [navigation]);

  return [{ isVisible, onClose: () => setIsVisible(false) }, () => setIsVisible(true)];
}
