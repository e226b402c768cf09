import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { renderApp } from './support/render-app';

test('an offline start hides the splash screen', async () => {
  const { platform } = await renderApp({ settings: { isAirplaneMode: true } });

  expect(platform.lifecycle.isSplashScreenVisible).toBe(false);
});

describe('the first sync', () => {
  test('needs a signal', async () => {
    await renderApp({ hasSynced: false, settings: { isAirplaneMode: true } });

    expect(screen.getByText(/^The first sign-in needs a signal/)).toBeOnTheScreen();
  });

  test('opens Home automatically on reconnection', async () => {
    const { updateSettings } = await renderApp({ hasSynced: false, settings: { isAirplaneMode: true } });

    await updateSettings({ isAirplaneMode: false });

    expect(screen.getByText('Hello, Peter')).toBeOnTheScreen();
  });
});
