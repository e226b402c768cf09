import { beforeEach, expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';
import {
  fakeExpoNotifications as mockExpoNotifications,
  notificationCenter,
  resetNotificationCenter,
} from './fakes/fake-expo-notifications';
import { createNotifications } from '../../src/platform/native/notifications';

jest.mock('expo-notifications', () => mockExpoNotifications);

const REMINDER = { id: 'reminder', title: 'Title', body: 'Body', deliverAt: '2027-01-08T16:30:00.000Z' };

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
