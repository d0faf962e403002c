import {AccessibilityInfo} from 'react-native';

/** Has a screen reader speak the text. */
export function announce(text: string): void {
  // Unqueued, VoiceOver drops it for whatever gains focus on the new screen.
  AccessibilityInfo.announceForAccessibilityWithOptions(text, {queue: true});
}
