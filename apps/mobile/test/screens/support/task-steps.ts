import type { Task } from '@logbook/domain';
import { buildMember, buildProject, MEMBERSHIP } from '../../support/test-entities';
import { openProject, openTab } from './navigation-steps';
import { renderApp, type RenderOptions } from './render-app';

export const COLLEAGUE = buildMember();
const CREW_RECORDS = { member: [COLLEAGUE], project: [buildProject({ memberUids: [MEMBERSHIP.uid, COLLEAGUE.uid] })] };

export async function openTasks(tasks: Task[], options: RenderOptions = {}) {
  const app = await renderApp({ ...options, records: { ...CREW_RECORDS, task: tasks, ...options.records } });
  await openProject();
  await openTab('Tasks');
  return app;
}
