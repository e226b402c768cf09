import { addDays, type Day, formatDay, isSameYear, type Project } from '@logbook/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../../data/use-now';
import { useLanguage } from '../../../i18n/use-language';
import { Icon } from '../../../ui/Icon';
import { DayPicker } from '../../../ui/input/SystemPicker';
import { Touchable } from '../../../ui/input/Touchable';
import { Row } from '../../../ui/layout/Box';
import { PeriodPager } from '../../../ui/layout/PeriodPager';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../../ui/theme/metrics';
import { ProjectFilterSheet } from '../../projects/ProjectFilterSheet';

interface DayPagerProps {
  day: Day;
  projects: Project[];
  /** `undefined` stands for all projects. */
  project: Project | undefined;
  onDayChange: (day: Day) => void;
  onProjectChange: (projectId: string | undefined) => void;
}

export function DayPager({ day, projects, project, onDayChange, onProjectChange }: DayPagerProps): ReactElement {
  const { t } = useTranslation();
  const isThisYear = isSameYear(day, useToday());
  const dayText = formatDay(day, isThisYear ? 'weekdayDayMonth' : 'full', useLanguage());
  const projectText = project?.name ?? t('attendance.allProjects');
  const [openPicker, setOpenPicker] = useState<'day' | 'project'>();
  const closePicker = (): void => setOpenPicker(undefined);

  return (
    <PeriodPager unit="day" onStep={(offset) => onDayChange(addDays(day, offset))}>
      <Touchable
        label={`${t('attendance.day')}, ${dayText}`}
        style={styles.dayButton}
        onPress={() => setOpenPicker('day')}
      >
        <Text variant="headline" align="center">
          {dayText}
        </Text>
      </Touchable>
      <Touchable
        label={`${t('projects.project')}, ${projectText}`}
        style={styles.projectButton}
        onPress={() => setOpenPicker('project')}
      >
        <Row gap="xs" justify="center">
          <Text variant="detail" color="textSecondary" numberOfLines={1}>
            {projectText}
          </Text>
          <Icon icon={ChevronDown} size={18} color="textSecondary" />
        </Row>
      </Touchable>
      {openPicker === 'day' && (
        <DayPicker title={t('attendance.day')} value={day} onSelect={onDayChange} onClose={closePicker} />
      )}
      {openPicker === 'project' && (
        <ProjectFilterSheet projects={projects} value={project?.id} onSelect={onProjectChange} onClose={closePicker} />
      )}
    </PeriodPager>
  );
}

// The two texts touch, so each touch target extends away from the other.
const styles = StyleSheet.create({
  dayButton: { alignSelf: 'stretch', minHeight: MIN_TOUCH_SIZE, justifyContent: 'flex-end' },
  projectButton: { alignSelf: 'stretch', minHeight: MIN_TOUCH_SIZE },
});
