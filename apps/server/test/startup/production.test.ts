import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { tmpdir } from 'node:os';
import { beforeAll, describe, expect, vi } from 'vitest';
import { createDatabase } from '../../dev/database-administration';
import { createApiClient } from '../support/api-client';
import { downloadLogPages, THIS_WEEK } from '../support/download-report';
import { test as serverTest } from '../support/server-test';
import { TEST_JPEG } from '../support/test-photos';
import { createTestLogEntry } from '../support/test-records';
import { buildBundle, createEnvironment, runBundle, startBundle } from './support/production-bundle';

const WAIT_OPTIONS = { timeout: 10_000 };

// Every test of the bundle is in this file, because test files run in parallel and each build rewrites `dist`.
beforeAll(buildBundle);

/** `bundle` is one process for all tests that neither stop it nor store a file. */
const test = serverTest
  .extend('environment', { scope: 'file' }, () => createEnvironment(tmpdir()))
  .extend('bundle', { scope: 'file' }, ({ environment }, { onCleanup }) => startBundle(environment, onCleanup));

describe('the running bundle', () => {
  test('serves addresses from the bundled towns', async ({ bundle, worker }) => {
    const response = await createApiClient(bundle.url, worker.session).findAddress({ lat: 48.7144, lng: 21.258 });

    expect(response.body.address).toBe('Košice');
  });

  test('formats a transcript with the production formatter', async ({ bundle, manager }) => {
    const response = await createApiClient(bundle.url, manager.session).formatTranscript({
      transcript: 'ráno sme liali betón, 3 kubíky',
    });

    expect(response.body.materials).toMatchObject([{ qty: 3, unit: 'm³', direction: 'used' }]);
  });

  test('writes a report on a worker thread', async ({ bundle, manager, projectId }) => {
    await createTestLogEntry(manager, projectId, { formalText: 'Betonáž základov.' });

    const pages = await downloadLogPages(createApiClient(bundle.url, manager.session), projectId);

    expect(pages).toEqual([expect.stringContaining('Betonáž základov.')]);
  });

  test('returns the error code of a report that a worker thread refuses', async ({ bundle, manager, projectId }) => {
    const response = await createApiClient(bundle.url, manager.session).downloadLogReport({ projectId, ...THIS_WEEK });

    expect(response).toMatchObject({ status: 404, body: { code: 'nothing_to_export' } });
  });

  test('describes success bodies in /openapi.json', async ({ bundle }) => {
    const response = await fetch(`${bundle.url}/openapi.json`);

    const content = { 'application/json': { schema: { $ref: '#/components/schemas/Session' } } };
    expect(await response.json()).toMatchObject({
      paths: { '/sessions': { post: { responses: { 200: { content } } } } },
      components: { schemas: { Session: { properties: { token: { type: 'string' } } } } },
    });
  });
});

describe('the start', () => {
  test('logs once that push is off without credentials', async ({ bundle }) => {
    await expect.poll(() => bundle.logLines.filter((line) => line.includes('Push is off'))).toHaveLength(1);
  });

  test('of two concurrent processes on an empty database creates no demo account', async ({
    temporaryDirectory,
    unusedDatabaseUrl,
  }) => {
    await createDatabase(unusedDatabaseUrl);
    const environment = { ...createEnvironment(temporaryDirectory), DATABASE_URL: unusedDatabaseUrl };

    const processes = await Promise.all([startBundle(environment), startBundle(environment)]);

    const credentials = { email: 'owner@example.com', password: 'logbook-demo' };
    const responses = await Promise.all(processes.map(({ url }) => createApiClient(url).createSession(credentials)));
    expect(responses).toMatchObject([{ status: 401 }, { status: 401 }]);
  });

  test('names every required variable that is not set', async () => {
    await expect(runBundle({})).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^DATABASE_URL .+\nSMTP_URL .+\nMAIL_FROM .+\nMEDIA_DIRECTORY .+\n$/),
    });
  });

  test('stops with one message when DATABASE_URL is not set', async ({ temporaryDirectory }) => {
    const result = runBundle({ ...createEnvironment(temporaryDirectory), DATABASE_URL: undefined });

    await expect(result).rejects.toMatchObject({
      code: 1,
      stderr:
        'DATABASE_URL is not set. Set it to the address of PostgreSQL: postgres://USER:PASSWORD@HOST:5432/DATABASE.\n',
    });
  });

  test('stops with one message, without the password, when the database is unreachable', async ({
    temporaryDirectory,
  }) => {
    const databaseUrl = `postgres://user:${randomUUID()}@localhost/logbook?host=${temporaryDirectory}`;

    const result = runBundle({ ...createEnvironment(temporaryDirectory), DATABASE_URL: databaseUrl });

    await expect(result).rejects.toMatchObject({
      code: 1,
      stderr:
        `Cannot connect to PostgreSQL (connect ENOENT ${temporaryDirectory}/.s.PGSQL.5432). ` +
        'Start PostgreSQL, or set DATABASE_URL to its address: postgres://USER:PASSWORD@HOST:5432/DATABASE.\n',
    });
  });

  test('stops with one message when the database does not exist', async ({ temporaryDirectory, unusedDatabaseUrl }) => {
    const result = runBundle({ ...createEnvironment(temporaryDirectory), DATABASE_URL: unusedDatabaseUrl });

    await expect(result).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(
        /^Cannot connect to PostgreSQL \(.+\)\. Create the database, or set DATABASE_URL .+\n$/,
      ),
    });
  });

  test('stops with one message when the port is in use', async ({ temporaryDirectory, server }) => {
    const { port } = new URL(server.url);

    const result = runBundle({ ...createEnvironment(temporaryDirectory), PORT: port });

    await expect(result).rejects.toMatchObject({
      code: 1,
      stderr: `Cannot listen on 127.0.0.1:${port} (EADDRINUSE). Set PORT to a free port.\n`,
    });
  });
});

describe('the shutdown', () => {
  test('exits with code 0 on SIGTERM', async ({ temporaryDirectory }) => {
    const { child } = await startBundle(createEnvironment(temporaryDirectory));

    child.kill('SIGTERM');

    expect(await once(child, 'exit')).toEqual([0, null]);
  });

  test('finishes an upload in progress before it exits on SIGTERM', async ({ temporaryDirectory, owner }) => {
    const { child, url, logLines } = await startBundle(createEnvironment(temporaryDirectory));
    const upload = request(`${url}/logos/${owner.companyId}/${randomUUID()}.png`, {
      method: 'PUT',
      headers: { authorization: `Bearer ${owner.session.token}` },
      // Like a proxy, this agent keeps an idle connection open.
      agent: new Agent({ keepAlive: true }),
    });
    upload.write(TEST_JPEG.subarray(0, 100));
    await vi.waitUntil(() => logLines.some((line) => line.includes('/logos/')), WAIT_OPTIONS);

    child.kill('SIGTERM');
    await vi.waitUntil(() => logLines.some((line) => line.includes('shutting down')), WAIT_OPTIONS);
    upload.end(TEST_JPEG.subarray(100));

    expect(await once(upload, 'response')).toMatchObject([{ statusCode: 200 }]);
    expect(await once(child, 'exit')).toEqual([0, null]);
  });
});
