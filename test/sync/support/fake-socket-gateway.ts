import type { HttpRequest, Network, Socket, SocketListener } from '../../../apps/mobile/src/platform/network';

/** Wraps a phone's `network`, so that a test can take its socket down while requests still work. */
export class FakeSocketGateway implements Network {
  /** Whether the server has authenticated the current socket. */
  isConnected = false;
  private breakConnection: (() => void) | undefined;

  constructor(
    private readonly network: Network,
    private isUp: boolean,
  ) {}

  sendRequest(request: HttpRequest) {
    return this.network.sendRequest(request);
  }

  subscribeToConnectivity(listener: (isConnected: boolean) => void) {
    return this.network.subscribeToConnectivity(listener);
  }

  /** While the gateway is down, a connection attempt fails. */
  openSocket(url: string, listener: SocketListener): Socket {
    if (!this.isUp) {
      const failureTimer = setTimeout(listener.onClose, 0);
      return { send: () => undefined, close: () => clearTimeout(failureTimer) };
    }

    const socket = this.network.openSocket(url, {
      onOpen: listener.onOpen,
      onMessage: (text) => {
        this.isConnected = true;
        listener.onMessage(text);
      },
      onClose: () => this.breakConnection?.(),
    });
    const closeSocket = (): void => {
      this.isConnected = false;
      this.breakConnection = undefined;
      socket.close();
    };
    this.breakConnection = () => {
      closeSocket();
      listener.onClose();
    };
    return { send: (text) => socket.send(text), close: closeSocket };
  }

  blockSockets(): void {
    this.isUp = false;
    this.breakConnection?.();
  }

  allowSockets(): void {
    this.isUp = true;
  }
}
