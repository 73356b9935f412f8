import { useState } from 'react';

import type { OverlayState } from './Overlay';

/** Returns the props for a sheet or dialog, and the function that opens it. */
export function useOverlay(): [OverlayState, () => void] {
  const [isVisible, setIsVisible] = useState(false);

  return [{ isVisible, onClose: () => setIsVisible(false) }, () => setIsVisible(true)];
}
