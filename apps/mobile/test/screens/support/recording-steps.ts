import { screen } from '@testing-library/react-native';
import { FORMATTED_LOG } from '../../support/test-drafts';
import { WEATHER } from '../../support/test-entities';
import { renderApp, type RenderOptions } from './render-app';
import { advanceTime, sendEvent } from './user-steps';

export function renderAppWithDictation(settings?: RenderOptions['settings']) {
  return renderApp({
    settings: { sentence: 'liali sme betón', ...settings },
    responses: { getWeather: WEATHER, formatTranscript: FORMATTED_LOG },
  });
}

/** Starts a locked recording as a screen reader does, and speaks the sentence. */
export async function activateRecordButton(): Promise<void> {
  await sendEvent(screen.getByRole('button', { name: 'Dictate' }), 'accessibilityAction');
  await advanceTime(1000);
}
