import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say something that doesn't move the focus. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
