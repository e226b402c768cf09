import { LOCALE_BY_LANGUAGE, TIME_ZONE } from '@logbook/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../native-views';

/** The iOS picker. Both of the app's locales use 24-hour time. */
export function DateTimeWheels({
  mode,
  value,
  maximum,
  language,
  colorScheme,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <DateTimePicker
      display="spinner"
      mode={mode}
      value={new Date(value)}
      maximumDate={maximum ? new Date(maximum) : undefined}
      timeZoneName={TIME_ZONE}
      locale={LOCALE_BY_LANGUAGE[language]}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(date.toISOString())}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
