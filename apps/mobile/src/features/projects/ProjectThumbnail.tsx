import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';
import { Icon } from '../../ui/Icon';
import { Square } from '../../ui/layout/Box';
import { getIdentityFill } from '../../ui/theme/colors';

export function ProjectThumbnail({ projectId, size }: { projectId: string; size: number }): ReactElement {
  return (
    <Square size={size} radius="field" style={{ backgroundColor: getIdentityFill(projectId) }}>
      <Icon icon={Building2} color="onAccent" size={Math.round(size * 0.46)} strokeWidth={1.75} />
    </Square>
  );
}
