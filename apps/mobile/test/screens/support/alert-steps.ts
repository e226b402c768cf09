import { PROJECT_ID } from '../../support/test-entities';
import { SENDER } from '../../support/test-messages';
import { renderApp, type RenderOptions } from './render-app';

export const CHAT_TARGET = { kind: 'chat', projectId: PROJECT_ID } as const;

/** Renders the app of a worker whose push token requests succeed. */
export async function renderAppWithAlerts(options: RenderOptions = {}) {
  const app = await renderApp({
    role: 'worker',
    responses: { registerPushToken: {}, deletePushToken: {} },
    ...options,
    records: { member: [SENDER], ...options.records },
  });
  return { ...app, notifications: app.platform.notifications };
}
