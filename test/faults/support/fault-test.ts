import { prepareDatabase } from '../../../apps/server/dev/database-administration';
import { startTestServer, type TestServer } from '../../../apps/server/test/support/start-test-server';
import { test as syncTest } from '../../sync/support/sync-test';

/** The sync `test` with a database of its own for `server`, which a test may therefore damage or replace. */
export const test = syncTest.extend<{ server: TestServer }>({
  server: async ({ unusedDatabaseUrl }, use) => {
    await (await prepareDatabase(unusedDatabaseUrl, 1)).destroy();
    const server = await startTestServer({ databaseUrl: unusedDatabaseUrl });
    await use(server);
    await server.close();
  },
});
