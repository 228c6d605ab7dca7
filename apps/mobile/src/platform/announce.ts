import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say this once it has finished what it is saying. */
export function announce(words: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
}
