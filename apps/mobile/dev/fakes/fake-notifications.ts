import { type AlertTarget, getAlertThreadId, type PushToken } from '@logbook/domain';
import { createStore } from 'zustand/vanilla';
import type { LocalNotification, Notifications } from '../../src/platform/notifications';
import type { Unsubscribe } from '../../src/platform/unsubscribe';
import type { FakeSettingsStore } from './fake-settings';

export interface FakeAlert {
  title: string;
  body: string;
  target: AlertTarget;
}

function isSameTarget(left: AlertTarget, right: AlertTarget): boolean {
  return getAlertThreadId(left) === getAlertThreadId(right);
}

export class FakeNotifications implements Notifications {
  /** The user's answer to the system prompt. */
  isAllowed = true;
  scheduledNotifications: LocalNotification[] = [];
  /** `undefined` until the app asks for a token, and after it unregisters. */
  pushToken: PushToken | undefined;
  /** The alerts that the system shows, one per target. */
  readonly presentedAlerts = createStore<{ alerts: FakeAlert[] }>(() => ({ alerts: [] }));
  private readonly mutedTargets = new Set<AlertTarget>();
  private tokenListener: ((token: PushToken) => void) | undefined;
  private tapListener: ((target: AlertTarget) => void) | undefined;
  private undeliveredTap: AlertTarget | undefined;

  constructor(private readonly settings: FakeSettingsStore) {}

  hasPermission(): Promise<boolean> {
    return Promise.resolve(this.isAllowed && this.settings.getState().notificationPermission === 'granted');
  }

  requestPermission(): Promise<boolean> {
    if (this.settings.getState().notificationPermission === 'undetermined') {
      this.settings.setState({ notificationPermission: this.isAllowed ? 'granted' : 'denied' });
    }
    return this.hasPermission();
  }

  scheduleNotification(notification: LocalNotification): Promise<void> {
    this.scheduledNotifications = [...this.listOtherNotifications(notification.id), notification];
    return Promise.resolve();
  }

  cancelNotification(id: string): Promise<void> {
    this.scheduledNotifications = this.listOtherNotifications(id);
    return Promise.resolve();
  }

  subscribeToPushToken(listener: (token: PushToken) => void): Unsubscribe {
    this.tokenListener = listener;
    this.issuePushToken(this.pushToken?.token ?? crypto.randomUUID());
    return () => (this.tokenListener = undefined);
  }

  subscribeToAlertTaps(listener: (target: AlertTarget) => void): Unsubscribe {
    this.tapListener = listener;
    if (this.undeliveredTap) this.tapAlert(this.undeliveredTap);
    return () => (this.tapListener = undefined);
  }

  muteAlerts(target: AlertTarget): Unsubscribe {
    this.mutedTargets.add(target);
    this.dismissAlert(target);
    return () => this.mutedTargets.delete(target);
  }

  resetNotifications(): void {
    this.pushToken = undefined;
    this.scheduledNotifications = [];
    this.presentedAlerts.setState({ alerts: [] });
  }

  issuePushToken(token: string): void {
    this.pushToken = { service: 'fcm', token };
    this.tokenListener?.(this.pushToken);
  }

  receiveAlert(alert: FakeAlert): void {
    const isMuted = [...this.mutedTargets].some((target) => isSameTarget(target, alert.target));
    if (isMuted || this.settings.getState().notificationPermission !== 'granted') return;
    this.dismissAlert(alert.target);
    this.presentedAlerts.setState(({ alerts }) => ({ alerts: [alert, ...alerts] }));
  }

  dismissAlert(target: AlertTarget): void {
    this.presentedAlerts.setState(({ alerts }) => ({
      alerts: alerts.filter((alert) => !isSameTarget(alert.target, target)),
    }));
  }

  /** Without a subscriber the tap is kept, as one that starts the app. */
  tapAlert(target: AlertTarget): void {
    this.dismissAlert(target);
    this.undeliveredTap = this.tapListener ? undefined : target;
    this.tapListener?.(target);
  }

  private listOtherNotifications(id: string): LocalNotification[] {
    return this.scheduledNotifications.filter((notification) => notification.id !== id);
  }
}
