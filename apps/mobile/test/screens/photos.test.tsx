import { describe, expect, test } from '@jest/globals';
import { ApiError, type Photo, type Shape } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import { capturePhotos } from '../../src/features/photos/drafts/capture-photos';
import { updatePhotoDraft } from '../../src/features/photos/drafts/photo-draft-table';
import { buildDraft } from '../support/test-drafts';
import { buildLogEntry, buildMember, buildProject, NOW, PROJECT_ID } from '../support/test-entities';
import { buildPhoto } from '../support/test-photos';
import { openProject, openTab } from './support/navigation-steps';
import { beginStroke, drawStroke, pinchToZoom, swipeToNextPhoto } from './support/photo-steps';
import { renderApp, type RenderOptions } from './support/render-app';
import { goBack, pickDay } from './support/system-steps';
import { advanceTime, fillField, pressButton, pressControl, runStep } from './support/user-steps';

const LABEL: Shape = { type: 'text', color: 'red', center: [400, 400], text: 'Trhlina' };
const COLLEAGUE = buildMember();

async function renderGrid(photos: Photo[] = [], options: RenderOptions = {}) {
  const app = await renderApp({
    role: 'worker',
    ...options,
    records: { photo: photos, member: [COLLEAGUE], ...options.records },
  });
  await openProject();
  await openTab('Photos');
  return app;
}

async function renderAnnotator(options?: RenderOptions) {
  const app = await renderGrid([], options);
  await pressButton('Take photo');
  return app;
}

async function renderViewer(photos: Photo[], options?: RenderOptions) {
  const app = await renderGrid(photos, options);
  await pressButton(/^Photo 10:00/);
  return app;
}

describe('the grid', () => {
  test('is empty for a project that has only attachments', async () => {
    await renderGrid([buildPhoto({ kind: 'message' })]);

    expect(screen.getByText('No photos yet')).toBeOnTheScreen();
  });

  test('groups photos by day', async () => {
    await renderGrid([buildPhoto(), buildPhoto(), buildPhoto({ day: '2027-01-07' })]);

    expect(screen.getByText(/^Today, Friday/).parent).toHaveTextContent(/2 photos/);
    expect(screen.getByText(/^Yesterday, Thursday/).parent).toHaveTextContent(/1 photo/);
  });

  test('offers no camera in a closed project', async () => {
    const { syncRecords } = await renderGrid();

    await syncRecords({ project: [buildProject({ status: 'closed', closedAt: NOW })] });

    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
  });

  test('explains a denied camera permission', async () => {
    await renderAnnotator({ settings: { cameraPermission: 'denied' } });

    expect(screen.getByText('Photos need the camera')).toBeOnTheScreen();
  });

  test('saves several gallery photos together', async () => {
    await renderGrid([], { settings: { isAirplaneMode: true } });

    await pressButton('Gallery');
    await pressButton('Save 3 photos');

    expect(screen.getAllByRole('button', { name: 'Photo 10:00, Waiting to send' })).toHaveLength(3);
  });
});

describe('an upload', () => {
  test('shows its progress', async () => {
    await renderAnnotator();

    await pressButton('Save to log');

    expect(screen.getByRole('button', { name: 'Photo 10:00, Sending, 50%' })).toBeOnTheScreen();
  });

  test('is retried by a tap after it has failed four times', async () => {
    const { api } = await renderAnnotator({ responses: { uploadPhoto: new ApiError('internal_error', 'injected') } });
    await pressButton('Save to log');
    await advanceTime(10_000);

    await pressButton('Photo 10:00, Failed – tap to retry');

    expect(api.listInputs('uploadPhoto')).toHaveLength(5);
  });

  test('counts as one item in the sign-out warning', async () => {
    await renderAnnotator({ settings: { isAirplaneMode: true } });
    await pressButton('Save to log');
    await goBack();

    await openTab('Profile');
    await pressButton('Sign out');

    expect(screen.getByText(/^1 item .* sign in/)).toBeOnTheScreen();
  });

  test('can be shared from the Sync screen after its record is rejected', async () => {
    const { platform } = await renderAnnotator({
      responses: { createPhoto: new ApiError('project_closed', 'closed') },
    });
    await pressButton('Save to log');

    await pressButton('1 item was not sent');
    await pressButton('Share');

    expect(platform.shareSheet.sharedFiles).toMatchObject([{ mimeType: 'image/jpeg' }]);
  });
});

