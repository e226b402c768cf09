import { type Day, formatDay } from '@logbook/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../data/use-now';
import { useLanguage } from '../../../i18n/use-language';
import { Icon } from '../../../ui/Icon';
import { Button } from '../../../ui/input/Button';
import { DayPicker } from '../../../ui/input/SystemPicker';
import { Touchable } from '../../../ui/input/Touchable';
import { Row } from '../../../ui/layout/Box';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../../ui/theme/metrics';

/** The day's name, which opens the date picker. */
export function DayHeader({ day, onSelect }: { day: Day; onSelect: (day: Day) => void }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  const dayText = formatDay(day, isThisYear ? 'weekdayDayMonth' : 'dayMonthYear', useLanguage());
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Row gap="sm" justify="space-between">
      <Touchable
        label={`${t('log.chooseDay')}, ${dayText}`}
        style={{ flexShrink: 1 }}
        onPress={() => setIsPickerOpen(true)}
      >
        <Row gap="xs" style={{ minHeight: MIN_TOUCH_SIZE }}>
          <Text variant="title">{dayText}</Text>
          <Icon icon={ChevronDown} size={22} color="textSecondary" />
        </Row>
      </Touchable>
      {day !== today && (
        <Button label={t('common.today')} variant="neutral" size="small" onPress={() => onSelect(today)} />
      )}
      {isPickerOpen && (
        <DayPicker
          title={t('log.chooseDay')}
          value={day}
          maximum={today}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}
