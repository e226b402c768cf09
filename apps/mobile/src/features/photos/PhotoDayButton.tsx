import type { Day } from '@logbook/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/use-now';
import { IconButton } from '../../ui/input/IconButton';
import { DayPicker } from '../../ui/input/SystemPicker';
import { useHasRole } from '../members/current-member';

/** Lets a manager choose the log day of a photo. A worker gets no button. */
export function PhotoDayButton({ day, onChange }: { day: Day; onChange: (day: Day) => void }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  if (!useHasRole('manager')) return null;

  function handleSelect(selectedDay: Day): void {
    if (selectedDay !== day) onChange(selectedDay);
  }

  return (
    <>
      <IconButton icon={Calendar} label={t('photos.changeDay')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DayPicker
          title={t('photos.changeDay')}
          value={day}
          maximum={today}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
