import type { Message } from '@logbook/domain';
import { SENDER } from '../../support/test-messages';
import { openProject, openTab } from './navigation-steps';
import { renderApp, type RenderOptions } from './render-app';

export function renderAppWithMessages(messages: Message[], options: RenderOptions = {}) {
  return renderApp({
    role: 'worker',
    ...options,
    records: { member: [SENDER], message: messages, ...options.records },
  });
}

export async function openChat(messages: Message[], options?: RenderOptions) {
  const app = await renderAppWithMessages(messages, options);
  await openProject();
  await openTab('Chat');
  return app;
}
