import type { FastifyInstance } from 'fastify';
import { StartupError } from '../errors/startup-error';

/** Starts `app` and returns its URL. Port 0 selects any free port. */
export async function listenOnPort(app: FastifyInstance, host: string, port: number): Promise<string> {
  await app.ready();
  try {
    return await app.listen({ host, port });
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(`Cannot listen on ${host}:${port} (${code}). Set PORT to a free port.`, { cause: error });
  }
}
