import { randomUUID } from 'node:crypto';
import { describe, expect, test } from '@jest/globals';
import { type Shift, ZERO_HOURS } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import { buildAbsence, buildClosedShift, getInstant, YESTERDAY } from '../support/test-attendance';
import { buildMember, buildProject, buildShift } from '../support/test-entities';
import type { TestRecords } from '../support/test-records';
import { openTab } from './support/navigation-steps';
import { renderApp } from './support/render-app';
import { pickDay, pickTime } from './support/system-steps';
import { fillField, pressButton, pressControl } from './support/user-steps';

const jozef = buildMember({ displayName: 'Jozef Baláž' });
const ondrej = buildMember({ displayName: 'Ondrej Žiak', hasAccount: false });
const closedShift = buildClosedShift(YESTERDAY, { uid: jozef.uid });
const forgottenShift = buildShift({ uid: ondrej.uid, inAt: getInstant('07:00', YESTERDAY) });

function renderHome(records: TestRecords = {}) {
  const project = [
    buildProject({ memberUids: [jozef.uid, ondrej.uid] }),
    buildProject({ id: randomUUID(), name: 'Hala' }),
  ];
  return renderApp({ records: { member: [jozef, ondrej], project, ...records } });
}

async function openGrid(records?: TestRecords) {
  const app = await renderHome(records);
  await openTab('Attendance');
  return app;
}

async function openYesterday(shifts: Shift[]) {
  const app = await openGrid({ shift: shifts });
  await pressButton('Previous day');
  return app;
}

async function setCheckOut(time: string): Promise<void> {
  await pressButton(/^Check-out,/);
  await pickTime(getInstant(time));
}

describe('day grid', () => {
  test('lists a flagged shift first', async () => {
    await openYesterday([closedShift, forgottenShift]);

    const [firstRow, secondRow] = screen.getAllByRole('button', { name: /^(Jozef|Ondrej)/ });
    expect(firstRow).toHaveAccessibleName(/^Ondrej Žiak, Over 16\sh/);
    expect(secondRow).toHaveAccessibleName(/^Jozef Baláž, On site, .*Break 30\smin, Worked 9\sh, Overtime 1\sh$/);
  });

  test('shows the empty state for a project without shifts', async () => {
    await openYesterday([closedShift]);

    await pressButton('Project, All projects');
    await pressControl('radio', 'Hala');

    expect(screen.getByText('No attendance yet')).toBeOnTheScreen();
  });

  test("opens a worker's month from their shift", async () => {
    await openYesterday([closedShift]);
    await pressButton(/^Jozef/);

    await pressButton('Whole month');

    expect(screen.getByText('1 day worked')).toBeOnTheScreen();
  });
});

