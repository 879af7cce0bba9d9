import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

function announceMessage(message: string): void {
  // VoiceOver otherwise cuts an announcement off with the next one, such as a form's second error.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  else AccessibilityInfo.announceForAccessibility(message);
}

/** Has the screen reader speak `message` on mount and whenever it changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
