import { randomUUID } from 'node:crypto';
import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { acknowledgeLocationNotice } from '../../src/features/attendance/shift-actions';
import { buildProject, buildShift, PROJECT_ID } from '../support/test-entities';
import { renderApp } from './support/render-app';
import { renderWorkerApp } from './support/render-worker-app';
import { pressButton } from './support/user-steps';

/** Sorts before the default project and lies far from the fake position. */
const DISTANT_PROJECT = buildProject({ id: randomUUID(), name: 'Apartmány Donovaly', lat: 48.88, lng: 19.22 });

describe('several sites', () => {
  const project = [DISTANT_PROJECT, buildProject()];
  const distantShift = buildShift({ projectId: DISTANT_PROJECT.id, projectName: DISTANT_PROJECT.name });

  test('offers the site that contains the fix', async () => {
    const { api } = await renderWorkerApp({ records: { project } });
    await pressButton('Check in');

    await pressButton('Bytový dom Lipová');

    expect(api.listInputs('checkIn')).toMatchObject([{ projectId: PROJECT_ID }]);
  });

  test('checks in on the chosen site when the phone is locked before the offer is answered', async () => {
    const { updateSettings } = await renderWorkerApp({ records: { project } });
    await pressButton('Check in');

    await updateSettings({ isInForeground: false });

    expect(screen.getByText('You are checked in, but off site')).toBeOnTheScreen();
  });

  test('switches site when the phone is locked before the first fix', async () => {
    const records = { project, shift: [distantShift] };
    const { updateSettings } = await renderWorkerApp({ records, settings: { position: 'no_fix' } });
    await pressButton('Other site');
    await pressButton('Check out and check in');

    await updateSettings({ isInForeground: false });

    expect(screen.getByRole('button', { name: 'Bytový dom Lipová, Location unverified' })).toBeOnTheScreen();
  });

  test('switches site in one step', async () => {
    await renderWorkerApp({ records: { project, shift: [distantShift] } });
    await pressButton('Other site');

    await pressButton('Check out and check in');

    expect(screen.getByRole('button', { name: 'Bytový dom Lipová, On site' })).toBeOnTheScreen();
  });

  test("keeps the day's overtime start after a switch", async () => {
    await renderWorkerApp({ records: { project, shift: [distantShift] } });
    await pressButton('Other site');

    await pressButton('Check out and check in');

    expect(screen.getByText('Overtime from 15:30')).toBeOnTheScreen();
  });

  test('lets a sole trader switch site from Home', async () => {
    const records = { project, shift: [distantShift] };
    await renderApp({ role: 'owner', records, queueActions: acknowledgeLocationNotice });

    await pressButton('Other site');
    await pressButton('Check out and check in');

    expect(screen.getByRole('button', { name: 'Bytový dom Lipová, On site' })).toBeOnTheScreen();
  });

  test('asks to check out first when a shift syncs during the check-in', async () => {
    const { syncRecords } = await renderWorkerApp({ records: { project }, settings: { position: 'services_off' } });
    await pressButton('Check in');
    await syncRecords({ shift: [buildShift()] });

    await pressButton('Check in without location');

    expect(screen.getByRole('button', { name: 'Check out and check in' })).toBeOnTheScreen();
  });
});
