import { acknowledgeLocationNotice } from '../../../src/features/attendance/shift-actions';
import { renderApp, type RenderOptions } from './render-app';

/** Renders the app of a worker who has already read the location notice. */
export function renderWorkerApp(options: RenderOptions = {}) {
  return renderApp({ role: 'worker', queueActions: acknowledgeLocationNotice, ...options });
}
