import fastifyWebsocket, { type WebSocket } from '@fastify/websocket';
import { parseInput, SOCKET_PATH, type SocketAuthentication } from '@logbook/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { NotificationListener } from '../../database/notifications';
import type { Services } from '../../services';
import { findSession } from '../auth/session-queries';
import { CLOSE_CODES, SocketHub } from './socket-hub';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 30_000;
const MAX_MESSAGE_BYTES = 1024;

const authenticationSchema = Joi.object<SocketAuthentication, true>({ token: Joi.string() });

/** Returns `undefined` when `message` is not a `SocketAuthentication`. */
function parseToken(message: Buffer): string | undefined {
  try {
    return parseInput(authenticationSchema, JSON.parse(message.toString())).token;
  } catch {
    return undefined;
  }
}

/** Terminates `socket` when a ping is still unanswered at the time of the next one. */
function startHeartbeat(socket: WebSocket): void {
  let isPongPending = false;
  const timer = setInterval(() => {
    if (isPongPending) socket.terminate();
    else socket.ping();
    isPongPending = true;
  }, HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => {
    isPongPending = false;
  });
  socket.once('close', () => clearInterval(timer));
}

async function authenticateSocket(
  services: Services,
  hub: SocketHub,
  socket: WebSocket,
  message: Buffer,
): Promise<void> {
  try {
    const token = parseToken(message);
    const session = token ? await findSession(services.database, token) : undefined;
    if (!session?.caller) {
      socket.close(CLOSE_CODES.policyViolation, 'expected the token of an active member');
    } else if (socket.readyState === socket.OPEN) {
      hub.addSubscription(session.caller.companyId, { socket, tokenHash: session.tokenHash });
    }
  } catch (error) {
    services.errorReporter.reportError(error, { operation: 'authenticateSocket' });
    socket.close(CLOSE_CODES.internalError);
  }
}

function acceptSocket(services: Services, hub: SocketHub, socket: WebSocket): void {
  const authenticationTimer = setTimeout(() => {
    socket.close(CLOSE_CODES.policyViolation, `no token within ${AUTHENTICATION_TIMEOUT_MS} ms`);
  }, AUTHENTICATION_TIMEOUT_MS);
  socket.once('close', () => clearTimeout(authenticationTimer));
  socket.once('message', (message: Buffer) => {
    clearTimeout(authenticationTimer);
    void authenticateSocket(services, hub, socket, message);
  });
  startHeartbeat(socket);
}

/** Serves the WebSocket, and forwards to it the notifications of all server processes. */
export async function registerSocket(app: FastifyInstance, services: Services): Promise<void> {
  await app.register(fastifyWebsocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    // A closing handshake with a phone that has lost its signal would delay the shutdown.
    preClose(done) {
      for (const socket of app.websocketServer.clients) socket.terminate();
      app.websocketServer.close(() => done());
    },
  });

  const hub = new SocketHub(services.database);
  app.get(SOCKET_PATH, { websocket: true }, (socket) => acceptSocket(services, hub, socket));

  const listener = new NotificationListener(services, {
    handleNotification: (notification) => hub.handleNotification(notification),
    // A phone authenticates and pulls whenever it connects, which replaces the lost notifications.
    handleReconnection() {
      for (const socket of app.websocketServer.clients) socket.close(CLOSE_CODES.serviceRestart);
    },
  });
  app.addHook('onReady', () => listener.start());
  app.addHook('onClose', () => listener.stop());
}
