import type { AlertTarget, Instant, PushToken } from '@logbook/domain';
import type { Unsubscribe } from './unsubscribe';

export interface LocalNotification {
  /** Scheduling the same `id` again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  /** Must lie in the future. Android may deliver the notification late to save power. */
  deliverAt: Instant;
}

export interface Notifications {
  /** Never shows a prompt. */
  hasPermission(): Promise<boolean>;
  /**
   * Shows the system prompt if the system still allows one, and returns whether notifications are allowed. Call it
   * before scheduling. `channelName` is the name under which Android's settings list the app's notifications.
   */
  requestPermission(channelName: string): Promise<boolean>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Removes the notification `id`, whether it is scheduled, already shown or unknown. */
  cancelNotification(id: string): Promise<void>;
  /** Requests a push token, and reports it and each replacement. Offline or in a build without push it reports none. */
  subscribeToPushToken(listener: (token: PushToken) => void): Unsubscribe;
  /** Also reports, once, a tap from before the subscription, such as the one that started the app. */
  subscribeToAlertTaps(listener: (target: AlertTarget) => void): Unsubscribe;
  /** Dismisses the alerts of `target`, and hides those that arrive in the foreground until the result is called. */
  muteAlerts(target: AlertTarget): Unsubscribe;
  /** Cancels and dismisses all notifications, and unregisters the push token, which Android cannot do offline. */
  resetNotifications(): void;
}
