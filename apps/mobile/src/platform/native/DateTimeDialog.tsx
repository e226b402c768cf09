import { TIME_ZONE } from '@logbook/domain';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../native-views';

/** The Android picker. The library's component would reset the open dialog whenever a callback prop changes. */
export function DateTimeDialog({ mode, value, maximum, onChange, onDismiss }: DateTimePickerProps): null {
  const handleDismiss = useEffectEvent(onDismiss);
  const handleConfirm = useEffectEvent((date: Date) => {
    const instant = date.toISOString();
    // The time dialog ignores `maximumDate`, and the date dialog applies it to the day only.
    onChange(maximum && instant > maximum ? maximum : instant);
  });
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(value),
      maximumDate: maximum ? new Date(maximum) : undefined,
      timeZoneName: TIME_ZONE,
      is24Hour: true,
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleDismiss(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
