export const SOCKET_PATH = '/socket';

/** The client's first message. The token is not part of the URL, because proxies log URLs. */
export interface SocketAuthentication {
  token: string;
}

/** Events carry no content; each one only starts a pull. `ready` confirms the authentication. */
export type SocketEvent = { type: 'ready' } | { type: 'scope_changed'; scopeId: string };
