import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces each new `message` to the screen reader, because iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
