import { openTab } from './navigation-steps';
import { renderApp, type RenderOptions } from './render-app';
import { pressButton } from './user-steps';

export async function openProfileItem(name: string | RegExp, options?: RenderOptions) {
  const app = await renderApp(options);
  await openTab('Profile');
  await pressButton(name);
  return app;
}
