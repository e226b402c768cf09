import type { Day, Instant } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { pressButton, runStep, sendEvent } from './user-steps';

/** Chooses `instant` in the open picker. The iOS wheels need a confirmation, and Android's dialog is one. */
export async function pickTime(instant: Instant): Promise<void> {
  await sendEvent(screen.getByTestId('date-time-picker'), 'change', instant);
  if (Platform.OS === 'ios') await pressButton('Done');
}

export function pickDay(day: Day): Promise<void> {
  return pickTime(`${day}T11:00:00.000Z`);
}

/** Android delivers its back button to the topmost modal, and to the app only when there is none. */
function pressAndroidBack(): Promise<void> {
  const modal = screen.container.queryAll((element) => element.type === 'Modal').at(-1);
  return modal ? sendEvent(modal, 'requestClose') : runStep(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Uses the system's back button on Android, and the topmost back or close button on iOS. */
export function goBack(): Promise<void> {
  return Platform.OS === 'android' ? pressAndroidBack() : pressButton(/^(Back|Close)$/);
}
