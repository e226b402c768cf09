import { describe, expect } from 'vitest';
import { test } from '../support/server-test';
import { startTestServer } from '../support/start-test-server';

describe('/health', () => {
  test.for(['GET', 'HEAD'])('answers 200 to %s', async (method, { server }) => {
    expect(await fetch(`${server.url}/health`, { method })).toMatchObject({ status: 200 });
  });

  test('answers 500 without a database', async ({ onTestFinished }) => {
    const server = await startTestServer();
    onTestFinished(() => server.close());
    await server.database.destroy();

    expect(await fetch(`${server.url}/health`)).toMatchObject({ status: 500 });
  });
});
