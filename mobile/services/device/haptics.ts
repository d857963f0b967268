import * as Haptics from 'expo-haptics';

const effects = {
  select: () => Haptics.selectionAsync(),
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type Haptic = keyof typeof effects;

export function haptic(kind: Haptic): void {
  // A phone without a motor rejects, which is no reason to stop what the user is doing.
  effects[kind]().catch(() => undefined);
}
