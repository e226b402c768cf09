export const SOCKET_PATH = '/socket';

/** The client's first message. The token is not part of the URL, because proxies log URLs. */
export interface SocketAuthentication {
  token: string;
}

/**
 * Events carry no content; each one only starts a pull. `ready` confirms the authentication. `message_added` replaces
 * `scope_changed` when the scope's changes include a chat message.
 */
export type SocketEvent = { type: 'ready' } | { type: 'scope_changed' | 'message_added'; scopeId: string };
