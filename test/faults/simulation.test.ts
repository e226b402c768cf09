import { expect } from 'vitest';
import { assertNothingLost, listCommittedEntries } from './simulation/assert-nothing-lost';
import { ACTION_GENERATORS, COMMAND_NAMES } from './simulation/run-action';
import type { Simulation } from './simulation/simulation';
import { test } from './simulation/simulation-test';

/** Omits the ids, which differ between runs. */
async function formatHistory(simulation: Simulation): Promise<string[]> {
  return (await listCommittedEntries(simulation)).map(({ position, recordedAt, name, input }) =>
    `${position} ${recordedAt} ${name} ${JSON.stringify(input)}`.replace(/[\da-f-]{36}/g, 'ID'),
  );
}

test('has a generator for every command', () => {
  expect(Object.keys(ACTION_GENERATORS).sort()).toEqual(COMMAND_NAMES);
});

test('loses nothing in 400 operations', async ({ server, runSimulation }) => {
  const simulation = await runSimulation(server, { seed: 1, operationCount: 400 });

  await assertNothingLost(simulation);
});

test('commits the same commands for the same seed', async ({ server, secondServer, runSimulation }) => {
  const firstRun = await runSimulation(server, { seed: 2, operationCount: 100 });
  const secondRun = await runSimulation(secondServer, { seed: 2, operationCount: 100 });

  expect(await formatHistory(secondRun)).toEqual(await formatHistory(firstRun));
});
