import { beforeEach, expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';
import {
  buildNotification,
  fakeExpoNotifications as mockExpoNotifications,
  notificationCenter,
  resetNotificationCenter,
  tapNotification,
} from './fakes/fake-expo-notifications';
import { createNotifications } from '../../src/platform/native/notifications';

jest.mock('expo-notifications', () => mockExpoNotifications);

const REMINDER = { id: 'reminder', title: 'Title', body: 'Body', deliverAt: '2027-01-08T16:30:00.000Z' };
const CHAT_TARGET = { kind: 'chat', projectId: '00000000-0000-4000-8000-000000000002' } as const;

beforeEach(resetNotificationCenter);

test.each([true, false])('returns the answer %s to the permission prompt', async (isPromptAccepted) => {
  notificationCenter.isPromptAccepted = isPromptAccepted;

  expect(await createNotifications().requestPermission('Alerts')).toBe(isPromptAccepted);
});

test('shows no prompt after a final denial', async () => {
  notificationCenter.permission = { granted: false, canAskAgain: false };

  await createNotifications().requestPermission('Alerts');

  expect(notificationCenter.promptCount).toBe(0);
});

test('creates the alerts channel on Android only', async () => {
  await createNotifications().requestPermission('Alerts');

  expect(notificationCenter.channelById.get('alerts')?.name).toBe(Platform.select({ android: 'Alerts' }));
});

test('schedules a notification for deliverAt in the alerts channel', async () => {
  await createNotifications().scheduleNotification(REMINDER);

  expect(notificationCenter.requestById.get('reminder')).toMatchObject({
    content: { title: 'Title', body: 'Body' },
    trigger: { type: 'date', date: new Date('2027-01-08T16:30:00.000Z'), channelId: 'alerts' },
  });
});

test('cancels a scheduled notification', async () => {
  const notifications = createNotifications();
  await notifications.scheduleNotification(REMINDER);

  await notifications.cancelNotification('reminder');

  expect(notificationCenter.requestById.size).toBe(0);
});

test('dismisses a notification that is already shown', async () => {
  notificationCenter.presentedIds.add('reminder');

  await createNotifications().cancelNotification('reminder');

  expect(notificationCenter.presentedIds.size).toBe(0);
});

test('registers a handler for notifications that arrive in the foreground', () => {
  createNotifications();

  expect(notificationCenter.handler).not.toBeNull();
});

test("reports the push token with the platform's service", () => {
  const listener = jest.fn();

  createNotifications().subscribeToPushToken(listener);

  expect(listener).toHaveBeenCalledWith({
    service: Platform.select({ ios: 'apns', android: 'fcm' }),
    token: 'device-token',
  });
});

test('reports no token in a build without push', () => {
  const listener = jest.fn();
  notificationCenter.deviceToken = null;

  createNotifications().subscribeToPushToken(listener);

  expect(listener).not.toHaveBeenCalled();
});

test.each([
  { name: 'an alert', data: CHAT_TARGET, expectedCalls: [[CHAT_TARGET]] },
  { name: 'a reminder', data: {}, expectedCalls: [] },
])('reports $expectedCalls.length targets for a tap on $name', ({ data, expectedCalls }) => {
  const listener = jest.fn();
  createNotifications().subscribeToAlertTaps(listener);

  tapNotification(data);

  expect(listener.mock.calls).toEqual(expectedCalls);
});

test('reports the tap that started the app once', () => {
  const listener = jest.fn();
  tapNotification(CHAT_TARGET);
  const notifications = createNotifications();

  notifications.subscribeToAlertTaps(listener);
  notifications.subscribeToAlertTaps(listener);

  expect(listener.mock.calls).toEqual([[CHAT_TARGET]]);
});

test.each([
  { name: 'the muted chat', projectId: CHAT_TARGET.projectId, shouldShowBanner: false },
  { name: 'another chat', projectId: '00000000-0000-4000-8000-000000000009', shouldShowBanner: true },
])('sets shouldShowBanner to $shouldShowBanner for $name', async ({ projectId, shouldShowBanner }) => {
  createNotifications().muteAlerts(CHAT_TARGET);

  const behavior = await notificationCenter.handler?.handleNotification(
    buildNotification('push', { kind: 'chat', projectId }),
  );

  expect(behavior).toMatchObject({ shouldShowBanner });
});

test('dismisses a background alert of the muted chat by its tag', async () => {
  const alertId = `expo-notifications://foreign_notifications?tag=chat-${CHAT_TARGET.projectId}&id=0`;
  notificationCenter.presentedIds = new Set([alertId, 'reminder']);

  createNotifications().muteAlerts(CHAT_TARGET);
  await new Promise((resolve) => process.nextTick(resolve));

  expect([...notificationCenter.presentedIds]).toEqual(['reminder']);
});

test('cancels the scheduled notifications on a reset', async () => {
  const notifications = createNotifications();
  await notifications.scheduleNotification(REMINDER);

  notifications.resetNotifications();

  expect(notificationCenter.requestById.size).toBe(0);
});

test('unregisters the device token on a reset', () => {
  createNotifications().resetNotifications();

  expect(notificationCenter.deviceToken).toBeNull();
});
