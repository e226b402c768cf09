import type { Tool } from '@logbook/domain';
import { buildMember } from '../../support/test-entities';
import { openTab } from './navigation-steps';
import { renderApp, type RenderOptions } from './render-app';
import { pressButton } from './user-steps';

export const CREW_MEMBER = buildMember({ hasAccount: false });
const FORMER_MEMBER = buildMember({ displayName: 'Milan Šimko', active: false });

export async function openToolList(tools: Tool[], options: RenderOptions = {}) {
  const app = await renderApp({
    ...options,
    records: { member: [CREW_MEMBER, FORMER_MEMBER], tool: tools, ...options.records },
  });
  await openTab('Tools');
  return app;
}

export async function openTool(tool: Tool, options?: RenderOptions) {
  const app = await openToolList([tool], options);
  await pressButton(/^Vŕtačka, /);
  return app;
}
