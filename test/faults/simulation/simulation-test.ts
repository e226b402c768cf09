import { createTestCompany } from '../../../apps/server/test/support/create-test-company';
import { test as serverTest } from '../../../apps/server/test/support/server-test';
import type { TestServer } from '../../../apps/server/test/support/start-test-server';
import { Simulation } from './simulation';

interface Fixtures {
  /** Runs a simulation in a new company on `server`. Its phones stay open until the test ends. */
  runSimulation: (server: TestServer, options: { seed: number; operationCount: number }) => Promise<Simulation>;
}

export const test = serverTest.extend<Fixtures>({
  runSimulation: async ({ onTestFinished }, use) => {
    await use(async (server, { seed, operationCount }) => {
      const simulation = new Simulation(server, await createTestCompany(server), seed);
      onTestFinished(() => simulation.stopPhones());
      await simulation.startPhones();
      await simulation.runOperations(operationCount);
      return simulation;
    });
  },
});
