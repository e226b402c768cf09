import { randomUUID } from 'node:crypto';
import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createProject } from '../../src/features/projects/project-actions';
import { buildProject } from '../support/test-entities';
import { openTab } from './support/navigation-steps';
import { renderApp, type RenderOptions } from './support/render-app';
import { fillField, pressControl } from './support/user-steps';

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
