import { mkdtemp } from 'node:fs/promises';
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

/** Builds the preview into a new temporary directory, which the caller deletes. */
export async function buildPreviewBundle(): Promise<string> {
  const bundleDirectory = await mkdtemp(join(tmpdir(), 'logbook-preview-'));
  await build({ configFile, build: { outDir: bundleDirectory, emptyOutDir: true } });
  return bundleDirectory;
}

/** Serves a bundle from `buildPreviewBundle`. Its pages load faster and ignore later edits. */
export async function servePreviewBundle(bundleDirectory: string, options: PreviewOptions): Promise<Preview> {
  const server = await preview({
    configFile,
    build: { outDir: bundleDirectory },
    preview: createServerOptions(options),
  });
  return { url: getOrigin(server.resolvedUrls), close: () => server.close() };
}
