import {
  type Day,
  getInstantAtLocalTime,
  getLocalDay,
  getLocalMinuteOfDay,
  type Instant,
  NOON_MINUTE_OF_DAY,
} from '@logbook/domain';
import { type ReactElement, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { usePlatform } from '../../platform/platform-context';
import { BottomSheet } from '../sheets/BottomSheet';
import { ColorSchemeContext } from '../theme/theme-context';
import { Button } from './Button';

interface PickerProps<Value> {
  title: string;
  value: Value;
  maximum?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** Android's dialog, or the iOS wheels in a sheet. It is open for as long as it is mounted. */
function SystemPicker({
  title,
  mode,
  value,
  maximum,
  onSelect,
  onClose,
}: PickerProps<Instant> & { mode: 'date' | 'time' }): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker, dateTimePickerPresentation } = usePlatform().views;
  const [wheelValue, setWheelValue] = useState(value);
  const pickerProps = {
    mode,
    maximum,
    language: useLanguage(),
    colorScheme: use(ColorSchemeContext),
    onDismiss: onClose,
  };

  function confirmValue(selectedValue: Instant): void {
    onClose();
    onSelect(selectedValue);
  }

  if (dateTimePickerPresentation === 'dialog')
    return <DateTimePicker {...pickerProps} value={value} onChange={confirmValue} />;

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      actions={<Button label={t('common.done')} onPress={() => confirmValue(wheelValue)} />}
    >
      <DateTimePicker {...pickerProps} value={wheelValue} onChange={setWheelValue} />
    </BottomSheet>
  );
}

export function DayPicker({ value, maximum, onSelect, ...props }: PickerProps<Day>): ReactElement {
  return (
    <SystemPicker
      {...props}
      mode="date"
      value={getInstantAtLocalTime(value, NOON_MINUTE_OF_DAY)}
      maximum={maximum && getInstantAtLocalTime(maximum, NOON_MINUTE_OF_DAY)}
      onSelect={(instant) => onSelect(getLocalDay(instant))}
    />
  );
}

export function TimePicker({
  onSelect,
  ...props
}: Omit<PickerProps<Instant>, 'onSelect'> & { onSelect: (minuteOfDay: number) => void }): ReactElement {
  return <SystemPicker {...props} mode="time" onSelect={(instant) => onSelect(getLocalMinuteOfDay(instant))} />;
}
