import type { LocalNotification, Notifications } from '../../src/platform/notifications';

export class FakeNotifications implements Notifications {
  /** The user's answer to the system prompt. */
  isAllowed = true;
  scheduledNotifications: LocalNotification[] = [];

  requestPermission(): Promise<boolean> {
    return Promise.resolve(this.isAllowed);
  }

  scheduleNotification(notification: LocalNotification): Promise<void> {
    this.scheduledNotifications = [...this.listOtherNotifications(notification.id), notification];
    return Promise.resolve();
  }

  cancelNotification(id: string): Promise<void> {
    this.scheduledNotifications = this.listOtherNotifications(id);
    return Promise.resolve();
  }

  private listOtherNotifications(id: string): LocalNotification[] {
    return this.scheduledNotifications.filter((notification) => notification.id !== id);
  }
}
