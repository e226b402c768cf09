import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';
import { RetryingImage } from '../../data/RetryingImage';
import { useRuntime } from '../../data/runtime-context';
import { Icon } from '../../ui/Icon';
import { Square } from '../../ui/layout/Box';
import { getIdentityFill } from '../../ui/theme/colors';
import { useLatestThumbnailUrl } from '../photos/photo-queries';

/** The project's latest photo, over an icon that shows while there is none. */
export function ProjectThumbnail({ projectId, size }: { projectId: string; size: number }): ReactElement {
  const { api } = useRuntime();
  const { data: thumbnailUrl } = useLatestThumbnailUrl(projectId);

  return (
    <Square size={size} radius="field" style={{ backgroundColor: getIdentityFill(projectId), overflow: 'hidden' }}>
      <Icon icon={Building2} color="onAccent" size={Math.round(size * 0.46)} strokeWidth={1.75} />
      {thumbnailUrl && <RetryingImage source={api.getImageSource(thumbnailUrl)} contentFit="cover" />}
    </Square>
  );
}