describe('correction', () => {
  test('needs a reason', async () => {
    const { api } = await openYesterday([forgottenShift]);
    await pressButton(/^Ondrej/);
    await setCheckOut('16:30');

    await pressButton('Save correction');

    expect(screen.getByText('A correction cannot be saved without a reason.')).toBeOnTheScreen();
    expect(api.listInputs('correctShift')).toEqual([]);
  });

  test('makes a forgotten shift count', async () => {
    await openYesterday([forgottenShift]);
    await pressButton(/^Ondrej/);
    await setCheckOut('16:30');
    await pressControl('radio', 'Forgot to check out');

    await pressButton('Save correction');

    expect(screen.getByRole('button', { name: /^Ondrej Žiak, Corrected, .*Worked 9\sh/ })).toBeOnTheScreen();
  });

  test.each([
    { time: '06:00', message: 'The check-out cannot be before the check-in.' },
    { time: '09:30', message: 'The worker has another shift at that time.' },
    { time: '10:30', message: 'That time is in the future.' },
  ])('explains why $time is refused', async ({ time, message }) => {
    const morningShift = buildShift({ uid: jozef.uid, status: 'closed', outAt: getInstant('08:00') });
    await openGrid({ shift: [morningShift, buildShift({ uid: jozef.uid, inAt: getInstant('09:00') })] });
    await pressButton(/^Jozef.*8:00/);

    await setCheckOut(time);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('moves a check-out to the next day on request', async () => {
    await openYesterday([forgottenShift]);
    await pressButton(/^Ondrej/);
    await setCheckOut('00:30');

    await pressControl('checkbox', 'Check-out on the next day');

    expect(screen.getByLabelText('Worked: 17 h')).toBeOnTheScreen();
  });

  test('keeps a discarded shift on record with its reason', async () => {
    await openYesterday([closedShift]);
    await pressButton(/^Jozef/);
    await pressButton('Discard shift');
    await fillField('Reason', 'Wrong person');
    await pressButton('Discard shift');

    await pressButton(/^Jozef Baláž, Discarded/);

    expect(screen.getByText('Discarded: Wrong person')).toBeOnTheScreen();
  });
});

describe('needs attention', () => {
  test.each([
    {
      title: /^Off-site check-in/,
      shifts: [{ ...closedShift, inOnSite: false, inDistanceM: 2000 }],
      action: 'Confirm as recorded',
    },
    {
      title: /^Check-out to confirm/,
      shifts: [buildClosedShift('2026-11-02', { ...ZERO_HOURS, flags: ['too_long'] })],
      action: 'Confirm as recorded',
    },
    {
      title: /^Shift recorded twice/,
      shifts: [closedShift, buildClosedShift(YESTERDAY, { ...ZERO_HOURS, uid: jozef.uid, flags: ['overlap'] })],
      action: 'Keep the chosen one',
    },
  ])('drops the row $title once it is resolved', async ({ title, shifts, action }) => {
    await renderHome({ shift: shifts });
    await pressButton(title);

    await pressButton(action);
    await openTab('Home');

    expect(screen.queryByRole('button', { name: title })).toBeNull();
  });
});

describe('crew', () => {
  test('checks the members without an account in with three taps', async () => {
    await openGrid();
    await pressButton('Crew in');
    await pressButton('Check in (1)');

    expect(screen.getByRole('button', { name: /^Ondrej Žiak, Entered by Peter, 10:00/ })).toBeOnTheScreen();
  });

  test('does not preselect an absent member', async () => {
    await openGrid({ absence: [buildAbsence({ uid: ondrej.uid })] });

    await pressButton('Crew in');

    expect(screen.getByRole('checkbox', { name: 'Ondrej Žiak, Leave' })).not.toBeChecked();
  });

  test('checks the crew out with three taps', async () => {
    await openGrid({ shift: [buildShift({ uid: ondrej.uid })] });
    await pressButton('Crew out');
    await pressButton('Check out (1)');

    expect(screen.getByRole('button', { name: /^Ondrej Žiak, .*Worked 3\sh/ })).toBeOnTheScreen();
  });

  test('selects a newly added worker', async () => {
    await openGrid();
    await pressButton('Crew in');
    await pressButton('Add a worker');
    await fillField('Full name', 'Štefan Lakatoš');
    await fillField('Trade (optional)', 'Murár');

    await pressButton('Add a worker');

    expect(screen.getByRole('checkbox', { name: 'Štefan Lakatoš, Murár' })).toBeChecked();
  });

  test('adds a missing shift', async () => {
    await openYesterday([]);
    await pressButton('Add a shift');
    await pressButton(/^Worker,/);
    await pressControl('radio', /^Ondrej/);
    await pressControl('radio', 'No phone');

    await pressButton('Save shift');

    expect(screen.getByRole('button', { name: /^Ondrej Žiak, Entered by Peter, .*Worked 8\sh/ })).toBeOnTheScreen();
  });
});

describe('absence', () => {
  async function openAbsenceForm(records?: TestRecords) {
    const app = await openGrid(records);
    await pressButton('Absence');
    await pressButton(/^Who is absent/);
    await pressControl('checkbox', /^Jozef/);
    await pressButton('Done');
    return app;
  }

  test('marks a range of days', async () => {
    await openAbsenceForm();
    await pressControl('radio', 'Sickness');
    await pressButton(/^To,/);
    await pickDay('2027-01-12');

    await pressButton('Save absence');
    await pressButton('Next day');

    expect(screen.getByRole('button', { name: 'Jozef Baláž, Sickness' })).toBeOnTheScreen();
  });

  test('names a member who is already absent', async () => {
    await openAbsenceForm({ absence: [buildAbsence({ uid: jozef.uid })] });

    await pressButton('Save absence');

    expect(screen.getByText('Already absent in this period: Jozef Baláž.')).toBeOnTheScreen();
  });

  test('deletes an absence', async () => {
    await openGrid({ absence: [buildAbsence({ uid: jozef.uid })] });
    await pressButton('Jozef Baláž, Leave');

    await pressButton('Delete absence');

    expect(screen.getByText('No attendance yet')).toBeOnTheScreen();
  });
});
