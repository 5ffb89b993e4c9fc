import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A device that can't vibrate is no fault.
const ignore = (): void => {};

export const haptics = {
  saved: (): void => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
  tick: (): void => void selectionAsync().catch(ignore),
};
