import { describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { FORMATTED_LOG } from '../support/test-drafts';
import { WEATHER } from '../support/test-entities';
import { renderApp, type RenderOptions } from './support/render-app';
import { goBack } from './support/system-steps';
import { advanceTime, fillField, pressButton, runStep, sendEvent } from './support/user-steps';

function renderHome(settings?: RenderOptions['settings']) {
  return renderApp({
    settings: { sentence: 'liali sme betón', ...settings },
    responses: { getWeather: WEATHER, formatTranscript: FORMATTED_LOG },
  });
}

/** Starts a locked recording as a screen reader does, and speaks the sentence. */
async function activateRecordButton(): Promise<void> {
  await sendEvent(screen.getByRole('button', { name: 'Dictate' }), 'accessibilityAction');
  await advanceTime(1000);
}

describe('the record gesture', () => {
  async function holdRecordButton() {
    await renderHome();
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
    await holdRecordButton();

    expect(screen.getByText('Liali sme betón')).toBeOnTheScreen();
    expect(screen.getByText('Release to finish')).toBeOnTheScreen();
  });

  test('opens the draft on release, although the finger drifted', async () => {
    const gesture = await holdRecordButton();

    await runStep(() => gesture.update({ translationX: -40, translationY: -40 }));
    await runStep(() => gesture.end());

    expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Prebehla betonáž.');
  });

  test('locks the recording on a slide up', async () => {
    const gesture = await holdRecordButton();

    await runStep(() => gesture.update({ translationX: 0, translationY: -80 }));
    await runStep(() => gesture.end());

    expect(screen.getByRole('button', { name: 'Finish and process' })).toBeEnabled();
  });

  test('cancels the recording on a slide left', async () => {
    const gesture = await holdRecordButton();

    await runStep(() => gesture.update({ translationX: -120, translationY: 0 }));

    expect(screen.queryByText('Recording')).toBeNull();
    expect(screen.getByText('Hello, Peter')).toBeOnTheScreen();
  });

  test('starts a locked recording on a short tap', async () => {
    await renderHome();

    await tapRecordButton();

    expect(screen.getByRole('button', { name: 'Finish and process' })).toBeEnabled();
  });

  test('saves a dictated entry with three touches from Home', async () => {
    const { api } = await renderHome();

    await tapRecordButton();
    await advanceTime(1000);
    await pressButton('Finish and process');
    await pressButton('Confirm entry');

    expect(api.listInputs('createLogEntry')).toMatchObject([{ formalText: 'Prebehla betonáž.' }]);
  });
});

describe('a recording that a screen reader starts', () => {
  test('is locked, and opens the draft when it is finished', async () => {
    await renderHome();
    await activateRecordButton();

    await pressButton('Finish and process');

    expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Prebehla betonáž.');
  });

  test('is discarded after a confirmation', async () => {
    await renderHome();
    await activateRecordButton();

    await pressButton('Cancel recording');
    await pressButton('Discard recording');

    expect(screen.queryByText('Recording')).toBeNull();
    expect(screen.getByText('Hello, Peter')).toBeOnTheScreen();
  });

  test('counts down after 4:30', async () => {
    await renderHome();
    await activateRecordButton();
    // Moving the clock without its timers skips the renders of 2000 microphone levels.
    jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 269_000);

    await advanceTime(1000);

    expect(screen.getByText('30 s left')).toBeOnTheScreen();
  });
});

test('explains a denied microphone and records nothing', async () => {
  await renderHome({ microphonePermission: 'denied' });

  await activateRecordButton();

  expect(screen.getByText('Allow the microphone to dictate')).toBeOnTheScreen();
  expect(screen.queryByText('Recording')).toBeNull();
});

describe('an offline recording', () => {
  test('says that the text will follow', async () => {
    await renderHome({ isAirplaneMode: true });

    await activateRecordButton();

    expect(screen.getByText(/the text will follow once you are online/)).toBeOnTheScreen();
  });

  test('waits for a signal', async () => {
    await renderHome({ isAirplaneMode: true });
    await activateRecordButton();

    await pressButton('Finish and process');

    expect(screen.getByRole('heading', { name: 'Waiting for a signal' })).toBeOnTheScreen();
  });

  test('is not shown again on the way from the log back to Home', async () => {
    await renderHome({ isAirplaneMode: true });
    await activateRecordButton();
    await pressButton('Finish and process');
    await pressButton(/^Back to/);

    await goBack();

    expect(screen.getByRole('heading', { name: 'Hello, Peter' })).toBeOnTheScreen();
  });

  test('is processed automatically on reconnection', async () => {
    const { updateSettings } = await renderHome({ isAirplaneMode: true });
    await activateRecordButton();
    await pressButton('Finish and process');

    await updateSettings({ isAirplaneMode: false });

    expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Prebehla betonáž.');
  });

  async function typeAndRequestTranscription(text: string) {
    const app = await renderHome({ isAirplaneMode: true });
    await activateRecordButton();
    await pressButton('Finish and process');
    await pressButton('Type it');
    await fillField('Entry text', text);
    await pressButton('Transcribe the recording');
    return app;
  }

  test('adds a later transcript to the typed text', async () => {
    const { updateSettings } = await typeAndRequestTranscription('Prišiel statik.');

    await updateSettings({ isAirplaneMode: false });

    expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Prebehla betonáž. Prišiel statik.');
  });

  test('restores the typed text when its author stops waiting for a later transcript', async () => {
    await typeAndRequestTranscription('Prišiel statik.');

    await pressButton('Type it');

    expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Prišiel statik.');
  });

  test('promises no later transcript where the phone cannot make one', async () => {
    const { platform } = await renderHome({ isAirplaneMode: true });
    platform.speechRecognizer.supportsAudioFiles = false;

    await activateRecordButton();

    expect(screen.getByText(/then play the recording and type the text/)).toBeOnTheScreen();
  });

  test('can be played where the phone cannot transcribe it', async () => {
    const { platform } = await renderHome({ isAirplaneMode: true });
    platform.speechRecognizer.supportsAudioFiles = false;
    await activateRecordButton();
    await pressButton('Finish and process');

    await pressButton('Play recording');

    expect(screen.getByText(/^This phone could not transcribe the recording/)).toBeOnTheScreen();
    expect(platform.audioPlayer.playedPaths).toHaveLength(1);
  });
});
