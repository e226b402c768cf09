import type { Unsubscribe } from './unsubscribe';

export interface HttpRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  body: string;
}

export interface SocketListener {
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Called once, after a failed connection attempt too, but not after `Socket.close`. */
  onClose: () => void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface Network {
  /** Resolves for every HTTP status. Rejects when no complete response arrives, or when `request.signal` aborts. */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
  openSocket(url: string, listener: SocketListener): Socket;
  /** Reports the current state, then each change. It is a trigger for syncing and never a precondition. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe;
}
