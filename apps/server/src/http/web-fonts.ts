import type { FastifyInstance } from 'fastify';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

const FONT_MODULE_BY_PATH = {
  '/fonts/barlow-medium.ttf': '@expo-google-fonts/barlow/500Medium/Barlow_500Medium.ttf',
  '/fonts/barlow-bold.ttf': '@expo-google-fonts/barlow/700Bold/Barlow_700Bold.ttf',
};

/** Serves the app's typeface to the account deletion page, which loads nothing from another origin. */
export function registerWebFonts(app: FastifyInstance): void {
  for (const [path, moduleName] of Object.entries(FONT_MODULE_BY_PATH)) {
    app.get(path, async (_request, reply) => {
      const font = await readFile(require.resolve(moduleName));
      return reply.type('font/ttf').header('cache-control', 'public, max-age=31536000').send(font);
    });
  }
}
