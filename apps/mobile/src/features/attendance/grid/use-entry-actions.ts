import { type Day, getLocalDay, type Project } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../data/use-now';
import type { MenuItem } from '../../../ui/sheets/MenuButton';

/** Returns the actions that add an entry to `day`. A shift needs a `project`, and a `day` up to today or its closing. */
export function useEntryActions(day: Day, project: Project | undefined): MenuItem[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const absenceAction = {
    icon: CalendarOff,
    label: t('absences.add'),
    onPress: () => navigation.navigate('NewAbsence', { day }),
  };
  const lastDay = project?.closedAt ? getLocalDay(project.closedAt) : today;
  if (!project || day > lastDay) return [absenceAction];

  return [
    {
      icon: Plus,
      label: t('corrections.add.title'),
      onPress: () => navigation.navigate('NewShift', { day, projectId: project.id }),
    },
    absenceAction,
  ];
}
