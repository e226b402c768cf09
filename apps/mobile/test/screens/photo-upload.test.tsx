import { describe, expect, test } from '@jest/globals';
import { ApiError } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import { openTab } from './support/navigation-steps';
import { openAnnotator } from './support/photo-steps';
import { goBack } from './support/system-steps';
import { advanceTime, pressButton } from './support/user-steps';

describe('an upload', () => {
  test('shows its progress', async () => {
    await openAnnotator();

    await pressButton('Save to log');

    expect(screen.getByRole('button', { name: 'Photo 10:00, Sending, 50%' })).toBeOnTheScreen();
  });

  test('is retried by a tap after it has failed four times', async () => {
    const { api } = await openAnnotator({ responses: { uploadPhoto: new ApiError('internal_error', 'injected') } });
    await pressButton('Save to log');
    await advanceTime(10_000);

    await pressButton('Photo 10:00, Failed – tap to retry');

    expect(api.listInputs('uploadPhoto')).toHaveLength(5);
  });

  test('names its project on the Sync screen', async () => {
    await openAnnotator({ responses: { createPhoto: new ApiError('project_closed', 'closed') } });
    await pressButton('Save to log');

    await pressButton('1 item was not sent');

    expect(screen.getByText('Bytový dom Lipová')).toBeOnTheScreen();
  });

  test('counts as one item in the sign-out warning', async () => {
    await openAnnotator({ settings: { isAirplaneMode: true } });
    await pressButton('Save to log');
    await goBack();

    await openTab('Profile');
    await pressButton('Sign out');

    expect(screen.getByText(/^1 item .* sign in/)).toBeOnTheScreen();
  });

  test('can be shared from the Sync screen after its record is rejected', async () => {
    const { platform } = await openAnnotator({
      responses: { createPhoto: new ApiError('project_closed', 'closed') },
    });
    await pressButton('Save to log');

    await pressButton('1 item was not sent');
    await pressButton('Share');

    expect(platform.shareSheet.sharedFiles).toMatchObject([{ mimeType: 'image/jpeg' }]);
  });
});

describe('the viewer of an image that the server cannot read', () => {
  async function openRejectedPhoto() {
    const app = await openAnnotator({ responses: { uploadPhoto: new ApiError('invalid_image', 'injected') } });
    await pressButton('Save to log');
    await pressButton('Photo 10:00, Cannot be sent');
    return app;
  }

  test('says to delete it and take it again', async () => {
    await openRejectedPhoto();

    expect(screen.getByText('This photo cannot be sent. Delete it and take it again.')).toBeOnTheScreen();
  });

  test('offers deletion but no annotation', async () => {
    await openRejectedPhoto();

    expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Mark up' })).toBeNull();
  });

  test('shares the local file', async () => {
    const { platform } = await openRejectedPhoto();

    await pressButton('Share');

    expect(platform.shareSheet.sharedFiles).toMatchObject([{ mimeType: 'image/jpeg' }]);
  });
});
