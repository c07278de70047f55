import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export interface Haptics {
  playResult(result: keyof typeof FEEDBACK_TYPES): void;
  playSelection(): void;
}

export const haptics: Haptics = {
  playResult(result) {
    notificationAsync(FEEDBACK_TYPES[result]).catch(console.warn);
  },
  playSelection() {
    selectionAsync().catch(console.warn);
  },
};
