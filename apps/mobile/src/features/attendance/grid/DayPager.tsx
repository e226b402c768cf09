import { addDays, type Day, type Project } from '@logbook/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWeekdayFormat } from '../../../data/use-weekday-format';
import { Icon } from '../../../ui/Icon';
import { Touchable } from '../../../ui/input/Touchable';
import { Row } from '../../../ui/layout/Box';
import { PeriodPager } from '../../../ui/layout/PeriodPager';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../../ui/theme/metrics';

interface DayPagerProps {
  day: Day;
  /** `undefined` stands for all projects. */
  project: Project | undefined;
  onDayChange: (day: Day) => void;
  onDayPress: () => void;
  onProjectPress: () => void;
}

export function DayPager({ day, project, onDayChange, onDayPress, onProjectPress }: DayPagerProps): ReactElement {
  const { t } = useTranslation();
  const formatWithWeekday = useWeekdayFormat();
  const dayText = formatWithWeekday(day);
  const projectText = project?.name ?? t('attendance.allProjects');

  return (
    <PeriodPager unit="day" onStep={(offset) => onDayChange(addDays(day, offset))}>
      <Touchable label={`${t('attendance.day')}, ${dayText}`} style={styles.dayButton} onPress={onDayPress}>
        <Text variant="headline" align="center">
          {dayText}
        </Text>
      </Touchable>
      <Touchable
        label={`${t('projects.project')}, ${projectText}`}
        style={styles.projectButton}
        onPress={onProjectPress}
      >
        <Row gap="xs" justify="center">
          <Text variant="detail" color="textSecondary" numberOfLines={1}>
            {projectText}
          </Text>
          <Icon icon={ChevronDown} size={18} color="textSecondary" />
        </Row>
      </Touchable>
    </PeriodPager>
  );
}

// The two texts touch, so each touch target extends away from the other.
const styles = StyleSheet.create({
  dayButton: { alignSelf: 'stretch', minHeight: MIN_TOUCH_SIZE, justifyContent: 'flex-end' },
  projectButton: { alignSelf: 'stretch', minHeight: MIN_TOUCH_SIZE },
});
