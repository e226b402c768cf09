import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const DATABASE_SETUP = 'apps/server/test/support/global-setup.ts';

export default defineConfig({
  test: {
    // Each worker can hold eight PostgreSQL connections, and the default limit is 100.
    maxWorkers: Math.min(availableParallelism(), 6),
    // No test mocks a module, so a worker loads the server once for all its files.
    isolate: false,
    // No test crashes PostgreSQL, so a commit need not wait for the disk.
    env: { PGOPTIONS: '-c synchronous_commit=off' },
    testTimeout: 30_000,
    hookTimeout: 120_000,
    projects: [
      { extends: true, test: { name: 'domain', include: ['packages/domain/test/**/*.test.ts'] } },
      { extends: true, test: { name: 'formatter', include: ['apps/server/test/formatter/**/*.test.ts'] } },
      { extends: true, test: { name: 'mobile', include: ['apps/mobile/test/logic/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          // The API, sync and fault tests are one project, because each project loads the server anew.
          name: 'server',
          include: ['apps/server/test/**/*.test.ts', 'test/{sync,faults,stored-data}/**/*.test.ts'],
          exclude: ['apps/server/test/formatter/**', '**/*.long.test.ts'],
          globalSetup: DATABASE_SETUP,
          testTimeout: 180_000,
          expect: { poll: { timeout: 15_000, interval: 20 } },
        },
      },
      {
        extends: true,
        test: {
          name: 'long-faults',
          include: ['test/faults/**/*.long.test.ts'],
          globalSetup: DATABASE_SETUP,
          testTimeout: 900_000,
          expect: { poll: { timeout: 30_000 } },
        },
      },
      {
        extends: true,
        test: {
          name: 'acceptance',
          include: ['test/acceptance/**/*.test.ts'],
          globalSetup: 'test/acceptance/support/global-setup.ts',
          // One Chromium occupies two cores. Beside another test, a chat message can miss its 3 s limit.
          fileParallelism: false,
          sequence: { groupOrder: 1 },
          testTimeout: 120_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
    ],
  },
});
