import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks a change on iOS, whose screen reader ignores `aria-live`. */
export function announce(text: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
}
