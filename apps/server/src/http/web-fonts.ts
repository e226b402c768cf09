import type { FastifyInstance, FastifyReply } from 'fastify';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

async function sendFont(reply: FastifyReply, filePath: string): Promise<FastifyReply> {
  const font = await readFile(filePath);
  return reply.type('font/ttf').header('cache-control', 'public, max-age=31536000').send(font);
}

/** Serves the app's typeface to the account deletion page, which loads nothing from another origin. */
export function registerWebFonts(app: FastifyInstance): void {
  app.get('/fonts/barlow-medium.ttf', (_request, reply) =>
    sendFont(reply, require.resolve('@expo-google-fonts/barlow/500Medium/Barlow_500Medium.ttf')),
  );
  app.get('/fonts/barlow-bold.ttf', (_request, reply) =>
    sendFont(reply, require.resolve('@expo-google-fonts/barlow/700Bold/Barlow_700Bold.ttf')),
  );
}
