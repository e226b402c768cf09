import { randomUUID } from 'node:crypto';
import {
  addMinutes,
  type Day,
  getInstantAtLocalTime,
  getLocalMinuteOfDay,
  getWeekday,
  type Instant,
  type LocationFix,
} from '@logbook/domain';
import { getMorningInstant } from './get-morning-instant';
import { pickInteger } from './pick-integer';
import { runSeedCommand, type SeedContext } from './seed-context';
import { DEMO_MEMBERS, type DemoMember } from './seed-members';
import { DEMO_PROJECTS, type DemoProject } from './seed-projects';

interface Assignment {
  member: DemoMember;
  project: DemoProject;
}

interface DemoShift extends Assignment {
  inAt: Instant;
  outAt?: Instant;
  fix?: LocationFix;
}

const { martin, peter, jozef, zuzana, milan, lubos, tomas, andrej, ondrej } = DEMO_MEMBERS;
const { lipova, modranka, zavar } = DEMO_PROJECTS;

/** 1.4 km north of Bytový dom Lipová. */
const OFF_SITE_FIX: LocationFix = { lat: 48.39, lng: 17.5872, accuracyM: 14 };
const WORKDAY_END_MINUTE = 15 * 60;

/** Work at Skladová hala Zavar takes place on Tuesdays and Thursdays. */
export function isZavarWorkday(day: Day): boolean {
  return [2, 4].includes(getWeekday(day));
}

function listAssignments(day: Day): Assignment[] {
  return [
    ...[peter, jozef, milan, lubos].map((member) => ({ member, project: lipova })),
    ...[zuzana, ondrej].map((member) => ({ member, project: modranka })),
    ...(isZavarWorkday(day)
      ? [
          { member: martin, project: zavar },
          { member: tomas, project: zavar },
          { member: andrej, project: modranka },
        ]
      : [tomas, andrej].map((member) => ({ member, project: lipova }))),
  ];
}

async function seedShift(seed: SeedContext, shift: DemoShift): Promise<void> {
  const { member, project, inAt, outAt } = shift;
  const fix = shift.fix ?? { lat: project.lat + pickInteger(inAt, -40, 40) / 100_000, lng: project.lng, accuracyM: 8 };
  const input = { projectId: project.id, id: randomUUID(), fix };
  await runSeedCommand(seed, member, inAt, { name: 'checkIn', input: { ...input, inAt } });
  if (outAt) await runSeedCommand(seed, member, outAt, { name: 'checkOut', input: { ...input, outAt } });
}

async function seedPastDay(seed: SeedContext, day: Day): Promise<void> {
  const overtimeMin = 30 * Math.max(0, pickInteger(day, -6, 3));
  for (const { member, project } of listAssignments(day)) {
    const key = `${day} ${member.displayName}`;
    const inAt = getInstantAtLocalTime(day, 7 * 60 + pickInteger(key, -15, 5));
    const outAt = addMinutes(inAt, 510 + overtimeMin + pickInteger(key, -3, 6));
    const isCheckOutForgotten = member === ondrej && day === seed.pastWorkdays.at(-1);
    await seedShift(seed, { member, project, inAt, outAt: isCheckOutForgotten ? undefined : outAt });
  }
}

async function seedToday(seed: SeedContext): Promise<void> {
  // In the evening the shifts start later, so that none of them looks forgotten.
  const delayMin = Math.max(0, getLocalMinuteOfDay(seed.now) - WORKDAY_END_MINUTE);
  const getInAt = (minuteOfDay: number): Instant => addMinutes(getMorningInstant(seed, minuteOfDay), delayMin);

  await seedShift(seed, { member: milan, project: lipova, inAt: getInAt(6 * 60 + 52) });
  await seedShift(seed, { member: lubos, project: lipova, inAt: getInAt(6 * 60 + 58) });
  await seedShift(seed, { member: zuzana, project: modranka, inAt: getInAt(7 * 60) });
  await seedShift(seed, { member: andrej, project: modranka, inAt: getInAt(7 * 60 + 3) });
  await seedShift(seed, { member: tomas, project: lipova, inAt: getInAt(7 * 60 + 12), fix: OFF_SITE_FIX });
}

export async function seedAttendance(seed: SeedContext): Promise<void> {
  for (const day of seed.pastWorkdays) await seedPastDay(seed, day);
  await seedToday(seed);
}
