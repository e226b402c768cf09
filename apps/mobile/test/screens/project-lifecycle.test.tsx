import { expect, test } from '@jest/globals';
import type { Project } from '@logbook/domain';
import { screen, within } from '@testing-library/react-native';
import { SPACING } from '../../src/ui/theme/metrics';
import { buildLogEntry, buildProject, NOW } from '../support/test-entities';
import { buildPhoto } from '../support/test-photos';
import { buildSignature } from '../support/test-signatures';
import { openProjectMenuItem, openTab, selectMenuItem } from './support/navigation-steps';
import { renderApp } from './support/render-app';
import { pressButton, pressControl } from './support/user-steps';

const CLOSED_PROJECT = buildProject({ status: 'closed', closedAt: NOW });

async function openProjectWithLog(project: Project) {
  const app = await renderApp({
    records: { project: [project], logEntry: [buildLogEntry({ day: '2026-10-10' }), buildLogEntry()] },
  });
  await openTab('Projects');
  await pressControl('radio', /· 1$/);
  await pressButton(/^Bytový dom Lipová, /);
  return app;
}

test('closing marks the project as read-only', async () => {
  await openProjectWithLog(buildProject());

  await selectMenuItem('Close project');
  await pressButton('Close project');

  expect(screen.getByText('Closed today · read-only')).toBeOnTheScreen();
});

test('a closed project has no editor', async () => {
  await openProjectWithLog(CLOSED_PROJECT);

  await pressButton('More options');

  expect(screen.queryByText('Edit project')).toBeNull();
});

test('a closed project takes no material move', async () => {
  await openProjectWithLog(CLOSED_PROJECT);

  await openTab('Materials');

  expect(screen.getByText(/No delivery or usage was recorded/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delivery' })).toBeNull();
});

test('reopening removes the read-only mark', async () => {
  await openProjectWithLog(CLOSED_PROJECT);

  await selectMenuItem('Reopen project');

  expect(screen.queryByText(/read-only/)).toBeNull();
});

test('deleting an active project says to close it first', async () => {
  await openProjectWithLog(buildProject());

  await selectMenuItem('Delete project');

  expect(screen.getByText(/Close it first/)).toBeOnTheScreen();
});

test('deleting an active project continues after closing it in the same sheet', async () => {
  await openProjectWithLog(buildProject());
  await selectMenuItem('Delete project');

  await pressButton('Close project');

  expect(screen.getByRole('button', { name: 'Continue deleting' })).toBeOnTheScreen();
});

test('deleting an active project with a signed day does not ask to close it', async () => {
  const entry = buildLogEntry();
  await renderApp({ records: { logEntry: [entry], daySignature: [buildSignature([entry])] } });

  await openProjectMenuItem('Delete project');

  expect(screen.getByText(/has signed days/)).toBeOnTheScreen();
});

test('Home does not call the next project the first after all were closed', async () => {
  await renderApp({ records: { project: [CLOSED_PROJECT] } });

  expect(screen.getByRole('heading', { name: 'No active project' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New project' })).toBeOnTheScreen();
});

test('deleting offers the export from the first log entry', async () => {
  await openProjectWithLog(CLOSED_PROJECT);

  await selectMenuItem('Delete project');
  await pressButton('Export the log');

  expect(screen.getByRole('button', { name: 'From, 10/10/2026' })).toBeOnTheScreen();
});

test('deleting offers the export from a day that has only a photo', async () => {
  const { syncRecords } = await openProjectWithLog(CLOSED_PROJECT);
  await syncRecords({ photo: [buildPhoto({ day: '2026-09-09' })] });

  await selectMenuItem('Delete project');
  await pressButton('Export the log');

  expect(screen.getByRole('button', { name: 'From, 09/09/2026' })).toBeOnTheScreen();
});

test('a manager is told that the open project was deleted', async () => {
  const { syncRecords } = await openProjectWithLog(CLOSED_PROJECT);

  await syncRecords({ project: [], logEntry: [] });

  expect(screen.getByText(/^The project was deleted/)).toBeOnTheScreen();
});

test.each([
  { tabName: 'Log', rowText: 'Photos of the day' },
  { tabName: 'Photos', rowText: /^Today, Friday/ },
])('the $tabName tab of a closed project pads its last row', async ({ tabName, rowText }) => {
  const { syncRecords } = await openProjectWithLog(CLOSED_PROJECT);
  await syncRecords({ photo: [buildPhoto()] });

  await openTab(tabName);

  const lists = screen.container.queryAll((element) => element.type === 'RCTScrollView');
  const list = lists.find((element) => within(element).queryByText(rowText));
  expect(list?.props.contentContainerStyle).toEqual({ paddingBottom: SPACING.md });
});

test('a confirmed deletion returns to the list without the project', async () => {
  await openProjectWithLog(CLOSED_PROJECT);

  await selectMenuItem('Delete project');
  await pressButton('Continue deleting');
  await pressButton('Delete project');

  expect(screen.getByText(/^No projects yet/)).toBeOnTheScreen();
});

test('an empty day of a closed project does not invite dictation', async () => {
  await openProjectWithLog(CLOSED_PROJECT);

  await pressControl('radio', /^Thursday/);

  expect(screen.getByText(/^The project is closed\. Find its earlier entries/)).toBeOnTheScreen();
});
