import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { activateRecordButton, renderAppWithDictation } from './support/recording-steps';
import { goBack } from './support/system-steps';
import { fillField, pressButton } from './support/user-steps';

async function typeAndRequestTranscription(text: string) {
  const app = await renderAppWithDictation({ isAirplaneMode: true });
  await activateRecordButton();
  await pressButton('Finish and process');
  await pressButton('Type it');
  await fillField('Entry text', text);
  await pressButton('Transcribe the recording');
  return app;
}

describe('an offline recording', () => {
  test('says that the text will follow', async () => {
    await renderAppWithDictation({ isAirplaneMode: true });

    await activateRecordButton();

    expect(screen.getByText(/the text will follow once you are online/)).toBeOnTheScreen();
  });

  test('waits for a signal', async () => {
    await renderAppWithDictation({ isAirplaneMode: true });
    await activateRecordButton();

    await pressButton('Finish and process');

    expect(screen.getByRole('heading', { name: 'Waiting for signal' })).toBeOnTheScreen();
  });

  test('is not shown again on the way from the log back to Home', async () => {
    await renderAppWithDictation({ isAirplaneMode: true });
    await activateRecordButton();
    await pressButton('Finish and process');
    await pressButton(/^Back to/);

    await goBack();

    expect(screen.getByRole('heading', { name: 'Hello, Peter' })).toBeOnTheScreen();
  });

  test('is processed automatically on reconnection', async () => {
    const { updateSettings } = await renderAppWithDictation({ isAirplaneMode: true });
    await activateRecordButton();
    await pressButton('Finish and process');

    await updateSettings({ isAirplaneMode: false });

    expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Prebehla betonáž.');
  });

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
    const { platform } = await renderAppWithDictation({ isAirplaneMode: true });
    platform.speechRecognizer.supportsAudioFiles = false;

    await activateRecordButton();

    expect(screen.getByText(/then play the recording and type the text/)).toBeOnTheScreen();
  });

  test('can be played where the phone cannot transcribe it', async () => {
    const { platform } = await renderAppWithDictation({ isAirplaneMode: true });
    platform.speechRecognizer.supportsAudioFiles = false;
    await activateRecordButton();
    await pressButton('Finish and process');

    await pressButton('Play recording');

    expect(screen.getByText(/^This phone could not transcribe the recording/)).toBeOnTheScreen();
    expect(platform.audioPlayer.playedPaths).toHaveLength(1);
  });
});
