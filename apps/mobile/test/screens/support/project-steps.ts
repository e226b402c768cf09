import { screen } from '@testing-library/react-native';
import { renderApp, type RenderOptions } from './render-app';
import { pressButton, sendEvent } from './user-steps';

export const GEOCODING = { address: 'Hlavná 1, Senec', town: 'Senec' };

export async function openNewProject(options: RenderOptions = {}) {
  const app = await renderApp({ ...options, records: { project: [], ...options.records } });
  await pressButton('Create your first project');
  return app;
}

export function moveMap(): Promise<void> {
  return sendEvent(screen.getByTestId('site-map'), 'centerChange', { lat: 48.2, lng: 17.4 });
}
