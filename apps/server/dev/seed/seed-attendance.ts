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
import { isAbsent, seedAbsences } from './seed-absences';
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
  /** Replaces the check-out with a manager's correction. */
  correctionReason?: string;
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

async function seedCrewShift(seed: SeedContext, { member, project, inAt, outAt }: DemoShift): Promise<void> {
  const key = { projectId: project.id, id: randomUUID(), uid: member.uid };
  await runSeedCommand(seed, peter, inAt, { name: 'checkInMember', input: { ...key, inAt } });
  if (outAt) await runSeedCommand(seed, peter, outAt, { name: 'checkOutMember', input: { ...key, outAt } });
}

async function seedShift(seed: SeedContext, shift: DemoShift): Promise<void> {
  const { member, project, inAt, outAt, correctionReason: reason } = shift;
  // Ľuboš has no smartphone.
  if (member === lubos) return seedCrewShift(seed, shift);

  const fix = shift.fix ?? { lat: project.lat + pickInteger(inAt, -40, 40) / 100_000, lng: project.lng, accuracyM: 8 };
  const input = { projectId: project.id, id: randomUUID(), fix };
  await runSeedCommand(seed, member, inAt, { name: 'checkIn', input: { ...input, inAt } });
  if (!outAt) return;

  if (reason) {
    const correction = { projectId: project.id, id: input.id, uid: member.uid, inAt, outAt, reason };
    await runSeedCommand(seed, peter, addMinutes(outAt, 25), { name: 'correctShift', input: correction });
  } else {
    await runSeedCommand(seed, member, outAt, { name: 'checkOut', input: { ...input, outAt } });
  }
}

async function seedPastDay(seed: SeedContext, day: Day): Promise<void> {
  const overtimeMin = 30 * Math.max(0, pickInteger(day, -6, 3));
  for (const { member, project } of listAssignments(day)) {
    if (isAbsent(seed, member, day)) continue;
    const key = `${day} ${member.displayName}`;
    const inAt = getInstantAtLocalTime(day, 7 * 60 + pickInteger(key, -15, 5));
    const outAt = addMinutes(inAt, 510 + overtimeMin + Math.min(0, pickInteger(key, -3, 6)));
    const isCheckOutForgotten = member === ondrej && day === seed.pastWorkdays.at(-1);
    const isCorrected = member === jozef && [-1, -8].some((index) => day === seed.pastWorkdays.at(index));
    const shift = { member, project, inAt, outAt: isCheckOutForgotten ? undefined : outAt };
    await seedShift(seed, { ...shift, correctionReason: isCorrected ? 'Vybitý telefón' : undefined });
    const hasDuplicate = member === milan && day === seed.pastWorkdays.at(-2);
    if (hasDuplicate) await seedCrewShift(seed, { ...shift, inAt: addMinutes(inAt, 9) });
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
  await seedAbsences(seed);
}
