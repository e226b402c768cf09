import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { useSyncState } from '../../../data/runtime-context';
import { useMembers } from '../../../features/members/member-queries';
import { useProjects } from '../../../features/projects/project-queries';
import type { AttentionItem } from './attention-item';

/** Lists the active workers who are in no active project, and therefore cannot check in. */
export function useMemberAttention(): AttentionItem[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: members = [] } = useMembers();
  const { data: projects = [] } = useProjects();
  const hasSynced = useSyncState((state) => state.hasCompletedInitialSync);
  const activeProjects = projects.filter((project) => project.status === 'active');
  if (!hasSynced || activeProjects.length === 0) return [];

  const assignedUids = new Set(activeProjects.flatMap((project) => project.memberUids));
  const isNewMember = (uid: string): boolean => !projects.some((project) => project.memberUids.includes(uid));
  return members
    .filter((member) => member.active && member.role === 'worker' && !assignedUids.has(member.uid))
    .map(({ uid, displayName }) => ({
      key: `member-${uid}`,
      kind: 'member',
      icon: UserPlus,
      tone: 'info',
      title: t(isNewMember(uid) ? 'home.attention.memberWithoutProject' : 'home.attention.memberWithoutActiveProject'),
      subtitle: displayName,
      onPress: () => navigation.navigate('MemberProjects', { uid }),
    }));
}
