import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildLogEntry, buildProject } from '../support/test-entities';
import { buildPhoto } from '../support/test-photos';
import { buildSignature } from '../support/test-signatures';
import { openProjectMenuItem, selectMenuItem } from './support/navigation-steps';
import { CLOSED_PROJECT, openProjectWithLog } from './support/project-steps';
import { renderApp } from './support/render-app';
import { pressButton } from './support/user-steps';

test('deleting an active project says to close it first', async () => {
  await openProjectWithLog(buildProject());

  await selectMenuItem('Delete project');

  expect(screen.getByText(/Close it first/)).toBeOnTheScreen();
});

test('deleting an active project continues after closing it in the same sheet', async () => {
  await openProjectWithLog(buildProject());
  await selectMenuItem('Delete project');

  await pressButton('Close project');

  expect(screen.getByRole('button', { name: 'Delete anyway…' })).toBeOnTheScreen();
});

test('deleting an active project with a signed day does not ask to close it', async () => {
  const entry = buildLogEntry();
  await renderApp({ records: { logEntry: [entry], daySignature: [buildSignature([entry])] } });

  await openProjectMenuItem('Delete project');

  expect(screen.getByText(/has signed days/)).toBeOnTheScreen();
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

test('a double tap on the lowest button keeps the project', async () => {
  await openProjectWithLog(CLOSED_PROJECT);
  await selectMenuItem('Delete project');

  await pressButton(/^(Keep project|Delete anyway…)$/);
  await pressButton(/^(Keep project|Delete project)$/);

  expect(screen.getByRole('heading', { name: CLOSED_PROJECT.name })).toBeOnTheScreen();
});

test('a confirmed deletion returns to the list without the project', async () => {
  await openProjectWithLog(CLOSED_PROJECT);

  await selectMenuItem('Delete project');
  await pressButton('Delete anyway…');
  await pressButton('Delete project');

  expect(screen.getByText(/^No projects yet/)).toBeOnTheScreen();
});

test('a manager is told that the open project was deleted', async () => {
  const { syncRecords } = await openProjectWithLog(CLOSED_PROJECT);

  await syncRecords({ project: [], logEntry: [] });

  expect(screen.getByText(/^The project was deleted/)).toBeOnTheScreen();
});
