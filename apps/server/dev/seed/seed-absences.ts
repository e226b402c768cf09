import { randomUUID } from 'node:crypto';
import type { AbsenceKind, Day } from '@logbook/domain';
import { runSeedCommand, type SeedContext } from './seed-context';
import { DEMO_MEMBERS, type DemoMember } from './seed-members';

interface DemoAbsence {
  member: DemoMember;
  kind: AbsenceKind;
  /** The arguments of `slice` on the past workdays. */
  workdaySlice: [number, number];
  note: string | null;
}

const { peter, jozef, andrej, ondrej } = DEMO_MEMBERS;

const DEMO_ABSENCES: DemoAbsence[] = [
  { member: jozef, kind: 'leave', workdaySlice: [-7, -3], note: null },
  { member: ondrej, kind: 'sickness', workdaySlice: [-16, -12], note: null },
  { member: andrej, kind: 'doctor', workdaySlice: [-2, -1], note: 'Preventívna prehliadka' },
];

export function isAbsent(seed: SeedContext, member: DemoMember, day: Day): boolean {
  return DEMO_ABSENCES.some(
    (absence) => absence.member === member && seed.pastWorkdays.slice(...absence.workdaySlice).includes(day),
  );
}

export async function seedAbsences(seed: SeedContext): Promise<void> {
  for (const { member, workdaySlice, ...fields } of DEMO_ABSENCES) {
    const days = seed.pastWorkdays.slice(...workdaySlice);
    const range = { from: days[0] ?? seed.today, to: days.at(-1) ?? seed.today };
    await runSeedCommand(seed, peter, seed.now, {
      name: 'createAbsence',
      input: { ...fields, ...range, id: randomUUID(), uid: member.uid },
    });
  }
}
