import type { Photo, Shape } from '@logbook/domain';
import { openProject, openTab } from './navigation-steps';
import { renderApp, type RenderOptions } from './render-app';
import { pressButton } from './user-steps';

export const TEXT_SHAPE: Shape = { type: 'text', color: 'red', center: [400, 400], text: 'Trhlina' };

/** Opens the project's Photos tab, by default as a worker. */
export async function openPhotoGrid(photos: Photo[] = [], options: RenderOptions = {}) {
  const app = await renderApp({ role: 'worker', ...options, records: { photo: photos, ...options.records } });
  await openProject();
  await openTab('Photos');
  return app;
}

export async function openAnnotator(options?: RenderOptions) {
  const app = await openPhotoGrid([], options);
  await pressButton('Take photo');
  return app;
}
