import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { capturePhotos } from '../../src/features/photos/drafts/capture-photos';
import { updatePhotoDraft } from '../../src/features/photos/drafts/photo-draft-table';
import { PROJECT_ID } from '../support/test-entities';
import { beginStroke, drawStroke } from './support/gesture-steps';
import { openAnnotator, TEXT_SHAPE } from './support/photo-steps';
import { renderApp } from './support/render-app';
import { goBack, pickDay } from './support/system-steps';
import { fillField, pressButton, pressControl, runStep } from './support/user-steps';

describe('the annotator', () => {
  test('saves a stroke in image pixels, with the position', async () => {
    const { api } = await openAnnotator();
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

  test.each([
    { tool: 'Text', expectedCount: 1 },
    { tool: 'Pen', expectedCount: 0 },
  ])('shows $expectedCount text hint with the $tool tool', async ({ tool, expectedCount }) => {
    await openAnnotator();

    await pressControl('radio', tool);

    expect(screen.queryAllByText('Tap where the text belongs')).toHaveLength(expectedCount);
  });

  test('does not render during a stroke', async () => {
    await openAnnotator();
    await pressControl('radio', 'Pen');
    const gesture = await beginStroke({ x: 0, y: 0 });
    const initialProps = screen.getByLabelText(/^Drawing area/).props;

    await runStep(() => gesture.update({ x: 200, y: 200 }));

    expect(screen.getByLabelText(/^Drawing area/).props.style).toBe(initialProps.style);
  });

  test('places text where the user taps', async () => {
    const { api } = await openAnnotator();
    await pressControl('radio', 'Text');

    await drawStroke({ x: 100, y: 100 });
    await fillField('Text on the photo', ' Trhlina ');
    await pressButton('Done');
    await pressButton('Save to log');

    expect(api.listInputs('createPhoto')).toMatchObject([{ shapes: [TEXT_SHAPE] }]);
  });

  test('undoes the last shape', async () => {
    await openAnnotator();
    await drawStroke({ x: 0, y: 0 }, { x: 100, y: 100 });
    await drawStroke({ x: 0, y: 0 }, { x: 200, y: 100 });

    await pressButton('Undo');

    expect(screen.getByLabelText('Drawing area, number of marks: 1')).toBeOnTheScreen();
  });

  test('lets a manager choose another day', async () => {
    const { api } = await openAnnotator({ role: 'manager' });

    await pressButton('Move to another day');
    await pickDay('2027-01-05');
    await pressButton('Save to log');

    expect(api.listInputs('createPhoto')).toMatchObject([{ day: '2027-01-05' }]);
  });

  test('deletes the file once the user confirms leaving', async () => {
    const { platform } = await openAnnotator();

    await goBack();
    await pressButton('Discard');

    expect(await platform.files.listFilePaths()).toEqual([]);
  });

  test('reopens from Home with the shapes drawn before the app was killed', async () => {
    await renderApp({
      async queueActions(runtime) {
        const [draftId = ''] = await capturePhotos(runtime, { projectId: PROJECT_ID, kind: 'site' }, 'gallery');
        await updatePhotoDraft(runtime.store, draftId, { shapes: [TEXT_SHAPE] });
      },
    });

    await pressButton(/^You have 3 unsaved photos/);

    expect(screen.getByLabelText('Drawing area, number of marks: 1')).toBeOnTheScreen();
  });
});
