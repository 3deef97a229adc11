import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

const ignore = () => {};

export const haptics = {
  /** A like, a save, a chip. */
  light: () => void selectionAsync().catch(ignore),
  success: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
};
