import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  send: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  refusal: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  void HAPTIC_EFFECTS[effect]();
}

/** Has the screen reader speak `message` after its current speech, without moving its focus. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
