import { type AlertTarget, getAlertThreadId, parseAlertTarget, type PushToken } from '@logbook/domain';
import {
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  type DevicePushToken,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  type Notification,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  unregisterForNotificationsAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications } from '../notifications';
import type { Unsubscribe } from '../unsubscribe';

/** Equals `defaultChannel` of the expo-notifications plugin in app.json. */
const CHANNEL_ID = 'alerts';

function convertPushToken({ type, data }: DevicePushToken): PushToken {
  return { service: type === 'ios' ? 'apns' : 'fcm', token: String(data) };
}

function isInThread({ request }: Notification, threadId: string): boolean {
  const target = parseAlertTarget(request.content.data);
  // A notification that Android showed in the background has no data, but its identifier contains its tag.
  return target ? getAlertThreadId(target) === threadId : request.identifier.includes(threadId);
}

async function dismissThread(threadId: string): Promise<void> {
  for (const notification of await getPresentedNotificationsAsync()) {
    if (isInThread(notification, threadId)) await dismissNotificationAsync(notification.request.identifier);
  }
}

function subscribeToAlertTaps(listener: (target: AlertTarget) => void): Unsubscribe {
  function handleResponse(response: NotificationResponse | null): void {
    const target = parseAlertTarget(response?.notification.request.content.data);
    if (!target) return;
    clearLastNotificationResponse();
    listener(target);
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  handleResponse(getLastNotificationResponse());
  return () => subscription.remove();
}

function subscribeToPushToken(listener: (token: PushToken) => void): Unsubscribe {
  // On both platforms a fetch also fires this listener.
  const subscription = addPushTokenListener((token) => listener(convertPushToken(token)));
  // The fetch rejects offline, and in a build without a Firebase file or the push entitlement.
  getDevicePushTokenAsync().catch(() => undefined);
  return () => subscription.remove();
}

export function createNotifications(): Notifications {
  const mutes = new Set<{ threadId: string }>();

  // Without a handler, a notification that arrives while the app is in the foreground is dropped.
  setNotificationHandler({
    handleNotification(notification) {
      const isShown = ![...mutes].some(({ threadId }) => isInThread(notification, threadId));
      return Promise.resolve({
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      });
    },
  });

  return {
    subscribeToAlertTaps,
    subscribeToPushToken,

    hasPermission: async () => (await getPermissionsAsync()).granted,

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

    muteAlerts(target) {
      const mute = { threadId: getAlertThreadId(target) };
      mutes.add(mute);
      void dismissThread(mute.threadId);
      return () => mutes.delete(mute);
    },

    resetNotifications() {
      // On Android, unregistering rejects offline and without a Firebase file.
      void Promise.allSettled([
        cancelAllScheduledNotificationsAsync(),
        dismissAllNotificationsAsync(),
        unregisterForNotificationsAsync(),
      ]);
    },
  };
}
