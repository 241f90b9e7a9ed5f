import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `text` out whenever it changes. Steps replace each other within one route, which a screen reader does not report. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
