import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import type { HapticKind, Haptics } from '../system-services';

const FEEDBACK_BY_KIND: Record<HapticKind, () => Promise<void>> = {
  selection: selectionAsync,
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
  playFeedback(kind) {
    // The call rejects on a device without a vibrator.
    FEEDBACK_BY_KIND[kind]().catch(() => undefined);
  },
};
