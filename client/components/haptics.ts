import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

function play(effect: () => Promise<void>): void {
  // Many tablets have no vibration motor, and a press must work all the same.
  if (Platform.OS !== 'web') effect().catch(() => undefined);
}

export const haptics = {
  tap: (): void => play(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  success: (): void =>
    play(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  error: (): void => play(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
