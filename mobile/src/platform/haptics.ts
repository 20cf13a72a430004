import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function playSuccessHaptic(): void {
  // The call rejects on a device without a haptic engine.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
