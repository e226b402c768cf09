import { expect, jest, test } from '@jest/globals';
import { fakeNetInfo } from './fakes/fake-net-info';
import { network } from '../../src/platform/native/network';

class FakeWebSocket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: () => void;
  close = jest.fn(() => this.onclose?.());

  constructor(readonly readyState: number) {}
}

const READY_STATES = { CONNECTING: 0, OPEN: 1 };

function openSocket(readyState: number) {
  const webSocket = new FakeWebSocket(readyState);
  Object.assign(globalThis, {
    WebSocket: Object.assign(
      jest.fn(() => webSocket),
      READY_STATES,
    ),
  });
  const listener = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  return { socket: network.openSocket('wss://api.example.com/socket', listener), webSocket, listener };
}

test('resolves a request with an error status', async () => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('conflict', { status: 409 }));

  const response = await network.sendRequest({
    method: 'GET',
    url: 'https://api.example.com/sync',
    headers: {},
    signal: new AbortController().signal,
  });

  expect(response).toEqual({ status: 409, body: 'conflict' });
});

test('forwards a message', () => {
  const { webSocket, listener } = openSocket(READY_STATES.OPEN);

  webSocket.onmessage?.({ data: 'ready' });

  expect(listener.onMessage).toHaveBeenCalledWith('ready');
});

test('calls onClose when the server closes the socket', () => {
  const { webSocket, listener } = openSocket(READY_STATES.OPEN);

  webSocket.onclose?.();

  expect(listener.onClose).toHaveBeenCalledTimes(1);
});

test('does not call onClose after close', () => {
  const { socket, webSocket, listener } = openSocket(READY_STATES.OPEN);

  socket.close();

  expect(webSocket.close).toHaveBeenCalledTimes(1);
  expect(listener.onClose).not.toHaveBeenCalled();
});

test('defers a close during the handshake until the socket opens', () => {
  const { socket, webSocket, listener } = openSocket(READY_STATES.CONNECTING);

  socket.close();
  webSocket.onopen?.();

  expect(webSocket.close).toHaveBeenCalledTimes(1);
  expect(listener.onOpen).not.toHaveBeenCalled();
});

test('reports the current connectivity and then only changes, counting unknown as connected', () => {
  const listener = jest.fn();
  network.subscribeToConnectivity(listener);

  fakeNetInfo.setState({ isConnected: null });
  fakeNetInfo.setState({ isConnected: false });

  expect(listener.mock.calls).toEqual([[true], [false]]);
});
