import type { DeviceServices } from '../platform/app-platform';
import type { Unsubscribe } from '../platform/unsubscribe';
import { createChangeSocket } from './change-socket';
import type { SyncEngine } from './sync-engine';

/** Syncs now, on socket events, on reconnection and on foreground. The socket is closed in the background. */
export function startSyncTriggers(services: DeviceServices, token: string, sync: SyncEngine): Unsubscribe {
  const socket = createChangeSocket(services, token, () => void sync.requestSync());
  let isInForeground = true;

  function resumeSync(): void {
    if (isInForeground) socket.open();
    void sync.requestSync();
  }

  const unsubscribeFromForeground = services.lifecycle.subscribeToForeground((isNowInForeground) => {
    isInForeground = isNowInForeground;
    if (isInForeground) resumeSync();
    else socket.close();
  });
  const unsubscribeFromConnectivity = services.network.subscribeToConnectivity((isConnected) => {
    if (isConnected) {
      resumeSync();
    } else {
      // A socket does not notice a lost signal by itself.
      socket.close();
      sync.state.setState({ status: 'offline' });
    }
  });
  resumeSync();

  return () => {
    unsubscribeFromForeground();
    unsubscribeFromConnectivity();
    socket.close();
  };
}