describe('the annotator', () => {
  test('saves a stroke in image pixels, with the position', async () => {
    const { api } = await renderAnnotator();
    await pressControl('radio', 'Box');
    await pressControl('radio', 'Yellow');

    await drawStroke({ x: 300, y: 100 }, { x: 100, y: 300 });
    await pressButton('Save to log');

    expect(api.listInputs('createPhoto')).toMatchObject([
      {
        fix: { lat: expect.any(Number) },
        shapes: [
          {
            type: 'rectangle',
            color: 'yellow',
            points: [
              [1200, 400],
              [400, 1200],
            ],
          },
        ],
      },
    ]);
  });

  test('does not render during a stroke', async () => {
    await renderAnnotator();
    await pressControl('radio', 'Pen');
    const gesture = await beginStroke({ x: 0, y: 0 });
    const initialProps = screen.getByLabelText(/^Drawing area/).props;

    await runStep(() => gesture.update({ x: 200, y: 200 }));

    expect(screen.getByLabelText(/^Drawing area/).props.style).toBe(initialProps.style);
  });

  test('places text where the user taps', async () => {
    const { api } = await renderAnnotator();
    await pressControl('radio', 'Text');

    await drawStroke({ x: 100, y: 100 });
    await fillField('Text on the photo', ' Trhlina ');
    await pressButton('Done');
    await pressButton('Save to log');

    expect(api.listInputs('createPhoto')).toMatchObject([{ shapes: [LABEL] }]);
  });

  test('undoes the last shape', async () => {
    await renderAnnotator();
    await drawStroke({ x: 0, y: 0 }, { x: 100, y: 100 });
    await drawStroke({ x: 0, y: 0 }, { x: 200, y: 100 });

    await pressButton('Undo');

    expect(screen.getByLabelText('Drawing area, number of marks: 1')).toBeOnTheScreen();
  });

  test('lets a manager choose another day', async () => {
    const { api } = await renderAnnotator({ role: 'manager' });

    await pressButton('Change day');
    await pickDay('2027-01-05');
    await pressButton('Save to log');

    expect(api.listInputs('createPhoto')).toMatchObject([{ day: '2027-01-05' }]);
  });

  test('deletes the file once the user confirms leaving', async () => {
    const { platform } = await renderAnnotator();

    await goBack();
    await pressButton('Discard');

    expect(await platform.files.listFilePaths()).toEqual([]);
  });

  test('reopens from Home with the shapes drawn before the app was killed', async () => {
    await renderApp({
      async queueActions(runtime) {
        const [draftId = ''] = await capturePhotos(runtime, { projectId: PROJECT_ID, kind: 'site' }, 'gallery');
        await updatePhotoDraft(runtime.store, draftId, { shapes: [LABEL] });
      },
    });

    await pressButton(/^You have 3 unsaved photos/);

    expect(screen.getByLabelText('Drawing area, number of marks: 1')).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  const EARLIER_PHOTO = buildPhoto({ takenAt: '2027-01-08T07:00:00.000Z' });

  test('shows the next photo after a swipe', async () => {
    await renderViewer([buildPhoto(), EARLIER_PHOTO]);

    await swipeToNextPhoto();

    expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
  });

  test('stays on a zoomed photo after a swipe', async () => {
    await renderViewer([buildPhoto(), EARLIER_PHOTO]);

    await pinchToZoom();
    await swipeToNextPhoto();

    expect(screen.getByText('Photo 1 of 2')).toBeOnTheScreen();
  });

  test('shares the annotated rendition', async () => {
    const downloadPhotoRendition = new Response('jpeg', { headers: { 'content-type': 'image/jpeg' } });
    const { api, platform } = await renderViewer([buildPhoto({ shapes: [LABEL] })], {
      responses: { downloadPhotoRendition },
    });

    await pressButton('Share');

    expect(api.listInputs('downloadPhotoRendition').at(-1)).toMatchObject({ rendition: 'annotated' });
    expect(platform.shareSheet.sharedFiles).toHaveLength(1);
  });

  test('changes the caption', async () => {
    const { api } = await renderViewer([buildPhoto()]);

    await pressButton('Caption');
    await fillField('Photo caption', 'Veniec');
    await pressButton('Done');

    expect(api.listInputs('updatePhoto')).toMatchObject([{ caption: 'Veniec' }]);
  });

  test('adds a shape to a saved photo', async () => {
    const { api } = await renderViewer([buildPhoto({ shapes: [LABEL] })]);

    await pressButton('Mark up');
    await drawStroke({ x: 0, y: 0 }, { x: 100, y: 100 });
    await pressButton('Save markup');

    expect(api.listInputs('updatePhoto')).toMatchObject([{ shapes: [LABEL, { type: 'arrow' }] }]);
  });

  test('closes after its only photo is deleted', async () => {
    await renderViewer([buildPhoto()]);

    await pressButton('Delete');
    await pressButton('Delete photo');

    expect(screen.getByText('No photos yet')).toBeOnTheScreen();
  });

  test("offers a worker no deletion of a colleague's photo", async () => {
    await renderViewer([buildPhoto({ uid: COLLEAGUE.uid })]);

    expect(screen.getByText('Jozef Baláž · today 10:00')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });
});

describe('the log', () => {
  test("counts an entry's photo apart from the other photos of the day", async () => {
    const entry = buildLogEntry();
    await renderApp({ records: { logEntry: [entry], photo: [buildPhoto({ logEntryId: entry.id }), buildPhoto()] } });

    await openProject();

    expect(screen.getAllByRole('button', { name: 'Photo 10:00' })).toHaveLength(2);
    expect(screen.getByText('Photos of the day').parent).toHaveTextContent(/1 photo$/);
  });

  test('links the photos selected in a draft', async () => {
    await renderApp({ drafts: [buildDraft()], records: { photo: [buildPhoto()] } });
    await pressButton(/Bytový dom Lipová · today 10:00/);

    await pressControl('checkbox', 'Photo 10:00');
    await pressButton('Confirm entry');
    await openProject();

    expect(screen.getByRole('button', { name: 'Photo 10:00' })).toBeOnTheScreen();
    expect(screen.queryByText('Photos of the day')).toBeNull();
  });
});
