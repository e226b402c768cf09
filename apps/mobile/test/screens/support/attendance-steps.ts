import { randomUUID } from 'node:crypto';
import type { Shift } from '@logbook/domain';
import { buildClosedShift, getInstant, YESTERDAY } from '../../support/test-attendance';
import { buildMember, buildProject, buildShift } from '../../support/test-entities';
import type { TestRecords } from '../../support/test-records';
import { openTab } from './navigation-steps';
import { renderApp } from './render-app';
import { pressButton } from './user-steps';

export const JOZEF = buildMember({ displayName: 'Jozef Baláž' });
export const ONDREJ = buildMember({ displayName: 'Ondrej Žiak', hasAccount: false });
export const CLOSED_SHIFT = buildClosedShift(YESTERDAY, { uid: JOZEF.uid });
export const FORGOTTEN_SHIFT = buildShift({ uid: ONDREJ.uid, inAt: getInstant('07:00', YESTERDAY) });

/** Renders the app of a manager with two projects. `JOZEF` and `ONDREJ` are the crew of the default one. */
export function renderAppWithCrew(records: TestRecords = {}) {
  const project = [
    buildProject({ memberUids: [JOZEF.uid, ONDREJ.uid] }),
    buildProject({ id: randomUUID(), name: 'Hala' }),
  ];
  return renderApp({ records: { member: [JOZEF, ONDREJ], project, ...records } });
}

export async function openDayGrid(records?: TestRecords) {
  const app = await renderAppWithCrew(records);
  await openTab('Attendance');
  return app;
}

export async function openYesterdayGrid(shifts: Shift[]) {
  const app = await openDayGrid({ shift: shifts });
  await pressButton('Previous day');
  return app;
}
