import type {
  DevicePushToken,
  Notification,
  NotificationChannelInput,
  NotificationHandler,
  NotificationRequestInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

interface FakeResponse {
  notification: Notification;
}

export function buildNotification(identifier: string, data: object = {}): Notification {
  return { request: { identifier, content: { data } } } as Notification;
}

function createInitialState() {
  return {
    permission: { granted: false, canAskAgain: true },
    isPromptAccepted: true,
    promptCount: 0,
    channelById: new Map<string, NotificationChannelInput>(),
    requestById: new Map<string | undefined, NotificationRequestInput>(),
    presentedIds: new Set<string>(),
    handler: null as NotificationHandler | null,
    /** `null` stands for a build without push. */
    deviceToken: 'device-token' as string | null,
    tokenListener: null as ((token: DevicePushToken) => void) | null,
    lastResponse: null as FakeResponse | null,
    responseListener: null as ((response: FakeResponse) => void) | null,
  };
}

export const notificationCenter = createInitialState();

export function resetNotificationCenter(): void {
  Object.assign(notificationCenter, createInitialState());
}

export function tapNotification(data: object): void {
  notificationCenter.lastResponse = { notification: buildNotification('push', data) };
  notificationCenter.responseListener?.(notificationCenter.lastResponse);
}

export const fakeExpoNotifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: () => Promise.resolve(notificationCenter.permission),
  requestPermissionsAsync() {
    notificationCenter.promptCount += 1;
    notificationCenter.permission = { granted: notificationCenter.isPromptAccepted, canAskAgain: false };
    return Promise.resolve(notificationCenter.permission);
  },
  setNotificationHandler(handler: NotificationHandler) {
    notificationCenter.handler = handler;
  },
  setNotificationChannelAsync: (id: string, channel: NotificationChannelInput) =>
    Promise.resolve(notificationCenter.channelById.set(id, channel)),
  scheduleNotificationAsync: (request: NotificationRequestInput) =>
    Promise.resolve(notificationCenter.requestById.set(request.identifier, request)),
  cancelScheduledNotificationAsync: (id: string) => Promise.resolve(notificationCenter.requestById.delete(id)),
  cancelAllScheduledNotificationsAsync: () => Promise.resolve((notificationCenter.requestById = new Map())),
  dismissNotificationAsync: (id: string) => Promise.resolve(notificationCenter.presentedIds.delete(id)),
  dismissAllNotificationsAsync: () => Promise.resolve((notificationCenter.presentedIds = new Set())),
  getPresentedNotificationsAsync: () =>
    Promise.resolve([...notificationCenter.presentedIds].map((id) => buildNotification(id))),
  getDevicePushTokenAsync() {
    if (notificationCenter.deviceToken === null) return Promise.reject(new Error('E_REGISTRATION_FAILED'));
    const token = { type: Platform.OS, data: notificationCenter.deviceToken } as DevicePushToken;
    notificationCenter.tokenListener?.(token);
    return Promise.resolve(token);
  },
  addPushTokenListener(listener: (token: DevicePushToken) => void) {
    notificationCenter.tokenListener = listener;
    return { remove: () => (notificationCenter.tokenListener = null) };
  },
  unregisterForNotificationsAsync: () => Promise.resolve((notificationCenter.deviceToken = null)),
  getLastNotificationResponse: () => notificationCenter.lastResponse,
  clearLastNotificationResponse: () => (notificationCenter.lastResponse = null),
  addNotificationResponseReceivedListener(listener: (response: FakeResponse) => void) {
    notificationCenter.responseListener = listener;
    return { remove: () => (notificationCenter.responseListener = null) };
  },
};
