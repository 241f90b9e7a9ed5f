import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes a screen reader announce `text` whenever it changes. `aria-live` has no effect on iOS. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
