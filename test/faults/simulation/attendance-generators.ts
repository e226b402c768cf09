import {
  ABSENCE_KINDS,
  type absenceCommands,
  addDays,
  addMinutes,
  type attendanceCommands,
  DEFAULT_WORK_RULES,
  isShiftUnresolved,
  listOverlappingShifts,
} from '@logbook/domain';
import { createAbsences, deleteAbsence } from '../../../apps/mobile/src/features/attendance/absences/absence-actions';
import { checkInCrew, checkOutCrew } from '../../../apps/mobile/src/features/attendance/crew/crew-actions';
import {
  addShift,
  confirmShift,
  correctShift,
  discardShift,
  keepShift,
} from '../../../apps/mobile/src/features/attendance/editor/correction-actions';
import {
  checkIn,
  checkOut,
  closeForgottenShift,
  switchSite,
} from '../../../apps/mobile/src/features/attendance/shift-actions';
import { OFF_SITE_FIX, ON_SITE_FIX } from '../../../apps/server/test/support/test-inputs';
import type { ActionGenerators } from './action-context';

const FIXES = [ON_SITE_FIX, OFF_SITE_FIX, null];

export const attendanceGenerators: ActionGenerators<typeof attendanceCommands & typeof absenceCommands> = {
  async checkIn(context) {
    const { runtime, random, now } = context;
    const project = await context.pickActiveProject();
    const startShift = random.pickItem([checkIn, switchSite]);
    await startShift(runtime, { project, rules: DEFAULT_WORK_RULES, inAt: now, fix: random.pickItem(FIXES) });
  },
  async checkOut(context) {
    const { runtime, random, now } = context;
    const shift = await context.pickRecord('shift', { uid: runtime.uid, status: 'open' });
    if (random.pickBoolean()) await checkOut(runtime, { outAt: now, fix: random.pickItem(FIXES) });
    else await closeForgottenShift(runtime, shift.id, now);
  },
  async checkInMember(context) {
    const project = await context.pickActiveProject();
    const { uid } = await context.pickMember();
    // A start in the past can overlap the member's previous shift.
    const inAt = addMinutes(context.now, -context.random.pickInteger(180));
    await checkInCrew(context.runtime, [uid], { project, rules: DEFAULT_WORK_RULES, inAt });
  },
  async checkOutMember(context) {
    const { uid } = await context.pickRecord('shift', { status: 'open' });
    await checkOutCrew(context.runtime, [uid], context.now);
  },
  async addShift(context) {
    const { runtime, random, now } = context;
    const project = await context.pickActiveProject();
    const { uid } = await context.pickMember();
    const outAt = addMinutes(now, -random.pickInteger(3000));
    const values = {
      inAt: addMinutes(outAt, -30 - random.pickInteger(500)),
      outAt,
      reason: random.createText('Dôvod'),
    };
    await addShift(runtime, { uid, project, rules: DEFAULT_WORK_RULES }, values);
  },
  async correctShift(context) {
    const { runtime, random } = context;
    const { id, inAt, outAt } = await context.pickRecord('shift');
    const values = { inAt: addMinutes(inAt, -1 - random.pickInteger(20)), outAt, reason: random.createText('Dôvod') };
    await correctShift(runtime, id, values);
  },
  async confirmShift(context) {
    const shifts = await context.listNewestRecords('shift');
    await confirmShift(context.runtime, context.random.pickItem(shifts.filter(isShiftUnresolved)));
  },
  async discardShift(context) {
    const { id } = await context.pickRecord('shift');
    await discardShift(context.runtime, id, context.random.createText('Dôvod'));
  },
  async keepShift(context) {
    const { runtime, random } = context;
    const shifts = await context.listNewestRecords('shift');
    const keptShift = random.pickItem(shifts.filter(({ flags }) => flags.includes('overlap')));
    const memberShifts = await context.listNewestRecords('shift', { uid: keptShift.uid });
    await keepShift(runtime, keptShift, random.pickItem(listOverlappingShifts(keptShift, memberShifts)).id);
  },
  async createAbsence(context) {
    const { runtime, random, today } = context;
    const { uid } = await context.pickMember();
    const from = addDays(today, random.pickInteger(30));
    await createAbsences(runtime, [uid], {
      from,
      to: addDays(from, 1),
      kind: random.pickItem(ABSENCE_KINDS),
      note: null,
    });
  },
  deleteAbsence: async (context) => deleteAbsence(context.runtime, await context.pickRecord('absence')),
};
