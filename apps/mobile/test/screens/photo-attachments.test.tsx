import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { openChat } from './support/chat-steps';
import { drawStroke } from './support/gesture-steps';
import { pressButton } from './support/user-steps';

async function attachPhotoToMessage() {
  const app = await openChat([]);
  await pressButton('Gallery');
  return app;
}

test('saves an annotated attachment with its kind', async () => {
  const { api } = await attachPhotoToMessage();
  await pressButton('Mark up the photo');
  await drawStroke({ x: 0, y: 0 }, { x: 100, y: 100 });
  await pressButton('Done');

  await pressButton('Send');

  const entries = [
    { name: 'createPhoto', input: { kind: 'message', shapes: [{ type: 'arrow' }] } },
    { name: 'sendMessage' },
  ];
  expect(api.listInputs('runBatch')).toMatchObject([{ entries }]);
});

test('deletes the file of a replaced attachment', async () => {
  const { platform } = await attachPhotoToMessage();

  await pressButton('Gallery');

  expect(await platform.files.listFilePaths()).toEqual([expect.stringContaining('wall.jpg')]);
});

test('deletes the file of a removed attachment', async () => {
  const { platform } = await attachPhotoToMessage();

  await pressButton('Remove photo');

  expect(await platform.files.listFilePaths()).toEqual([]);
});

test('opens a saved attachment in the viewer during its upload', async () => {
  await attachPhotoToMessage();
  await pressButton('Send');

  await pressButton('Photo 10:00, Sending, 50%');

  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
});
