import { getAlertThreadId } from '@logbook/domain';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';
import appIconUrl from '../../../assets/app-icon.svg';
import type { FakeAlert, FakeNotifications } from '../../fakes/fake-notifications';
import type { FakeSettingsStore } from '../../fakes/fake-settings';
import { fetchJson } from '../dev-api';

const POLL_INTERVAL_MS = 1000;

async function receivePushes(notifications: FakeNotifications): Promise<void> {
  if (!notifications.pushToken) return;
  const { messages } = await fetchJson<{ messages: FakeAlert[] }>(
    'DELETE',
    `/dev/pushes/${notifications.pushToken.token}`,
  );
  for (const message of messages) notifications.receiveAlert(message);
}

/** Polls the development server for this phone's pushes, and shows them as the system's banners. */
export function AlertBanners({
  settings,
  notifications,
}: {
  settings: FakeSettingsStore;
  notifications: FakeNotifications;
}): ReactElement {
  const { isAirplaneMode } = useStore(settings);
  const { alerts } = useStore(notifications.presentedAlerts);

  useEffect(() => {
    if (isAirplaneMode) return undefined;
    // A poll fails while the development server restarts.
    const timer = setInterval(() => void receivePushes(notifications).catch(() => undefined), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [notifications, isAirplaneMode]);

  return (
    <div className="alert-banners">
      {alerts.map(({ title, body, target }) => (
        <div key={getAlertThreadId(target)} className="alert-banner">
          <img src={appIconUrl} alt="" />
          <button className="alert-content" onClick={() => notifications.tapAlert(target)}>
            <strong>{title}</strong> {body}
          </button>
          <button
            className="alert-dismiss"
            aria-label="Dismiss alert"
            onClick={() => notifications.dismissAlert(target)}
          >
            ×
          </button>
        </div>
      ))}
    </div>
  );
}
