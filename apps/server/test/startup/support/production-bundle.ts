import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { inject, onTestFinished } from 'vitest';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../../..');
const BUNDLE_PATH = path.join(SERVER_DIRECTORY, 'dist/main.js');
const runProcess = promisify(execFile);

export async function buildBundle(): Promise<void> {
  await runProcess(process.execPath, ['--import', 'tsx', 'build.ts'], { cwd: SERVER_DIRECTORY });
}

export function createEnvironment(mediaDirectory: string) {
  return {
    DATABASE_URL: inject('databaseUrl'),
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'dennik@example.com',
    MEDIA_DIRECTORY: mediaDirectory,
    HOST: '127.0.0.1',
    PORT: '0',
  };
}

export function runBundle(environment: NodeJS.ProcessEnv) {
  return runProcess(process.execPath, [BUNDLE_PATH], { env: environment });
}

/** `onCleanup` registers the end of the process, by default for the end of the test. */
export async function startBundle(
  environment: NodeJS.ProcessEnv,
  onCleanup: (cleanup: () => void) => void = onTestFinished,
) {
  const child = spawn(process.execPath, [BUNDLE_PATH], { env: environment, stdio: ['ignore', 'pipe', 'inherit'] });
  onCleanup(() => void child.kill());
  const logLines: string[] = [];
  const logReader = createInterface(child.stdout).on('line', (line) => logLines.push(line));
  const [firstLogLine] = (await once(logReader, 'line')) as [string];
  return { child, logLines, url: /http:[^"]+/.exec(firstLogLine)?.[0] ?? '' };
}
