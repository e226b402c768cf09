import { expect } from 'vitest';
import { assertNothingLost, listCommittedEntries } from './simulation/assert-nothing-lost';
import { COMMAND_NAMES } from './simulation/run-action';
import { test } from './simulation/simulation-test';

const seed = Number(process.env.SIMULATION_SEED ?? 1);
const operationCount = Number(process.env.SIMULATION_OPERATION_COUNT ?? 10_000);

test(`loses nothing in ${operationCount} operations with seed ${seed}`, async ({ server, runSimulation, annotate }) => {
  const simulation = await runSimulation(server, { seed, operationCount });

  const committedEntries = await listCommittedEntries(simulation);
  const queuedCount = simulation.phones.flatMap((phone) => phone.queuedEntries).length;
  await annotate(`${queuedCount} commands queued, ${committedEntries.length} committed`);
  await assertNothingLost(simulation);
  expect([...new Set(committedEntries.map(({ name }) => name))].sort()).toEqual(COMMAND_NAMES);
});
