import { capitalizeText, type Day, formatDay, getWeekRange, listDays } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../../data/use-now';
import { useLanguage } from '../../../i18n/use-language';
import { Touchable } from '../../../ui/input/Touchable';
import { Row, Square } from '../../../ui/layout/Box';
import { Text } from '../../../ui/Text';
import { RADIUS } from '../../../ui/theme/metrics';
import { useDayEntryCounts } from '../log-queries';

interface WeekDayProps {
  day: Day;
  entryCount: number;
  isSelected: boolean;
  isFuture: boolean;
  onPress: () => void;
}

function WeekDay({ day, entryCount, isSelected, isFuture, onPress }: WeekDayProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasEntries = entryCount > 0;
  const unselectedColor = hasEntries ? 'text' : 'textSecondary';
  const color = isSelected ? 'onSelected' : unselectedColor;

  return (
    <Touchable
      role="radio"
      label={`${formatDay(day, 'weekdayDayMonth', language)}, ${t('log.entryCount', { count: entryCount })}`}
      aria-checked={isSelected}
      disabled={isFuture}
      fill={isSelected ? 'selected' : 'background'}
      style={styles.day}
      onPress={onPress}
    >
      <Text variant="caption" color={isSelected ? 'onSelected' : 'textSecondary'} maxFontSizeMultiplier={1.3}>
        {capitalizeText(formatDay(day, 'shortWeekday', language))}
      </Text>
      <Text
        variant="headline"
        weight={hasEntries || isSelected ? 'bold' : 'medium'}
        color={color}
        maxFontSizeMultiplier={1.3}
      >
        {Number(day.slice(-2))}
      </Text>
      <Square size={14}>{hasEntries && <Square size={6} radius="round" fill={color} />}</Square>
    </Touchable>
  );
}

/** The week of `selectedDay`, with a dot under each day that has entries. */
export function WeekStrip({
  projectId,
  selectedDay,
  onSelect,
}: {
  projectId: string;
  selectedDay: Day;
  onSelect: (day: Day) => void;
}): ReactElement {
  const today = useToday();
  const week = getWeekRange(selectedDay);
  const { data: entryCounts } = useDayEntryCounts(projectId, week);

  return (
    <Row role="radiogroup" paddingX="md" paddingY="sm" style={styles.strip}>
      {listDays(week).map((day) => (
        <WeekDay
          key={day}
          day={day}
          entryCount={entryCounts?.find((count) => count.day === day)?.entryCount ?? 0}
          isSelected={day === selectedDay}
          isFuture={day > today}
          onPress={() => onSelect(day)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 2 },
  day: { flex: 1, alignItems: 'center', paddingTop: 6, paddingBottom: 4, borderRadius: RADIUS.field },
});
