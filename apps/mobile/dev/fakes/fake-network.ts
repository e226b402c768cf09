import type { HttpRequest, HttpResponse, Network, Socket, SocketListener } from '../../src/platform/network';
import type { Unsubscribe } from '../../src/platform/unsubscribe';
import { type FakeSettingsStore, subscribeToSetting } from './fake-settings';

/** The subset of `WebSocket` that browsers and the `ws` package share. */
interface WebSocketClient extends Socket {
  addEventListener(type: 'open' | 'close' | 'error', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
}

export type ResponseFetcher = (url: string, request: RequestInit & { signal: AbortSignal }) => Promise<Response>;

export interface NetworkEnvironment {
  /** When `false`, requests and sockets fail without opening a connection. */
  hasServer: boolean;
  /** Replaces `fetch`, regardless of `hasServer`. */
  fetchResponse?: ResponseFetcher;
  createWebSocket: (url: string) => WebSocketClient;
}

/** Calls `onProgress` with the received fraction after each chunk, if `response` has a `content-length`. */
function readBody(response: Response, onProgress?: (fraction: number) => void): Promise<ArrayBuffer> {
  const totalByteCount = Number(response.headers.get('content-length'));
  if (!onProgress || totalByteCount === 0) return response.arrayBuffer();

  let receivedByteCount = 0;
  const byteCounter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      receivedByteCount += chunk.length;
      onProgress(Math.min(1, receivedByteCount / totalByteCount));
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body?.pipeThrough(byteCounter)).arrayBuffer();
}

/** Real HTTP and WebSocket connections, which `isAirplaneMode` refuses and interrupts. */
export class FakeNetwork implements Network {
  constructor(
    private readonly settings: FakeSettingsStore,
    private readonly environment: NetworkEnvironment,
  ) {}

  async sendRequest({ url, ...request }: HttpRequest): Promise<HttpResponse> {
    const { status, bytes } = await this.fetchBytes(url, request);
    return { status, body: new TextDecoder().decode(bytes) };
  }

  async fetchBytes(
    url: string,
    request: RequestInit & { signal: AbortSignal },
    onProgress?: (fraction: number) => void,
  ): Promise<{ status: number; contentType: string; bytes: Uint8Array<ArrayBuffer> }> {
    const { hasServer, fetchResponse = hasServer ? fetch : undefined } = this.environment;
    if (!fetchResponse) throw new TypeError(`request to ${url} failed: hasServer is false`);

    const connection = new AbortController();
    const unsubscribe = this.subscribeToConnectivity((isConnected) => {
      if (!isConnected) connection.abort(new TypeError(`request to ${url} failed: isAirplaneMode is true`));
    });
    try {
      const signal = AbortSignal.any([request.signal, connection.signal]);
      signal.throwIfAborted();
      const response = await fetchResponse(url, { ...request, signal });
      const bytes = new Uint8Array(await readBody(response, onProgress));
      return { status: response.status, contentType: response.headers.get('content-type') ?? '', bytes };
    } finally {
      unsubscribe();
    }
  }

  openSocket(url: string, listener: SocketListener): Socket {
    if (this.settings.getState().isAirplaneMode || !this.environment.hasServer) {
      const failureTimer = setTimeout(listener.onClose, 0);
      return { send: () => undefined, close: () => clearTimeout(failureTimer) };
    }

    const webSocket = this.environment.createWebSocket(url);
    const unsubscribe = subscribeToSetting(this.settings, 'isAirplaneMode', (isAirplaneMode) => {
      if (isAirplaneMode) handleDisconnect();
    });
    let isClosed = false;

    function closeSocket(): void {
      isClosed = true;
      unsubscribe();
      webSocket.close();
    }

    function handleDisconnect(): void {
      if (isClosed) return;
      closeSocket();
      listener.onClose();
    }

    webSocket.addEventListener('open', () => listener.onOpen());
    webSocket.addEventListener('message', ({ data }) => {
      if (!isClosed) listener.onMessage(String(data));
    });
    webSocket.addEventListener('error', handleDisconnect);
    webSocket.addEventListener('close', handleDisconnect);
    return { send: (text) => webSocket.send(text), close: closeSocket };
  }

  subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe {
    listener(!this.settings.getState().isAirplaneMode);
    return subscribeToSetting(this.settings, 'isAirplaneMode', (isAirplaneMode) => listener(!isAirplaneMode));
  }
}
