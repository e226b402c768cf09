import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { useSyncState } from '../../../data/runtime-context';
import { useToday } from '../../../data/use-now';
import { useRelativeDayFormat } from '../../../data/use-relative-day-format';
import { useRecentMissingDays } from '../../../features/log/calendar/day-activity-queries';
import { useDrafts } from '../../../features/log/drafts/draft-queries';
import { useProjects } from '../../../features/projects/project-queries';
import { shortenName } from '../../../ui/shorten-name';
import { useDetailJoin } from '../../../ui/use-detail-join';
import type { AttentionItem } from './attention-item';

/** One item for each active project with a recent worked day without an entry or a draft. It opens the latest one. */
export function useMissingLogAttention(): AttentionItem[] {
  const { t } = useTranslation();
  const joinDetails = useDetailJoin();
  const navigation = useNavigation();
  const formatRelativeDay = useRelativeDayFormat();
  const { data: missingDays = [] } = useRecentMissingDays(useToday());
  const { data: drafts = [] } = useDrafts();
  const { data: projects = [] } = useProjects();
  // During the first sync the shifts can arrive before the entries.
  const hasSynced = useSyncState((state) => state.hasCompletedInitialSync);
  if (!hasSynced) return [];

  return projects.flatMap(({ id: projectId, name, status }): AttentionItem[] => {
    const draftDays = drafts.filter((draft) => draft.projectId === projectId).map((draft) => draft.day);
    const days = missingDays.filter(
      (missingDay) => missingDay.projectId === projectId && !draftDays.includes(missingDay.day),
    );
    const day = days.at(-1)?.day;
    if (day === undefined || status !== 'active') return [];
    return [
      {
        key: `missingLog ${projectId}`,
        kind: 'missingLog',
        icon: CalendarX,
        tone: 'warning',
        title: t('log.missingDays', { count: days.length }),
        subtitle: joinDetails([shortenName(name), formatRelativeDay(day)]),
        onPress: () => navigation.navigate('Project', { projectId, screen: 'Log', params: { day } }),
      },
    ];
  });
}
