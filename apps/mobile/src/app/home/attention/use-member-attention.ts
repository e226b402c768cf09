import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { useSyncState } from '../../../data/runtime-context';
import { useMembers } from '../../../features/members/member-queries';
import { useProjects } from '../../../features/projects/project-queries';
import type { AttentionItem } from './attention-item';

/** Lists the active workers who are in no project, and therefore cannot check in. */
export function useMemberAttention(): AttentionItem[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: members = [] } = useMembers();
  const { data: projects = [] } = useProjects();
  const hasSynced = useSyncState((state) => state.hasCompletedInitialSync);
  if (!hasSynced || !projects.some((project) => project.status === 'active')) return [];

  const assignedUids = new Set(projects.flatMap((project) => project.memberUids));
  return members
    .filter((member) => member.active && member.role === 'worker' && !assignedUids.has(member.uid))
    .map(({ uid, displayName }) => ({
      key: `member-${uid}`,
      icon: UserPlus,
      tone: 'info',
      title: t('home.attention.memberWithoutProject'),
      subtitle: displayName,
      onPress: () => navigation.navigate('MemberProjects', { uid }),
    }));
}
