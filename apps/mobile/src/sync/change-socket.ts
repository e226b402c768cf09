import { SOCKET_PATH, type SocketAuthentication } from '@logbook/domain';
import type { DeviceServices } from '../platform/app-platform';
import type { Socket } from '../platform/network';
import { calculateBackoffMs } from './backoff';

interface ChangeSocket {
  /** Connects now unless already connected, and reconnects with backoff until `close`. */
  open(): void;
  /** Also resets the backoff, because the first attempt after the signal returns can still fail. */
  close(): void;
}

/**
 * `onEvent` is also called on each connection, which covers the changes made while the socket was down, and when an
 * authenticated socket is closed, which is how the server announces the end of a session or membership.
 */
export function createChangeSocket(
  { apiUrl, network }: DeviceServices,
  token: string,
  onEvent: () => void,
): ChangeSocket {
  const authentication: SocketAuthentication = { token };
  let socket: Socket | undefined;
  let isAuthenticated = false;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function openSocket(): void {
    clearTimeout(reconnectTimer);
    socket ??= network.openSocket(apiUrl.replace(/^http/, 'ws') + SOCKET_PATH, {
      onOpen: () => socket?.send(JSON.stringify(authentication)),
      onMessage: () => {
        isAuthenticated = true;
        failureCount = 0;
        onEvent();
      },
      onClose: () => {
        socket = undefined;
        failureCount += 1;
        reconnectTimer = setTimeout(openSocket, calculateBackoffMs(failureCount));
        if (isAuthenticated) onEvent();
        isAuthenticated = false;
      },
    });
  }

  function closeSocket(): void {
    clearTimeout(reconnectTimer);
    socket?.close();
    isAuthenticated = false;
    failureCount = 0;
    socket = undefined;
  }

  return { open: openSocket, close: closeSocket };
}
