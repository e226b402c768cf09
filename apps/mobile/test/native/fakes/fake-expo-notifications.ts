import type { NotificationChannelInput, NotificationHandler, NotificationRequestInput } from 'expo-notifications';

function createInitialState() {
  return {
    permission: { granted: false, canAskAgain: true },
    isPromptAccepted: true,
    promptCount: 0,
    channelById: new Map<string, NotificationChannelInput>(),
    requestById: new Map<string | undefined, NotificationRequestInput>(),
    presentedIds: new Set<string>(),
    handler: null as NotificationHandler | null,
  };
}

export const notificationCenter = createInitialState();

export function resetNotificationCenter(): void {
  Object.assign(notificationCenter, createInitialState());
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
  dismissNotificationAsync: (id: string) => Promise.resolve(notificationCenter.presentedIds.delete(id)),
};
