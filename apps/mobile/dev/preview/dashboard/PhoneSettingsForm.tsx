import { DAY_MS, HOUR_MS } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { FakeSettings, FakeSettingsStore } from '../../fakes/fake-settings';
import { SelectField } from './SelectField';
import { SentenceField } from './SentenceField';
import { SwitchField } from './SwitchField';

const POSITION_OPTIONS = [
  ['on_site', 'On site'],
  ['far', '2 km away'],
  ['no_fix', 'No fix'],
  ['services_off', 'Services off'],
] as const;
const PERMISSION_OPTIONS = [
  ['granted', 'Allowed'],
  ['undetermined', 'Not asked yet'],
  ['denied', 'Denied'],
] as const;
const LOCATION_PERMISSION_OPTIONS = [...PERMISSION_OPTIONS, ['approximate', 'Approximate']] as const;
const THEME_OPTIONS = [
  ['light', 'Light'],
  ['dark', 'Dark'],
] as const;
const LANGUAGE_OPTIONS = [
  ['sk', 'Slovenčina'],
  ['en', 'English'],
] as const;
const FONT_SCALE_OPTIONS = [
  [1, '100 %'],
  [1.15, '115 %'],
  [1.3, '130 %'],
  [2, '200 %'],
] as const;
const CLOCK_OPTIONS = [
  [0, 'Real time'],
  [HOUR_MS, '+1 h'],
  [9 * HOUR_MS, '+9 h'],
  [17 * HOUR_MS, '+17 h'],
  [DAY_MS, '+1 day'],
] as const;

export function PhoneSettingsForm({ settings }: { settings: FakeSettingsStore }): ReactElement {
  const values = useStore(settings);

  function bindSetting<Key extends keyof FakeSettings>(
    key: Key,
  ): { value: FakeSettings[Key]; onChange: (value: FakeSettings[Key]) => void } {
    return { value: values[key], onChange: (value) => settings.setState({ [key]: value }) };
  }

  return (
    <>
      <SelectField label="Position" options={POSITION_OPTIONS} {...bindSetting('position')} />
      <SwitchField label="Airplane mode" {...bindSetting('isAirplaneMode')} />
      <SwitchField label="App in foreground" {...bindSetting('isInForeground')} />

      <h3>Sentence to dictate</h3>
      <SentenceField {...bindSetting('sentence')} />

      <h3>Permissions</h3>
      <SelectField label="Location" options={LOCATION_PERMISSION_OPTIONS} {...bindSetting('locationPermission')} />
      <SelectField label="Microphone" options={PERMISSION_OPTIONS} {...bindSetting('microphonePermission')} />
      <SelectField label="Camera" options={PERMISSION_OPTIONS} {...bindSetting('cameraPermission')} />
      <SelectField label="Notifications" options={PERMISSION_OPTIONS} {...bindSetting('notificationPermission')} />

      <h3>System</h3>
      <SelectField label="Theme" options={THEME_OPTIONS} {...bindSetting('colorScheme')} />
      <SelectField label="Language" options={LANGUAGE_OPTIONS} {...bindSetting('language')} />
      <SelectField label="Font size" options={FONT_SCALE_OPTIONS} {...bindSetting('fontScale')} />
      <SelectField label="Clock" options={CLOCK_OPTIONS} {...bindSetting('clockOffsetMs')} />
    </>
  );
}
