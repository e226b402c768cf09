import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { renderApp } from './support/render-app';
import { pressButton } from './support/user-steps';

afterEach(() => jest.spyOn(console, 'error').mockRestore());

async function crashProjectEditor() {
  const { platform } = await renderApp({ records: { project: [] } });
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockReturnValue();
  platform.views.SiteMap = () => {
    throw new Error('SiteMap failed to render');
  };
  await pressButton('Create your first project');
  return platform;
}

describe('a render error', () => {
  test('shows the recovery screen', async () => {
    await crashProjectEditor();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('is reported', async () => {
    const platform = await crashProjectEditor();

    expect(platform.errorReporter.reports).toMatchObject([{ operation: 'render' }]);
  });

  test('opens Home after "Restart"', async () => {
    await crashProjectEditor();

    await pressButton('Restart');

    expect(screen.getByText('Welcome, Peter')).toBeOnTheScreen();
  });
});
