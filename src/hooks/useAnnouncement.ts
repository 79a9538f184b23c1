import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Long enough that a screen reader does not speak the outcome of every digit typed. */
const ANNOUNCEMENT_DELAY_MS = 800;

/** Has a screen reader speak `message` once it has settled. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message) {
      return;
    }
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);
}
