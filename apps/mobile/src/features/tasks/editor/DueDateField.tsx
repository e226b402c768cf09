import { addDays, capitalizeText, type Day, formatDay, getWeekRange } from '@logbook/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../data/use-now';
import { useLanguage } from '../../../i18n/use-language';
import { ChoiceChip } from '../../../ui/input/ChoiceChip';
import { ChoiceGrid } from '../../../ui/input/ChoiceGrid';
import { DayPicker } from '../../../ui/input/SystemPicker';
import { SectionHeader } from '../../../ui/layout/SectionHeader';
import { useIsNarrow } from '../../../ui/theme/theme-context';

/** Returns the first Friday or Monday after tomorrow. */
function getSuggestedDay(today: Day): Day {
  const tomorrow = addDays(today, 1);
  const monday = getWeekRange(tomorrow).from;
  const friday = addDays(monday, 4);
  return tomorrow < friday ? friday : addDays(monday, 7);
}

/** Pressing the selected shortcut again clears the due date. */
export function DueDateField({
  value,
  onChange,
}: {
  value: Day | null;
  onChange: (day: Day | null) => void;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isNarrow = useIsNarrow();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const suggestedDay = getSuggestedDay(today);
  const shortcuts = [
    { day: today, name: t('common.relativeDays.today') },
    { day: addDays(today, 1), name: t('common.relativeDays.tomorrow') },
    { day: suggestedDay, name: formatDay(suggestedDay, 'weekday', language) },
  ];

  return (
    <>
      <SectionHeader
        title={t('tasks.dueDate')}
        detail={value === null ? t('tasks.dueDateOptional') : formatDay(value, 'weekdayDayMonth', language)}
      />
      <ChoiceGrid hasShortLabels>
        {shortcuts.map(({ day, name }) => (
          <ChoiceChip
            key={day}
            label={capitalizeText(name)}
            isSelected={day === value}
            onPress={() => onChange(day === value ? null : day)}
          />
        ))}
        <ChoiceChip
          label={t('tasks.otherDay')}
          icon={isNarrow ? undefined : Calendar}
          isSelected={value !== null && !shortcuts.some(({ day }) => day === value)}
          onPress={() => setIsPickerOpen(true)}
        />
      </ChoiceGrid>
      {isPickerOpen && (
        <DayPicker
          title={t('tasks.dueDate')}
          value={value ?? today}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
