import { describe, expect, test } from '@jest/globals';
import type { Photo } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import { buildMember } from '../support/test-entities';
import { buildPhoto } from '../support/test-photos';
import { drawStroke, pinchToZoom, swipeToNextPhoto } from './support/gesture-steps';
import { openPhotoGrid, TEXT_SHAPE } from './support/photo-steps';
import type { RenderOptions } from './support/render-app';
import { fillField, pressButton } from './support/user-steps';

const EARLIER_PHOTO = buildPhoto({ takenAt: '2027-01-08T07:00:00.000Z' });

async function openViewer(photos: Photo[], options?: RenderOptions) {
  const app = await openPhotoGrid(photos, options);
  await pressButton(/^Photo 10:00/);
  return app;
}

describe('the viewer', () => {
  test('does not offer the unsent items for a photo that a colleague deleted', async () => {
    const { syncRecords } = await openViewer([buildPhoto()]);

    await syncRecords({ photo: [] });

    expect(screen.getByText('The photo is unavailable')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Show unsent items' })).toBeNull();
  });

  test('shows the next photo after a swipe', async () => {
    await openViewer([buildPhoto(), EARLIER_PHOTO]);

    await swipeToNextPhoto();

    expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
  });

  test('stays on a zoomed photo after a swipe', async () => {
    await openViewer([buildPhoto(), EARLIER_PHOTO]);

    await pinchToZoom();
    await swipeToNextPhoto();

    expect(screen.getByText('Photo 1 of 2')).toBeOnTheScreen();
  });

  test('shares the annotated rendition', async () => {
    const downloadPhotoRendition = new Response('jpeg', { headers: { 'content-type': 'image/jpeg' } });
    const { api, platform } = await openViewer([buildPhoto({ shapes: [TEXT_SHAPE] })], {
      responses: { downloadPhotoRendition },
    });

    await pressButton('Share');

    expect(api.listInputs('downloadPhotoRendition').at(-1)).toMatchObject({ rendition: 'annotated' });
    expect(platform.shareSheet.sharedFiles).toHaveLength(1);
  });

  test('changes the caption', async () => {
    const { api } = await openViewer([buildPhoto()]);

    await pressButton('Caption');
    await fillField('Photo caption', 'Veniec');
    await pressButton('Done');

    expect(api.listInputs('updatePhoto')).toMatchObject([{ caption: 'Veniec' }]);
  });

  test('adds a shape to a saved photo', async () => {
    const { api } = await openViewer([buildPhoto({ shapes: [TEXT_SHAPE] })]);

    await pressButton('Mark up');
    await drawStroke({ x: 0, y: 0 }, { x: 100, y: 100 });
    await pressButton('Save markup');

    expect(api.listInputs('updatePhoto')).toMatchObject([{ shapes: [TEXT_SHAPE, { type: 'arrow' }] }]);
  });

  test('closes after its only photo is deleted', async () => {
    await openViewer([buildPhoto()]);

    await pressButton('Delete');
    await pressButton('Delete photo');

    expect(screen.getByText('No photos yet')).toBeOnTheScreen();
  });

  test("offers a worker no deletion of a colleague's photo", async () => {
    const colleague = buildMember();

    await openViewer([buildPhoto({ uid: colleague.uid })], { records: { member: [colleague] } });

    expect(screen.getByText('Jozef Baláž · today 10:00')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });
});
