import { randomUUID } from 'node:crypto';
import { addDays, getInstantAtLocalTime, type ToolMoveKind } from '@logbook/domain';
import { pickInteger } from './pick-integer';
import { runSeedCommand, type SeedContext } from './seed-context';
import { DEMO_COMPANY_ID, DEMO_MEMBERS, type DemoMember } from './seed-members';
import { DEMO_PROJECTS, type DemoProject } from './seed-projects';

interface DemoMove {
  kind: ToolMoveKind;
  actor: DemoMember;
  recipient?: DemoMember;
}

interface DemoTool {
  name: string;
  serial?: string;
  /** The days from today to the rental end. Absent for an owned tool. */
  rentalDayCount?: number;
  /** One move per workday, ending on the last one. */
  moves?: DemoMove[];
}

const { peter, jozef, zuzana, milan, lubos, tomas, andrej } = DEMO_MEMBERS;

function defineTake(actor: DemoMember): DemoMove {
  return { kind: 'take', actor, recipient: actor };
}

const DEMO_TOOLS: DemoTool[] = [
  {
    name: 'Búracie kladivo',
    serial: 'BK-20417',
    rentalDayCount: -3,
    moves: [
      defineTake(tomas),
      { kind: 'return', actor: tomas },
      defineTake(milan),
      { kind: 'handover', actor: peter, recipient: jozef },
    ],
  },
  { name: 'Vibračná doska', serial: 'VD-1850', rentalDayCount: 1, moves: [defineTake(milan)] },
  { name: 'Odvlhčovač', rentalDayCount: -2, moves: [defineTake(zuzana), { kind: 'archive', actor: zuzana }] },
  { name: 'Aku vŕtačka', serial: '18V-77312', moves: [defineTake(lubos)] },
  { name: 'Rotačný laser', serial: 'RL-300', moves: [defineTake(peter), { kind: 'return', actor: peter }] },
  { name: 'Uhlová brúska', moves: [defineTake(zuzana)] },
  { name: 'Vodováha 200 cm', moves: [defineTake(andrej), { kind: 'lost', actor: peter }] },
  { name: 'Ručné miešadlo', moves: [defineTake(jozef)] },
  { name: 'Stavebná píla', serial: 'SP-0931', moves: [defineTake(peter)] },
  { name: 'Zváračka' },
];

async function seedTool(seed: SeedContext, { name, serial, rentalDayCount, moves = [] }: DemoTool): Promise<void> {
  const toolId = randomUUID();
  const companyId = DEMO_COMPANY_ID;
  const rentalEnd = rentalDayCount === undefined ? null : addDays(seed.today, rentalDayCount);
  await runSeedCommand(seed, peter, seed.now, {
    name: 'createTool',
    input: {
      companyId,
      id: toolId,
      name,
      serial: serial ?? null,
      rented: rentalEnd !== null,
      rentalEnd,
      projectId: null,
    },
  });

  for (const [index, { kind, actor, recipient }] of moves.entries()) {
    const day = seed.pastWorkdays.at(index - moves.length) ?? seed.today;
    const at = getInstantAtLocalTime(day, 7 * 60 + pickInteger(`${name} ${day}`, 0, 45));
    const fromUid = moves[index - 1]?.recipient?.uid ?? null;
    const toUid = recipient?.uid ?? null;
    const project = Object.values<DemoProject>(DEMO_PROJECTS).find(({ members }) =>
      members.some(({ uid }) => uid === toUid),
    );
    await runSeedCommand(seed, actor, at, {
      name: 'moveTool',
      input: { companyId, id: randomUUID(), toolId, kind, fromUid, toUid, projectId: project?.id ?? null, at },
    });
  }
}

export async function seedTools(seed: SeedContext): Promise<void> {
  for (const tool of DEMO_TOOLS) await seedTool(seed, tool);
}
