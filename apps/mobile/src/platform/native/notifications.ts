import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications } from '../notifications';

/** Equals `defaultChannel` of the expo-notifications plugin in app.json. */
const CHANNEL_ID = 'alerts';

export function createNotifications(): Notifications {
  // Without a handler, a notification that arrives while the app is in the foreground is dropped.
  setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
  });

  return {
    async requestPermission(channelName) {
      if (Platform.OS === 'android') {
        await setNotificationChannelAsync(CHANNEL_ID, { name: channelName, importance: AndroidImportance.HIGH });
      }
      const { granted, canAskAgain } = await getPermissionsAsync();
      if (granted || !canAskAgain) return granted;
      return (await requestPermissionsAsync()).granted;
    },

    async scheduleNotification({ id, title, body, deliverAt }) {
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: new Date(deliverAt), channelId: CHANNEL_ID },
      });
    },

    async cancelNotification(id) {
      await cancelScheduledNotificationAsync(id);
      await dismissNotificationAsync(id);
    },
  };
}
