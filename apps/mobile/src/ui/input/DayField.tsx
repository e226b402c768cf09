import { type Day, formatDay } from '@logbook/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { useLanguage } from '../../i18n/use-language';
import { PickerField } from './PickerField';
import { DayPicker } from './SystemPicker';

interface DayFieldProps {
  label: string;
  value: Day;
  maximum?: Day;
  error?: string;
  onChange: (day: Day) => void;
}

export function DayField({ label, value, maximum, error, onChange }: DayFieldProps): ReactElement {
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        label={label}
        valueText={formatDay(value, 'numeric', language)}
        icon={Calendar}
        isOpen={isOpen}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DayPicker title={label} value={value} maximum={maximum} onSelect={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
