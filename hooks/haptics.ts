import * as Haptics from 'expo-haptics';

/** Marks a snap or a remote key. */
export function playTickHaptic(): void {
  void Haptics.selectionAsync();
}

/** Marks a successful send. */
export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
