import { randomUUID } from 'node:crypto';
import { addDays, getWeekRange, type ProjectFields } from '@logbook/domain';
import { runSeedCommand, type SeedContext } from './seed-context';
import { DEMO_COMPANY_ID, DEMO_MEMBERS, type DemoMember } from './seed-members';

export interface DemoProject extends Omit<ProjectFields, 'startDate'> {
  id: string;
  ageDayCount: number;
  members: DemoMember[];
}

const { martin, peter, jozef, zuzana, milan, lubos, tomas, andrej, ondrej } = DEMO_MEMBERS;

export const DEMO_PROJECTS = {
  lipova: {
    id: randomUUID(),
    name: 'Bytový dom Lipová',
    client: 'Rezidencia Lipová s.r.o.',
    address: 'Lipová 14, 917 01 Trnava',
    lat: 48.3774,
    lng: 17.5872,
    radiusM: 200,
    ageDayCount: 120,
    members: [peter, jozef, milan, lubos, tomas, andrej],
  },
  modranka: {
    id: randomUUID(),
    name: 'Rodinný dom Modranka',
    client: 'Ján a Eva Poláčkovci',
    address: 'Seredská 82, 917 05 Trnava-Modranka',
    lat: 48.3506,
    lng: 17.6184,
    radiusM: 100,
    ageDayCount: 75,
    members: [zuzana, jozef, andrej, ondrej],
  },
  zavar: {
    id: randomUUID(),
    name: 'Skladová hala Zavar',
    client: 'Logistika Zavar a.s.',
    address: 'Priemyselná 3, 919 26 Zavar',
    lat: 48.3571,
    lng: 17.6718,
    radiusM: 350,
    ageDayCount: 45,
    members: [martin, zuzana, tomas],
  },
} satisfies Record<string, DemoProject>;

export async function seedProjects(seed: SeedContext): Promise<void> {
  for (const { ageDayCount, members, ...project } of Object.values(DEMO_PROJECTS)) {
    const startDate = getWeekRange(addDays(seed.today, -ageDayCount)).from;
    const memberUids = members.map((member) => member.uid);
    await runSeedCommand(seed, martin, seed.now, {
      name: 'createProject',
      input: { ...project, companyId: DEMO_COMPANY_ID, startDate, memberUids },
    });
  }
}
