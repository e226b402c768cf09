import { randomUUID } from 'node:crypto';
import { getInstantAtLocalTime, type StockMove } from '@logbook/domain';
import { runSeedCommand, type SeedContext } from './seed-context';
import { DEMO_MEMBERS } from './seed-members';
import { DEMO_PROJECTS } from './seed-projects';

/** One move per workday, ending on the last one. The cement ends below zero. */
const MANUAL_MOVES: StockMove[] = [
  { name: 'Cement', qty: 80, unit: 'vrece', direction: 'in' },
  { name: 'Cement', qty: 50, unit: 'vrece', direction: 'used' },
  { name: 'Výstuž', qty: 1.2, unit: 't', direction: 'in' },
  { name: 'Cement', qty: 36, unit: 'vrece', direction: 'used' },
  { name: 'Polystyrén', qty: 24, unit: 'balík', direction: 'in' },
];

export async function seedMaterials(seed: SeedContext): Promise<void> {
  for (const [index, move] of MANUAL_MOVES.entries()) {
    const day = seed.pastWorkdays.at(index - MANUAL_MOVES.length) ?? seed.today;
    const at = getInstantAtLocalTime(day, 10 * 60);
    await runSeedCommand(seed, DEMO_MEMBERS.peter, at, {
      name: 'createMaterialMove',
      input: { ...move, id: randomUUID(), projectId: DEMO_PROJECTS.lipova.id, day, at },
    });
  }
}
