import type { ReactElement } from 'react';
import { ListSkeleton } from '../../ui/feedback/Skeleton';
import { Column } from '../../ui/layout/Box';
import { SPACING } from '../../ui/theme/metrics';

export function HomeSkeleton(): ReactElement {
  return (
    <Column radius="button" style={{ overflow: 'hidden', marginTop: SPACING.sm }}>
      <ListSkeleton leadingSize={40} isInCard />
    </Column>
  );
}
