import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildProject, NOW } from '../support/test-entities';
import { buildPhoto } from '../support/test-photos';
import { openAnnotator, openPhotoGrid } from './support/photo-steps';
import { pressButton, sendEvent } from './support/user-steps';

describe('the grid', () => {
  test('is empty for a project that has only attachments', async () => {
    await openPhotoGrid([buildPhoto({ kind: 'message' })]);

    expect(screen.getByText('No photos yet')).toBeOnTheScreen();
  });

  test('groups photos by day', async () => {
    await openPhotoGrid([buildPhoto(), buildPhoto(), buildPhoto({ day: '2027-01-07' })]);

    expect(screen.getByText(/^Today, Friday/).parent).toHaveTextContent(/2 photos/);
    expect(screen.getByText(/^Yesterday, Thursday/).parent).toHaveTextContent(/1 photo/);
  });

  test('mounts a thumbnail that failed offline anew after reconnecting', async () => {
    const { updateSettings } = await openPhotoGrid([buildPhoto()], { settings: { isAirplaneMode: true } });
    const failedImage = screen.getByTestId('image');
    await sendEvent(failedImage, 'error');

    await updateSettings({ isAirplaneMode: false });

    expect(failedImage).not.toBeOnTheScreen();
    expect(screen.getByTestId('image')).toBeOnTheScreen();
  });

  test('offers no camera in a closed project', async () => {
    const { syncRecords } = await openPhotoGrid();

    await syncRecords({ project: [buildProject({ status: 'closed', closedAt: NOW })] });

    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
  });

  test('explains a denied camera permission', async () => {
    await openAnnotator({ settings: { cameraPermission: 'denied' } });

    expect(screen.getByText('Photos need camera access')).toBeOnTheScreen();
  });

  test('saves several gallery photos together', async () => {
    await openPhotoGrid([], { settings: { isAirplaneMode: true } });

    await pressButton('Gallery');
    await pressButton('Save 3 photos');

    expect(screen.getAllByRole('button', { name: 'Photo 10:00, Waiting to send' })).toHaveLength(3);
  });
});
