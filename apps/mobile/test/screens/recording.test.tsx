import { describe, expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { activateRecordButton, renderAppWithDictation } from './support/recording-steps';
import { advanceTime, pressButton, runStep } from './support/user-steps';

describe('the record gesture', () => {
  async function holdRecordButton() {
    const gesture = createGestureController('record-gesture');
    await runStep(() => {
      gesture.begin();
      gesture.activate();
    });
    await advanceTime(1000);
    return gesture;
  }

  async function tapRecordButton(): Promise<void> {
    const gesture = createGestureController('record-gesture');
    await runStep(() => gesture.begin());
    await runStep(() => gesture.fail());
  }

  test('shows the live transcript during a hold', async () => {
    await renderAppWithDictation();
    await holdRecordButton();

    expect(screen.getByText('Liali sme betón')).toBeOnTheScreen();
    expect(screen.getByText('Release to finish')).toBeOnTheScreen();
  });

  test('opens the draft on release, after a drag of 40 points', async () => {
    await renderAppWithDictation();
    const gesture = await holdRecordButton();

    await runStep(() => gesture.update({ translationX: -40, translationY: -40 }));
    await runStep(() => gesture.end());

    expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Prebehla betonáž.');
  });

  test('says that it is finishing while the recogniser has not answered the release', async () => {
    const { platform } = await renderAppWithDictation();
    jest.spyOn(platform.speechRecognizer, 'startRecognition').mockReturnValue({ stop: jest.fn(), abort: jest.fn() });
    const gesture = await holdRecordButton();

    await runStep(() => gesture.end());

    expect(screen.getByText('Finishing…')).toBeOnTheScreen();
  });

  test('locks the recording on a slide up', async () => {
    await renderAppWithDictation();
    const gesture = await holdRecordButton();

    await runStep(() => gesture.update({ translationX: 0, translationY: -80 }));
    await runStep(() => gesture.end());

    expect(screen.getByRole('button', { name: 'Finish and process' })).toBeEnabled();
  });

  test('cancels the recording on a slide left', async () => {
    await renderAppWithDictation();
    const gesture = await holdRecordButton();

    await runStep(() => gesture.update({ translationX: -120, translationY: 0 }));

    expect(screen.queryByText('Recording')).toBeNull();
    expect(screen.getByText('Hello, Peter')).toBeOnTheScreen();
  });

  test('starts a locked recording on a short tap', async () => {
    await renderAppWithDictation();

    await tapRecordButton();

    expect(screen.getByRole('button', { name: 'Finish and process' })).toBeEnabled();
  });

  test('saves a dictated entry with three touches from Home', async () => {
    const { api } = await renderAppWithDictation();

    await tapRecordButton();
    await advanceTime(1000);
    await pressButton('Finish and process');
    await pressButton('Confirm entry');

    expect(api.listInputs('createLogEntry')).toMatchObject([{ formalText: 'Prebehla betonáž.' }]);
  });
});

describe('a recording that a screen reader starts', () => {
  test('is locked, and opens the draft when it is finished', async () => {
    await renderAppWithDictation();
    await activateRecordButton();

    await pressButton('Finish and process');

    expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Prebehla betonáž.');
  });

  test('is discarded after a confirmation', async () => {
    await renderAppWithDictation();
    await activateRecordButton();

    await pressButton('Cancel recording');
    await pressButton('Discard recording');

    expect(screen.queryByText('Recording')).toBeNull();
    expect(screen.getByText('Hello, Peter')).toBeOnTheScreen();
  });

  test('counts down after 4:30', async () => {
    await renderAppWithDictation();
    await activateRecordButton();
    // Moving the clock without its timers skips the renders of 2000 microphone levels.
    jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 269_000);

    await advanceTime(1000);

    expect(screen.getByText('30 s left')).toBeOnTheScreen();
  });
});

test('explains a denied microphone and records nothing', async () => {
  await renderAppWithDictation({ microphonePermission: 'denied' });

  await activateRecordButton();

  expect(screen.getByText('Dictation needs microphone access')).toBeOnTheScreen();
  expect(screen.queryByText('Recording')).toBeNull();
});

test('offers typing when the microphone is denied', async () => {
  await renderAppWithDictation({ microphonePermission: 'denied' });
  await activateRecordButton();

  await pressButton('Type the entry');

  expect(screen.getByRole('heading', { name: 'New entry' })).toBeOnTheScreen();
});

test('closes the explanation of a denied microphone with "Not now"', async () => {
  await renderAppWithDictation({ microphonePermission: 'denied' });
  await activateRecordButton();

  await pressButton('Not now');

  expect(screen.queryByText('Dictation needs microphone access')).toBeNull();
  expect(screen.queryByRole('heading', { name: 'New entry' })).toBeNull();
});

test('closes the explanation of a denied microphone before it opens the typed entry', async () => {
  await renderAppWithDictation({ microphonePermission: 'denied' });
  await activateRecordButton();

  await fireEvent.press(screen.getByRole('button', { name: 'Type the entry' }));

  expect(screen.queryByText('Dictation needs microphone access')).toBeNull();
  expect(screen.getByRole('tab', { name: /^Home/ })).toBeOnTheScreen();
});
