import type { Day } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../data/use-now';
import type { MenuItem } from '../../../ui/sheets/MenuButton';

/** Returns the actions that add an entry to `day`. A shift needs an active project and cannot lie in the future. */
export function useEntryActions(day: Day, projectId: string | undefined): MenuItem[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const absenceAction = {
    icon: CalendarOff,
    label: t('absences.add'),
    onPress: () => navigation.navigate('NewAbsence', { day }),
  };
  if (projectId === undefined || day > today) return [absenceAction];

  return [
    {
      icon: Plus,
      label: t('corrections.add.title'),
      onPress: () => navigation.navigate('NewShift', { day, projectId }),
    },
    absenceAction,
  ];
}
