import { formatTime, type Instant } from '@logbook/domain';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { PickerField } from './PickerField';
import { TimePicker } from './SystemPicker';

interface TimeFieldProps {
  label: string;
  value: Instant;
  /** Shows no time; `value` is then only where the picker starts. */
  isEmpty?: boolean;
  error?: string;
  onChange: (minuteOfDay: number) => void;
}

export function TimeField({ label, value, isEmpty, error, onChange }: TimeFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        label={label}
        valueText={isEmpty ? undefined : formatTime(value)}
        placeholder="–:––"
        valueVariant="largeTitle"
        icon={Clock}
        isOpen={isOpen}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TimePicker title={label} value={value} onSelect={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
