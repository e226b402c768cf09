import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import type { TestServer } from '../../../apps/server/test/support/start-test-server';

const START_TIMEOUT_MS = 60_000;

/** Starts a child process that serves the database and the media directory of `server` on a free loopback port. */
export async function startServerProcess(
  server: TestServer,
): Promise<{ url: string; killProcess: () => Promise<void> }> {
  const entryPath = path.join(import.meta.dirname, 'run-server-process.ts');
  const child = fork(entryPath, [server.databaseUrl, server.mediaDirectory], { execArgv: ['--import', 'tsx'] });
  const exit = once(child, 'exit');

  async function killProcess(): Promise<void> {
    child.kill('SIGKILL');
    await exit;
  }
  onTestFinished(killProcess);

  const [url] = (await once(child, 'message', { signal: AbortSignal.timeout(START_TIMEOUT_MS) })) as [string];
  return { url, killProcess };
}
