import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildMember, COMPANY_ID, PROJECT_ID } from '../support/test-entities';
import { openProjectMenuItem } from './support/navigation-steps';
import { GEOCODING, moveMap, openNewProject } from './support/project-steps';
import { renderApp } from './support/render-app';
import { goBack, pickDay } from './support/system-steps';
import { advanceTime, fillField, pressButton, pressControl } from './support/user-steps';

describe('a new project', () => {
  test('needs a name and a pin', async () => {
    await openNewProject({ settings: { locationPermission: 'denied' } });

    await pressButton('Save project');

    expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
    expect(screen.getByText('Mark the site on the map.')).toBeOnTheScreen();
  });

  test('needs only a name when location has never been requested', async () => {
    const { api } = await renderApp({
      role: 'owner',
      records: { project: [] },
      settings: { locationPermission: 'undetermined' },
    });
    await pressButton(/^Create .*first project/);
    await fillField('Project name', 'Hala Senec');

    await pressButton('Save project');

    expect(api.listInputs('createProject')).toMatchObject([{ name: 'Hala Senec', lat: expect.closeTo(48.38) }]);
  });

  test('is saved when a slow position arrives', async () => {
    const { api, updateSettings } = await openNewProject({ settings: { position: 'no_fix' } });
    await fillField('Project name', 'Hala Senec');
    await pressButton('Save project');

    await updateSettings({ position: 'on_site' });
    await advanceTime(2000);

    expect(api.listInputs('createProject')).toMatchObject([{ name: 'Hala Senec' }]);
  });

  test('is not saved when it is discarded before the position arrives', async () => {
    const { api, updateSettings } = await openNewProject({ settings: { position: 'no_fix' } });
    await fillField('Project name', 'Hala Senec');
    await pressButton('Save project');
    await goBack();
    await pressButton('Discard changes');

    await updateSettings({ position: 'on_site' });
    await advanceTime(2000);

    expect(api.listInputs('createProject')).toEqual([]);
  });

  test('opens after it is saved offline', async () => {
    await openNewProject({ settings: { isAirplaneMode: true } });
    await fillField('Project name', 'Hala Senec');

    await pressButton('Save project');

    expect(screen.getByRole('heading', { name: 'Hala Senec' })).toBeOnTheScreen();
  });

  test('is sent with its pin, radius, start date and crew', async () => {
    const worker = buildMember();
    const { api } = await openNewProject({ records: { member: [worker] } });
    await fillField('Project name', 'Hala Senec');
    await moveMap();
    await pressButton('Increase radius');
    await pressButton(/^Start/);
    await pickDay('2027-02-01');
    await pressButton(/^Crew/);
    await pressControl('checkbox', /^Jozef Baláž/);
    await pressButton('Done');

    await pressButton('Save project');

    expect(api.listInputs('createProject')).toMatchObject([
      { client: null, lat: 48.2, lng: 17.4, radiusM: 250, startDate: '2027-02-01', memberUids: [worker.uid] },
    ]);
  });
});

test('an edit sends only the changed field', async () => {
  const { api } = await renderApp();
  await openProjectMenuItem('Edit project');
  await fillField('Client', 'Mesto Trnava');

  await pressButton('Save project');

  expect(api.listInputs('updateProject')).toEqual([
    { companyId: COMPANY_ID, id: PROJECT_ID, client: 'Mesto Trnava', addedMemberUids: [], removedMemberUids: [] },
  ]);
});

describe('going back', () => {
  test('leaves an untouched form at once', async () => {
    await openNewProject({ responses: { findAddress: GEOCODING } });

    await goBack();

    expect(screen.getByText('Welcome, Peter')).toBeOnTheScreen();
  });

  test('closes an open sheet and stays on the screen', async () => {
    await openNewProject();
    await pressButton('Search address');

    await goBack();

    expect(screen.queryByLabelText('Town or address')).toBeNull();
    expect(screen.getByLabelText('Project name')).toBeOnTheScreen();
  });

  test('asks after the map was moved', async () => {
    await openNewProject();
    await moveMap();

    await goBack();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('keeps the input after "Keep editing"', async () => {
    await openNewProject();
    await fillField('Project name', 'Hala');
    await goBack();

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Hala');
  });

  test('leaves after "Discard changes"', async () => {
    await openNewProject();
    await fillField('Project name', 'Hala');
    await goBack();

    await pressButton('Discard changes');

    expect(screen.getByText('Welcome, Peter')).toBeOnTheScreen();
  });
});
