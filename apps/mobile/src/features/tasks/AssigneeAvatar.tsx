import type { Member } from '@logbook/domain';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { Avatar } from '../../ui/feedback/Avatar';
import { Icon } from '../../ui/Icon';
import { Square } from '../../ui/layout/Box';
import { useColors } from '../../ui/theme/theme-context';

/** The avatar of `assignee`, or a dashed outline for an unassigned task. */
export function AssigneeAvatar({ assignee, size }: { assignee: Member | undefined; size: number }): ReactElement {
  const colors = useColors();
  if (assignee) return <Avatar member={assignee} size={size} />;

  return (
    <Square size={size} radius="round" style={{ borderWidth: 1, borderStyle: 'dashed', borderColor: colors.border }}>
      <Icon icon={User} size={size / 2} color="textSecondary" />
    </Square>
  );
}
