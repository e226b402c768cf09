import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { openProject } from './support/navigation-steps';
import { renderApp } from './support/render-app';

test('a project shows a worker its photos, and neither the log nor the menu', async () => {
  await renderApp({ role: 'worker' });

  await openProject();

  expect(screen.getByRole('tab', { name: 'Photos' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Log' })).toBeNull();
  expect(screen.queryByRole('button', { name: 'More options' })).toBeNull();
});

test('a worker has no Materials tab', async () => {
  await renderApp({ role: 'worker' });

  await openProject();

  expect(screen.queryByRole('tab', { name: 'Materials' })).toBeNull();
});
