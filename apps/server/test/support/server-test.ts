import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as baseTest } from 'vitest';
import { createTemporaryDatabaseUrl, dropDatabase } from '../../dev/database-administration';
import type { Database } from '../../src/database/tables';
import { type ApiClient, createApiClient } from './api-client';
import { createTestCompany, type TestCompany, type TestMember } from './create-test-company';
import { connectTestDatabase, startTestServer, type TestServer } from './start-test-server';
import { createTestProject } from './test-records';

interface Fixtures {
  /** Shared by the tests of a worker, because a new connection costs more than most tests do. */
  connectionPool: Database;
  server: TestServer;
  /** A client of `server` without a token. */
  anonymous: ApiClient;
  company: TestCompany;
  owner: TestMember;
  manager: TestMember;
  worker: TestMember;
  /** A project of `company` that lists `worker`. */
  projectId: string;
  otherCompany: TestCompany;
  /** Stands for a second process on the database of `server`. */
  secondServer: TestServer;
  /** The URL of a database that does not exist yet, and is dropped after the test. */
  unusedDatabaseUrl: string;
  temporaryDirectory: string;
}

async function provideServer(use: (server: TestServer) => Promise<void>, database?: Database): Promise<void> {
  const server = await startTestServer({ database });
  await use(server);
  await server.close();
}

/* eslint-disable no-empty-pattern -- Vitest reads the dependencies of a fixture from its destructuring pattern. */

/** A `test` whose fixtures, except `connectionPool`, are created anew for each test that names them. */
export const test = baseTest.extend<Fixtures>({
  connectionPool: [
    async ({}, use) => {
      const database = await connectTestDatabase();
      await use(database);
      await database.destroy();
    },
    { scope: 'worker' },
  ],
  server: ({ connectionPool }, use) => provideServer(use, connectionPool),
  secondServer: ({}, use) => provideServer(use),
  anonymous: ({ server }, use) => use(createApiClient(server.url)),
  company: async ({ server }, use) => use(await createTestCompany(server)),
  otherCompany: async ({ server }, use) => use(await createTestCompany(server, 'Iná firma s.r.o.')),
  owner: ({ company }, use) => use(company.owner),
  manager: ({ company }, use) => use(company.manager),
  worker: ({ company }, use) => use(company.worker),
  projectId: async ({ manager, worker }, use) => use(await createTestProject(manager, { memberUids: [worker.uid] })),
  unusedDatabaseUrl: async ({ onTestFinished }, use) => {
    const databaseUrl = createTemporaryDatabaseUrl();
    // These hooks run in reverse order, so a server that the test closes in its own hook is closed first.
    onTestFinished(() => dropDatabase(databaseUrl));
    await use(databaseUrl);
  },
  temporaryDirectory: async ({}, use) => {
    const directory = await mkdtemp(path.join(tmpdir(), 'logbook-test-'));
    await use(directory);
    await rm(directory, { recursive: true });
  },
});
