import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { FastifyInstance } from 'fastify';
import { startTestServer } from './start-test-server';

/** Returns every route that Fastify registers, as `METHOD /path`, except the HEAD route that it adds to each GET. */
export async function listRegisteredRoutes(): Promise<string[]> {
  const routes: string[] = [];
  function recordRoutes(message: unknown): void {
    (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
      routes.push(...[method].flat().map((methodName) => `${methodName} ${url}`));
    });
  }

  subscribe('fastify.initialization', recordRoutes);
  const server = await startTestServer();
  unsubscribe('fastify.initialization', recordRoutes);
  await server.close();

  return routes.filter((route) => !(route.startsWith('HEAD') && routes.includes(route.replace('HEAD', 'GET')))).sort();
}
