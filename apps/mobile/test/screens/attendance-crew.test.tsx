import { describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildAbsence, getInstant } from '../support/test-attendance';
import { buildMember, buildShift } from '../support/test-entities';
import { ONDREJ, openDayGrid, openYesterdayGrid } from './support/attendance-steps';
import { openTab } from './support/navigation-steps';
import { renderApp } from './support/render-app';
import { pickTime } from './support/system-steps';
import { advanceTime, fillField, pressButton, pressControl } from './support/user-steps';

describe('crew', () => {
  test('checks the members without an account in with three taps', async () => {
    await openDayGrid();
    await pressButton('Crew in');
    await pressButton('Check in (1)');

    expect(screen.getByRole('button', { name: /^Ondrej Žiak, By Peter, 10:00/ })).toBeOnTheScreen();
  });

  test('does not preselect an absent member', async () => {
    await openDayGrid({ absence: [buildAbsence({ uid: ONDREJ.uid })] });

    await pressButton('Crew in');

    expect(screen.getByRole('checkbox', { name: 'Ondrej Žiak, Annual leave' })).not.toBeChecked();
  });

  test('checks the crew out with three taps', async () => {
    await openDayGrid({ shift: [buildShift({ uid: ONDREJ.uid })] });
    await pressButton('Crew out');
    await pressButton('Check out (1)');

    expect(screen.getByRole('button', { name: /^Ondrej Žiak, .*Worked 3\sh/ })).toBeOnTheScreen();
  });

  test('dates a check-out for 23:30 that is entered after midnight to the day before', async () => {
    const { api } = await openDayGrid({ shift: [buildShift({ uid: ONDREJ.uid, inAt: getInstant('10:00') })] });
    await pressButton('Crew out');
    jest.setSystemTime(Date.parse(getInstant('00:15', '2027-01-09')));
    await advanceTime(1000);
    await pressButton(/, 0:15$/);
    await pickTime(getInstant('23:30', '2027-01-09'));

    await pressButton('Check out (1)');

    expect(api.listInputs('checkOutMember')).toMatchObject([{ outAt: '2027-01-08T22:30:00.000Z' }]);
  });

  test('selects a newly added worker', async () => {
    await openDayGrid();
    await pressButton('Crew in');
    await pressButton('Add worker');
    await fillField('Full name', 'Štefan Lakatoš');
    await fillField('Trade (optional)', 'Murár');

    await pressButton('Add worker');

    expect(screen.getByRole('checkbox', { name: 'Štefan Lakatoš, Murár' })).toBeChecked();
  });

  test('marks a worker who was added offline as unsent', async () => {
    await renderApp({ settings: { isAirplaneMode: true }, records: { member: [buildMember()] } });
    await openTab('Attendance');
    await pressButton('Crew in');
    await pressButton('Add worker');
    await fillField('Full name', 'Adam Adamec');

    await pressButton('Add worker');

    expect(screen.getByRole('checkbox', { name: 'Adam Adamec, Waiting to send' })).toBeOnTheScreen();
  });

  test('lists a newly added worker last', async () => {
    await openDayGrid();
    await pressButton('Crew in');
    await pressButton('Add worker');
    await fillField('Full name', 'Adam Adamec');

    await pressButton('Add worker');

    expect(screen.getAllByRole('checkbox').at(-1)).toHaveAccessibleName('Adam Adamec, Worker');
  });

  test('preselects a sole trader for a missing shift', async () => {
    await openDayGrid({ member: [] });

    await pressButton('Add shift');

    expect(screen.getByRole('button', { name: 'Worker, Peter Hudák' })).toBeOnTheScreen();
  });

  test('adds a missing shift', async () => {
    await openYesterdayGrid([]);
    await pressButton('Add shift');
    await pressButton(/^Worker,/);
    await pressControl('radio', /^Ondrej/);
    await pressControl('radio', 'No phone');

    await pressButton('Save shift');

    expect(screen.getByRole('button', { name: /^Ondrej Žiak, By Peter, .*Worked 8\sh/ })).toBeOnTheScreen();
  });
});
