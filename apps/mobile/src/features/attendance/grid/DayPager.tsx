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
  onPress: () => void;
}

export function DayPager({ day, project, onDayChange, onPress }: DayPagerProps): ReactElement {
  const { t } = useTranslation();
  const formatWithWeekday = useWeekdayFormat();
  const dayText = formatWithWeekday(day);
  const projectText = project?.name ?? t('attendance.allProjects');

  return (
    <PeriodPager unit="day" onStep={(offset) => onDayChange(addDays(day, offset))}>
      <Touchable
        label={`${t('attendance.dayAndProject')}, ${dayText}, ${projectText}`}
        style={styles.button}
        onPress={onPress}
      >
        <Text variant="headline" align="center">
          {dayText}
        </Text>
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

const styles = StyleSheet.create({
  button: { alignSelf: 'stretch', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
