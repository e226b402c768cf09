import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useRunningShifts } from '../../../features/attendance/shift-queries';
import { useFinishedDay } from '../../../features/attendance/use-finished-day';
import { useProjects } from '../../../features/projects/project-queries';
import { shortenName } from '../../../ui/shorten-name';
import { useDetailJoin } from '../../../ui/use-detail-join';
import type { AttentionItem } from './attention-item';

/** After the manager's own check-out, lists each project where members whom they checked in are still at work. */
export function useCrewAttention(): AttentionItem[] {
  const { t } = useTranslation();
  const joinDetails = useDetailJoin();
  const navigation = useNavigation();
  const { uid } = useRuntime();
  const { data: projects = [] } = useProjects();
  const enteredShifts = useRunningShifts().filter((shift) => shift.inEnteredBy === uid);
  if (!useFinishedDay()) return [];

  return projects.flatMap(({ id: projectId, name }): AttentionItem[] => {
    const memberCount = enteredShifts.filter((shift) => shift.projectId === projectId).length;
    if (memberCount === 0) return [];
    return [
      {
        key: `crew ${projectId}`,
        kind: 'crew',
        icon: LogOut,
        tone: 'warning',
        title: t('home.attention.crewNotCheckedOut'),
        subtitle: joinDetails([shortenName(name), t('members.count', { count: memberCount })]),
        onPress: () => navigation.navigate('Crew', { direction: 'out', projectId }),
      },
    ];
  });
}
