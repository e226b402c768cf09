import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { openProfileItem } from './support/profile-steps';
import { pressButton } from './support/user-steps';

describe('permissions', () => {
  test('are requested from their screen', async () => {
    await openProfileItem('Permissions', { settings: { cameraPermission: 'undetermined' } });

    await pressButton('Allow the camera');

    expect(screen.getAllByText('Allowed')).toHaveLength(3);
  });

  test('are checked again on return from the system settings', async () => {
    const { updateSettings } = await openProfileItem('Permissions, Microphone off', {
      settings: { microphonePermission: 'denied' },
    });

    await updateSettings({ isInForeground: false });
    await updateSettings({ microphonePermission: 'granted', isInForeground: true });

    expect(screen.getAllByText('Allowed')).toHaveLength(3);
  });

  test("omit a worker's microphone", async () => {
    await openProfileItem('Permissions', { role: 'worker', settings: { microphonePermission: 'denied' } });

    expect(screen.queryByText('Microphone')).toBeNull();
  });
});
