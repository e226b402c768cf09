import type { FastifyInstance } from 'fastify';

const DRAIN_INTERVAL_MS = 100;

/**
 * Closes each connection once its last response is sent during a shutdown. Node closes only those that are idle when
 * the shutdown starts, and would wait for the keep-alive timeout of the others.
 */
export function registerConnectionDraining(app: FastifyInstance): void {
  let timer: NodeJS.Timeout | undefined;
  app.addHook('preClose', (done) => {
    timer = setInterval(() => app.server.closeIdleConnections(), DRAIN_INTERVAL_MS);
    done();
  });
  app.addHook('onClose', (_app, done) => {
    clearInterval(timer);
    done();
  });
}
