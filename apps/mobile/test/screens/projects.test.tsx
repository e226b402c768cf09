import { randomUUID } from 'node:crypto';
import { describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createProject } from '../../src/features/projects/project-actions';
import { rejectOnAbort } from '../support/reject-on-abort';
import { buildLogEntry, buildProject } from '../support/test-entities';
import { openProject, openProjectMenuItem, openTab } from './support/navigation-steps';
import { renderApp, type RenderOptions } from './support/render-app';
import { pickDay } from './support/system-steps';
import { fillField, pressButton, pressControl } from './support/user-steps';

describe('the project list', () => {
  const project = [
    buildProject(),
    buildProject({ id: randomUUID(), name: 'Škôlka Žilina' }),
    buildProject({ id: randomUUID(), name: 'Hala Senec', status: 'closed' }),
  ];

  async function openProjectList(options: RenderOptions = { records: { project } }): Promise<void> {
    await renderApp(options);
    await openTab('Projects');
  }

  test.each([
    { role: 'manager', expected: 'No projects yet – create your first' },
    { role: 'worker', expected: 'Ask your manager to add you to a project.' },
  ] as const)('tells a $role without projects "$expected"', async ({ role, expected }) => {
    await openProjectList({ role, records: { project: [] } });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test.each([
    { role: 'manager', buttonCount: 1 },
    { role: 'worker', buttonCount: 0 },
  ] as const)('shows a $role $buttonCount "New project" button', async ({ role, buttonCount }) => {
    await openProjectList({ role });

    expect(screen.queryAllByRole('button', { name: 'New project' })).toHaveLength(buttonCount);
  });

  test('searches without case and diacritics', async () => {
    await openProjectList();

    await fillField('Search name, client or address', 'skolka');

    expect(screen.getByText('Škôlka Žilina')).toBeOnTheScreen();
    expect(screen.queryByText('Bytový dom Lipová')).toBeNull();
  });

  test('says when nothing matches', async () => {
    await openProjectList();

    await fillField('Search name, client or address', 'most');

    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  });

  test('lists closed projects separately', async () => {
    await openProjectList();

    await pressControl('radio', 'Closed · 1');

    expect(screen.getByText('Hala Senec')).toBeOnTheScreen();
    expect(screen.queryByText('Škôlka Žilina')).toBeNull();
  });

  test('marks an unsent project', async () => {
    const { status, closedAt, ...values } = buildProject({ name: 'Hala Senec' });

    await openProjectList({ queueActions: (runtime) => createProject(runtime, values) });

    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  });
});

test('a project shows a worker its photos, and neither the log nor the menu', async () => {
  await renderApp({ role: 'worker' });

  await openProject();

  expect(screen.getByRole('tab', { name: 'Photos' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Log' })).toBeNull();
  expect(screen.queryByRole('button', { name: 'More options' })).toBeNull();
});

describe('the export', () => {
  const logEntry = [buildLogEntry(), buildLogEntry(), buildLogEntry({ day: '2027-01-04' })];

  async function openExport(options: RenderOptions = {}) {
    const app = await renderApp({ records: { logEntry }, ...options });
    await openProjectMenuItem('Export report');
    return app;
  }

  test("previews this week's days and entries", async () => {
    await openExport();

    expect(screen.getByText('2 days · 3 entries')).toBeOnTheScreen();
  });

  test('says "Nothing to export" for an empty range', async () => {
    await openExport();

    await pressControl('radio', 'December');

    expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
  });

  test('refuses a reversed range', async () => {
    await openExport();

    await pressButton(/^To,/);
    await pickDay('2027-01-01');

    expect(screen.getByText('The period ends before it starts.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create and share' })).toBeDisabled();
  });

  test('opens the share sheet with the PDF of the range', async () => {
    const downloadLogReport = new Response('%PDF-', { headers: { 'content-type': 'application/pdf' } });
    const { platform } = await openExport({ responses: { downloadLogReport } });

    await pressButton('Create and share');

    expect(platform.shareSheet.sharedFiles).toMatchObject([
      { filePath: 'reports/Stavebny-dennik_bytovy-dom-lipova_2027-01-04_2027-01-08.pdf' },
    ]);
  });

  test('shows the downloaded percentage', async () => {
    const { platform } = await openExport();
    jest.spyOn(platform.files, 'downloadFile').mockImplementation(({ signal, onProgress }) => {
      onProgress?.(0.425);
      return rejectOnAbort(signal);
    });

    await pressButton('Create and share');

    expect(screen.getByRole('button', { name: 'Downloading 42%' })).toBeBusy();
  });

  test('says offline that it needs a connection', async () => {
    await openExport({ settings: { isAirplaneMode: true } });

    await pressButton('Create and share');

    expect(screen.getByText(/^This needs a connection/)).toBeOnTheScreen();
  });

  test('can be cancelled without an error', async () => {
    await openExport();
    await pressButton('Create and share');

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Create and share' })).toBeEnabled();
    expect(screen.queryByText(/^This needs a connection/)).toBeNull();
  });
});
