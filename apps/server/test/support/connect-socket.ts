import { once } from 'node:events';
import { SOCKET_PATH, type SocketEvent } from '@logbook/domain';
import { WebSocket } from 'ws';

export interface TestSocket {
  socket: WebSocket;
  events: SocketEvent[];
  /** Resolves when the socket closes. */
  closeCode: Promise<number>;
}

export async function openSocket(serverUrl: string, options?: { autoPong: boolean }): Promise<TestSocket> {
  const socket = new WebSocket(serverUrl.replace('http', 'ws') + SOCKET_PATH, options);
  const events: SocketEvent[] = [];
  socket.on('message', (message: Buffer) => events.push(JSON.parse(message.toString()) as SocketEvent));
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  return { socket, events, closeCode };
}

/** Opens a socket, authenticates it and waits for the first event. */
export async function connectSocket(serverUrl: string, { token }: { token: string }): Promise<TestSocket> {
  const testSocket = await openSocket(serverUrl);
  testSocket.socket.send(JSON.stringify({ token }));
  await once(testSocket.socket, 'message');
  return testSocket;
}
