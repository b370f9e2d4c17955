import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export type HapticEffect = keyof typeof HAPTIC_EFFECTS;

/** Use `light` for a press, `medium` for recording and dragging, `success` for a send, a signature or a payment. */
export function triggerHaptic(effect: HapticEffect): void {
  void HAPTIC_EFFECTS[effect]();
}
