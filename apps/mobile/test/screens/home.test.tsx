import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { buildMember, buildProject, buildShift } from '../support/test-entities';
import { renderApp } from './support/render-app';
import { markInitialSyncIncomplete } from './support/seed-database';
import { pressButton, pressControl } from './support/user-steps';

describe('Home', () => {
  const colleague = buildMember();

  test('omits who is at work when every project is closed', async () => {
    await renderApp({ records: { member: [colleague], project: [buildProject({ status: 'closed' })] } });

    expect(screen.getByText('No active project')).toBeOnTheScreen();
    expect(screen.queryByText('Who is at work')).toBeNull();
  });

  test('invites a manager without projects to create one', async () => {
    await renderApp({ records: { project: [] } });

    await pressButton('Create your first project');

    expect(screen.getByLabelText('Project name')).toBeOnTheScreen();
  });

  test('tells a worker without projects whom to ask', async () => {
    await renderApp({ role: 'worker', records: { project: [], member: [buildMember({ role: 'owner' })] } });

    expect(screen.getByText(/^A manager \(Jozef Baláž\) will add you/)).toBeOnTheScreen();
  });

  test('omits "No tasks" for a worker without projects', async () => {
    await renderApp({ role: 'worker', records: { project: [] } });

    expect(screen.queryByText('No tasks for today')).toBeNull();
  });

  test.each([
    { height: 844, iconCount: 1 },
    { height: 640, iconCount: 0 },
  ])('shows $iconCount icon(s) above "No tasks" in a window of height $height', async ({ height, iconCount }) => {
    await renderApp({ role: 'worker', window: { height } });

    expect(screen.queryAllByTestId('no-tasks-icon')).toHaveLength(iconCount);
  });

  test('checks in to the project that the worker chose', async () => {
    const otherProject = buildProject({ id: randomUUID(), name: 'Hala Senec' });
    const { api } = await renderApp({ role: 'worker', records: { project: [buildProject(), otherProject] } });

    await pressButton('Change');
    await pressControl('radio', /^Hala Senec/);
    await pressButton('Check in');
    await pressButton('I understand');

    expect(api.listInputs('checkIn')).toMatchObject([{ projectId: otherProject.id }]);
  });

  test('keeps the current project of a manager without shifts when a colleague creates another', async () => {
    const { syncRecords } = await renderApp();
    const newProject = buildProject({ id: randomUUID(), name: 'Altánok', startDate: '2027-01-08' });

    await syncRecords({ project: [buildProject(), newProject] });

    expect(screen.getByRole('button', { name: 'Bytový dom Lipová' })).toBeOnTheScreen();
  });

  test('shows a manager who is on site', async () => {
    await renderApp({ records: { member: [colleague], shift: [buildShift({ uid: colleague.uid })] } });

    expect(screen.getByText('Jozef')).toBeOnTheScreen();
  });

  test('does not count a shift that has been open for over 16 h', async () => {
    const shift = buildShift({ uid: colleague.uid, inAt: '2027-01-07T16:59:00.000Z' });

    await renderApp({ records: { member: [colleague], shift: [shift] } });

    expect(screen.getByText('Nobody right now')).toBeOnTheScreen();
  });

  test('does not count a running shift of a deleted project', async () => {
    const shift = buildShift({ uid: colleague.uid, projectId: randomUUID() });

    await renderApp({ records: { member: [colleague], shift: [shift] } });

    expect(screen.getByText('Nobody right now')).toBeOnTheScreen();
    expect(screen.queryByText('1 person')).toBeNull();
  });

  test('offers a retry instead of an empty site after an interrupted first sync', async () => {
    await renderApp({
      settings: { isAirplaneMode: true },
      queueActions: markInitialSyncIncomplete,
    });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryByText('Nobody right now')).toBeNull();
  });
});
