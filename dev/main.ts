import { fileURLToPath } from 'node:url';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../apps/server/dev/demo-accounts';
import { DEFAULT_DATABASE_URL, startDevServer } from '../apps/server/dev/start-dev-server';
import { startPreview } from './start-preview';

const MEDIA_DIRECTORY = fileURLToPath(new URL('../.data/media', import.meta.url));
const MAX_PORT = 65_535;

function getPort(variableName: string, defaultPort: number): number {
  const port = Number(process.env[variableName] ?? defaultPort);
  if (!Number.isInteger(port) || port < 0 || port > MAX_PORT) {
    throw new Error(`${variableName} must be an integer from 0 to ${MAX_PORT}, found "${process.env[variableName]}"`);
  }
  return port;
}

async function startDevelopment(): Promise<void> {
  const previewPort = getPort('PREVIEW_PORT', 5173);
  const server = await startDevServer({
    databaseUrl: process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
    port: getPort('PORT', 3000),
    mediaDirectory: MEDIA_DIRECTORY,
  });
  await server.seedDemoCompany();
  const preview = await startPreview({ apiUrl: server.url, port: previewPort, host: process.env.PREVIEW_HOST });

  console.log(`
Stavebný denník is running. Press Ctrl-C to stop it.

  Preview   ${preview.url}
  API       ${server.url}
  Accounts  ${Object.values(DEMO_ACCOUNTS).join(', ')}
  Password  ${DEMO_PASSWORD}
`);

  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await Promise.all([preview.close(), server.close()]);
}

try {
  await startDevelopment();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
