import type { Instant } from '@logbook/domain';

export interface LocalNotification {
  /** Scheduling the same `id` again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  /** Must lie in the future. Android may deliver the notification late to save power. */
  deliverAt: Instant;
}

export interface Notifications {
  /**
   * Shows the system prompt if the system still allows one, and returns whether notifications are allowed. Call it
   * before scheduling. `channelName` is the name under which Android's settings list the app's notifications.
   */
  requestPermission(channelName: string): Promise<boolean>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Removes the notification `id`, whether it is scheduled, already shown or unknown. */
  cancelNotification(id: string): Promise<void>;
}
