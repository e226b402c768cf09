import type { Day } from '@logbook/domain';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { pressButton, sendEvent, settleApp } from './user-steps';

/** Chooses `day` in the open date picker. The iOS wheels need a confirmation, and Android's dialog is one. */
export async function pickDay(day: Day): Promise<void> {
  await sendEvent(screen.getByTestId('date-time-picker'), 'change', `${day}T11:00:00.000Z`);
  if (Platform.OS === 'ios') await pressButton('Done');
}

/** Android delivers its back button to the topmost modal, and to the app only when there is none. */
export async function pressAndroidBack(): Promise<void> {
  const modal = screen.container.queryAll((element) => element.type === 'Modal').at(-1);
  if (modal) return sendEvent(modal, 'requestClose');

  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await settleApp();
}
