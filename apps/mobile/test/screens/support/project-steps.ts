import type { Project } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import { buildLogEntry, buildProject, NOW } from '../../support/test-entities';
import { openTab } from './navigation-steps';
import { renderApp, type RenderOptions } from './render-app';
import { pressButton, pressControl, sendEvent } from './user-steps';

export const CLOSED_PROJECT = buildProject({ status: 'closed', closedAt: NOW });
export const GEOCODING = { address: 'Hlavná 1, Senec', town: 'Senec' };

export async function openNewProject(options: RenderOptions = {}) {
  const app = await renderApp({ ...options, records: { project: [], ...options.records } });
  await pressButton('Create your first project');
  return app;
}

export function moveMap(): Promise<void> {
  return sendEvent(screen.getByTestId('site-map'), 'centerChange', { lat: 48.2, lng: 17.4 });
}

export async function openProjectWithLog(project: Project) {
  const app = await renderApp({
    records: { project: [project], logEntry: [buildLogEntry({ day: '2026-10-10' }), buildLogEntry()] },
  });
  await openTab('Projects');
  await pressControl('radio', /· 1$/);
  await pressButton(/^Bytový dom Lipová, /);
  return app;
}
