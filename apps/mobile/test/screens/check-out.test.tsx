import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import * as shiftQueries from '../../src/features/attendance/shift-queries';
import { buildClosedShift, getInstant, YESTERDAY } from '../support/test-attendance';
import { buildMember, buildShift, TODAY } from '../support/test-entities';
import { renderWorkerApp } from './support/render-worker-app';
import { advanceTime, pressButton } from './support/user-steps';

describe('open shift', () => {
  const records = { shift: [buildShift()] };

  test('derives the timer from inAt', async () => {
    await renderWorkerApp({ records });

    await advanceTime(60_000);

    expect(screen.getByRole('timer', { name: '3 h 1 min' })).toBeOnTheScreen();
  });

  test.each(['worker', 'manager'] as const)('shows a %s one timer at font scale 2', async (role) => {
    await renderWorkerApp({ role, records, window: { fontScale: 2 } });

    expect(screen.getByRole('timer', { name: '3 h' })).toBeOnTheScreen();
  });

  test.each([
    { team: 'no crew', members: [], expectedLabel: 'Zapísať odchod' },
    { team: 'a crew', members: [buildMember()], expectedLabel: 'Odchod' },
  ])('labels the check-out of an owner with $team "$expectedLabel"', async ({ members, expectedLabel }) => {
    await renderWorkerApp({ role: 'owner', records: { ...records, member: members }, settings: { language: 'sk' } });

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  test('unmounts the timer once it has faded out', async () => {
    await renderWorkerApp({ records });

    await pressButton('Check out');

    expect(screen.queryByRole('timer', { includeHiddenElements: true })).toBeNull();
  });

  test('confirms a check-out with its time', async () => {
    await renderWorkerApp({ records });

    await pressButton('Check out');

    expect(screen.getByText('Checked out at 10:00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
  });

  test("shows the day's hours on Home after the check-out", async () => {
    await renderWorkerApp({ records });

    await pressButton('Check out');

    expect(screen.getByText('Left at 10:00, worked 3 h')).toBeOnTheScreen();
  });

  test("shows the day's hours on Home although a duplicate started later", async () => {
    const duplicate = buildClosedShift(TODAY, { inAt: getInstant('07:05'), flags: ['overlap'], workedMin: 0 });

    await renderWorkerApp({ records: { shift: [buildClosedShift(TODAY), duplicate] } });

    expect(screen.getByText('Left at 16:30, worked 9 h')).toBeOnTheScreen();
  });

  test("does not show yesterday's hours on Home", async () => {
    await renderWorkerApp({ records: { shift: [buildClosedShift(YESTERDAY)] } });

    expect(screen.queryByText(/^Left at/)).toBeNull();
  });

  test('checks out although location is denied', async () => {
    const { api } = await renderWorkerApp({ records, settings: { locationPermission: 'denied' } });

    await pressButton('Check out');

    expect(api.listInputs('checkOut')).toMatchObject([{ fix: null }]);
  });

  test('removes the check-out toast when a sheet opens', async () => {
    await renderWorkerApp({ records, settings: { locationPermission: 'denied' } });
    await pressButton('Check out');
    await advanceTime(500);

    await pressButton('Check in');

    expect(screen.queryByText('Checked out at 10:00')).toBeNull();
  });

  test('checks out a worker who was removed from the project', async () => {
    await renderWorkerApp({ records: { ...records, project: [] } });

    await pressButton('Check out');

    expect(screen.getByText('Checked out at 10:00')).toBeOnTheScreen();
  });
});

describe('a pending read of the work status', () => {
  afterEach(() => jest.mocked(shiftQueries.findLatestShift).mockRestore());

  test('keeps the button busy after the check-out is saved', async () => {
    const { api } = await renderWorkerApp({ records: { shift: [buildShift()] } });
    jest.spyOn(shiftQueries, 'findLatestShift').mockReturnValue(new Promise(() => undefined));

    await pressButton('Check out');

    expect(api.listInputs('checkOut')).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Checking out…' })).toBeBusy();
  });
});
