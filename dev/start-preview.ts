import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, type CommonServerOptions, createServer, preview, type ResolvedServerUrls } from 'vite';

const configFile = fileURLToPath(new URL('../apps/mobile/dev/preview/vite.config.mts', import.meta.url));

export interface PreviewOptions {
  /** The server to which the preview forwards `/api`. */
  apiUrl: string;
  /** `0` selects a free port. */
  port: number;
  /** The address to listen on; loopback by default. */
  host?: string;
}

export interface Preview {
  /** The origin, without a trailing slash. */
  url: string;
  close: () => Promise<void>;
}

function createServerOptions({ apiUrl, port, host = '127.0.0.1' }: PreviewOptions): CommonServerOptions {
  return {
    host,
    port,
    strictPort: true,
    proxy: { '/api/': { target: apiUrl, ws: true, rewrite: (path) => path.slice('/api'.length) } },
  };
}

function getOrigin(urls: ResolvedServerUrls | null): string {
  const url = urls?.local[0] ?? urls?.network[0];
  if (!url) throw new Error('the preview server has no URL');
  return new URL(url).origin;
}

/** Serves the preview from source, with hot reload. */
export async function startPreview(options: PreviewOptions): Promise<Preview> {
  // Concurrent instances would overwrite each other's optimised dependencies in a shared cache.
  const cacheDir = fileURLToPath(new URL(`../node_modules/.vite/preview-${options.port}`, import.meta.url));
  const server = await createServer({ configFile, cacheDir, server: createServerOptions(options) });
  await server.listen();
  return { url: getOrigin(server.resolvedUrls), close: () => server.close() };
}

/** Builds the preview into a temporary directory and serves it. Its pages load faster and ignore later edits. */
export async function startBundledPreview(options: PreviewOptions): Promise<Preview> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'logbook-preview-'));
  const config = { configFile, build: { outDir: outputDirectory, emptyOutDir: true } };
  await build(config);
  const server = await preview({ ...config, preview: createServerOptions(options) });

  return {
    url: getOrigin(server.resolvedUrls),
    async close() {
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
